#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { sqliteFile } from '../db/open.ts';
import { openServices, type Services } from '../services.ts';
import { readSettings } from '../settings.ts';

async function withServices(work: (services: Services) => Promise<string>): Promise<void> {
  const services = await openServices(readSettings(process.env));
  console.log(await work(services).finally(services.close));
}

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A refused connection to a name with several addresses has only a code.
  const message = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause ? `${message}: ${explain(error.cause)}` : message;
}

const cms = new Command('cms').description(
  'The server of the Client Management System. Its settings are environment variables.',
);

cms
  .command('demo')
  .description('serve a demo hotel and its website from ./demo-data')
  .action(async () => (await import('./demo.ts')).demo());

cms
  .command('serve')
  .description('serve the API and the web panel')
  .action(async () => (await import('./serve.ts')).serve());

cms
  .command('project')
  .description('set up clients')
  .command('apply <file>')
  .description('create or update a client project from one file')
  .action(async (file: string) => {
    const { applyProjectFile } = await import('../provisioning/applyFile.ts');
    await withServices(async (services) => (await applyProjectFile(services, file)).join('\n'));
  });

const accounts = () => import('./accounts.ts');
const staff = cms.command('staff').description("manage the provider's own accounts");
staff
  .command('add <email> <name...>')
  .description('create an account and print its invitation link')
  .action((email: string, name: string[]) =>
    withServices(async (services) => (await accounts()).addStaff(services, email, name.join(' '))),
  );
for (const [verb, status] of [
  ['disable', 'disabled'],
  ['enable', 'active'],
] as const) {
  staff
    .command(`${verb} <email>`)
    .description(`make an account ${status}`)
    .action((email: string) =>
      withServices(async (services) => (await accounts()).setStaffStatus(services, email, status)),
    );
}

cms
  .command('reset-password <email>')
  .description('print a link with which any user chooses a new password')
  .action((email: string) => withServices(async (services) => (await accounts()).resetPassword(services, email)));

cms
  .command('backup <file>')
  .description('write the database and media to one file, while the server runs')
  .action(async (file: string) => {
    const { databaseUrl, dataDir } = readSettings(process.env);
    // Otherwise a mistyped folder would replace a good backup with an empty one.
    if (!databaseUrl && !existsSync(sqliteFile(dataDir)))
      throw new Error(`There is no database in ${dataDir}. Check CMS_DATA_DIR`);
    const { backUp } = await import('../backup/backup.ts');
    await withServices(
      async (services) => `Wrote the database and ${await backUp(services, file)} media files to ${file}.`,
    );
  });

cms
  .command('restore <file>')
  .description('fill an empty data folder or database from a backup')
  .action(async (file: string) => {
    await (await import('../backup/restore.ts')).restore(readSettings(process.env), file);
    console.log(`Restored ${file}.`);
  });

await cms.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exit(1);
});
