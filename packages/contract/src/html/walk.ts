import type { Block, Heading, Paragraph, Photo } from '../html.ts';

type Leaf = Paragraph | Heading | Photo;

/** Visits every paragraph, heading and photo in reading order. */
export function eachLeaf(blocks: Block[], visit: (leaf: Leaf) => void): void {
  for (const block of blocks) {
    switch (block.type) {
      case 'horizontalRule':
        break;
      case 'blockquote':
        eachLeaf(block.content, visit);
        break;
      case 'bulletList':
      case 'orderedList':
        for (const item of block.content) eachLeaf(item.content, visit);
        break;
      case 'table':
        for (const row of block.content) for (const cell of row.content ?? []) eachLeaf(cell.content, visit);
        break;
      default:
        visit(block);
    }
  }
}

/** The words of the blocks, captions included, with `separator` between blocks and at line breaks. */
export function textOf(blocks: Block[], separator = ' '): string {
  const texts: string[] = [];
  eachLeaf(blocks, (leaf) => {
    const text =
      leaf.type === 'photo'
        ? leaf.attrs.caption
        : leaf.content?.map((inline) => (inline.type === 'text' ? inline.text : separator)).join('');
    if (text) texts.push(text);
  });
  return texts.join(separator);
}

export type FileUse = { id: string; as: 'image' | 'link' };

/** Each file that the blocks show or link to, once for each kind of use. */
export function filesIn(blocks: Block[]): FileUse[] {
  const uses = new Map<string, FileUse>();
  const add = (id: string | null, as: FileUse['as']) => id && uses.set(as + id, { id, as });
  eachLeaf(blocks, (leaf) => {
    if (leaf.type === 'photo') add(leaf.attrs.fileId, 'image');
    else
      for (const { marks } of leaf.content ?? []) if (marks?.[0]?.type === 'link') add(marks[0].attrs.fileId, 'link');
  });
  return [...uses.values()];
}
