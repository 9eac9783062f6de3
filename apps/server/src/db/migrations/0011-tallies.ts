import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';
import type { Slot } from './0003-records.ts';

export interface TalliesTables {
  /** How many of a section's records have each combination of tallied values. The other slots hold ''. */
  recordTallies: { sectionSeq: number; records: number } & Record<Slot, string>;
}

interface Definition {
  schema: { key: string; type: string; filterable: boolean }[];
  listColumns: string[];
  content?: object;
}

const slots = Array.from({ length: 16 }, (_, index) => `s${index}`);

/** The rule as it stood for this migration, which must do the same in every release. */
function talliedSlots({ schema, listColumns, content }: Definition): string[] {
  return (content ? [] : schema)
    .filter(({ key, type, filterable }) => type !== 'richtext' && (filterable || listColumns.includes(key)))
    .flatMap(({ type, filterable }, index) =>
      filterable && ['select', 'bool', 'date'].includes(type) ? [`s${index}`] : [],
    )
    .slice(0, 6);
}

export async function createTallies(trx: Queries): Promise<void> {
  await define(
    trx,
    `create table "recordTallies" (
      "sectionSeq" integer not null, ${slots.map((slot) => `${slot} text not null default ''`).join(', ')},
      records integer not null, primary key ("sectionSeq", ${slots.join(', ')})
    ) without rowid`,
  );
  for (const { seq, definition } of await trx.selectFrom('sections').select(['seq', 'definition']).execute()) {
    const tallied = talliedSlots(JSON.parse(definition) as Definition);
    if (tallied.length === 0) continue;
    const columns = ['"sectionSeq"', ...tallied].join(', ');
    await define(
      trx,
      `insert into "recordTallies" (${columns}, records)
        select ${columns}, count(*) from "recordIndex" where "sectionSeq" = ${seq} group by ${columns}`,
    );
  }
}
