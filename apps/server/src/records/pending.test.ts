import { expect } from 'vitest';
import { photo } from '../../test/fileFixtures.ts';
import { test } from '../../test/vitest.ts';

async function liveItemWithChanges(cms) {
  const { id } = await cms.create('news', { title: 'Live', body: '<p>Old</p>', state: 'published' });
  const path = `/records/${id}`;
  await cms.as('editor').put(`${path}/pending`, { version: 1, values: { body: '<p>New</p>' }, saveId: 'phone' });
  return { path, editor: cms.as('editor') };
}

test('pending changes belong to their author and leave the item as it is', async ({ cms }) => {
  const { path, editor } = await liveItemWithChanges(cms);
  expect((await editor.get(`${path}/pending`)).body).toMatchObject({
    version: 1,
    values: { title: 'Live', body: '<p>New</p>' },
    changes: { body: '<p>New</p>' },
  });
  expect((await editor.get(path)).body).toMatchObject({ version: 1, hasPending: true, values: { body: '<p>Old</p>' } });
  expect([
    (await cms.as('admin').get(`${path}/pending`)).status,
    (await cms.as('admin').get(path)).body.hasPending,
  ]).toEqual([404, false]);
  expect([(await editor.delete(`${path}/pending`)).status, (await editor.get(`${path}/pending`)).status]).toEqual([
    204, 404,
  ]);
});

test.for([
  ['holds them', { values: { body: '<p>New</p>' } }, false],
  ['says that it replaces them', { values: { body: '<p>Newer</p>' }, replaces: 'phone' }, false],
  ['knows nothing of them', { values: { body: '<p>From the laptop</p>' } }, true],
])('after a save that %s (%o), changes are still pending: %s', async ([, save, stillPending], { cms }) => {
  const { path, editor } = await liveItemWithChanges(cms);
  expect((await editor.put(path, { version: 1, ...save })).body.hasPending).toBe(stillPending);
});

test("one device does not overwrite another's pending changes unseen, and may repeat its own", async ({ cms }) => {
  const { path, editor } = await liveItemWithChanges(cms);
  const save = (saveId, replaces) =>
    editor.put(`${path}/pending`, { version: 1, values: { title: saveId }, saveId, replaces });
  expect(await save('laptop', null)).toMatchObject({
    status: 409,
    body: { code: 'pending_conflict', current: { saveId: 'phone' } },
  });
  expect([(await save('laptop', 'phone')).status, (await save('laptop', 'phone')).status]).toEqual([200, 200]);
});

test('reordering moves only the listed items and makes no new version', async ({ cms }) => {
  const cover = (await cms.as('editor').upload(await photo({ width: 40, height: 30 }), 'a.jpg')).body;
  const items = {};
  for (const title of 'ABCD') items[title] = (await cms.create('gallery', { title, coverFileId: cover.id })).id;
  const section = `/sections/${cms.sections.gallery}`;
  expect((await cms.as('editor').put(`${section}/order`, { ids: [items.D, items.A, items.B] })).status).toBe(204);
  expect((await cms.as('editor').put(`${section}/order`, { ids: [items.A, items.A] })).status).toBe(422);
  expect(
    (await cms.as('editor').get(`${section}/records`)).body.items.map(({ values, version }) => values.title + version),
  ).toEqual(['D1', 'A1', 'C1', 'B1']);
});
