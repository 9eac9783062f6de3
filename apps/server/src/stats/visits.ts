import { statsLimits, type DeviceKind } from '@cms/contract/stats';
import { tidy } from '@cms/contract/text';
import type { StoredProject } from '../projects/member.ts';

const USER_AGENT_CHARACTERS = 500;

function decoded(path: string): string {
  try {
    return decodeURI(path);
  } catch {
    return path;
  }
}

/** The name under which a page is ranked, or undefined for a preview, whose address holds a token. */
export function pageName(sent: string): string | undefined {
  const path = tidy(decoded(new URL(`https://site.invalid${sent}`).pathname))
    .replace(/;[^/]*/g, '')
    .replace(/\s+/g, ' ')
    .replace(/\/+/g, '/')
    .replace(/(?<=.)\/$/, '');
  if (/\/preview\//i.test(path)) return undefined;
  return [...path].slice(0, statsLimits.pathCharacters).join('');
}

/** Whether an Origin or Referer header names the project's domain, its www, or the origin of its site address. */
export function isOwnSite({ domain, siteUrl }: Pick<StoredProject, 'domain' | 'siteUrl'>, source: string): boolean {
  if (!URL.canParse(source)) return false;
  const { host, origin } = new URL(source);
  return host === domain || host === `www.${domain}` || (siteUrl !== null && origin === new URL(siteUrl).origin);
}

const loadParsers = () => Promise.all([import('isbot'), import('bowser')]);
let parsers: ReturnType<typeof loadParsers> | undefined;

/** Undefined for a bot. */
export async function deviceOf(userAgent: string, touch = false): Promise<DeviceKind | undefined> {
  const [{ isbot }, { default: Bowser }] = await (parsers ??= loadParsers());
  const agent = userAgent.slice(0, USER_AGENT_CHARACTERS);
  if (!agent || isbot(agent)) return undefined;
  const { type } = Bowser.getParser(agent, true).getPlatform();
  if (type === 'mobile' || type === 'tablet') return type;
  return touch && agent.includes('Macintosh') ? 'tablet' : 'desktop';
}
