import { statsLimits, type DeviceKind, type Visit } from '@cms/contract/stats';
import { sql } from 'kysely';
import type { Db, Queries } from '../db/db.ts';
import { prepared } from '../db/prepared.ts';
import type { Tables } from '../db/tables.ts';
import { dayIn } from '../projects/calendar.ts';
import type { StoredProject } from '../projects/member.ts';
import { visitorHash, type Day } from './salts.ts';
import { deviceOf, pageName } from './visits.ts';

type Visitor = Day & { hash: string };

const NOTHING = { pageViews: 0, mobile: 0, desktop: 0, tablet: 0, seconds: 0, timedViews: 0, paths: 0 };

/** For an upsert's update: each column grows by the value that would have been inserted. */
const growing = (table: keyof Tables, columns: string[]) =>
  Object.fromEntries(
    columns.map((name) => [name, sql<number>`${sql.ref(`${table}.${name}`)} + ${sql.ref(`excluded.${name}`)}`]),
  );

const addToDay = prepared((trx, more: Tables['statDays']) => {
  const { projectId, date, pageViews, mobile, desktop, tablet, seconds, timedViews, paths } = more;
  return trx
    .insertInto('statDays')
    .values({ projectId, date, pageViews, mobile, desktop, tablet, seconds, timedViews, paths })
    .onConflict((day) => day.columns(['projectId', 'date']).doUpdateSet(growing('statDays', Object.keys(NOTHING))))
    .returning('paths');
});

const addToVisitor = prepared((trx, { projectId, date, hash, views, timedViews, seconds }: Tables['statVisitors']) =>
  trx
    .insertInto('statVisitors')
    .values({ projectId, date, hash, views, timedViews, seconds })
    .onConflict((visitor) =>
      visitor
        .columns(['projectId', 'date', 'hash'])
        .doUpdateSet(growing('statVisitors', ['views', 'timedViews', 'seconds'])),
    )
    .returning('views'),
);

const addToKnownPage = prepared((trx, { projectId, date, path }: Day & { path: string }) =>
  trx
    .updateTable('statPages')
    .set((eb) => ({ views: eb('views', '+', 1) }))
    .where((eb) => eb.and({ projectId, date, path }))
    .returning('views'),
);

const findVisitor = prepared((trx, { projectId, date, hash }: Visitor) =>
  trx
    .selectFrom('statVisitors')
    .select(['views', 'timedViews', 'seconds'])
    .where((eb) => eb.and({ projectId, date, hash })),
);

async function countView(trx: Queries, { hash, ...day }: Visitor, path: string, device: DeviceKind) {
  const [visitor] = await addToVisitor(trx, { ...day, hash, views: 1, timedViews: 0, seconds: 0 });
  const [totals] = await addToDay(trx, { ...day, ...NOTHING, pageViews: 1, [device]: Number(visitor?.views === 1) });
  const [page] = await addToKnownPage(trx, { ...day, path });
  if (page || (totals?.paths ?? 0) >= statsLimits.pathsPerDay) return;
  await trx
    .insertInto('statPages')
    .values({ ...day, path, views: 1 })
    .execute();
  await addToDay(trx, { ...day, ...NOTHING, paths: 1 });
}

/** A visitor can report no more time than their own views of that day allow, whatever they send. */
async function countTime(trx: Queries, { hash, ...day }: Visitor, reported: number, resumed = false) {
  const [visitor] = await findVisitor(trx, { ...day, hash });
  if (!visitor) return;
  const timedViews = Number(!resumed && visitor.timedViews < visitor.views);
  const allowed = (visitor.timedViews + timedViews) * statsLimits.secondsPerView - visitor.seconds;
  const seconds = Math.min(reported, statsLimits.secondsPerView, allowed);
  await addToVisitor(trx, { ...day, hash, views: 0, timedViews, seconds });
  await addToDay(trx, { ...day, ...NOTHING, timedViews, seconds });
}

/** Counts what a page reported. Bots and previews leave no trace. */
export async function countVisit(
  db: Db,
  project: Pick<StoredProject, 'id' | 'timeZone'>,
  visit: Visit & { ip: string; userAgent: string },
  at = new Date(),
): Promise<void> {
  const path = pageName(visit.path);
  const device = await deviceOf(visit.userAgent, visit.touch);
  if (!path || !device) return;
  const day = { projectId: project.id, date: dayIn(project.timeZone, at) };
  await db.write(async (trx) => {
    const visitor = { ...day, hash: await visitorHash(trx, day, visit) };
    if (visit.seconds === undefined) await countView(trx, visitor, path, device);
    else await countTime(trx, visitor, visit.seconds, visit.resumed);
  });
}
