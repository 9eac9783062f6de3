import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';
import { colourAt, pdf, photo, QUARTERS } from '../../test/fileFixtures.ts';
import { freePort } from '../../test/infrastructure.ts';
import { test } from '../../test/vitest.ts';
import { s3Storage } from '../storage/s3.ts';
import { attachFiles } from './attachments.ts';
import { stagingFolder } from './staging.ts';
import { sweepLeftovers } from './sweep.ts';

const add = async (cms, role = 'editor', query = '', name = 'a.jpg') =>
  (await cms.as(role).upload(await photo(), name, query)).body;
const statuses = (cms, path: string) =>
  Promise.all(
    ['admin', 'editor', 'reader', 'staff', 'other-admin'].map(async (role) => (await cms.as(role).get(path)).status),
  );
const grant = (cms, levels: Record<string, string>) => {
  const permissions = Object.fromEntries(Object.entries(levels).map(([key, level]) => [cms.sections[key], level]));
  return cms.db.write((trx) =>
    trx
      .updateTable('users')
      .set({ permissions: JSON.stringify(permissions) })
      .where('id', '=', cms.users.editor.id)
      .execute(),
  );
};
function replace(cms, id: string, bytes: Buffer) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'new');
  return cms.as('editor').put(`/files/${id}/content`, form);
}

test('simultaneous tries of one upload make one file, and nobody else gets it', async ({ cms }) => {
  const bytes = await photo();
  const id = randomUUID();
  const send = () => [
    cms.as('editor').upload(bytes, 'a.jpg', `?id=${id}`),
    cms.as('editor').upload(bytes, 'a.jpg', '', { 'idempotency-key': 'k' }),
  ];
  const answers = await Promise.all([...send(), ...send(), ...send()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201, 201]);
  for (const role of ['admin', 'other-admin']) expect((await add(cms, role, `?id=${id}`)).code).toBe('id_taken');
  expect((await add(cms, 'reader')).code).toBe('read_only');
  expect((await cms.as('reader').get('/files')).body.total).toBe(2);
});

test('names keep accents, emoji and brackets, and are found without them', async ({ cms }) => {
  const name = 'Città [1] 🌞.jpg';
  const file = await add(cms, 'editor', '', name.normalize('NFD'));
  expect(file.name).toBe(name);
  const { headers } = await cms.as('reader').get(`/files/${file.id}?download=true`);
  expect(decodeURIComponent(headers.get('content-disposition'))).toContain(name);
  const total = async (query: string) => (await cms.as('reader').get(`/files?${query}`)).body.total;
  const queries = ['q=CITTA', 'q=%25', 'filter=photos&filter=unused', 'filter=documents'];
  expect(await Promise.all(queries.map(total))).toEqual([1, 0, 1, 0]);
});

test("a data section's file and its thumbnails stay under that section", async ({ cms }) => {
  const { id } = await add(cms, 'admin', `?section=${cms.sections.customers}`);
  for (const path of ['', '?w=400', '/info'])
    expect(await statuses(cms, `/files/${id}${path}`)).toEqual([200, 403, 403, 404, 404]);
  expect((await cms.as('admin').get('/files')).body.total).toBe(0);
  await expect(cms.create('news', { title: 'Leak', coverFileId: id })).rejects.toThrow('422');
});

test('without Files, a library photo is seen only through a readable record', async ({ cms }) => {
  const [used, loose] = [await add(cms, 'admin'), await add(cms, 'admin')];
  await cms.create('news', { title: 'Pool', coverFileId: used.id });
  await grant(cms, { news: 'edit' });
  const own = await add(cms, 'editor', `?section=${cms.sections.news}`);
  const seen = [used, own, loose].map(async ({ id }) => (await cms.as('editor').get(`/files/${id}?w=200`)).status);
  expect(await Promise.all(seen)).toEqual([200, 200, 403]);
});

test("an attachment is seen by its ticket's people, staff only once it is attached", async ({ cms }) => {
  const { id } = await add(cms, 'reader', `?section=${cms.sections.support}`);
  expect(await statuses(cms, `/files/${id}`)).toEqual([200, 403, 200, 404, 404]);
  const senderId = cms.users.reader.id;
  await cms.db.write((trx) =>
    attachFiles(trx, { projectId: cms.projectId, senderId, ticketOwnerId: senderId, fileIds: [id] }),
  );
  expect(await statuses(cms, `/files/${id}`)).toEqual([200, 403, 200, 200, 404]);
  expect((await cms.as('admin').delete(`/files/${id}`)).status).toBe(403);
});

