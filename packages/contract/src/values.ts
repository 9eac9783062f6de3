import * as z from 'zod';
import type { Field } from './fields.ts';
import { limits } from './limits.ts';
import { messages } from './messages.ts';
import { readNumber } from './numbers.ts';
import { fold, optionalTextSchema, tidy } from './text.ts';

export type Values = Record<string, unknown>;

const trimmed = (input: unknown) => (typeof input === 'string' ? tidy(input) : input);
const idRule = (error: string) => z.guid({ error }).overwrite((id) => id.toLowerCase());

function numberRule({ max = Number.MAX_SAFE_INTEGER }: Field) {
  const fromText = (input: unknown, context: z.RefinementCtx) => {
    if (typeof input !== 'string') return input;
    const reading = readNumber(input);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.error });
    return z.NEVER;
  };
  const { MIN_SAFE_INTEGER: min } = Number;
  return z.preprocess(
    fromText,
    z.number({ error: 'Enter a number' }).min(min, `At least ${min}`).max(max, `At most ${max}`),
  );
}

function selectRule({ options = [] }: Field) {
  const matchOption = (input: unknown) => {
    if (typeof input !== 'string' || options.includes(input)) return input;
    const matches = options.filter((option) => fold(option) === fold(tidy(input)));
    return matches.length === 1 ? matches[0] : input;
  };
  return z.preprocess(matchOption, z.enum(options, { error: `Choose one of: ${options.join(', ')}` }));
}

const fitsRichTextLimit = (html: string) =>
  html.length <= limits.richTextBytes / 3 || new TextEncoder().encode(html).length <= limits.richTextBytes;

const rules: Record<string, (field: Field) => z.ZodType> = {
  text: (field) => optionalTextSchema(field.max ?? limits.textCharacters),
  richtext: () =>
    z.string({ error: 'Enter text' }).refine(fitsRichTextLimit, 'This text is longer than 1 MB. Split it in two'),
  number: numberRule,
  date: () => z.preprocess(trimmed, z.iso.date({ error: 'Enter a date that exists, as YYYY-MM-DD' })),
  bool: () => z.boolean({ error: 'Choose yes or no' }),
  select: selectRule,
  image: () => idRule('Choose a photo'),
  file: () => idRule('Choose a file'),
  relation: () => idRule('Choose a record'),
  instant: () =>
    z
      .preprocess(
        trimmed,
        z.iso.datetime({ offset: true, error: 'Enter a date and time with its zone, like 2027-05-01T09:00:00Z' }),
      )
      .transform((text) => new Date(text).toISOString())
      // Instants are compared as text, which holds for four-digit years only.
      .refine((text) => /^\d{4}-/.test(text), 'Enter a year up to 9999'),
  slug: () => optionalTextSchema(limits.slugCharacters),
};

function isBlank(field: Field, value: unknown): boolean {
  if (value === null || value === undefined) return true;
  if (typeof value !== 'string') return false;
  const shown =
    field.type === 'richtext' && field.required ? value.replace(/<(?!img|hr|table)[^<>]*>|&nbsp;/g, '') : value;
  return !/[^\s\u200b\p{Cc}]/u.test(shown);
}

const ruleCache = new WeakMap<Field, z.ZodType>();

/** The rule for one value. Anything blank becomes null; a type that this build does not know passes unchanged. */
export function valueSchema(field: Field): z.ZodType {
  let schema = ruleCache.get(field);
  if (!schema) {
    const rule = rules[field.type]?.(field) ?? z.unknown();
    const present = z
      .unknown()
      .refine((value) => !field.required || value !== null, { error: messages.required, abort: true });
    schema = z.preprocess((value) => (isBlank(field, value) ? null : value), present.pipe(rule.nullable()));
    ruleCache.set(field, schema);
  }
  return schema;
}

export function sameValue(a: unknown, b: unknown): boolean {
  if (typeof a === 'string' && typeof b === 'string') return a === b;
  return a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

/** `values[key]`, safe for keys such as "constructor". */
export function valueAt(values: Values, key: string): unknown {
  return Object.prototype.hasOwnProperty.call(values, key) ? values[key] : undefined;
}

/**
 * The rule for a save, shared by the form and the server: it takes what was entered and gives what changes.
 * A value equal to the stored one is not judged again, so a field that was since removed, retyped or
 * narrowed never blocks a save and is never rewritten.
 */
export function changesSchema(fields: Field[], stored: Values = {}) {
  return z.record(z.string(), z.unknown()).transform((entered, context) => {
    const changes: Values = {};
    const refuse = (key: string, message: string) => context.addIssue({ code: 'custom', path: [key], message });
    for (const field of fields) {
      const before = valueAt(stored, field.key);
      const given = valueAt(entered, field.key);
      const untouched = given === undefined || sameValue(given, before);
      if (untouched && !(field.required && isBlank(field, before))) continue;
      const result = valueSchema(field).safeParse(given);
      if (!result.success) refuse(field.key, result.error.issues[0]?.message ?? messages.required);
      else if (!sameValue(result.data, before)) changes[field.key] = result.data;
    }
    const known = new Set(fields.map((field) => field.key));
    for (const [key, value] of Object.entries(entered)) {
      if (!known.has(key) && !sameValue(value, valueAt(stored, key))) refuse(key, 'This section has no such field');
    }
    return changes;
  });
}
