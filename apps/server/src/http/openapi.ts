import { problemSchema } from '@cms/contract/problem';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { App } from './app.ts';

const refusal = { description: 'A refusal', content: { 'application/problem+json': { schema: problemSchema } } };

/** Describes every route registered after it, from the schemas that validate them. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Client Management System', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...document }) {
      const security = document.route.config?.access === 'public' ? [] : [{ bearer: [] }];
      const response = { ...(schema?.response ?? { 200: z.unknown() }), default: refusal };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
}
