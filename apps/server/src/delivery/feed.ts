import { siteAddress } from '@cms/contract/content';
import type { Services } from '../services.ts';
import { requirePublicSection, type Edition } from './editions.ts';
import { listLiveItems } from './live.ts';

// XML has no way to hold these, and the feed library escapes only the first end of a CDATA section.
const safeInXml = (text: string) => text.replace(/[\ufffe\uffff]/g, '').replaceAll(']]>', ']]\u2060>');

/** A reader would resolve `/rooms` against the feed's address, which is this server's and not the site's. */
const withFullAddresses = (html: string, site: string) =>
  html.replace(/(?<=<a href="|<img src=")(?=\/(?!\/))/g, new URL(site).origin);

/** The first page of a section as RSS 2.0. */
export async function buildFeed(services: Services, edition: Edition, sectionKey: string): Promise<string> {
  const { project } = edition;
  const section = requirePublicSection(edition, sectionKey);
  const { items } = await listLiveItems(services, edition, sectionKey, 1);
  const address = `${services.settings.publicUrl}/public/${project.key}/${section.key}`;
  const site = project.siteUrl ?? `https://${project.domain}`;
  const changes = items.flatMap(({ publishAt, updatedAt }) => [Date.parse(publishAt), Date.parse(updatedAt)]);

  const { Feed } = await import('feed');
  const feed = new Feed({
    id: address,
    title: `${project.name}: ${section.label}`,
    description: `${section.label} from ${project.name}`,
    link: site,
    feedLinks: { rss: `${address}.rss` },
    // Never the time of the request, which would give every rebuild a new ETag.
    updated: new Date(Math.max(0, ...changes)),
    generator: project.name,
  });
  for (const item of items) {
    feed.addItem({
      // The id, not the address, so that a changed slug does not show as a new item.
      id: `urn:uuid:${item.id}`,
      title: safeInXml(item.title),
      link: siteAddress(project.siteUrl, section.content, item.slug) ?? `${address}/${item.slug}`,
      date: new Date(item.publishAt),
      // Feed readers take a description for HTML.
      description: safeInXml(item.excerpt.replaceAll('&', '&amp;').replaceAll('<', '&lt;')),
      content: safeInXml(withFullAddresses(item.body, site)),
    });
  }
  return feed.rss2();
}
