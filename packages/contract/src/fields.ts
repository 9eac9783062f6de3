import * as z from 'zod';

export const fieldTypes = [
  'text',
  'richtext',
  'number',
  'date',
  'bool',
  'select',
  'image',
  'file',
  'relation',
] as const;
export type FieldType = (typeof fieldTypes)[number];

export const fieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  /** A string, not the enum: an installed app must cope with types that a newer server adds. */
  type: z.string(),
  required: z.boolean(),
  filterable: z.boolean(),
  options: z.array(z.string()).optional(),
  /** Characters for text, the highest value for a number. */
  max: z.number().optional(),
  /** The key of the section that a relation points into. */
  relationSection: z.string().optional(),
});
export type Field = z.infer<typeof fieldSchema>;

/** Options are often stored in lower case. */
export function optionLabel(option: string): string {
  return option === option.toLowerCase() ? option.charAt(0).toUpperCase() + option.slice(1) : option;
}
