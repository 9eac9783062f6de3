import * as z from 'zod';
import { publicMediaUrl } from '../files/publicFacts.ts';
import { requireLiveFile } from '../files/send.ts';
import type { App } from '../http/app.ts';
import { sendPage } from '../http/page.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

const NOT_YET = {
  title: 'This PDF is not published yet',
  lead: 'You came from a preview, which shows words and photos only. The link opens the PDF once the page is published.',
};

/** A preview's token opens no PDF. The page is the same for every id that is not live, so it tells nothing. */
export function previewPdfRoutes(app: App, services: Services): void {
  app.get(
    '/public/:project/preview/pdf/:fileId',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Where a preview links a PDF: to the file if it is live, or else to a page that says it is not yet',
        params: z.object({ project: z.string(), fileId: z.string().toLowerCase() }),
        produces: ['text/html'],
      },
    },
    async ({ params: { project, fileId } }, reply) => {
      reply.header('cache-control', 'no-store');
      try {
        await requireLiveFile(services, project, fileId);
      } catch (error) {
        if (error instanceof Refusal) return sendPage(reply, NOT_YET);
        throw error;
      }
      return reply.redirect(publicMediaUrl(services.settings.publicUrl, project, fileId));
    },
  );
}
