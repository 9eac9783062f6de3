import { buildSite } from '@cms/site';
import { expect } from 'vitest';
import { addPhoto, change, live } from '../../test/publishing.ts';
import { test as base } from '../../test/vitest.ts';

const test = base.extend<{ open: (path: string) => Promise<any> }>({
  open: async ({ cms }, use) => {
    const site = buildSite({ cmsUrl: cms.url, project: 'demo' });
    await use((path) => site.inject(path));
    await site.close();
  },
});

test('every page works while the project is empty', async ({ open }) => {
  for (const path of ['/', '/news', '/gallery', '/documents', '/assets/text.woff2'])
    expect((await open(path)).statusCode, path).toBe(200);
  for (const path of [
    '/nothing',
    '/news/nothing',
    '/news?page=2',
    '/news?page=x',
    '/a/b/c',
    '/preview/ended',
    '/news/..%2Fpages',
  ])
    expect((await open(path)).statusCode, path).toBe(404);
});

test('a publish shows on the next request, with its words escaped and its cover cropped at the focal point', async ({
  cms,
  open,
}) => {
  const cover = await addPhoto(cms);
  await cms.as('editor').put(`/files/${cover.id}`, { alt: '"><b>', focalPoint: { x: 0.25, y: 0.75 } });
  const { id } = await cms.create('news', {
    title: '<b>Fish & chips',
    slug: 'fish',
    body: '<p><em>Hot</em></p>',
    coverFileId: cover.id,
  });
  expect((await open('/')).body).not.toContain('Fish');

  await change(cms, id, { state: 'published' });
  for (const path of ['/', '/news', '/news/fish']) {
    const { body } = await open(path);
    expect(body).toContain('&lt;b&gt;Fish &amp; chips');
    expect(body).toContain('object-position: 25% 75%');
    expect(body).toContain('/stats.js');
    expect(body).not.toContain('<b>');
  }
  expect((await open('/news/fish')).body).toContain('<p><em>Hot</em></p>');
});

test('an old address redirects to the new one', async ({ cms, open }) => {
  await change(cms, (await cms.create('pages', live('Rooms'))).id, { slug: 'suites' });
  expect(await open('/rooms')).toMatchObject({ statusCode: 301, headers: { location: '/suites' } });
});

test('news is paged, and the gallery shows every photo', async ({ cms, open }) => {
  const coverFileId = (await addPhoto(cms)).id;
  for (let index = 0; index < 31; index++) {
    await cms.create('news', live(`Item ${index}`));
    await cms.create('gallery', live(`Photo ${index}`, { coverFileId }));
  }
  expect((await open('/news')).body).toContain('rel="next" href="/news?page=2"');
  expect((await open('/news?page=2')).body).toMatch(/Item 0[^]*rel="prev"/);
  expect((await open('/gallery')).body.match(/<figure>/g)).toHaveLength(31);
});

test('a preview of any section shows its change, and is neither indexed nor counted', async ({ cms, open }) => {
  for (const section of ['news', 'pages', 'gallery', 'documents']) {
    const request = { sectionId: cms.sections[section], values: { title: 'Unsaved words' } };
    const { url } = (await cms.as('editor').post('/previews', request)).body;
    const { body, headers } = await open(new URL(url).pathname);
    expect(body, section).toContain('Unsaved words');
    expect(body).not.toContain('stats.js');
    expect(headers).toMatchObject({ 'x-robots-tag': 'noindex, nofollow', 'referrer-policy': 'no-referrer' });
  }
});

test('while the CMS is down the site answers 503, not 404', async ({ cms, open }) => {
  cms.faults.failWith = 500;
  expect((await open('/news/anything')).statusCode).toBe(503);
});
