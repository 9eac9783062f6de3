import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** Runs a build step unless its output was made from these very inputs. */
export async function unlessFresh(
  step: { name: string; inputs: string[]; output: string },
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...step.inputs, 'package-lock.json', 'scripts'].flatMap(filesUnder)) {
    if (!/\.(test|generated)\./.test(file)) hash.update(file).update(readFileSync(file));
  }
  const [stamp, digest] = [`.cache/${step.name}.stamp`, hash.digest('hex')];
  if (existsSync(step.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.log(`Building the ${step.name}.`);
  rmSync(stamp, { force: true });
  await build();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, digest);
}
