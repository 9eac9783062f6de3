import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

interface Day {
  projectId: string;
  date: string;
}

export interface StatsTables {
  statDays: Day & {
    pageViews: number;
    /** Visitors, by device. */
    mobile: number;
    desktop: number;
    tablet: number;
    /** The sum of visible time, and the number of views that it came from. */
    seconds: number;
    timedViews: number;
    /** How many rows the day has in `statPages`. */
    paths: number;
  };
  statPages: Day & { path: string; views: number };
  /** These two last only as long as their day. */
  statSalts: Day & { salt: string };
  statVisitors: Day & { hash: string; views: number; timedViews: number; seconds: number };
}

export const createStats = (trx: Queries) =>
  define(
    trx,
    `create table "statDays" (
      "projectId" text not null references projects, date text not null, "pageViews" integer not null,
      mobile integer not null, desktop integer not null, tablet integer not null, seconds real not null,
      "timedViews" integer not null, paths integer not null, primary key ("projectId", date)
    ) without rowid;
    create table "statPages" (
      "projectId" text not null references projects, date text not null, path text not null, views integer not null,
      primary key ("projectId", date, path)
    ) without rowid;
    create table "statSalts" (
      "projectId" text not null references projects, date text not null, salt text not null,
      primary key ("projectId", date)
    ) without rowid;
    create table "statVisitors" (
      "projectId" text not null references projects, date text not null, hash text not null, views integer not null,
      "timedViews" integer not null, seconds real not null, primary key ("projectId", date, hash)
    ) without rowid`,
  );
