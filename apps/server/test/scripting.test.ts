import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { photo } from './fileFixtures.ts';
import { test } from './vitest.ts';
import { PASSWORD } from './world.ts';

test("the docs' script signs in, uploads a photo and publishes an item", async ({ cms }) => {
  const page = await readFile(new URL('../../../docs/scripting.md', import.meta.url), 'utf8');
  const cwd = cms.services.settings.dataDir;
  await writeFile(join(cwd, 'import.mjs'), /```js\n([^]*?)```/.exec(page)![1]!);
  await writeFile(join(cwd, 'rye.jpg'), await photo());
  const env = { CMS_URL: cms.url, CMS_EMAIL: cms.users.editor.email, CMS_PASSWORD: PASSWORD };
  await promisify(execFile)(process.execPath, ['import.mjs'], { cwd, env });

  const { cover } = (await cms.visitor.get('/public/demo/news/rye-is-back')).body;
  expect((await cms.visitor.get(cover.url)).status).toBe(200);
});
