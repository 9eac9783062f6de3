import { test as base } from 'vitest';
import { startServer, type ServerOptions, type TestServer } from './server.ts';

/** `test('…', async ({ cms }) => …)` gives each test a server of its own. */
export function testWith(options: ServerOptions) {
  return base.extend<{ cms: TestServer }>({
    cms: async ({}, use) => {
      const server = await startServer(options);
      await use(server);
      await server.close();
    },
  });
}

export const test = testWith({});
