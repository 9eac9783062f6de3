// Every npm script starts here. It is plain JavaScript because it runs before anything is installed.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const STAMP = 'node_modules/.cms-installed';
const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This needs Node 20.19 or later, and this is ${process.version}.`);
  process.exit(1);
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const [task] = process.argv.splice(2, 1);
// npm runs `prepare` after an install, also after the one below, whose caller builds what it needs.
if (task === 'prepare' && process.env.CMS_INSTALLING) process.exit(0);

// Native modules fit one Node version only.
const wanted = () =>
  `${process.versions.modules} ${createHash('sha256').update(readFileSync('package-lock.json')).digest('hex')}`;
const installed = existsSync(STAMP) ? readFileSync(STAMP, 'utf8') : '';
// `npm pack` runs `prepare` too, but installs nothing first.
const justInstalled =
  task === 'prepare' && !['pack', 'publish'].includes(process.env.npm_command) && existsSync('node_modules/tsx');
if (installed !== wanted() && !justInstalled) {
  console.log('Installing packages. The first time takes a few minutes.');
  const fitsThisNode = installed.startsWith(`${process.versions.modules} `);
  execSync(`npm ${fitsThisNode ? 'install' : 'ci'} --include=dev --no-audit --no-fund --loglevel=error`, {
    stdio: 'inherit',
    env: { ...process.env, CMS_INSTALLING: '1', npm_config_dry_run: 'false' },
  });
}
writeFileSync(STAMP, wanted());

(await import('tsx/esm/api')).register();
const { tasks } = await import('./tasks.ts');
await tasks[task](process.argv.slice(2));
