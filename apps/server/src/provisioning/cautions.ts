import { licenceExpired } from '../projects/member.ts';
import type { ProjectFile } from './projectSchema.ts';

/** What is allowed but seldom meant. It is said each time that the file is applied. */
export function cautionsAbout({ domain, timeZone, licence, siteUrl, sections }: ProjectFile): string[] {
  const cautions: string[] = [];
  if (licenceExpired({ timeZone, licenceExpires: licence.expires }))
    cautions.push(`The licence ended on ${licence.expires}, so the project is read-only.`);
  if (domain.startsWith('www.'))
    cautions.push(
      `Mailboxes end in @${domain}. The site's address goes in siteUrl, and domain is usually without www.`,
    );
  if (!siteUrl && sections.some(({ content }) => content))
    cautions.push('Without siteUrl, editors have no Preview and no "View on site".');
  return cautions;
}
