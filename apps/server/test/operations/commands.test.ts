import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { cms } from './command.ts';
import { emptyInstallation, populate, scratchFolder } from './installation.ts';

test('the lists show each client with its licence and seats, and the staff', async () => {
  const env = await emptyInstallation();
  const { users } = await populate(env);
  expect((await cms(env, 'project', 'list')).output).toMatch(/^demo +\d{4}-\d\d-\d\d +3 of \d+ /m);
  const { output } = await cms(env, 'staff', 'list');
  expect([output.includes(users.staff.email), output.includes(users.admin.email)]).toEqual([true, false]);
  expect((await cms(env, '--version')).output).toMatch(/^\d+\.\d+\.\d+/);
});

test('a mistyped data folder is named, and only a command that creates something starts a database there', async () => {
  const env = await emptyInstallation({ sqlite: true });
  expect(await cms(env, 'reset-password', 'zoe@example.com')).toEqual({
    code: 1,
    output: `There is no database in ${env.CMS_DATA_DIR}. Check CMS_DATA_DIR\n`,
  });
  expect(existsSync(env.CMS_DATA_DIR)).toBe(false);
  expect((await cms(env, 'staff', 'add', 'sam@example.com', 'Sam')).output).toContain(
    `Starting a new database in ${env.CMS_DATA_DIR}`,
  );
});

test('a backup to a place that cannot take it says so before any work', async () => {
  const [env, folder] = [await emptyInstallation({ sqlite: true }), await scratchFolder()];
  expect((await cms(env, 'backup', folder)).output).toContain('is a folder');
  expect((await cms(env, 'backup', join(folder, 'nightly', 'a.tar.gz'))).output).toContain('There is no folder');
});
