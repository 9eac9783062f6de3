import { randomUUID } from 'node:crypto';
import { limits } from '@cms/contract/limits';
import { expect } from 'vitest';
import { test } from './vitest.ts';

test('a caller who sends far too much reads the refusal, and is not hung up on', async ({ cms }) => {
  const values = { title: 'x'.repeat(5 * limits.requestBytes) };
  for (let again = 0; again < 3; again++) {
    const answer = await cms.as('editor').post(`/records/${randomUUID()}`, { sectionId: cms.sections.news, values });
    expect([answer.status, answer.body.code, answer.headers.get('connection') === 'close']).toEqual([
      413,
      'too_large',
      false,
    ]);
  }
});

test('a value that is nested too deeply is refused with its cause, wherever values are taken', async ({ cms }) => {
  const { id } = await cms.create('news', { title: 'Menu', state: 'published' });
  const nested = '['.repeat(9000) + ']'.repeat(9000);
  const body = `{"sectionId":"${cms.sections.news}","recordId":"${id}","version":1,"saveId":"a","values":{"title":${nested}}}`;
  const { access_token: token } = await cms.tokensFor(cms.users.editor.id);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  for (const [method, path] of [
    ['POST', `/records/${randomUUID()}`],
    ['PUT', `/records/${id}`],
    ['PUT', `/records/${id}/pending`],
    ['POST', '/previews'],
  ]) {
    const answer = await fetch(cms.url + path, { method, headers, body });
    expect(await answer.json()).toMatchObject({ status: 422, detail: expect.stringContaining('nested more than 10') });
  }
});

test('a flood of values is refused with its cause, in a record or a list, and the longest order is not one', async ({
  cms,
}) => {
  const keys = Array.from({ length: limits.requestValues }, () => randomUUID());
  const values = Object.fromEntries(keys.map((key) => [key, 1]));
  const order = (ids) => cms.as('editor').put(`/sections/${cms.sections.news}/order`, { ids });
  const tooMany = { status: 413, detail: 'This request holds more than 10000 values' };

  expect(
    (await cms.as('editor').post(`/records/${keys[0]}`, { sectionId: cms.sections.news, values })).body,
  ).toMatchObject(tooMany);
  expect((await order(Array(1_000_000).fill(0))).body).toMatchObject(tooMany);
  expect((await order(keys.slice(0, 5000))).body.detail).toContain('has no order of its own');
});
