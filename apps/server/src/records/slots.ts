import { hash } from 'node:crypto';
import type { Field } from '@cms/contract/fields';
import { fieldsOf, type Section } from '@cms/contract/sections';
import { fold } from '@cms/contract/text';
import type { Slot } from '../db/migrations/0003-records.ts';

const KEY_CHARACTERS = 64;
export const POSITION = '#position';

type Shape = Pick<Section, 'schema' | 'content' | 'listColumns'>;
export type SlotField = Pick<Field, 'key' | 'type' | 'options'> & { slot: Slot };

const slotCache = new WeakMap<Shape, SlotField[]>();

/** The fields that a section can be sorted and filtered by, each with its column in the index row. */
export function slotsOf(section: Shape): SlotField[] {
  let slots = slotCache.get(section);
  if (!slots) {
    const listed = [...section.listColumns, ...(section.content ? ['title'] : [])];
    const fields = fieldsOf(section).filter(
      ({ key, type, filterable }) => type !== 'richtext' && (filterable || listed.includes(key)),
    );
    const all = section.content?.ordered ? [...fields, { key: POSITION, type: 'number' }] : fields;
    slots = all.map((field, index) => ({ ...field, slot: `s${index}` }));
    slotCache.set(section, slots);
  }
  return slots;
}

/** A double's bits, flipped so that their text order is its numeric order. */
function numberKey(value: number): string {
  const bytes = Buffer.allocUnsafe(8);
  bytes.writeDoubleBE(value + 0);
  if (value < 0) bytes.forEach((byte, index) => (bytes[index] = ~byte));
  else bytes.writeUInt8(bytes.readUInt8(0) | 0x80);
  return bytes.toString('hex');
}

function textKey(value: string): string {
  const folded = fold(value);
  // Long texts sort by their start; the hash keeps a filter exact.
  return folded.length <= KEY_CHARACTERS ? folded : folded.slice(0, KEY_CHARACTERS) + hash('md5', folded, 'base64url');
}

/** Text whose byte order is the value's order. An empty value, or one left from another field type, is ''. */
export function sortKey(type: string, value: unknown): string {
  if (type === 'bool') return value === true ? '1' : '0';
  if (type === 'number') return typeof value === 'number' ? numberKey(value) : '';
  if (typeof value !== 'string') return '';
  return type === 'instant' ? value : textKey(value);
}
