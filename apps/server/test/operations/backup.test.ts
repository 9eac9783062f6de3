import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tablesAfter } from '../../src/backup/format.ts';
import { migrations } from '../../src/db/migrate.ts';
import { photo } from '../fileFixtures.ts';
import { cms } from './command.ts';
import { emptyInstallation, inspect, populate, scratchFolder, serve } from './installation.ts';

async function backedUp() {
  const env = await emptyInstallation({ sqlite: true });
  const world = await populate(env);
  const server = await serve(env);
  const editor = world.as(server, 'editor');
  const cover = (await editor.upload(await photo(), 'Città 🌅.jpg')).body;
  const publish = (title) =>
    editor.post(`/records/${randomUUID()}`, {
      sectionId: world.sections.news,
      values: { title, state: 'published', coverFileId: cover.id },
    });
  await publish('Crème brûlée');
  const staff = world.as(server, 'staff');
  const ticket = (await editor.post('/tickets', { subject: 'The map', text: 'It is gone' })).body;
  const announcement = (await staff.post('/announcements', { title: 'Maintenance', body: 'On Sunday' })).body;
  await staff.post(`/tickets/${ticket.id}/messages`, { text: 'It is back' });
  await editor.put(`/announcements/${announcement.id}/read`);
  await editor.post('/devices', { pushToken: 'phone', platform: 'ios' });
  return { env, world, server, editor, cover, publish, file: join(await scratchFolder(), 'cms.tar.gz') };
}

const everyRow = (env) =>
  inspect(env, async ({ db }) => {
    const tables = {};
    for (const table of await tablesAfter(Object.keys(migrations))) {
      tables[table] = (await db.read.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
    }
    return tables;
  });

// With PostgreSQL and S3 at hand, the target is on those: restoring is how an installation moves.
test('a restored backup holds the same rows and media, and can be backed up and restored in turn', async () => {
  const { env, world, server, editor, cover, file } = await backedUp();
  const bytes = (await editor.get(`/files/${cover.id}`)).bytes;
  await server.stop();

  let source = env;
  for (const target of [await emptyInstallation(), await emptyInstallation({ sqlite: true })]) {
    expect(await cms(source, 'backup', file)).toMatchObject({ code: 0 });
    expect(await cms(target, 'restore', file)).toMatchObject({ code: 0 });
    expect(await everyRow(target)).toEqual(await everyRow(env));
    source = target;
  }
  const restored = world.as(await serve(source), 'editor');
  expect((await restored.get(`/public/demo/media/${cover.id}`)).bytes.equals(bytes)).toBe(true);
  expect((await restored.get(`/sections/${world.sections.news}/records?q=creme`)).body.total).toBe(1);
  expect((await restored.get('/tickets')).body).toMatchObject({ unread: 1, items: [{ status: 'answered' }] });
  expect((await stat(file)).mode & 0o777).toBe(0o600);
});

test('a backup taken amid saves is of one moment', async () => {
  const { env, world, publish, file } = await backedUp();
  let backup;
  void cms(env, 'backup', file).then((result) => (backup = result));
  while (!backup) expect((await publish('More')).status).toBe(201);

  const target = await emptyInstallation();
  // A server that has only been started leaves the database empty enough.
  await (await serve(target)).stop();
  expect([backup.code, (await cms(target, 'restore', file)).code]).toEqual([0, 0]);
  const rows = await everyRow(target);
  const { total } = (await world.as(await serve(target), 'editor').get(`/sections/${world.sections.news}/records`))
    .body;
  expect(['records', 'revisions', 'recordIndex', 'slugs', 'fileReferences'].map((table) => rows[table].length)).toEqual(
    Array(5).fill(total),
  );
});

test('a used database, a cut-off backup, a foreign file and a missing one are refused, and nothing changes', async () => {
  const { env, server, file } = await backedUp();
  await server.stop();
  await cms(env, 'backup', file);
  const before = await everyRow(env);
  expect(await cms(env, 'restore', file)).toEqual({
    code: 1,
    output: expect.stringContaining('already holds projects'),
  });
  expect(await everyRow(env)).toEqual(before);

  const target = await emptyInstallation();
  const whole = await readFile(file);
  for (const damaged of [
    whole.subarray(0, -4),
    whole.subarray(0, whole.length / 2),
    Buffer.from('hello'),
    Buffer.alloc(0),
  ]) {
    await writeFile(`${file}.bad`, damaged);
    expect(await cms(target, 'restore', `${file}.bad`)).toEqual({
      code: 1,
      output: expect.stringContaining('not a whole backup'),
    });
  }
  expect((await cms(target, 'restore', `${file}.missing`)).output).toContain('Cannot read');
  expect((await cms(target, 'restore', file)).code).toBe(0);
});

test('a mistyped data folder is not backed up as an empty one', async () => {
  const env = await emptyInstallation({ sqlite: true });
  const file = join(await scratchFolder(), 'cms.tar.gz');
  expect([(await cms(env, 'backup', file)).output, existsSync(file)]).toEqual([
    expect.stringContaining('Check CMS_DATA_DIR'),
    false,
  ]);
});
