import { randomUUID } from 'node:crypto';
import type { StoredFile } from '@cms/contract/files';
import { expect, type Page } from '@playwright/test';
import { photo } from '../../apps/server/test/fileFixtures.ts';
import type { TestServer } from '../../apps/server/test/server.ts';
import { button } from './records.ts';

export const given = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });
type Given = ReturnType<typeof given>;

export const tray = (page: Page) => button(page, /^Uploads: /);

export async function openFiles(page: Page) {
  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(page.getByRole('searchbox', { name: 'Search files' })).toBeVisible();
}

/** Presses a control that opens the browser's file chooser, and answers it. */
export async function choose(page: Page, control: string | RegExp, files: Given[] | string[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).click();
  await (await chooser).setFiles(files);
}

export async function upload(
  page: Page,
  source: 'Photo library' | 'Camera' | 'PDF document',
  files: Given[] | string[],
) {
  await button(page, 'Upload').click();
  await choose(page, source, files);
}

/** Puts a file on the server without the app. */
export async function store(cms: TestServer, name: string, bytes?: Buffer): Promise<StoredFile> {
  const answer = await cms.as('admin').upload(bytes ?? (await photo()), name);
  expect(answer.status).toBe(201);
  return answer.body;
}

/** Fills the library with copies of one upload, "Photo 1.jpg" being the newest. Rows go in far sooner than uploads. */
export async function storeMany(cms: TestServer, count: number) {
  const { id } = await store(cms, `Photo ${count}.jpg`, await photo({ width: 200, height: 150 }));
  await cms.db.write(async (trx) => {
    const file = await trx.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const version = await trx.selectFrom('fileVersions').selectAll().where('fileId', '=', id).executeTakeFirstOrThrow();
    const copies = Array.from({ length: count - 1 }, (_, place) => ({
      ...file,
      id: randomUUID(),
      seq: file.seq + 1 + place,
      name: `Photo ${count - 1 - place}.jpg`,
    }));
    while (copies.length > 0) {
      const batch = copies.splice(0, 500);
      await trx.insertInto('files').values(batch).execute();
      await trx
        .insertInto('fileVersions')
        .values(batch.map((copy) => ({ ...version, fileId: copy.id })))
        .execute();
    }
  });
}

export const storedFiles = async (cms: TestServer): Promise<StoredFile[]> =>
  (await cms.as('admin').get('/files?pageSize=200')).body.items;

export const storedNames = async (cms: TestServer) => (await storedFiles(cms)).map(({ name }) => name).sort();

export const factsOf = async (cms: TestServer, id: string): Promise<StoredFile> =>
  (await cms.as('admin').get(`/files/${id}/info`)).body;

export async function openDetails(page: Page, name: string) {
  await openFiles(page);
  await button(page, name).click();
  await button(page, 'Details').click();
}

/** The widest picture that has loaded inside an element. */
export const drawnWidth = (element: ReturnType<Page['locator']>) =>
  element.evaluate((box) => Math.max(0, ...[...box.querySelectorAll('img')].map((image) => image.naturalWidth)));

/** A headless browser has no print dialog or share sheet, so this records what each would be given. */
export async function recordHandOvers(page: Page) {
  const seen = { printed: [] as number[][], shared: [] as { name: string; type: string; size: number }[] };
  await page.exposeFunction('noteHandOver', (kind: keyof typeof seen, what: never) => seen[kind].push(what));
  await page.addInitScript(() => {
    const note = Reflect.get(window, 'noteHandOver');
    window.print = () =>
      note(
        'printed',
        [...document.querySelectorAll<HTMLImageElement>('#printout img')].map((one) => one.naturalWidth),
      );
    navigator.canShare = () => true;
    navigator.share = async (data) => {
      for (const { name, type, size } of data?.files ?? []) await note('shared', { name, type, size });
    };
  });
  return seen;
}
