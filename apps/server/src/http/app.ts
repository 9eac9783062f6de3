import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Services } from '../services.ts';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A subject's routes. Each runs in a scope of its own, so its plugins and hooks reach no other. */
export type Routes = (app: App, services: Services) => void | Promise<void>;

/** Ids are UUIDs, which some platforms write in capitals. */
export const idParams = z.object({ id: z.string().toLowerCase() });
export const noContent = { 204: z.undefined().describe('Done') };
