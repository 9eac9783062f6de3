import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from '../client.ts';
import { photo } from '../fileFixtures.ts';
import { emptyInstallation, inspect, populate, scratchFolder, serve } from './installation.ts';

/** Two processes. On PostgreSQL and S3 they share no folder, as if they ran on two machines. */
async function twoServers() {
  const env = await emptyInstallation();
  const world = await populate(env);
  const elsewhere = env.DATABASE_URL ? { ...env, CMS_DATA_DIR: await scratchFolder() } : env;
  const servers = await Promise.all([serve(env), serve(elsewhere)]);
  async function create(server, section: string, values: object) {
    const answer = await world
      .as(server, 'editor')
      .post(`/records/${randomUUID()}`, { sectionId: world.sections[section], values });
    expect(answer.status, answer.body.detail).toBe(201);
    return answer.body;
  }
  return { ...world, env, servers, create };
}

test('what one server publishes, changes or withdraws, the other shows with its next answer', async () => {
  const { servers, as, create } = await twoServers();
  const [editor, visitor] = [as(servers[0], 'editor'), apiClient(servers[1].url)];
  const cover = (await editor.upload(await photo(), 'view.jpg')).body;
  const shown = async () => [
    (await visitor.get('/public/demo/news')).body.items.map(({ title }) => title),
    (await visitor.get(`/public/demo/media/${cover.id}?w=200`)).status,
  ];

  expect(await shown()).toEqual([[], 404]);
  const { id } = await create(servers[0], 'news', { title: 'Take 0', state: 'published', coverFileId: cover.id });
  for (let version = 1; version <= 20; version++) {
    expect(await shown()).toEqual([[`Take ${version - 1}`], 200]);
    await editor.put(`/records/${id}`, { version, values: { title: `Take ${version}` } });
  }
  await editor.delete(`/records/${id}`);
  expect(await shown()).toEqual([[], 404]);
});

test('a right, a section or an account that one server takes away is gone on the other at once', async () => {
  const { servers, as, sections, users } = await twoServers();
  const [admin, editor] = [as(servers[0], 'admin'), as(servers[1], 'editor')];
  const grant = (level: string) =>
    admin.put('/permissions', { userId: users.editor.id, sectionId: sections.news, level });
  const allowed = async () => [
    (await editor.get(`/sections/${sections.news}/records`)).status < 300,
    (await editor.post(`/records/${randomUUID()}`, { sectionId: sections.news, values: { title: 'A' } })).status < 300,
  ];

  for (const [level, may] of Object.entries({ read: [true, false], none: [false, false], edit: [true, true] })) {
    await allowed();
    await grant(level);
    expect(await allowed(), level).toEqual(may);
  }
  for (const enabled of [false, true]) {
    await admin.put(`/sections/${sections.news}`, { enabled });
    expect(await allowed()).toEqual([enabled, enabled]);
  }
  await admin.put(`/users/${users.editor.id}`, { status: 'disabled' });
  expect((await editor.get('/manifest')).status).toBe(401);
});

test('each publish calls the webhook once, whichever server takes it', async () => {
  const { env, servers, create } = await twoServers();
  const called: string[] = [];
  const site = createServer(async (request, response) => {
    called.push(((await json(request)) as any).itemId);
    // Held for longer than the servers' pause between looks, so that both see the call while it is under way.
    setTimeout(() => response.end(), 1200);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  onTestFinished(() => void site.close().closeAllConnections());

  await inspect(env, async ({ db }) => {
    const webhook = { webhookUrl: `http://127.0.0.1:${site.address().port}`, webhookSecret: 'a secret for the site' };
    await db.write((trx) => trx.updateTable('projectDetails').set(webhook).execute());
    const items = await Promise.all(
      Array.from({ length: 30 }, (_, index) => create(servers[index % 2], 'news', { title: 'A', state: 'published' })),
    );
    await vi.waitUntil(
      async () => !(await db.read.selectFrom('webhookOutbox').select('id').executeTakeFirst()),
      40_000,
    );
    await Promise.all(servers.map((server) => server.stop()));
    expect(called.sort()).toEqual(items.map(({ id }) => id).sort());
  });
});

test('ten editors who count up one record through both servers lose no update', async () => {
  const { servers, as, create } = await twoServers();
  const { id } = await create(servers[0], 'bookings', { name: 'Weber', date: '2027-05-01', guests: 0 });
  async function addGuest(editor) {
    const { version, values } = (await editor.get(`/records/${id}`)).body;
    const { status } = await editor.put(`/records/${id}`, { version, values: { guests: values.guests + 1 } });
    expect([200, 409]).toContain(status);
    if (status === 409) await addGuest(editor);
  }

  const editors = Array.from({ length: 10 }, (_, index) => as(servers[index % 2], 'editor'));
  await Promise.all(editors.map((editor) => addGuest(editor).then(() => addGuest(editor))));
  expect((await editors[0].get(`/records/${id}`)).body).toMatchObject({ version: 21, values: { guests: 20 } });
});
