import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import Mustache from 'mustache';
import { connectCms, type Item } from './cms.ts';
import * as pages from './pages.ts';
import { styles } from './styles.ts';
import { icon, layout } from './templates.ts';

export const FONT = '@fontsource-variable/newsreader/files/newsreader-latin-opsz-normal.woff2';

export interface SiteOptions {
  /** Where this server reaches the CMS. */
  cmsUrl: string;
  /** The project's key. */
  project: string;
  /** Where browsers reach the CMS, if that differs. */
  publicCmsUrl?: string;
  /** A copy of `FONT`, for a bundle that has no node_modules. */
  fontFile?: string;
}

function serveAssets(site: FastifyInstance, fontFile: string | undefined): void {
  const asset = (name: string, type: string, content: () => string | Promise<Buffer>) =>
    site.get(`/assets/${name}`, async (_, reply) =>
      reply
        .type(type)
        .header('cache-control', 'max-age=3600')
        .send(await content()),
    );
  asset('site.css', 'text/css; charset=utf-8', () => styles);
  asset('icon.svg', 'image/svg+xml', () => icon);
  asset('text.woff2', 'font/woff2', () => readFile(fontFile ?? createRequire(import.meta.url).resolve(FONT)));
}

/** The example site of a small hotel. */
export function buildSite({ cmsUrl, project, publicCmsUrl = cmsUrl, fontFile }: SiteOptions): FastifyInstance {
  const apiAt = (origin: string) => new URL(`/public/${project}`, origin).href;
  const cms = connectCms(apiAt(cmsUrl));
  const api = apiAt(publicCmsUrl);
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-cache',
    'content-security-policy': `default-src 'self' ${api}/; img-src *; style-src 'self' 'unsafe-inline'; base-uri 'none'`,
    'x-content-type-options': 'nosniff',
  };
  const site = Fastify({ logger: { level: 'error' }, routerOptions: { ignoreTrailingSlash: true } });

  const render = (reply: FastifyReply, page: pages.Page, around: object) =>
    reply.headers(headers).send(Mustache.render(layout, { api, ...around, ...page }, { page: page.template }));

  async function send(reply: FastifyReply, page: pages.Page | undefined, preview?: Item) {
    const path = reply.request.url.replace(/\?.*/, '');
    const frame = await pages.frame(cms, path, preview);
    if (!page) reply.status(404);
    const missing = pages.notice('We cannot find that page', 'It may have moved, or its season may be over.');
    return render(reply, page ?? missing, {
      ...frame,
      isPreview: preview !== undefined,
      isCounted: reply.statusCode === 200 && !preview,
    });
  }

  function serveArticles(section: string, folder: string) {
    site.get<{ Params: { slug: string } }>(`${folder}/:slug`, async ({ params: { slug } }, reply) => {
      const item = await cms.item(section, slug);
      if (item && item.slug !== slug)
        return reply.header('cache-control', 'no-cache').redirect(`${folder}/${item.slug}`, 301);
      return send(reply, item && pages.article(item));
    });
  }

  serveAssets(site, fontFile);
  serveArticles('news', '/news');
  serveArticles('pages', '');
  site.get('/', async (_, reply) => send(reply, await pages.home(cms)));
  site.get('/gallery', async (_, reply) => send(reply, await pages.gallery(cms)));
  site.get('/documents', async (_, reply) => send(reply, await pages.documents(cms)));
  site.get<{ Querystring: { page?: string } }>('/news', async ({ query: { page = '1' } }, reply) =>
    send(reply, /^[1-9]\d{0,4}$/.test(page) ? await pages.newsList(cms, Number(page)) : undefined),
  );
  site.get<{ Params: { token: string } }>('/preview/:token', async ({ params }, reply) => {
    // The address is the secret: it must reach no search engine, and no site that the page links to.
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', 'referrer-policy': 'no-referrer' });
    const preview = await cms.preview(params.token);
    if (preview) return send(reply, await pages.previewOf(cms, preview), preview);
    return send(reply.status(404), pages.notice('This preview has ended', 'Ask for a new link. Each lasts an hour.'));
  });

  site.setNotFoundHandler((_, reply) => send(reply, undefined));
  site.setErrorHandler((error, request, reply) => {
    request.log.error({ err: error }, 'could not build a page');
    return render(reply.status(503), pages.notice('Back in a moment', 'Please try this page again shortly.'), {});
  });
  return site;
}
