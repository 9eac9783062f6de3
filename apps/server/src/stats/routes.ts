import { statsQuerySchema, statsSchema, visitSchema } from '@cms/contract/stats';
import * as z from 'zod';
import { prepared } from '../db/prepared.ts';
import { noContent, type Routes } from '../http/app.ts';
import { repeatWhileServing } from '../http/chores.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { memberOf } from '../projects/caller.ts';
import { countVisit } from './count.ts';
import { readStats } from './report.ts';
import { discardEndedDays } from './salts.ts';
import { counterScript } from './script.ts';
import { isOwnSite } from './visits.ts';

const VISIT_BYTES = 8 * 1024;
const config = { access: 'public' } as const;
const params = z.object({ project: z.string() });

const findProject = prepared((read, { key }: { key: string }) =>
  read.selectFrom('projects').select(['id', 'domain', 'siteUrl', 'timeZone']).where('key', '=', key),
);

export const statsRoutes: Routes = (app, { db }) => {
  repeatWhileServing(app, "Discarding past days' salts", 60_000, () => discardEndedDays(db));
  // A beacon is JSON sent as plain text, which spares the browser a preflight.
  app.addContentTypeParser('text/plain', { parseAs: 'string' }, app.getDefaultJsonParser('error', 'error'));

  async function requireProject(key: string) {
    const [project] = await findProject(db.read, { key });
    if (!project) throw notFound('project');
    return project;
  }

  app.get(
    '/stats',
    {
      config: { access: 'member' },
      schema: {
        summary: "Visits to the project's site",
        querystring: statsQuerySchema,
        response: { 200: statsSchema },
      },
    },
    (request) => readStats(db, memberOf(request), request.query.days),
  );

  app.get(
    '/public/:project/stats.js',
    { config, schema: { summary: "The cookieless counter for a site's pages", params, produces: ['text/javascript'] } },
    async (request, reply) => {
      await requireProject(request.params.project);
      return reply
        .type('text/javascript; charset=utf-8')
        .headers({ 'cache-control': 'public, max-age=86400', 'cross-origin-resource-policy': 'cross-origin' })
        .send(counterScript);
    },
  );

  app.options(
    '/public/:project/visits',
    { config, schema: { summary: 'CORS preflight for a visit', params, response: noContent } },
    (_request, reply) =>
      reply
        .status(204)
        .headers({
          'access-control-allow-methods': 'POST',
          'access-control-allow-headers': 'content-type',
          'access-control-max-age': 86_400,
        })
        .send(undefined),
  );

  app.post(
    '/public/:project/visits',
    {
      config,
      bodyLimit: VISIT_BYTES,
      schema: { summary: 'Count a page view, or time spent on one', params, body: visitSchema, response: noContent },
    },
    async (request, reply) => {
      const project = await requireProject(request.params.project);
      // Browsers always name their page's origin. Any other caller could name whichever it liked, so naming none is allowed.
      const { referer, origin = referer, 'user-agent': userAgent = '' } = request.headers;
      if (origin !== undefined && !isOwnSite(project, origin))
        throw new Refusal(403, 'foreign_site', `Only visits to ${project.domain} are counted`);
      await countVisit(db, project, { ...request.body, ip: request.ip, userAgent });
      return reply.status(204).send(undefined);
    },
  );
};
