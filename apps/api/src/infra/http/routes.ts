import type { INestApplicationContext } from '@nestjs/common';
import { PATH_METADATA } from '@nestjs/common/constants.js';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { declarationOf, type RouteDeclaration } from './route.ts';

/** Every route that the server has. Throws if one does not say who may call it. */
export function listRoutes(app: INestApplicationContext): RouteDeclaration[] {
  return app
    .get(DiscoveryService)
    .getControllers()
    .flatMap(({ instance, name }) =>
      new MetadataScanner()
        .getAllMethodNames(Object.getPrototypeOf(instance))
        .filter((method) => Reflect.hasMetadata(PATH_METADATA, instance[method]))
        .map((method) => {
          const route = declarationOf(instance[method]);
          if (!route) throw new Error(`${name}.${method} needs @Route or @Page`);
          return route;
        }),
    );
}
