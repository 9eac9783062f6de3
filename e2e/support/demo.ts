import { buildSite } from '@cms/site';
import { demoWorld } from '../../apps/server/test/demoWorld.ts';
import { freePort } from '../../apps/server/test/infrastructure.ts';
import { test as base } from './test.ts';

export { expect, signInWith } from './test.ts';

/** The same fixtures over the seeded demo, with its site running at `siteUrl`. */
export const test = base.extend<{ siteUrl: string; site: undefined }>({
  siteUrl: async ({}, use) => use(`http://127.0.0.1:${await freePort()}`),

  serverOptions: ({ siteUrl }, use) => use({ seed: (services) => demoWorld(services, siteUrl) }),

  site: [
    async ({ cms, siteUrl }, use) => {
      const site = buildSite({ cmsUrl: cms.url, project: 'demo' });
      await site.listen({ host: '127.0.0.1', port: Number(new URL(siteUrl).port) });
      await use(undefined);
      const closed = site.close();
      site.server.closeAllConnections();
      await closed;
    },
    { auto: true },
  ],
});
