import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { photo } from '../../test/fileFixtures.ts';
import { openTicket, reply } from '../../test/support.ts';
import { test } from '../../test/vitest.ts';

const listOf = async (cms, role, query = '') => (await cms.as(role).get(`/tickets${query}`)).body;
const statusOf = async (cms, { id }) => (await cms.as('editor').get(`/tickets/${id}`)).body.status;
const setStatus = (cms, role, { id }, status) => cms.as(role).put(`/tickets/${id}`, { status });
const attach = async (cms, role) =>
  (await cms.as(role).upload(await photo({ width: 40, height: 30 }), 'a.jpg', `?section=${cms.sections.support}`)).body
    .id;

test('a staff reply sets a ticket to answered, and a client reply sets it to open', async ({ cms }) => {
  const ticket = await openTicket(cms);
  expect(ticket).toMatchObject({ status: 'open', unread: false, createdBy: cms.users.editor.id });
  expect((await reply(cms, ticket)).body).toMatchObject({ author: 'staff', authorName: 'Sam Staff' });
  expect(await statusOf(cms, ticket)).toBe('answered');
  await setStatus(cms, 'staff', ticket, 'awaiting_client');
  expect((await reply(cms, ticket, 'Thanks', 'editor')).body.author).toBe('client');
  expect(await statusOf(cms, ticket)).toBe('open');
  const { body } = await cms.as('editor').get(`/tickets/${ticket.id}/messages`);
  expect(body.items.map(({ text }) => text)).toEqual(['Since Monday', 'It is back', 'Thanks']);
});

test('a closed ticket takes no reply from either side until it is reopened', async ({ cms }) => {
  const ticket = await openTicket(cms);
  expect((await setStatus(cms, 'editor', ticket, 'answered')).status).toBe(403);
  await setStatus(cms, 'editor', ticket, 'closed');
  for (const role of ['editor', 'staff'] as const)
    expect((await reply(cms, ticket, 'More', role)).body).toMatchObject({ status: 409, code: 'ticket_closed' });
  expect((await setStatus(cms, 'editor', ticket, 'open')).body.status).toBe('open');
  await reply(cms, ticket);
  // A Reopen that arrives twice does not hide the answer.
  expect((await setStatus(cms, 'editor', ticket, 'open')).body.status).toBe('answered');
});

test("members see their own tickets, administrators the project's and staff all, newest message first", async ({
  cms,
}) => {
  const first = await openTicket(cms, 'editor', { subject: 'editor' });
  for (const role of ['reader', 'other-admin'] as const) await openTicket(cms, role, { subject: role });
  await reply(cms, first);
  const subjects = async (role, query?) => (await listOf(cms, role, query)).items.map(({ subject }) => subject);
  expect(await subjects('reader')).toEqual(['reader']);
  expect(await subjects('admin')).toEqual(['editor', 'reader']);
  expect(await subjects('other-admin')).toEqual(['other-admin']);
  expect(await subjects('staff')).toEqual(['editor', 'other-admin', 'reader']);
  expect(await subjects('staff', '?status=open')).toEqual(['other-admin', 'reader']);

  await cms
    .as('admin')
    .put('/permissions', { userId: cms.users.editor.id, sectionId: cms.sections.support, level: 'none' });
  expect((await cms.as('editor').get(`/tickets/${first.id}`)).status).toBe(403);
});

test('unread is kept for each user, and a reply that was not shown stays unread', async ({ cms }) => {
  const ticket = await openTicket(cms);
  const unread = () => Promise.all(['editor', 'admin', 'staff'].map(async (role) => (await listOf(cms, role)).unread));
  const read = (role, messageId?) => cms.as(role).put(`/tickets/${ticket.id}/read`, { messageId });
  expect(await unread()).toEqual([0, 0, 1]);
  const first = (await reply(cms, ticket)).body;
  const second = (await reply(cms, ticket, 'One more thing')).body;
  await read('editor', first.id);
  expect(await unread()).toEqual([1, 1, 0]);
  await read('editor', second.id);
  await read('editor', first.id);
  expect(await unread()).toEqual([0, 1, 0]);
  expect((await listOf(cms, 'admin')).items[0].unread).toBe(true);
});

