import { buildServer } from '../src/server.ts';
import { openServices } from '../src/services.ts';
import { apiClient } from './client.ts';
import type { TestServer } from './server.ts';

/** Another server on the database of one that was started `onDisk`. */
export async function startSecondServer(cms: TestServer) {
  const services = await openServices(cms.services.settings);
  const app = await buildServer(services);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  return {
    app,
    db: services.db,
    visitor: apiClient(url),
    async close() {
      await app.close();
      await services.close();
    },
  };
}
