import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../test/vitest.ts';
import { cleanedAhead } from './clean.ts';

test('a text of very many tags is cleaned or refused like any other, but off the event loop', async ({ cms }) => {
  const lookUps = vi.spyOn(cleanedAhead, 'get');
  onTestFinished(() => lookUps.mockRestore());

  const { id, values } = await cms.create('news', { title: 'Long', body: '<div>x</div>'.repeat(6000) });
  const refused = await cms.as('admin').put(`/records/${id}`, { version: 1, values: { body: '<b>'.repeat(20_000) } });

  expect(values.body).toBe('<p>x</p>'.repeat(6000));
  expect([refused.status, JSON.stringify(refused.body)]).toEqual([422, expect.stringContaining('100 levels')]);
  expect(lookUps.mock.results.map(({ value }) => Object.keys(value ?? {}))).toEqual([['cleaned'], ['refusal']]);
  expect(cleanedAhead.size).toBe(0);
});
