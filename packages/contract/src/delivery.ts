import * as z from 'zod';
import { valuesSchema } from './records.ts';

export const publicImageSchema = z.object({
  url: z.string(),
  srcset: z.string(),
  width: z.number().int().nullable(),
  height: z.number().int().nullable(),
  alt: z.string(),
  /** What a crop must keep, from 0 to 1, measured from the top left. */
  focalPoint: z.object({ x: z.number(), y: z.number() }),
});
export type PublicImage = z.infer<typeof publicImageSchema>;

/** An item as a site reads it. The section's own fields stand beside these. */
export const publicItemSchema = z.looseObject({
  id: z.string(),
  /** The section's key. */
  section: z.string(),
  slug: z.string(),
  title: z.string(),
  /** Clean HTML. Every other string is plain text. */
  body: z.string(),
  /** The first words of the body. */
  excerpt: z.string(),
  cover: publicImageSchema.nullable(),
  publishAt: z.string(),
  updatedAt: z.string(),
});
export type PublicItem = z.infer<typeof publicItemSchema>;

export const createPreviewSchema = z.object({
  sectionId: z.string().toLowerCase(),
  /** The item that `values` change. It need not have been saved yet. */
  recordId: z.guid().toLowerCase().optional(),
  values: valuesSchema,
});
export type CreatePreview = z.infer<typeof createPreviewSchema>;

export const previewSchema = z.object({ url: z.string(), expiresAt: z.string() });
export type Preview = z.infer<typeof previewSchema>;

export type LiveEvent = 'published' | 'updated' | 'unpublished';
