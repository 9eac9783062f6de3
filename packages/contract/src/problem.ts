import * as z from 'zod';

/** The body of every refusal. Programs branch on `code`; people read `detail`. */
export const problemSchema = z.looseObject({
  status: z.number().int(),
  code: z.string(),
  detail: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  current: z.unknown().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
