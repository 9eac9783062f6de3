import { infoChangeSchema, infoSchema } from '@cms/contract/info';
import type { Routes } from '../http/app.ts';
import { memberOf } from '../projects/caller.ts';
import { changeCompany, readInfo } from './info.ts';

export const infoRoutes: Routes = (app, { db }) => {
  app.get(
    '/info',
    {
      config: { access: 'member' },
      schema: { summary: 'Company data, legal texts and the licence', response: { 200: infoSchema } },
    },
    (request) => readInfo(db.read, memberOf(request)),
  );

  app.put(
    '/info',
    {
      config: { access: 'admin' },
      schema: { summary: 'Change the company data', body: infoChangeSchema, response: { 200: infoSchema } },
    },
    (request) => changeCompany(db, memberOf(request), request.body.company),
  );
};
