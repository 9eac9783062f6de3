import * as z from 'zod';
import type { Field } from './fields.ts';

/** News, pages, site texts, a gallery and documents differ only in these options. */
export const contentOptionsSchema = z.object({
  body: z.boolean(),
  cover: z.enum(['none', 'optional', 'required']),
  /** Items are announcements: their date matters, and Home offers to write one. */
  dated: z.boolean(),
  /** Items stand in an order that editors choose, not newest first. */
  ordered: z.boolean(),
  /** The site finds items by slug, so they cannot be added, deleted, renamed or taken offline. */
  fixed: z.boolean(),
  /** Where the site shows an item, such as `/news/{slug}`. */
  path: z.string().optional(),
});
export type ContentOptions = z.infer<typeof contentOptionsSchema>;

export const contentStates = ['draft', 'published', 'archived'] as const;
export type ContentState = (typeof contentStates)[number];

export const contentKeys = ['title', 'body', 'coverFileId', 'state', 'publishAt', 'slug'] as const;

export function contentFields({ body, cover }: ContentOptions): Field[] {
  const field = (key: (typeof contentKeys)[number], label: string, type: string, rest?: Partial<Field>): Field => ({
    key,
    label,
    type,
    required: false,
    filterable: false,
    ...rest,
  });
  return [
    field('title', 'Title', 'text', { required: true }),
    ...(body ? [field('body', 'Body', 'richtext')] : []),
    ...(cover === 'none' ? [] : [field('coverFileId', 'Cover photo', 'image', { required: cover === 'required' })]),
    field('state', 'State', 'select', { options: [...contentStates], filterable: true }),
    field('publishAt', 'Publish date', 'instant', { filterable: true }),
    field('slug', 'Address', 'slug'),
  ];
}

export const contentStatuses = ['draft', 'scheduled', 'live', 'archived'] as const;
export type ContentStatus = (typeof contentStatuses)[number];

/** The instant from which the site shows an item, or null if it is not published. */
export function liveFrom(values: Record<string, unknown>): string | null {
  return values.state === 'published' && typeof values.publishAt === 'string' ? values.publishAt : null;
}

export function contentStatus(values: Record<string, unknown>, now = new Date()): ContentStatus {
  const from = liveFrom(values);
  if (from !== null) return new Date(from) <= now ? 'live' : 'scheduled';
  return values.state === 'archived' ? 'archived' : 'draft';
}

/** An item's address on the client's site, if the project says where that is. */
export function siteAddress(siteUrl: string | null, options: ContentOptions | undefined, slug: string): string | null {
  if (!siteUrl || !options?.path) return null;
  return siteUrl.replace(/\/$/, '') + options.path.replace('{slug}', encodeURIComponent(slug));
}
