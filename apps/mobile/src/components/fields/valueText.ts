import { optionLabel, type Field } from '@cms/contract/fields';
import { readNumber } from '@cms/contract/numbers';
import { formatDate, formatNumber } from '@/lib/format';

/** Says nothing about a target that is deleted or that the user may not read. */
export const HIDDEN_RELATION = 'Not available';

/** A value in words, or null when there is none. One that a retyped field left behind is shown as it is. */
export function valueText(field: Field, value: unknown, relatedName?: string): string | null {
  if (value === null || value === undefined || value === '') return null;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return formatNumber(value);
  if (typeof value !== 'string') return JSON.stringify(value);
  switch (field.type) {
    case 'date':
      return formatDate(value);
    case 'select':
      return optionLabel(value);
    case 'relation':
      return relatedName ?? HIDDEN_RELATION;
    case 'image':
    case 'file':
      return 'Attached';
    default:
      return value;
  }
}

/** What a text box holds for a value. A stored number is written so that it reads back as the same number. */
export function editableText(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return value;
  if (typeof value !== 'number') return JSON.stringify(value);
  const text = value.toLocaleString('en-GB', { useGrouping: false, maximumFractionDigits: 20 });
  // "1.125" could mean a thousand and more; "1.1250" cannot.
  return 'error' in readNumber(text) && text.includes('.') ? `${text}0` : text;
}
