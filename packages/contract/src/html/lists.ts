import type { Block, List, ListItem } from '../html.ts';
import type { Flow } from './flow.ts';
import { countFrom, isNamed, sourceText, type SourceElement, type SourceNode } from './source.ts';

export const WORD_LIST_LEVELS = 9;

/** The editor needs a paragraph at the head of every item, to put the caret in. */
function listItem(blocks: Block[]): ListItem {
  return { type: 'listItem', content: blocks[0]?.type === 'paragraph' ? blocks : [{ type: 'paragraph' }, ...blocks] };
}

function list(ordered: boolean, start: string | undefined, content: ListItem[]): List {
  if (!ordered) return { type: 'bulletList', content };
  return { type: 'orderedList', attrs: { start: countFrom(start, 0, 999_999) }, content };
}

/** Google Docs puts a sub-list beside its item, not in it, so whatever stands between items joins the one before. */
export function readList(element: SourceElement, read: (nodes: SourceNode[]) => Block[]): Block[] {
  const groups: SourceNode[][] = [];
  for (const child of element.children) {
    const group = groups.at(-1);
    if (group && !isNamed(child, 'li')) group.push(child);
    else groups.push([child]);
  }
  const items = groups.map(read).filter((blocks) => blocks.length > 0);
  return items.length > 0 ? [list(element.name === 'ol', element.attributes.start, items.map(listItem))] : [];
}

/** Word writes a list as paragraphs, each with its level in a style and its bullet or number as text. */
export type WordItem = { listId: string; level: number; marker: string };

export function isWordMarker(node: SourceElement): boolean {
  return /mso-list:\s*ignore/i.test(node.attributes.style ?? '');
}

function markerIn(nodes: SourceNode[]): string | undefined {
  for (const node of nodes) {
    if (typeof node === 'string' || node.name === 'p') continue;
    const marker = isWordMarker(node) ? sourceText(node).trim() : markerIn(node.children);
    if (marker !== undefined) return marker;
  }
  return undefined;
}

export function wordItemOf({ name, attributes, children }: SourceElement): WordItem | undefined {
  const [, listId, level] = /mso-list:\s*(l\d+)\s+level([1-9])/i.exec(attributes.style ?? '') ?? [];
  if (name !== 'p' || !listId) return undefined;
  return { listId, level: Number(level), marker: (markerIn(children) ?? '').slice(0, 40) };
}

type OpenList = { list: List; listId: string; level: number };

/** Puts Word's list paragraphs back together as nested lists. */
export class WordLists {
  private open: OpenList[] = [];

  add(flow: Flow, { listId, level, marker }: WordItem, blocks: Block[]): void {
    if (blocks.length === 0) return;
    if (flow.finish().at(-1) !== this.open[0]?.list) this.open = [];
    const ordered = /\d|[\p{L}][.)]$/u.test(marker);
    this.open = this.open.filter(
      (open) =>
        open.level < level ||
        (open.level === level && open.listId === listId && (open.list.type === 'orderedList') === ordered),
    );

    const innermost = this.open.at(-1);
    if (innermost?.level === level) {
      innermost.list.content.push(listItem(blocks));
      return;
    }
    const started = list(ordered, marker.match(/\d+/g)?.at(-1), [listItem(blocks)]);
    if (innermost) innermost.list.content.at(-1)?.content.push(started);
    else flow.addBlock(started);
    this.open.push({ list: started, listId, level });
  }
}
