import { expect } from 'vitest';
import { test } from '../../test/vitest.ts';

test('OpenAPI describes the calls from their schemas', async ({ cms }) => {
  const { paths, servers } = (await cms.visitor.get('/openapi.json')).body;
  const { requestBody, responses } = paths['/records/{id}'].put;
  expect(requestBody.content['application/json'].schema.required).toEqual(['version', 'values']);
  expect(responses.default.content).toHaveProperty(['application/problem+json']);
  expect(servers).toEqual([{ url: cms.url }]);
});

test('a generated client can sign in and upload, and never takes a page or a photo for JSON', async ({ cms }) => {
  const { paths } = (await cms.visitor.get('/openapi.json')).body;
  for (const { requestBody } of [paths['/files'].post, paths['/files/{id}/content'].put])
    expect(requestBody.content['multipart/form-data'].schema.properties.file.format).toBe('binary');
  expect(paths['/auth/authorize'].post.parameters.map(({ name }) => name)).toContain('code_challenge');
  expect(paths['/files/{id}'].get.responses[200].content).toHaveProperty(['image/jpeg']);

  const operations = Object.values(paths).flatMap((path: object) => Object.values(path));
  const names = operations.map(({ operationId }) => operationId);
  expect(new Set(names).size).toBe(names.length);
  expect(names).toContain('getRecordsByIdPending');
  const undescribed = operations.filter(({ responses: { 200: ok } }) => ok && !Object.keys(ok.content ?? {}).length);
  expect(undescribed.map(({ operationId }) => operationId)).toEqual([]);
});
