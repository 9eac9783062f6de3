import { QUEUED, RELEASED_MESSAGES, releasedDrafts, releasedUploads } from '../packages/contract/test/releasedWork.ts';
import { pdf, photo } from '../apps/server/test/fileFixtures.ts';
import { keptOnDevice, openItem, storedValues, title } from './support/content.ts';
import { storedFiles } from './support/files.ts';
import { button, textbox } from './support/records.ts';
import { textBox } from './support/richText.ts';
import { expect, test } from './support/test.ts';

/** Runs in the browser, and writes its two databases as version 1 of each laid them out. */
async function install({ userId, drafts, uploads, messages, bytes }) {
  async function fill(name: string, stores: Record<string, [IDBValidKey, unknown][]>) {
    const opening = indexedDB.open(name, 1);
    opening.onupgradeneeded = () => {
      for (const [storeName, rows] of Object.entries(stores)) {
        const store = opening.result.createObjectStore(storeName);
        for (const [key, row] of rows) store.put(row, key);
      }
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
  }
  await fill('cms-work', {
    drafts: drafts.map((draft) => [[userId, draft.key], draft]),
    uploads: uploads.map((upload) => [[userId, upload.id], upload]),
    preferences: Object.entries(messages).map(([key, row]) => [[userId, key], row]),
  });
  await fill('cms-files', {
    files: uploads.map(({ copy, kind, addedAt }) => [
      `uploads/${userId}/${copy}`,
      { name: copy, blob: new Blob([new Uint8Array(bytes[kind])]), savedAt: addedAt },
    ]),
  });
}

test('The drafts and the upload queue that earlier releases left in a browser are carried on', async ({
  page,
  cms,
  signIn,
}) => {
  const item = await cms.create('news', { title: 'Menu', state: 'published' });
  const drafts = releasedDrafts(item);
  await page.goto(`${cms.url}/health`);
  await page.evaluate(install, {
    userId: cms.users.editor.id,
    drafts,
    uploads: releasedUploads(item.sectionId),
    messages: RELEASED_MESSAGES,
    bytes: { photo: [...(await photo())], pdf: [...(await pdf())] },
  });
  await signIn('editor');

  await expect
    .poll(() => storedFiles(cms))
    .toMatchObject([
      { id: QUEUED.pdf, name: 'Menù.pdf' },
      { id: QUEUED.photo, name: 'Città.jpg', width: 640 },
    ]);
  await openItem(page, cms, item);
  await expect(title(page)).toHaveValue('Winter menu');
  await expect(textBox(page)).toHaveText('Żurek & stew');
  await button(page, 'Update').click();
  await expect.poll(() => storedValues(cms, item.id)).toMatchObject(drafts[0].state.edits);
  await keptOnDevice(page, 'Summer menu');

  await page.goto(`${cms.url}/app/tickets/new`);
  await expect(textbox(page, 'Subject')).toHaveValue('The map');
  await expect(textbox(page, 'Message')).toHaveValue('Già sparita');
});
