import { PAGE_SIZE, type Cms, type Item } from './cms.ts';
import * as templates from './templates.ts';

const NEWS_ON_HOME = 3;
const PHOTOS_ON_HOME = 4;
const longDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'Europe/Rome' });

export interface Page {
  template: string;
  /** For the browser's tab. */
  pageTitle?: string;
  description?: string;
  [name: string]: unknown;
}

/** An item with what the templates cannot work out themselves. */
function shown(item: Item) {
  const { cover, publishAt } = item;
  const position = cover && [cover.focalPoint.x, cover.focalPoint.y].map((part) => `${Math.round(100 * part)}%`);
  return {
    ...item,
    date: longDate.format(new Date(publishAt)),
    cover: cover && { ...cover, position: position?.join(' ') },
  };
}

/** A section's items, with the previewed one in its place, or first if it is new. */
async function itemsOf(cms: Cms, section: string, preview?: Item) {
  const items = await cms.all(section);
  if (preview?.section !== section) return items.map(shown);
  const isNew = !items.some(({ id }) => id === preview.id);
  return (isNew ? [preview, ...items] : items.map((item) => (item.id === preview.id ? preview : item))).map(shown);
}

/** What the header and footer of every page show. */
export async function frame(cms: Cms, path: string, preview?: Item) {
  const [pages, texts] = await Promise.all([cms.all('pages'), itemsOf(cms, 'texts', preview)]);
  const links = [
    ...pages.map(({ slug, title }) => ({ href: `/${slug}`, label: title })).reverse(),
    { href: '/news', label: 'News' },
    { href: '/gallery', label: 'Gallery' },
    { href: '/documents', label: 'Documents' },
  ];
  return {
    links: links.map((link) => ({ ...link, current: `${path}/`.startsWith(`${link.href}/`) })),
    texts: Object.fromEntries(texts.map((text) => [text.slug, text])),
  };
}

export async function home(cms: Cms): Promise<Page> {
  const [news, gallery] = await Promise.all([cms.list('news'), cms.list('gallery')]);
  const [hero, ...photos] = gallery.items.slice(0, 1 + PHOTOS_ON_HOME).map(shown);
  return { template: templates.home, hero, photos, news: news.items.slice(0, NEWS_ON_HOME).map(shown) };
}

export async function newsList(cms: Cms, page: number): Promise<Page | undefined> {
  const { items, total } = await cms.list('news', page);
  if (items.length === 0 && page > 1) return undefined;
  return {
    template: templates.newsList,
    pageTitle: 'News',
    news: items.map(shown),
    newer: page > 1 && page - 1,
    older: page * PAGE_SIZE < total && page + 1,
  };
}

export function article(item: Item): Page {
  return {
    template: templates.article,
    pageTitle: item.title,
    description: item.excerpt,
    item: shown(item),
    isNews: item.section === 'news',
  };
}

export async function gallery(cms: Cms, preview?: Item): Promise<Page> {
  return { template: templates.gallery, pageTitle: 'Gallery', photos: await itemsOf(cms, 'gallery', preview) };
}

export async function documents(cms: Cms, preview?: Item): Promise<Page> {
  return { template: templates.documents, pageTitle: 'Documents', documents: await itemsOf(cms, 'documents', preview) };
}

/** The page on which an item will stand once it is published. */
export async function previewOf(cms: Cms, item: Item): Promise<Page> {
  if (item.section === 'texts') return home(cms);
  if (item.section === 'gallery') return gallery(cms, item);
  return item.section === 'documents' ? documents(cms, item) : article(item);
}

export const notice = (pageTitle: string, message: string): Page => ({
  template: templates.notice,
  pageTitle,
  message,
});
