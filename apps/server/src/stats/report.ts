import { statsLimits, type Stats } from '@cms/contract/stats';
import { sql } from 'kysely';
import type { Db } from '../db/db.ts';
import type { Tables } from '../db/tables.ts';
import { dayIn } from '../projects/calendar.ts';
import { requireSectionOfType, type Member } from '../projects/member.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The last `count` dates on a time zone's calendar, oldest first. Counting back in UTC keeps clock changes out of it. */
export function lastDays(timeZone: string, count: number, now: Date): string[] {
  const today = Date.parse(dayIn(timeZone, now));
  return Array.from({ length: count }, (_, index) => dayIn('UTC', new Date(today - (count - 1 - index) * DAY_MS)));
}

function sumOf(days: Tables['statDays'][]) {
  const sum = (column: Exclude<keyof Tables['statDays'], 'projectId' | 'date'>) =>
    days.reduce((total, day) => total + day[column], 0);
  const devices = { mobile: sum('mobile'), desktop: sum('desktop'), tablet: sum('tablet') };
  return {
    pageViews: sum('pageViews'),
    visitors: devices.mobile + devices.desktop + devices.tablet,
    avgSeconds: Math.round(sum('seconds') / (sum('timedViews') || 1)),
    devices,
  };
}

export async function readStats(db: Db, member: Member, dayCount: number, now = new Date()): Promise<Stats> {
  requireSectionOfType(member, 'stats', 'read');
  const { id: projectId, timeZone } = member.project;
  const dates = lastDays(timeZone, dayCount, now);
  const inRange = sql<boolean>`"projectId" = ${projectId} and date between ${dates[0]} and ${dates.at(-1)}`;
  const pages = db.read.selectFrom('statPages').where(inRange);
  const ranked = pages
    .select(['date', 'path', 'views'])
    .select(sql<number>`row_number() over (partition by date order by views desc, path)`.as('place'));

  const [stored, dailyPages, topPages] = await Promise.all([
    db.read.selectFrom('statDays').selectAll().where(inRange).execute(),
    db.scan(
      db.read.selectFrom(ranked.as('ranked')).selectAll().where('place', '<=', statsLimits.topPages).orderBy('place'),
    ),
    // Ranked from every stored path, since a page can lead the range without leading any one day.
    db.scan(
      pages
        .select(['path', sql<number>`sum(views)`.as('views')])
        .groupBy('path')
        .orderBy(sql`sum(views)`, 'desc')
        .orderBy('path')
        .limit(statsLimits.topPages),
    ),
  ]);

  const days = dates.map((date) => ({
    projectId,
    date,
    ...sumOf(stored.filter((day) => day.date === date)),
    topPages: dailyPages.filter((page) => page.date === date).map(({ path, views }) => ({ path, views })),
  }));
  const { pageViews, visitors, ...figures } = sumOf(stored);
  return { days, totals: { pageViews, visitors }, ...figures, topPages };
}
