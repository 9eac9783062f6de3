import { FILE_ID_ATTRIBUTE, styleTags } from '@cms/contract/html';
import { collapseSpace } from '@cms/contract/html/flow';
import { readHtml } from '@cms/contract/html/read';
import { filesIn, textOf, type FileUse } from '@cms/contract/html/walk';

// Stored text holds only the cleaner's own tags and escapes. Patterns read those many times faster than a parser does.
const tag = (names: string) => `/?(?:${names})(?: [a-z-]+="[^"<>]*"){0,3}>`;
const INLINE = tag(['a', ...Object.values(styleTags)].join('|'));
const BLOCK = tag('p|h[1-6]|[uo]l|li|blockquote|[hb]r|img|figure|figcaption|table|tbody|t[rdh]');
const OTHER_MARKUP = new RegExp(`<(?!${INLINE}|${BLOCK})|&(?!(?:amp|lt|gt|quot|nbsp);)`);
const [INLINE_TAG, BLOCK_TAG] = [new RegExp(`<${INLINE}`, 'g'), new RegExp(`<${BLOCK}`, 'g')];
const ESCAPED: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&nbsp;': '\u00a0' };

const MENTIONS_A_FILE = new RegExp(FILE_ID_ATTRIBUTE, 'i');
const FILE_TAG = new RegExp(`<(?:a|img) [^<>]*${FILE_ID_ATTRIBUTE}="[^<>]*>`, 'g');

/** The words that a reader sees, with a space between blocks. */
export function textOfHtml(html: string): string {
  if (OTHER_MARKUP.test(html)) return textOf(readHtml(html).blocks);
  return collapseSpace(html.replace(INLINE_TAG, '').replace(BLOCK_TAG, ' '))
    .replace(/^ | $/g, '')
    .replace(/&\w+;/g, (escape) => ESCAPED[escape] ?? escape);
}

export function fileIdsIn(html: string): FileUse[] {
  if (!MENTIONS_A_FILE.test(html)) return [];
  if (OTHER_MARKUP.test(html)) return filesIn(readHtml(html).blocks);
  // A link counts only if it has words.
  const fileTags = [...new Set(html.match(FILE_TAG))].map((found) => `${found}.</a>`);
  return filesIn(readHtml(fileTags.join('')).blocks);
}
