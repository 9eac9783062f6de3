// `npm run test:install [package]` installs the packed checkout, or what npm finds under that name, and runs it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '../client.ts';
import { signInOverHttp } from '../signIn.ts';
import { startCommand } from './command.ts';

const folder = mkdtempSync(join(tmpdir(), 'cms-install-'));
const installed = { program: join(folder, 'node_modules/.bin/cms'), cwd: folder };

// npm hands its scripts the checkout's own settings, which an agency's install would not have.
const outsideNpm = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')));
const npm = (args: string[], cwd = folder, env = {}) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env: { ...outsideNpm, ...env }, encoding: 'utf8' });

function install(given: string | undefined) {
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ allowScripts: { 'better-sqlite3': true } }));
  if (given) return npm(['install', given]);
  const tarball = npm(['pack', '--pack-destination', folder], '.', { CMS_INSTALLING: '1' }).trim().split('\n').at(-1);
  npm(['install', `./${tarball}`, '--ignore-scripts', '--prefer-offline', '--no-audit']);
  // Compiling SQLite again would take minutes and check nothing of ours.
  const binary = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
  cpSync(binary, join(folder, binary));
}

async function succeeding(request: ReturnType<ReturnType<typeof apiClient>['get']>) {
  const { status, body } = await request;
  assert.ok(status < 300, `${status}: ${JSON.stringify(body)}`);
  return body;
}

async function checkPanel(url: string) {
  const { get } = apiClient(url);
  const page: string = await succeeding(get('/app'));
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);
  assert.ok(scripts.length > 0, 'The panel has no script');
  for (const path of scripts) await succeeding(get(path));

  // npm leaves some names out of a package, such as folders called node_modules.
  const shipped = join(folder, 'node_modules/client-management-system/dist');
  if (!process.argv[2]) assert.deepEqual(listing(shipped), listing('dist'));
}

const listing = (path: string) => readdirSync(path, { recursive: true }).sort();

/** Each of these calls needs a worker, a native module or a file beside the bundle. */
async function checkDemo(url: string) {
  const accounts = JSON.parse(readFileSync(join(folder, 'demo-data/demo-accounts.json'), 'utf8'));
  const { access_token } = await signInOverHttp(url, accounts[0]);
  const { get, post } = apiClient(url, () => access_token);
  const news = (await succeeding(get('/manifest'))).sections.find(({ key }) => key === 'news');
  const [item] = (await succeeding(get(`/sections/${news.id}/records`))).items;
  const sheet = await succeeding(post(`/records/${item.id}/sheet`));
  await succeeding(get(`/files/${sheet.id}?w=200`));
  await succeeding(post('/previews', { sectionId: news.id, values: { title: 'A', body: '<p>x'.repeat(20_000) } }));
}

try {
  install(process.argv[2]);
  for (const command of ['serve', 'demo']) {
    const server = await startCommand({}, command, installed);
    try {
      await checkPanel(server.url);
      if (command === 'demo') await checkDemo(server.url);
    } finally {
      await server.stop();
    }
    console.log(`The installed cms ${command} serves the panel.`);
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
