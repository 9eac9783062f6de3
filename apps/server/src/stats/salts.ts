import { createHmac, randomBytes } from 'node:crypto';
import type { Db, Queries } from '../db/db.ts';
import { prepared } from '../db/prepared.ts';
import { dayIn } from '../projects/calendar.ts';

export interface Day {
  projectId: string;
  date: string;
}

const findSalt = prepared((trx, { projectId, date }: Day) =>
  trx.selectFrom('statSalts').select('salt').where('projectId', '=', projectId).where('date', '=', date),
);

async function saltOf(trx: Queries, day: Day): Promise<string> {
  const [stored] = await findSalt(trx, day);
  if (stored) return stored.salt;
  const salt = randomBytes(32).toString('base64url');
  await trx
    .insertInto('statSalts')
    .values({ ...day, salt })
    .execute();
  return salt;
}

/** Tells visitors apart on one site for one day, and is of no use once that day's salt is gone. */
export async function visitorHash(trx: Queries, day: Day, visitor: { ip: string; userAgent: string }): Promise<string> {
  // A server that listens on IPv6 sees an IPv4 address with this prefix, and its neighbour may not.
  const ip = visitor.ip.replace(/^::ffff:/, '');
  return createHmac('sha256', await saltOf(trx, day))
    .update(`${ip} ${visitor.userAgent}`)
    .digest('base64url');
}

/** Deletes the salt and the hashes of every day that has ended in its project's time zone. */
export async function discardEndedDays(db: Db, now = new Date()): Promise<void> {
  const days = await db.read
    .selectFrom('statSalts')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(['projectId', 'date', 'timeZone'])
    .execute();
  for (const { projectId, date } of days.filter((day) => day.date < dayIn(day.timeZone, now))) {
    await db.write(async (trx) => {
      for (const table of ['statSalts', 'statVisitors'] as const)
        await trx.deleteFrom(table).where('projectId', '=', projectId).where('date', '=', date).execute();
    });
  }
}
