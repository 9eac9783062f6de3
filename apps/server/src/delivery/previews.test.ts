import { expect } from 'vitest';
import { pdf } from '../../test/fileFixtures.ts';
import { addPhoto, live, setClock } from '../../test/publishing.ts';
import { test } from '../../test/vitest.ts';

async function preview(cms, request: object, role = 'editor') {
  const answer = await cms.as(role).post('/previews', { sectionId: cms.sections.news, values: {}, ...request });
  return { ...answer, path: answer.body.url?.replace('https://demo.example', '/public/demo') };
}

test('a preview shows cleaned, unsaved changes over the item, and changes nothing', async ({ cms }) => {
  const record = await cms.create('news', live('Saved', { body: '<p>Saved</p>' }));
  const snapshot = () =>
    Promise.all(
      (['records', 'revisions', 'slugs', 'activity', 'projects', 'fileReferences'] as const).map((table) =>
        cms.db.read.selectFrom(table).selectAll().execute(),
      ),
    );
  const before = await snapshot();

  const values = { body: '<p onclick="x()">Unsaved<script>x()</script></p>', slug: 'another' };
  const { status, body, path } = await preview(cms, { recordId: record.id, values });
  expect([status, body.url]).toEqual([201, expect.stringMatching(/^https:\/\/demo\.example\/preview\/[\w-]{43}$/)]);
  const shown = await cms.visitor.get(path);
  expect(shown.body).toMatchObject({ id: record.id, section: 'news', title: 'Saved', body: '<p>Unsaved</p>' });
  expect([shown.headers.get('x-robots-tag'), shown.headers.get('cache-control')]).toEqual([
    'noindex, nofollow',
    'no-store',
  ]);
  expect(await snapshot()).toEqual(before);
});

test('work that lacks its title or another required field can be previewed', async ({ cms }) => {
  for (const section of ['news', 'gallery', 'documents']) {
    const request = { sectionId: cms.sections[section], recordId: crypto.randomUUID(), values: { title: ' ' } };
    expect((await cms.visitor.get((await preview(cms, request)).path)).body).toMatchObject({
      title: 'Untitled',
      cover: null,
    });
  }
});

test('the token opens its own photos and nothing else', async ({ cms }) => {
  const [cover, unrelated] = [await addPhoto(cms), await addPhoto(cms)];
  const document = (await cms.as('editor').upload(await pdf(), 'prices.pdf')).body;
  const values = { coverFileId: cover.id, body: `<p><a data-file-id="${document.id}">Prices</a></p>` };
  const { path } = await preview(cms, { values });

  const { url } = (await cms.visitor.get(path)).body.cover;
  expect((await cms.visitor.get(`${url}?w=400`)).status).toBe(200);
  const closed = [
    `${path}/media/${unrelated.id}`,
    `${path}/media/${document.id}`,
    `/public/demo/media/${cover.id}`,
    path.replace('/demo/', '/other/'),
  ];
  for (const address of closed) expect((await cms.visitor.get(address)).status, address).toBe(404);
});

test('a preview leaves a file in the trash', async ({ cms }) => {
  const { id } = await addPhoto(cms);
  await cms.as('editor').delete(`/files/${id}`);
  expect((await preview(cms, { values: { coverFileId: id } })).status).toBe(201);
  expect((await cms.as('editor').get(`/files/${id}/info`)).body.deletedAt).not.toBeNull();
});

test('it is refused without the right, for data, and with a private file', async ({ cms }) => {
  const passport = await addPhoto(cms, `?section=${cms.sections.customers}`);
  const customer = await cms.create('customers', { name: 'Zoë' });
  const answers = [
    await preview(cms, {}, 'reader'),
    await preview(cms, {}, 'other-admin'),
    await preview(cms, { sectionId: cms.sections.bookings }),
    await preview(cms, { recordId: customer.id }, 'admin'),
    await preview(cms, { values: { coverFileId: passport.id } }, 'admin'),
  ];
  expect(answers.map(({ status }) => status)).toEqual([403, 404, 422, 422, 422]);
  expect(await cms.db.read.selectFrom('previews').select('hash').execute()).toEqual([]);
});

test('a link and its photos end after an hour, or when its author is deactivated', async ({ cms }) => {
  const values = { coverFileId: (await addPhoto(cms)).id };
  const [editors, admins] = [await preview(cms, { values }), await preview(cms, { values }, 'admin')];
  await cms.as('admin').put(`/users/${cms.users.editor.id}`, { status: 'disabled' });
  expect((await cms.visitor.get(editors.path)).status).toBe(404);

  const { url } = (await cms.visitor.get(admins.path)).body.cover;
  setClock(admins.body.expiresAt);
  expect([(await cms.visitor.get(admins.path)).status, (await cms.visitor.get(url)).status]).toEqual([404, 404]);
});

test('a previewed link to a PDF says that it is not published yet, and leads to it once it is', async ({ cms }) => {
  const document = (await cms.as('editor').upload(await pdf(), 'prices.pdf')).body;
  const body = `<p><a data-file-id="${document.id}">Prices</a></p>`;
  const { path } = await preview(cms, { values: { body } });
  const [, address] = /href="(.+?)"/.exec((await cms.visitor.get(path)).body.body)!;

  const before = await fetch(address);
  expect(before.status).toBe(200);
  expect(await before.text()).toContain('This PDF is not published yet');
  await cms.create('news', live('Prices', { body }));
  expect((await fetch(address)).headers.get('content-type')).toBe('application/pdf');
});