test('a replacement and an unpublishing hold on the next public request', async ({ cms }) => {
  const [first, second] = [await pdf('Old'), await pdf('New')];
  const { id } = (await cms.as('editor').upload(first, 'prices.pdf')).body;
  const address = `/public/demo/media/${id}`;
  expect((await cms.visitor.get(address)).status).toBe(404);
  const item = await cms.create('documents', { title: 'Prices', file: id, state: 'published' });
  const cached = { 'if-none-match': (await cms.visitor.get(address)).headers.get('etag') };
  expect((await cms.visitor.get(address, cached)).status).toBe(304);
  expect(await cms.visitor.get(address, { range: 'bytes=1-3' })).toMatchObject({ status: 206, body: 'PDF' });
  expect((await cms.visitor.get(address, { range: 'bytes=9999999-' })).status).toBe(416);
  expect((await cms.visitor.get(`/public/other/media/${id}`)).status).toBe(404);

  expect((await replace(cms, id, await photo())).status).toBe(422);
  expect((await replace(cms, id, second)).body.version).toBe(2);
  expect((await cms.visitor.get(address, cached)).bytes).toEqual(second);
  expect((await cms.as('editor').get(`/files/${id}?version=1`)).bytes).toEqual(first);
  expect((await cms.as('reader').get(`/files/${id}?version=1`)).status).toBe(403);
  await cms.as('editor').put(`/records/${item.id}`, { version: 1, values: { state: 'draft' } });
  expect((await cms.visitor.get(`${address}?w=400`)).status).toBe(404);
});

test('widths are fixed, never enlarge, and come as WebP where accepted', async ({ cms }) => {
  const { id } = await add(cms);
  const served = async (width: number, accept: string) =>
    sharp((await cms.as('reader').get(`/files/${id}?w=${width}`, { accept })).bytes).metadata();
  expect(await served(333, 'image/webp')).toMatchObject({ format: 'webp', width: 400 });
  expect(await served(9000, '*/*')).toMatchObject({ format: 'jpeg', width: 640 });
});

test('a crop moves the focal point with its subject, and the original comes back', async ({ cms }) => {
  const { id } = await add(cms);
  const editor = cms.as('editor');
  await editor.put(`/files/${id}`, { focalPoint: { x: 0.25, y: 0.75 } });
  const cropped = await editor.put(`/files/${id}/crop`, { rotate: 90, area: { x: 0, y: 0, width: 0.5, height: 0.5 } });
  expect(cropped.body).toMatchObject({ width: 240, height: 320, focalPoint: { x: 0.5, y: 0.5 } });
  expect((await colourAt((await editor.get(`/files/${id}`)).bytes, 0.5, 0.5))[2]).toBeCloseTo(QUARTERS[2][2], -1);
  expect((await editor.delete(`/files/${id}/crop`)).body).toMatchObject({
    crop: null,
    focalPoint: { x: 0.25, y: 0.75 },
  });
  expect((await editor.get(`/files/${id}`)).bytes).toEqual(await photo());
  expect((await editor.get(`/files/${id}/versions`)).body.total).toBe(3);
});

test('a file in use stays, and its uses name only what the caller may read', async ({ cms }) => {
  const { id } = await add(cms);
  await cms.create('pages', { title: 'Unseen', state: 'published', body: `<img data-file-id="${id}">` });
  const item = await cms.create('news', { title: 'Pool', state: 'published' });
  await cms.as('admin').put(`/records/${item.id}/pending`, { values: { coverFileId: id } });
  await grant(cms, { files: 'edit', news: 'edit' });
  const { body } = await cms.as('editor').delete(`/files/${id}`);
  const usage = { items: [{ title: 'Pool', pending: true, live: false }], hidden: 1, canReplace: false };
  expect(body).toMatchObject({ status: 409, usage });
  expect(JSON.stringify(body)).not.toContain('Unseen');
  expect((await replace(cms, id, await photo({ width: 50 }))).body.code).toBe('live_items_read_only');
});

test('an unused file goes to the trash and comes back', async ({ cms }) => {
  const { id } = await add(cms);
  expect((await cms.as('reader').delete(`/files/${id}`)).status).toBe(403);
  await cms.as('editor').delete(`/files/${id}`);
  expect((await cms.as('editor').get(`/files/${id}`)).status).toBe(404);
  expect((await cms.as('editor').get('/files?trash=true')).body.items).toMatchObject([{ id }]);
  expect((await cms.as('editor').post(`/files/${id}/restore`)).body.deletedAt).toBeNull();
});

test('the sweep removes what a killed upload left, and nothing that a file refers to', async ({ cms }) => {
  const { storage, settings } = cms.services;
  const [{ id, storageKey }, orphan] = [await add(cms), randomUUID()];
  await storage.put(orphan, Buffer.from('x'), 1);
  for (const key of [storageKey, orphan]) await writeFile(join(stagingFolder(settings), key), 'x');
  await sweepLeftovers(cms.services, { minimumAgeMs: 0 });
  expect(await storage.read(orphan)).toBeUndefined();
  expect((await cms.as('editor').get(`/files/${id}`)).status).toBe(200);
});

test('an unreachable store answers 503, and the same upload works once it is back', async ({ cms }) => {
  const { storage } = cms.services;
  const endpoint = `http://127.0.0.1:${await freePort()}`;
  cms.services.storage = s3Storage({ endpoint, bucket: 'b', region: 'r', accessKeyId: 'k', secretAccessKey: 's' });
  const query = `?id=${randomUUID()}`;
  expect(await add(cms, 'editor', query)).toMatchObject({ status: 503, code: 'unavailable' });
  cms.services.storage = storage;
  expect((await add(cms, 'editor', query)).version).toBe(1);
});
