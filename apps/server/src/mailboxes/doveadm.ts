import * as z from 'zod';
import type { Doveadm } from './settings.ts';

const TIMEOUT_MS = 30_000;
const NOBODY_CONNECTED = 68;

const answerSchema = z.tuple([
  z.union([
    z.tuple([z.literal('doveadmResponse'), z.array(z.record(z.string(), z.unknown())), z.string()]),
    z.tuple([z.literal('error'), z.object({ exitCode: z.number() }), z.string()]),
  ]),
]);

async function run({ url, key }: Doveadm, command: string, parameters: object, harmlessExitCode?: number) {
  const response = await fetch(new URL('/doveadm/v1', url), {
    method: 'POST',
    redirect: 'error',
    headers: { 'content-type': 'application/json', authorization: `X-Dovecot-API ${btoa(key)}` },
    body: JSON.stringify([[command, parameters, 'cms']]),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`doveadm answered ${command} with HTTP ${response.status}`);
  const [answer] = answerSchema.parse(JSON.parse(body));
  if (answer[0] === 'doveadmResponse') return answer[1];
  if (answer[1].exitCode === harmlessExitCode) return [];
  throw new Error(`doveadm ${command} failed with exit code ${answer[1].exitCode}`);
}

export async function endSessions(doveadm: Doveadm, address: string): Promise<void> {
  await run(doveadm, 'kick', { mask: [address] }, NOBODY_CONNECTED);
}

/** Megabytes in use by address, rounded up so that a mailbox with any mail never reads as empty. */
export async function usedMegabytes(doveadm: Doveadm): Promise<Map<string, number>> {
  const rows = await run(doveadm, 'quotaGet', { allUsers: true });
  const storage = rows.filter(({ type }) => type === 'STORAGE');
  return new Map(storage.map(({ username, value }) => [String(username), Math.ceil(Number(value) / 1024)]));
}
