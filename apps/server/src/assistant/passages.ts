import type { Block, Passage, Span } from '@cms/contract/assistant';
import { fold } from '@cms/contract/text';
import { Parser } from 'htmlparser2';
import { lexer, type MarkedToken, type Token } from 'marked';

export interface SearchablePassage extends Passage {
  /** Other ways to ask for it, from the comments under its heading. */
  phrasings: string[];
}

/** Past this an answer is too long to read in a chat, so the passage goes on in another. */
const PASSAGE_CHARACTERS = 2000;

const known = (tokens: Token[] = []) => tokens as MarkedToken[];
const wordsOf = (spans: Span[]) => spans.map(({ text }) => text).join('');

/** The text of a piece of HTML with its entities decoded, and apart from it the comments. */
function readHtml(html: string) {
  const read = { text: '', comments: [] as string[] };
  new Parser({ ontext: (text) => (read.text += text), oncomment: (text) => read.comments.push(text) }).end(html);
  return read;
}

function spansOf(tokens: Token[] | undefined, bold?: true): Span[] {
  return known(tokens).flatMap((token): Span[] => {
    if (token.type === 'strong') return spansOf(token.tokens, true);
    if (token.type === 'br') return [{ text: '\n' }];
    // Providers write "tap <Save>" more often than they write tags.
    if (token.type === 'html') return token.text.startsWith('<!--') ? [] : [{ text: token.text, bold }];
    if (token.type === 'link' && !token.href.endsWith(token.text) && /^(https?|mailto|tel):/.test(token.href))
      return [...spansOf(token.tokens, bold), { text: ` (${token.href})` }];
    if ('tokens' in token && token.tokens) return spansOf(token.tokens, bold);
    if (token.type === 'text') return [{ text: readHtml(token.text.replace(/\s+/g, ' ')).text, bold }];
    return 'text' in token ? [{ text: token.text, bold }] : [];
  });
}

function blocksOf(token: MarkedToken): Block[] {
  switch (token.type) {
    case 'list':
      return token.items.flatMap((item, place) => {
        const marker = token.ordered ? `${Number(token.start) + place}.` : '•';
        const blocks = known(item.tokens).flatMap(blocksOf);
        return blocks.map((block, index) => (index === 0 ? { ...block, marker } : block));
      });
    case 'table':
      return [token.header, ...token.rows].map((cells, row) => ({
        spans: cells.flatMap((cell, column) => [
          ...(column > 0 ? [{ text: ' · ' }] : []),
          ...spansOf(cell.tokens, row === 0 || undefined),
        ]),
      }));
    case 'blockquote':
      return known(token.tokens).flatMap(blocksOf);
    case 'html':
      return [{ spans: [{ text: readHtml(token.text).text.trim() }] }];
    default:
      return [{ spans: spansOf([token]) }];
  }
}

function withUniqueTitles(passages: SearchablePassage[]): SearchablePassage[] {
  const taken = new Set<string>();
  const counts = new Map<string, number>();
  return passages.map((passage) => {
    let { title } = passage;
    while (taken.has(fold(title))) {
      const count = (counts.get(passage.title) ?? 1) + 1;
      counts.set(passage.title, count);
      title = `${passage.title} (${count})`;
    }
    taken.add(fold(title));
    return { ...passage, title };
  });
}

/** Cuts Markdown at its headings. A passage's chapter is the heading above its own, or else `name`. */
export function readPassages(markdown: string, name: string): SearchablePassage[] {
  const passages: SearchablePassage[] = [];
  let above: { depth: number; title: string }[] = [];
  let room = 0;
  const begin = () => {
    const [title = name, chapter = name] = above.map((heading) => heading.title);
    const passage: SearchablePassage = { title, chapter, blocks: [], phrasings: [] };
    passages.push(passage);
    room = PASSAGE_CHARACTERS;
    return passage;
  };

  let passage = begin();
  for (const token of known(lexer(markdown))) {
    if (token.type === 'heading') {
      const title = wordsOf(spansOf(token.tokens)).trim() || name;
      above = [{ depth: token.depth, title }, ...above.filter(({ depth }) => depth < token.depth)];
      passage = begin();
      continue;
    }
    if (token.type === 'html') passage.phrasings.push(...readHtml(token.text).comments.flatMap((c) => c.split(';')));
    for (const block of blocksOf(token)) {
      const { length } = wordsOf(block.spans).trim();
      if (length === 0) continue;
      if (length > room && passage.blocks.length > 0) passage = begin();
      passage.blocks.push(block);
      room -= length;
    }
  }
  return withUniqueTitles(passages.filter(({ blocks }) => blocks.length > 0));
}
