// All that this site knows of the CMS: the public API, which needs no key.

export interface Photo {
  url: string;
  srcset: string;
  width: number | null;
  height: number | null;
  alt: string;
  focalPoint: { x: number; y: number };
}

export interface Item {
  id: string;
  section: string;
  slug: string;
  title: string;
  /** Clean HTML. Every other string is plain text, and must be escaped. */
  body: string;
  excerpt: string;
  cover: Photo | null;
  publishAt: string;
  /** The own field of the documents section. */
  file?: string | null;
}

export interface ItemPage {
  items: Item[];
  total: number;
  page: number;
}

export const PAGE_SIZE = 30;
const TIMEOUT_MS = 10_000;
const MOST_COPIES = 200;

export function connectCms(api: string) {
  const copies = new Map<string, { etag: string; json: string }>();

  /** Always asks, so that a change shows at once. An unchanged answer costs only a 304. */
  async function get<Answer>(path: string): Promise<Answer | undefined> {
    const copy = copies.get(path);
    const response = await fetch(`${api}/${path}`, {
      headers: copy && { 'if-none-match': copy.etag },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const json = response.status === 304 && copy ? copy.json : await response.text();
    if (response.status === 404) return undefined;
    if (response.status >= 400) throw new Error(`The CMS answered ${response.status}`);

    const etag = response.headers.get('etag');
    if (copies.size >= MOST_COPIES) copies.clear();
    if (etag) copies.set(path, { etag, json });
    return JSON.parse(json) as Answer;
  }

  const list = async (section: string, page = 1) =>
    (await get<ItemPage>(`${section}?page=${page}`)) ?? { items: [], total: 0, page };
  // Anything else could not be a slug or a token, and has no place in an address.
  const getNamed = async (folder: string, name: string) =>
    /^[\w-]+$/.test(name) ? get<Item>(`${folder}/${name}`) : undefined;

  return {
    list,
    async all(section: string): Promise<Item[]> {
      const first = await list(section);
      const more = Array.from({ length: Math.ceil(first.total / PAGE_SIZE) - 1 }, (_, index) =>
        list(section, index + 2),
      );
      return [first, ...(await Promise.all(more))].flatMap(({ items }) => items);
    },
    /** An old slug is followed to the item, which then has another. */
    item: (section: string, slug: string) => getNamed(section, slug),
    preview: (token: string) => getNamed('preview', token),
  };
}
export type Cms = ReturnType<typeof connectCms>;
