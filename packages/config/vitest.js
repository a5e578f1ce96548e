/** Tests read workspace packages from source, so they need no build first. */
export const fromSource = {
  ssr: { resolve: { conditions: ['source', 'node'] } },
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
};
