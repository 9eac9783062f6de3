import { expect } from 'vitest';
import { test } from '../../test/vitest.ts';

const setUser = (cms, role, change, by = 'admin') => cms.as(by).put(`/users/${cms.users[role].id}`, change);
const setLevel = (cms, role, sectionId, level, by = 'admin') =>
  cms.as(by).put('/permissions', { userId: cms.users[role].id, sectionId, level });
const levelOf = async (cms, who, key) =>
  (await cms.as(who).get('/manifest')).body.sections.find((section) => section.key === key)?.level;
const logged = async (cms) => (await cms.as('admin').get('/activity')).body.items.map(({ subject }) => subject);

test("Members, staff and another project's administrator change nothing, and leave no trace", async ({ cms }) => {
  const state = () =>
    Promise.all(['users', 'sections', 'activity'].map((table) => cms.db.read.selectFrom(table).selectAll().execute()));
  const before = await state();
  for (const [by, status] of Object.entries({ editor: 403, reader: 403, staff: 403, 'other-admin': 404 })) {
    const answers = [
      await setUser(cms, 'editor', { role: 'admin' }, by),
      await setLevel(cms, 'editor', cms.sections.customers, 'edit', by),
      await cms.as(by).put(`/sections/${cms.sections.news}`, { enabled: false }),
      await cms.as(by).get(`/permissions?userId=${cms.users.editor.id}`),
    ];
    expect(
      answers.map((answer) => answer.status),
      by,
    ).toEqual([status, status, status, status]);
  }
  expect(await state()).toEqual(before);
});

test("A level holds at once and is logged; mailboxes and another project's sections cannot be granted", async ({
  cms,
}) => {
  await Promise.all([
    setLevel(cms, 'editor', cms.sections.customers, 'read'),
    setLevel(cms, 'editor', cms.sections.news, 'none'),
  ]);
  expect([await levelOf(cms, 'editor', 'customers'), await levelOf(cms, 'editor', 'news')]).toEqual([
    'read',
    undefined,
  ]);
  expect((await setLevel(cms, 'editor', cms.sections.mailboxes, 'read')).status).toBe(422);
  expect((await setLevel(cms, 'editor', cms.other.sections.news, 'read')).status).toBe(404);
  expect((await logged(cms)).sort()).toEqual(['Edo Editor can no longer see News', 'Edo Editor can read Customers']);
});

test('Deactivation holds at once, and reactivation does not revive old sign-ins', async ({ cms }) => {
  await cms.as('editor').get('/manifest');
  await setUser(cms, 'editor', { status: 'disabled' });
  expect((await cms.as('editor').get('/manifest')).body.code).toBe('account_inactive');
  expect((await setUser(cms, 'editor', { status: 'active' })).body.status).toBe('active');
  expect((await cms.as('editor').get('/manifest')).body.code).toBe('unauthenticated');
});

test('An invited administrator neither counts as active nor can be made so', async ({ cms }) => {
  const { id } = (await cms.as('admin').post('/users', { name: 'Zoë', email: 'zoe@example.com', role: 'admin' })).body;
  expect((await cms.as('admin').put(`/users/${id}`, { status: 'active' })).body.status).toBe('invited');
  expect((await setUser(cms, 'admin', { status: 'disabled' })).body.code).toBe('last_admin');
});

test('When two administrators step down at once, one remains', async ({ cms }) => {
  await setUser(cms, 'editor', { role: 'admin' });
  const answers = await Promise.all([
    setUser(cms, 'admin', { role: 'member' }),
    setUser(cms, 'editor', { status: 'disabled' }, 'editor'),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('A section that is turned on reaches members only by a grant, which overrides no chosen level', async ({
  cms,
}) => {
  const flip = (change) => cms.as('admin').put(`/sections/${cms.sections.customers}`, change);
  const levels = () => Promise.all(['admin', 'editor', 'reader'].map((role) => levelOf(cms, role, 'customers')));
  await setLevel(cms, 'editor', cms.sections.customers, 'none');
  await flip({ enabled: false });
  expect(await levels()).toEqual([undefined, undefined, undefined]);
  await flip({ enabled: true });
  expect(await levels()).toEqual(['edit', undefined, undefined]);
  await flip({ enabled: true, grant: 'read' });
  expect(await levels()).toEqual(['edit', undefined, 'read']);
});

test('Under an expired licence an administrator can still deactivate and reset a password, and no more', async ({
  cms,
}) => {
  await cms.db.write((trx) => trx.updateTable('projects').set({ licenceExpires: '2020-01-01' }).execute());
  expect((await cms.as('admin').post(`/users/${cms.users.editor.id}/password-link`)).status).toBe(200);
  expect((await setUser(cms, 'reader', { status: 'disabled' })).status).toBe(200);
  const refused = [
    await setUser(cms, 'reader', { status: 'active' }),
    await setUser(cms, 'editor', { status: 'disabled', role: 'admin' }),
    await setLevel(cms, 'editor', cms.sections.news, 'none'),
  ];
  expect(refused.map(({ body }) => body.code)).toEqual(Array(3).fill('licence_expired'));
});
