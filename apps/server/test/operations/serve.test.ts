import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { migrations } from '../../src/db/migrate.ts';
import { apiClient } from '../client.ts';
import { freePort } from '../infrastructure.ts';
import { returnedWith, signInOverHttp, submitSignIn } from '../signIn.ts';
import { cms } from './command.ts';
import { emptyInstallation, inspect, populate, serve } from './installation.ts';

const rowsOf = (env, table) => inspect(env, ({ db }) => db.read.selectFrom(table).selectAll().execute());

test('two servers that start together on a new database migrate it once, and seed nothing', async () => {
  const env = await emptyInstallation();
  await Promise.all([serve(env), serve(env)]);
  expect((await rowsOf(env, 'migrations')).map(({ name }) => name).sort()).toEqual(Object.keys(migrations));
  expect([await rowsOf(env, 'projects'), await rowsOf(env, 'users')]).toEqual([[], []]);
});

test('a database from a newer release is refused', async () => {
  const env = await emptyInstallation();
  await inspect(env, ({ db }) =>
    db.write((trx) => trx.insertInto('migrations').values({ name: '9999-later', at: '' }).execute()),
  );
  expect(await cms(env, 'serve')).toEqual({ code: 1, output: expect.stringContaining('written by a newer release') });
});

test('bad settings, a taken port and a database that is away each stop the start by name', async () => {
  const env = await emptyInstallation({ sqlite: true });
  const { port } = new URL((await serve(env)).url);
  expect(await cms({ ...env, PORT: 'x', SMTP_URL: 'mail' }, 'serve')).toEqual({
    code: 1,
    output: expect.stringMatching(/^PORT .*\nSMTP_URL /),
  });
  expect((await cms({ ...env, PORT: port }, 'serve')).output).toContain('Check HOST and PORT');
  const { output } = await cms(
    { ...env, DATABASE_URL: `postgres://cms:hush@127.0.0.1:${await freePort()}/cms` },
    'serve',
  );
  expect([output.includes('DATABASE_URL'), output.includes('hush')]).toEqual([true, false]);
});

test('shutdown finishes a save that is in flight', async () => {
  const env = await emptyInstallation();
  const world = await populate(env);
  const server = await serve(env);
  const headers = {
    authorization: `Bearer ${world.tokens.editor}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const save = request(`${server.url}/records/${randomUUID()}`, { method: 'POST', headers });
  await once(save, 'continue');

  const exited = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 20_000);
  const [response] = await once(
    save.end(JSON.stringify({ sectionId: world.sections.news, values: { title: 'Last words' } })),
    'response',
  );
  expect([response.resume().statusCode, await exited, (await rowsOf(env, 'records')).length]).toEqual([201, 0, 1]);
});

test('even at their fullest, logs are JSON lines with no password, token or link in them', async () => {
  const env = { ...(await emptyInstallation()), CMS_LOG_LEVEL: 'debug' };
  const world = await populate(env);
  const server = await serve(env);
  const tokens = await signInOverHttp(server.url, world.users.editor);
  const client = apiClient(server.url, () => tokens.access_token);
  const secret = randomUUID();
  for (const path of [
    '/manifest',
    `/auth/set-password?token=${secret}`,
    `/public/demo/preview/${secret}`,
    `/nowhere/${secret}`,
  ])
    await client.get(path);
  await server.stop();

  expect(
    server.output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).req?.url),
  ).toContain('/manifest');
  for (const hidden of [tokens.access_token, tokens.refresh_token, world.users.editor.password, secret])
    expect(server.output).not.toContain(hidden);
});

test('a staff account is made, given a password by its link, and disabled from the command line', async () => {
  const env = { ...(await emptyInstallation()), PORT: String(await freePort()) };
  const { url } = await serve(env);
  const account = { email: 'sam@agency.example', password: 'a long password 1' };
  const [link] = /http\S+/.exec((await cms(env, 'staff', 'add', 'Sam@Agency.example', 'Sam', 'Stone')).output);
  await apiClient(url).post(link, new URLSearchParams({ password: account.password, repeat: account.password }));
  const signIn = async () => returnedWith(await submitSignIn(url, account, { redirect_uri: `${url}/app/auth` }));

  expect(await signIn()).toHaveProperty('code');
  expect((await cms(env, 'reset-password', account.email)).output).toContain('/auth/set-password?token=');
  await cms(env, 'staff', 'disable', account.email);
  expect(await signIn()).toHaveProperty('error', 'access_denied');
});

test('the demo seeds once and keeps its passwords private; neither it nor the real server takes the other’s database', async () => {
  const env = await emptyInstallation({ sqlite: true });
  const accountsFile = join(env.CMS_DATA_DIR, 'demo-accounts.json');
  const runs = [];
  for (const run of [1, 2]) {
    const server = await serve(env, 'demo');
    await vi.waitFor(() => expect(server.output, `run ${run}`).toContain('Ctrl+C'), 20_000);
    runs.push({
      accounts: JSON.parse(await readFile(accountsFile, 'utf8')),
      news: (await apiClient(server.url).get('/public/demo/news')).body.total,
    });
    expect(await signInOverHttp(server.url, runs[0].accounts[0])).toHaveProperty('access_token');
    await server.stop();
  }
  expect([runs[1], (await stat(accountsFile)).mode & 0o777]).toEqual([runs[0], 0o600]);
  expect(await cms(env, 'serve')).toEqual({ code: 1, output: expect.stringContaining('belongs to the demo') });

  const real = await emptyInstallation();
  await populate(real);
  expect([(await cms(real, 'demo')).code, (await rowsOf(real, 'records')).length]).toEqual([1, 0]);
});
