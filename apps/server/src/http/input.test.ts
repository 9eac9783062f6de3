import { expect } from 'vitest';
import { photo } from '../../test/fileFixtures.ts';
import { test } from '../../test/vitest.ts';

const JSON_TYPE = { 'content-type': 'application/json' };

test('a call with no body may still name the JSON type', async ({ cms }) => {
  const { id } = await cms.create('customers', { name: 'Zoë' });
  const call = (method: string, path: string) => cms.as('admin').call(method, path, undefined, JSON_TYPE);
  expect((await call('DELETE', `/records/${id}`)).status).toBe(204);
  expect((await call('POST', `/records/${id}/restore`)).status).toBe(200);
  expect((await call('PUT', `/records/${id}`)).body).toMatchObject({ status: 422, detail: 'Send a JSON object' });
});

test('an empty parameter of a read counts as left out', async ({ cms }) => {
  await cms.create('customers', { name: 'Zoë' });
  const list = `/sections/${cms.sections.customers}/records`;
  for (const query of ['page=&q=&filter=&sort=', 'page&q&filter&sort', 'filter=&filter='])
    expect((await cms.as('admin').get(`${list}?${query}`)).body, query).toMatchObject({ total: 1, page: 1 });
  for (const path of ['/public/demo/news?page=', '/stats?days=', '/tickets?status=', '/activity?userId=&sectionId='])
    expect((await cms.as('admin').get(path)).status, path).toBe(200);
});

test('an upload for an empty section does not fall into the library', async ({ cms }) => {
  await cms.as('admin').upload(await photo(), 'passport.jpg', '?section=');
  expect((await cms.as('admin').get('/files')).body.total).toBe(0);
});

test('a request of the wrong shape is refused in plain words', async ({ cms }) => {
  const admin = cms.as('admin');
  const { id } = await cms.create('customers', { name: 'Zoë' });
  expect((await admin.put(`/records/${id}`, { values: [] })).body.fields).toEqual({
    version: 'Required',
    values: 'Send a JSON object',
  });
  expect((await admin.get('/files?page=0')).body.detail).toBe('page: At least 1');
});
