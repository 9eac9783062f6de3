import { deviceSchema, pushTokenSchema, streamQuerySchema } from '@cms/contract/push';
import * as z from 'zod';
import { bearerHash } from '../auth/authenticate.ts';
import type { Db } from '../db/db.ts';
import { noContent, type App } from '../http/app.ts';
import { repeatWhileServing } from '../http/chores.ts';
import { accountOf } from '../projects/caller.ts';
import { latestChange } from './changes.ts';
import { dropSignedOutDevices, registerDevice, removeDevice, requireDevice } from './devices.ts';
import { pushesFor } from './news.ts';
import { frame, type Streams } from './streams.ts';

const config = { access: 'account', whileExpired: true } as const;
const params = z.object({ id: pushTokenSchema.describe("The device's push token") });

const STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  // A proxy that compresses or buffers would hold the events back.
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
  // Otherwise the connection of an ended stream would keep a closing server waiting.
  connection: 'close',
};

export function deviceRoutes(app: App, db: Db, streams: Streams): void {
  repeatWhileServing(app, 'dropping signed-out devices', 3600_000, () => db.write(dropSignedOutDevices));

  app.post(
    '/devices',
    {
      config,
      schema: { summary: 'Register this sign-in for pushes', body: deviceSchema, response: { 201: deviceSchema } },
    },
    async (request, reply) => {
      await db.write((trx) => registerDevice(trx, accountOf(request), request.body));
      return reply.status(201).send(request.body);
    },
  );

  app.delete(
    '/devices/:id',
    { config, schema: { summary: 'Remove a device, and end its streams', params, response: noContent } },
    async (request, reply) => {
      await db.write((trx) => removeDevice(trx, accountOf(request), request.params.id));
      streams.wake();
      return reply.status(204).send();
    },
  );

  app.get(
    '/devices/:id/events',
    {
      config,
      exposeHeadRoute: false,
      schema: {
        summary: "The device's pushes, as server-sent events whose data is {cursor, pushes}",
        produces: ['text/event-stream'],
        params,
        querystring: streamQuerySchema,
      },
    },
    async (request, reply) => {
      const account = accountOf(request);
      const { sinceSeq } = await requireDevice(db.read, account, request.params.id);
      const { after = sinceSeq, follow } = request.query;
      // It may be lower than `after`: a restored backup takes the counter back.
      const cursor = await latestChange(db.read);
      const first = { cursor, pushes: await pushesFor(db.read, account, { after, upTo: cursor }) };
      const tokenHash = bearerHash(request.headers.authorization);
      const stays = follow && tokenHash && !request.raw.socket.destroyed;
      return reply.headers(STREAM_HEADERS).send(stays ? streams.open({ account, tokenHash }, first) : frame(first));
    },
  );
}
