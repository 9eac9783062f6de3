import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { tablesAfter } from '../../src/backup/format.ts';
import { countAll, type Queries } from '../../src/db/db.ts';
import type { Answer } from '../client.ts';
import { redeem, returnedWith, submitSignIn } from '../signIn.ts';

/** One folder a release: its data folder, a backup of that, and `expected.json`. */
export const FIXTURES = fileURLToPath(new URL('fixtures/', import.meta.url));

/** Answers hold addresses, so every server on a fixture goes by this one. Nothing connects to it. */
export const PUBLIC_URL = 'https://cms.agency.example';
export const PASSWORD = 'a password for fixtures 1';

/** As the web panel does it, which staff may use too. */
export async function signIn(url: string, email: string) {
  const panel = { redirect_uri: `${PUBLIC_URL}/app/auth` };
  const { code } = returnedWith(await submitSignIn(url, { email, password: PASSWORD }, panel));
  return (await redeem(url, code, panel)).body;
}

/** What of an answer must not change. */
export function essenceOf({ status, headers, bytes, body }: Answer) {
  if (status === 301) return { status, location: headers.get('location') };
  if (status >= 400) return { status, body: { code: body.code } };
  if (typeof body !== 'string') return { status, body };
  return { status, type: headers.get('content-type'), sha256: createHash('sha256').update(bytes).digest('hex') };
}

export async function countRows(read: Queries, migrations: string[]): Promise<Record<string, number>> {
  const counts = {};
  for (const table of await tablesAfter(migrations))
    counts[table] = (await read.selectFrom(table).select(countAll).executeTakeFirstOrThrow()).total;
  return counts;
}
