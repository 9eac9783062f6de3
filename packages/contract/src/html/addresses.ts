import { htmlLimits } from '../html.ts';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// Browsers skip these inside an address, so "java\nscript:" would run.
const IGNORED_BY_BROWSERS = /[\p{Cc}\p{Cs}\ufeff]/gu;
const SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const LINK_SCHEME = /^(https?:\/\/[^\s/]|(mailto|tel):.)/i;
const HOST = /^([\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+(:\d+)?([/?#]|$)/u;
const PAGE_NAME = /^[^./]+\.(html?|php|aspx?|pdf|jpe?g|png)([?#]|$)/i;
const EMAIL = /^[^\s@/:]+@([^\s@/:.]+\.)+[^\s@/:.]{2,}$/;
const PHONE = /^\+?\d{5,17}$/;

export function readFileId(value: string | undefined): string | null {
  const id = value?.trim().toLowerCase();
  return id && UUID.test(id) ? id : null;
}

const bare = (address: string) => address.replace(IGNORED_BY_BROWSERS, '').trim();

/** An address that a link may hold: web, e-mail, phone, or a place on the same site. Anything else gives null. */
export function linkAddress(value: string | undefined): string | null {
  const given = bare(value ?? '');
  if (given === '' || given.length > htmlLimits.addressCharacters) return null;
  const address = withScheme(given);
  if (address.length > htmlLimits.addressCharacters) return null;
  return !SCHEME.test(address) || LINK_SCHEME.test(address) ? address : null;
}

function withScheme(address: string): string {
  if (address.startsWith('//')) return `https:${address}`;
  return HOST.test(address) && !PAGE_NAME.test(address) ? `https://${address}` : address;
}

/** An address from which a visitor's browser can load a picture or an embed. */
export function webAddress(value: string | undefined): string | null {
  const address = linkAddress(value);
  return address && /^(https?:|\/)/i.test(address) ? address : null;
}

/** Whether an address means something only on the device that wrote it. */
export function isDeviceAddress(value: string | undefined): boolean {
  return /^(blob|file|content|data|ph|assets-library|cid|webkit-fake-url):/i.test(bare(value ?? ''));
}

/** What a person means by "hotel.com", "info@hotel.com" or "+39 055 123 456", or null if it is none of these. */
export function typedAddress(typed: string): string | null {
  const text = bare(typed);
  if (text.length > htmlLimits.addressCharacters) return null;
  const digits = text
    .replace(/^tel:/i, '')
    .replace(/^(\+\d+)\s*\(0\)/, '$1')
    .replace(/[\s().\u2010-\u2015-]/g, '');
  const number = digits.replace(/(\d)\//, '$1');
  if (PHONE.test(number)) return `tel:${number}`;
  if (EMAIL.test(text)) return `mailto:${text}`;
  const address = linkAddress(text.replace(SCHEME, (scheme) => scheme.toLowerCase()));
  if (!address || !/^([a-z]+:|[/#])/.test(address) || /^https?:\/\/[^/?#]*\s/.test(address)) return null;
  return address.replace(/^https?:\/\/[^/?#@]*(?=[/?#]|$)/, (origin) => origin.toLowerCase()).replace(/ /g, '%20');
}
