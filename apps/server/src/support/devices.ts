import type { Device } from '@cms/contract/push';
import type { Queries } from '../db/db.ts';
import { notFound } from '../http/refusal.ts';
import type { Account } from '../projects/caller.ts';
import { latestChange } from './changes.ts';

/** A device is told of what happens from its first registration on. */
export async function registerDevice(trx: Queries, { user, familyId }: Account, device: Device): Promise<void> {
  await trx
    .insertInto('devices')
    .values({ ...device, familyId, userId: user.id, sinceSeq: await latestChange(trx) })
    .onConflict((conflict) => conflict.column('familyId').doUpdateSet(device))
    .execute();
}

export async function requireDevice(queries: Queries, { familyId }: Account, pushToken: string) {
  const device = await queries
    .selectFrom('devices')
    .select('sinceSeq')
    .where('familyId', '=', familyId)
    .where('pushToken', '=', pushToken)
    .executeTakeFirst();
  if (!device) throw notFound('device');
  return device;
}

export async function removeDevice(trx: Queries, { user }: Account, pushToken: string): Promise<void> {
  await trx.deleteFrom('devices').where('userId', '=', user.id).where('pushToken', '=', pushToken).execute();
}

/** For sign-ins that ended without the app: they expired, or a password was reset. */
export async function dropSignedOutDevices(trx: Queries): Promise<void> {
  await trx
    .deleteFrom('devices')
    .where('familyId', 'not in', trx.selectFrom('refreshTokens').select('familyId'))
    .execute();
}
