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
