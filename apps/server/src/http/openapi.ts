import { STATUS_CODES } from 'node:http';
import { problemSchema } from '@cms/contract/problem';
import swagger from '@fastify/swagger';
import { createJsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { App } from './app.ts';

declare module 'fastify' {
  interface FastifySchema {
    /** What the handler reads by itself, such as a multipart body. It is described, and not validated. */
    described?: FastifySchema;
  }
}

export const bytesSchema = z.string().meta({ format: 'binary' });

const toJsonSchema = createJsonSchemaTransform({});
const refusal = { description: 'A refusal', content: { 'application/problem+json': { schema: problemSchema } } };

type Operation = { operationId?: string; tags?: string[]; responses: Record<string, { description: string }> };

/** `GET /records/{id}/pending` gives `getRecordsByIdPending`, the name that a generated client's method takes. */
const operationName = (method: string, path: string) =>
  method + path.replaceAll('{', 'by/').replace(/\W+(\w?)/g, (_, letter: string) => letter.toUpperCase());

function completed(document: { paths?: object }): string {
  for (const [path, operations] of Object.entries(document.paths as Record<string, Record<string, Operation>>)) {
    for (const [method, operation] of Object.entries(operations)) {
      // A route with two methods has one object for both.
      operations[method] = {
        ...operation,
        operationId: operationName(method, path),
        tags: path.split('/').slice(1, 2),
      };
      for (const [status, response] of Object.entries(operation.responses))
        response.description = STATUS_CODES[status] ?? response.description;
    }
  }
  // Zod gives every integer these bounds, which generators turn into checks that say nothing.
  const isSafeBound = (value: unknown) => typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER;
  return JSON.stringify(document, (_, value: unknown) => (isSafeBound(value) ? undefined : value));
}

/** Describes every route registered after it, from the schemas that validate them. */
export async function describeRoutes(app: App, publicUrl: string): Promise<void> {
  const description = 'The `access_token` from POST /auth/token. Sign in at /auth/authorize first.';
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Client Management System', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', description } } },
    },
    transform({ schema: { described, ...validated } = {}, ...document }) {
      const { config, method } = document.route;
      const schema = { ...validated, ...described };
      const content = Object.fromEntries((schema.produces ?? []).map((type) => [type, { schema: bytesSchema }]));
      const response = { ...(schema.response ?? { 200: { content } }), default: refusal };
      const security = config?.access === 'public' ? [] : [{ bearer: [] }];
      // Only browsers send preflights.
      const hide = schema.hide ?? method === 'OPTIONS';
      return toJsonSchema({ ...document, schema: { ...schema, hide, security, response } });
    },
  });
  let text: string | undefined;
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, (_, reply) =>
    reply.type('application/json').send((text ??= completed(app.swagger()))),
  );
}