test('a ticket, a reply and an announcement that are sent again make no second copy', async ({ cms }) => {
  const ticket = { id: randomUUID(), subject: 'A', text: 'B' };
  const calls = [
    ['editor', '/tickets', ticket, 'text', 1],
    ['editor', `/tickets/${ticket.id}/messages`, { id: randomUUID(), text: 'C' }, 'text', 2],
    ['staff', '/announcements', { id: randomUUID(), title: 'A', body: 'B' }, 'body', 1],
  ] as const;
  for (const [role, path, body, words, total] of calls) {
    const answers = await Promise.all([1, 2, 3].map(() => cms.as(role).post(path, body)));
    expect(answers.map((answer) => [answer.status, answer.body.id])).toEqual(Array(3).fill([201, body.id]));
    const changed = await cms.as(role).post(path, { ...body, [words]: 'Changed' });
    expect(changed.body).toMatchObject({ status: 409, code: 'already_sent', current: { id: body.id } });
    expect((await cms.as(role).get(path)).body.total).toBe(total);
  }
  const taken = await cms.as('other-admin').post('/tickets', ticket);
  expect([taken.body.code, taken.body.current]).toEqual(['id_taken', undefined]);
});

test('bad input names its field, and typed text is tidied', async ({ cms }) => {
  const six = Array.from({ length: 6 }, () => randomUUID());
  const { body } = await cms
    .as('editor')
    .post('/tickets', { subject: ' ', text: 'a'.repeat(10_001), attachmentIds: six });
  expect(body.fields).toEqual({
    subject: 'Fill in this field',
    text: 'At most 10000 characters',
    attachmentIds: 'At most 5 attachments',
  });
  const ticket = await openTicket(cms, 'editor', { subject: '\ufeff Cafe\u0301\n<b>menu</b> ', text: 'a\u0000\r\nb' });
  expect([ticket.subject, ticket.messages[0].text]).toEqual(['Café <b>menu</b>', 'a\nb']);
  expect((await reply(cms, ticket, ' ')).body.fields).toEqual({ text: 'Fill in this field' });
});

test('attachments are seen by those who see the ticket, and never in Files', async ({ cms }) => {
  const [asked, answered] = [await attach(cms, 'reader'), await attach(cms, 'staff')];
  const ticket = await openTicket(cms, 'reader', { attachmentIds: [asked] });
  const answer = await cms.as('staff').post(`/tickets/${ticket.id}/messages`, { attachmentIds: [answered] });
  expect(answer.body.attachments).toMatchObject([{ id: answered, name: 'a.jpg', width: 40 }]);
  for (const id of [asked, answered]) {
    const roles = ['reader', 'admin', 'staff', 'editor', 'other-admin'];
    const statuses = await Promise.all(roles.map(async (role) => (await cms.as(role).get(`/files/${id}`)).status));
    expect(statuses).toEqual([200, 200, 200, 403, 404]);
  }
  expect((await cms.as('admin').get('/files')).body.total).toBe(0);

  const borrowed = await cms.as('editor').post('/tickets', { subject: 'A', text: 'B', attachmentIds: [asked] });
  expect(borrowed.status).toBe(422);
  expect((await listOf(cms, 'editor')).total).toBe(0);
});

test.for(['reader', 'staff'])(
  'an upload that %s has not sent can be deleted, and a sent one cannot',
  async (role, { cms }) => {
    const { id } = await openTicket(cms, 'reader');
    const send = (fileId) => cms.as(role).post(`/tickets/${id}/messages`, { attachmentIds: [fileId] });
    const [removed, sent] = [await attach(cms, role), await attach(cms, role)];
    await send(sent);
    expect((await cms.as('admin').delete(`/files/${removed}`)).status).toBe(403);
    expect((await cms.as(role).delete(`/files/${removed}`)).status).toBe(204);
    expect((await send(removed)).status).toBe(422);
    expect((await cms.as(role).delete(`/files/${sent}`)).status).toBe(403);
    expect((await cms.as('admin').get('/files?trash=true')).body.total).toBe(0);
  },
);

test('with an expired licence a client reads replies and writes nothing', async ({ cms }) => {
  const ticket = await openTicket(cms);
  await cms.db.write((trx) => trx.updateTable('projects').set({ licenceExpires: '2020-01-01' }).execute());
  expect((await reply(cms, ticket)).status).toBe(201);
  expect((await reply(cms, ticket, 'Thanks', 'editor')).body.code).toBe('licence_expired');
  expect((await cms.as('editor').put(`/tickets/${ticket.id}/read`)).status).toBe(204);
  expect((await listOf(cms, 'editor')).unread).toBe(0);
});

test('an announcement reaches every project, and is unread until each user opens it', async ({ cms }) => {
  const { id } = (await cms.as('staff').post('/announcements', { title: 'Maintenance', body: 'On Sunday' })).body;
  await cms.as('editor').put(`/announcements/${id}/read`);
  for (const [role, unread] of Object.entries({ editor: 0, reader: 1, 'other-admin': 1, staff: 0 })) {
    const { body } = await cms.as(role).get('/announcements');
    expect(body, role).toMatchObject({ unread, items: [{ id, title: 'Maintenance', unread: unread === 1 }] });
  }
});
