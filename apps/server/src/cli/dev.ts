import cors from '@fastify/cors';
import type { FastifyRequest } from 'fastify';
import { demo } from './demo.ts';

const origin = 'http://localhost:8081';

await demo({
  origin,
  extras: (app) =>
    app.register(cors, {
      // The public API answers every origin by itself.
      delegator: async (request: FastifyRequest) => ({
        origin: !request.url.startsWith('/public/') && origin,
        methods: ['GET', 'POST', 'PUT', 'DELETE'],
        exposedHeaders: ['*'],
      }),
    }),
});
