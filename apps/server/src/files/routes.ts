import {
  cropSchema,
  fileQuerySchema,
  fileSchema,
  fileUsageSchema,
  fileVersionSchema,
  updateFileSchema,
  versionNumberSchema,
} from '@cms/contract/files';
import { pageQuerySchema, pageSchema } from '@cms/contract/paging';
import type { FastifyRequest } from 'fastify';
import type { Queries } from '../db/db.ts';
import { idParams as params, noContent, type Routes } from '../http/app.ts';
import { repeatWhileServing } from '../http/chores.ts';
import { accountOf, memberOf } from '../projects/caller.ts';
import type { Member } from '../projects/member.ts';
import { viewerOf } from './attachments.ts';
import { bytesRoutes } from './bytesRoutes.ts';
import { describeFile, restoreFile, trashFile } from './details.ts';
import { listFiles } from './list.ts';
import { presentFile, requireFile } from './stored.ts';
import { sweepLeftovers } from './sweep.ts';
import { usageOf } from './usage.ts';
import { cropFile, listVersions, restoreVersion } from './versions.ts';

const HOUR_MS = 3_600_000;
const config = { access: 'member' } as const;
const response = { 200: fileSchema };

export const fileRoutes: Routes = async (app, services) => {
  const { db, settings } = services;
  await bytesRoutes(app, services);
  repeatWhileServing(app, 'Sweeping uploads', HOUR_MS, () => sweepLeftovers(services, { minimumAgeMs: HOUR_MS }));

  const fileAsItIs = async (member: Member, id: string) =>
    presentFile(settings, member, await requireFile(db.read, member, id, 'read', { orInTrash: true }));

  async function change(
    request: FastifyRequest & { params: { id: string } },
    write: (trx: Queries, member: Member, id: string) => Promise<void>,
  ) {
    await db.write((trx) => write(trx, memberOf(request), request.params.id));
    return fileAsItIs(memberOf(request), request.params.id);
  }

  app.get(
    '/files',
    {
      config,
      schema: {
        summary: 'Search and filter the library, or its trash',
        querystring: fileQuerySchema,
        response: { 200: pageSchema(fileSchema) },
      },
    },
    (request) => listFiles(services, memberOf(request), request.query),
  );

  app.get(
    '/files/:id/info',
    { config: { access: 'account' }, schema: { summary: "A file's details", params, response } },
    async (request) => fileAsItIs(await viewerOf(db.read, accountOf(request), request.params.id), request.params.id),
  );

  app.put(
    '/files/:id',
    {
      config,
      schema: { summary: "Set a file's name, alt text or focal point", params, body: updateFileSchema, response },
    },
    (request) => change(request, (trx, member, id) => describeFile(trx, member, id, request.body)),
  );

  app.get(
    '/files/:id/usage',
    {
      config: { access: 'account' },
      schema: {
        summary: 'The records that use a file',
        params,
        querystring: pageQuerySchema,
        response: { 200: fileUsageSchema },
      },
    },
    async (request) => {
      const member = await viewerOf(db.read, accountOf(request), request.params.id);
      const file = await requireFile(db.read, member, request.params.id, 'read', { orInTrash: true });
      return usageOf(db.read, member, file, request.query.page);
    },
  );

  app.delete(
    '/files/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'Move a file that nothing uses to the trash', params, response: noContent },
    },
    async (request, reply) => {
      const { id } = request.params;
      await db.write(async (trx) => trashFile(trx, await viewerOf(trx, accountOf(request), id), id));
      return reply.status(204).send();
    },
  );

  app.post(
    '/files/:id/restore',
    { config, schema: { summary: 'Take a file out of the trash', params, response } },
    (request) => change(request, restoreFile),
  );

  app.put(
    '/files/:id/crop',
    { config, schema: { summary: 'Crop and rotate a photo, from its original', params, body: cropSchema, response } },
    async (request) => {
      await cropFile(services, memberOf(request), request.params.id, request.body);
      return fileAsItIs(memberOf(request), request.params.id);
    },
  );

  app.delete(
    '/files/:id/crop',
    { config, schema: { summary: 'Bring back the uncropped photo', params, response } },
    (request) => change(request, restoreVersion),
  );

  app.get(
    '/files/:id/versions',
    {
      config,
      schema: {
        summary: "A file's versions, newest first",
        params,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(fileVersionSchema) },
      },
    },
    (request) => listVersions(db.read, memberOf(request), request.params.id, request.query.page),
  );

  app.post(
    '/files/:id/versions/:version/restore',
    {
      config,
      schema: {
        summary: 'Bring back an earlier version',
        params: params.extend({ version: versionNumberSchema }),
        response,
      },
    },
    (request) => change(request, (trx, member, id) => restoreVersion(trx, member, id, request.params.version)),
  );
};
