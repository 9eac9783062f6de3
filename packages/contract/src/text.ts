import * as z from 'zod';
import { messages } from './messages.ts';

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u00ad/g;
// eslint-disable-next-line no-control-regex -- these are the characters to remove
const INVISIBLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ufeff]/g;

/** The form in which two texts are compared when case and accents must not matter. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Typed or pasted text as it is stored: composed, trimmed, with Unix line ends and no control characters. */
export function tidy(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

export function optionalTextSchema(max: number) {
  return z
    .string({ error: ({ input }) => (input === undefined ? messages.required : 'Enter text') })
    .overwrite(tidy)
    .refine(
      (text) => text.length <= max || (text.length <= 2 * max && [...text].length <= max),
      `At most ${max} characters`,
    );
}

export function requiredTextSchema(max: number) {
  return optionalTextSchema(max).refine((text) => text !== '', messages.required);
}

export const emailSchema = z
  .string({ error: messages.required })
  .overwrite((text) => tidy(text).toLowerCase())
  .max(254, 'At most 254 characters')
  .check(z.email({ pattern: z.regexes.html5Email, error: 'Enter an e-mail address, like anna@example.com' }));
