import type * as z from 'zod';

/** A request that the server declines. `message` is fit to show a person, and `extra` joins the problem's body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extra: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

/** Also the answer for what belongs to another project, so that nobody learns that it exists. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `This ${what} does not exist`);
}

export function invalid(fields: Record<string, string>): Refusal {
  const faults = Object.entries(fields);
  const detail = faults.slice(0, 5).map(([key, message]) => (key ? `${key}: ${message}` : message));
  return new Refusal(422, 'invalid', detail.join('. '), { fields });
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalidFrom(result.error);
}

export function invalidFrom(error: z.ZodError): Refusal {
  // Reversed, so that a field's first fault is the one that stays.
  const faults = error.issues.slice(0, 200).map((issue) => [issue.path.join('.'), issue.message] as const);
  return invalid({ ...Object.fromEntries(faults), ...Object.fromEntries(faults.reverse()) });
}
