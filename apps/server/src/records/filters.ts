import { valueSchema } from '@cms/contract/values';
import { TZDate } from '@date-fns/tz/date';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { timestamp } from '../db/db.ts';
import { invalid } from '../http/refusal.ts';
import type { StoredSection } from '../projects/sections.ts';
import { POSITION, slotsOf, sortKey, type SlotField } from './slots.ts';

type Condition = RawBuilder<SqlBool>;

export function requireSlot(section: StoredSection, key: string, parameter: 'filter' | 'sort'): SlotField {
  const slots = slotsOf(section);
  const found = slots.find((slot) => slot.key === key);
  if (found) return found;
  const keys = slots.map((slot) => slot.key).filter((each) => each !== POSITION);
  throw invalid({
    [parameter]: `Cannot ${parameter} by "${key}". This section can by: ${keys.join(', ') || 'nothing'}`,
  });
}

function parseValue({ key, type, options }: SlotField, text: string): unknown {
  const given = type === 'bool' ? ({ true: true, false: false }[text.trim().toLowerCase()] ?? text) : text;
  const result = valueSchema({ key, label: key, type, options, required: false, filterable: true }).safeParse(given);
  if (!result.success) throw invalid({ filter: `${key}: ${result.error.issues[0]?.message}` });
  return result.data;
}

/** A plain date bounds an instant at the start or the end of that day in the project's time zone. */
function bound(field: SlotField, text: string, edge: 'from' | 'to', timeZone: string): string {
  if (field.type !== 'instant' || text.includes('T')) return sortKey(field.type, parseValue(field, text));
  const [year = 0, month = 1, day = 1] = String(parseValue({ ...field, type: 'date' }, text))
    .split('-')
    .map(Number);
  const midnight = (days: number) => new TZDate(year, month - 1, day + days, timeZone).getTime();
  return new Date(edge === 'from' ? midnight(0) : midnight(1) - 1).toISOString();
}

function condition(section: StoredSection, field: SlotField, text: string, timeZone: string): Condition {
  const column = sql.ref(field.slot);
  if (section.content && field.key === 'state' && (text === 'live' || text === 'scheduled')) {
    const date = sql.ref(requireSlot(section, 'publishAt', 'filter').slot);
    return sql`(${column} = 'published' and ${date} ${sql.raw(text === 'live' ? '<=' : '>')} ${timestamp()})`;
  }
  if (!['number', 'date', 'instant'].includes(field.type) || text.trim() === '') {
    return sql`${column} = ${sortKey(field.type, parseValue(field, text))}`;
  }
  const [from = '', to = from] = text.split('..').map((part) => part.trim());
  if (from === to && field.type !== 'instant') return sql`${column} = ${bound(field, from, 'from', timeZone)}`;
  const lower = from ? sql`${column} >= ${bound(field, from, 'from', timeZone)}` : sql`${column} > ''`;
  return to ? sql`(${lower} and ${column} <= ${bound(field, to, 'to', timeZone)})` : sql`${lower}`;
}

/** One condition on the index row for each filtered field; several values of a field are alternatives. */
export function filterConditions(section: StoredSection, filters: string[], timeZone: string): Condition[] {
  const alternatives = new Map<SlotField, Condition[]>();
  for (const filter of filters) {
    const colon = filter.indexOf(':');
    if (colon < 0) throw invalid({ filter: 'Write a filter as field:value, or field:from..to' });
    const field = requireSlot(section, filter.slice(0, colon).trim(), 'filter');
    alternatives.set(field, [
      ...(alternatives.get(field) ?? []),
      condition(section, field, filter.slice(colon + 1), timeZone),
    ]);
  }
  return [...alternatives.values()].map((conditions) => sql`(${sql.join(conditions, sql` or `)})`);
}
