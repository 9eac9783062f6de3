import { activityEntrySchema, activityQuerySchema } from '@cms/contract/activity';
import { pageSchema } from '@cms/contract/paging';
import type { Routes } from '../http/app.ts';
import { memberOf } from '../projects/caller.ts';
import { listActivity } from './list.ts';

export const activityRoutes: Routes = (app, { db }) => {
  app.get(
    '/activity',
    {
      config: { access: 'member' },
      schema: {
        summary: 'The activity log, newest first',
        querystring: activityQuerySchema,
        response: { 200: pageSchema(activityEntrySchema) },
      },
    },
    (request) => listActivity(db, memberOf(request), request.query),
  );
};
