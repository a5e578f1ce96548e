import { pathFields, sendsBody, type Call } from '@latchway/shared/contracts/call';
import { errorEnvelope } from '@latchway/shared/contracts/fields';
import { z } from 'zod';
import type { RouteDeclaration } from './route.ts';

type Schema = z.core.JSONSchema.JSONSchema;

function schemaOf(type: z.ZodType, io: 'input' | 'output'): Schema {
  const { $schema, ...schema } = z.toJSONSchema(type, {
    io,
    unrepresentable: 'any',
    override: ({ jsonSchema }) => void (jsonSchema.format && delete jsonSchema.pattern),
  });
  return schema;
}

const json = (schema: object): object => ({ content: { 'application/json': { schema } } });

function whoMayCall({ access, apiKeys }: Call): string {
  if (access === 'public') return 'Needs no token.';
  const who = access === 'account' ? 'Any signed-in person.' : `Roles: ${access.join(', ')}.`;
  return apiKeys ? `${who} Takes an API key.` : who;
}

const subjectOf = ({ path }: Call): string => path.split('/')[1]!;

const INTRODUCTION = `Make an API key in the app under Account, Integrations, and send it as a bearer token. Subjects with calls that take an API key come first; the rest serve the app.

A list is \`{items, nextCursor}\`: repeat the call with \`cursor\` until \`nextCursor\` is null. A refusal is \`{code, reason, requestId}\`: branch on \`code\`, and show \`reason\`.`;

function tagsOf(calls: Call[]): object[] {
  const subjects = (some: Call[]) => some.map(subjectOf).sort();
  const forKeys = subjects(calls.filter(({ apiKeys }) => apiKeys));
  return [...new Set([...forKeys, ...subjects(calls)])].map((name) => ({ name }));
}

function operation(call: Call): object {
  const { properties = {}, required = [], ...input } = schemaOf(call.input, 'input');
  const inPath = pathFields(call);
  const fields = Object.entries(properties).filter(([name]) => !inPath.includes(name));
  const body = {
    ...input,
    properties: Object.fromEntries(fields),
    required: required.filter((name) => !inPath.includes(name)),
  };
  return {
    summary: call.summary,
    description: whoMayCall(call),
    tags: [subjectOf(call)],
    security: call.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...inPath.map((name) => ({ name, in: 'path', required: true, schema: properties[name] })),
      ...(sendsBody(call)
        ? []
        : fields.map(([name, schema]) => ({
            name,
            in: 'query',
            required: required.includes(name),
            schema,
          }))),
      ...(call.method === 'GET' ? [] : [{ $ref: '#/components/parameters/IdempotencyKey' }]),
    ],
    ...(sendsBody(call) && { requestBody: json(body) }),
    responses: {
      200: { description: 'Done', ...json(schemaOf(call.output, 'output')) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(routes: RouteDeclaration[]): object {
  const paths: Record<string, Record<string, object>> = {};
  const apiRoutes = routes.filter(({ isPage }) => !isPage);
  for (const { call, url } of apiRoutes.toSorted((a, b) => a.url.localeCompare(b.url))) {
    (paths[url.replace(/:(\w+)/g, '{$1}')] ??= {})[call.method.toLowerCase()] = operation(call);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Latchway API', version: '1', description: INTRODUCTION },
    tags: tagsOf(apiRoutes.map(({ call }) => call)),
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          description: 'A repeat within two days changes nothing and gets the first answer.',
          schema: { type: 'string', maxLength: 200 },
        },
      },
      responses: {
        Refusal: {
          description: '`reason` is the sentence to show.',
          ...json(schemaOf(errorEnvelope, 'output')),
        },
      },
    },
  };
}
