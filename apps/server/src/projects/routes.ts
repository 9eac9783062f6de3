import { manifestSchema } from '@cms/contract/manifest';
import type { Routes } from '../http/app.ts';
import { accountOf } from './caller.ts';
import { buildManifest } from './manifest.ts';

export const projectRoutes: Routes = (app, { db }) => {
  app.get(
    '/manifest',
    {
      config: { access: 'account' },
      schema: { summary: "The caller's project and sections", response: { 200: manifestSchema } },
    },
    (request) => {
      const { user, member } = accountOf(request);
      return buildManifest(db.read, user, member);
    },
  );
};
