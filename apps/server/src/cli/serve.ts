import { isDemoDatabase } from '../demo/marker.ts';
import { buildServer } from '../server.ts';
import { openServices } from '../services.ts';
import { readSettings } from '../settings.ts';
import { listen, stopOnSignal } from './listen.ts';

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const services = await openServices(settings);
  // The demo's passwords lie in a plain file.
  if (await isDemoDatabase(services.db)) {
    throw new Error('This database belongs to the demo. Run cms demo, or set CMS_DATA_DIR to another folder');
  }
  const app = await buildServer(services);
  await listen(app, settings.host, settings.port);
  stopOnSignal([app], services.close);
  app.log.info({ panel: `${settings.publicUrl}/app`, database: services.db.engine }, 'ready');
}
