import {
  FILE_ID_ATTRIBUTE,
  styleTags,
  type Block,
  type Inline,
  type LinkTarget,
  type Mark,
  type PhotoAttributes,
  type TableCell,
} from '../html.ts';
import { sameMark } from './marks.ts';

type Attributes = Record<string, string | number | null | undefined>;

/** How files appear in the HTML: by id when stored, by address on a site. Null leaves the link or photo out. */
export type FileMarkup = {
  link(target: LinkTarget): Attributes | null;
  image(photo: PhotoAttributes): Attributes | null;
  /** Whether a photo with no caption gets a `<figure>` too. */
  alwaysFigure: boolean;
};

const storedMarkup: FileMarkup = {
  link: ({ href, fileId }) => ({ [FILE_ID_ATTRIBUTE]: fileId, href }),
  image: ({ fileId, src, alt }) => ({ [FILE_ID_ATTRIBUTE]: fileId, src, alt }),
  alwaysFigure: false,
};

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\u00a0': '&nbsp;' };
const entity = (character: string) => ENTITIES[character] ?? character;
const escapeText = (text: string) => text.replace(/[&<>\u00a0]/g, entity);

function openTag(name: string, attributes: Attributes): string {
  let tag = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value !== null && value !== undefined) tag += ` ${key}="${String(value).replace(/[&<>"]/g, entity)}"`;
  }
  return `${tag}>`;
}

function tagsOf(mark: Mark, files: FileMarkup): { opening: string; closing: string } {
  if (mark.type !== 'link') return { opening: `<${styleTags[mark.type]}>`, closing: `</${styleTags[mark.type]}>` };
  const attributes = files.link(mark.attrs);
  return attributes ? { opening: openTag('a', attributes), closing: '</a>' } : { opening: '', closing: '' };
}

function writeLine(content: Inline[] = [], files: FileMarkup): string {
  const open: { mark: Mark; closing: string }[] = [];
  let html = '';
  const closeFrom = (index: number) => {
    while (open.length > index) html += open.pop()?.closing;
  };
  for (const inline of content) {
    const { marks = [] } = inline;
    const firstEnded = open.findIndex(({ mark }) => !marks.some((other) => sameMark(mark, other)));
    if (firstEnded >= 0) closeFrom(firstEnded);
    for (const mark of marks) {
      if (open.some((other) => sameMark(mark, other.mark))) continue;
      const { opening, closing } = tagsOf(mark, files);
      html += opening;
      open.push({ mark, closing });
    }
    html += inline.type === 'text' ? escapeText(inline.text) : '<br>';
  }
  closeFrom(0);
  return html;
}

/** The only paragraph of a list item or a cell goes without its tag, so that a site does not space it out. */
function writeTight(blocks: Block[], files: FileMarkup): string {
  const [first, ...rest] = blocks;
  if (first?.type !== 'paragraph' || rest.some((block) => block.type === 'paragraph')) return writeHtml(blocks, files);
  return writeLine(first.content, files) + writeHtml(rest, files);
}

const unlessOne = (count: number) => (count === 1 ? null : count);

function writeCell({ type, attrs, content }: TableCell, files: FileMarkup): string {
  const name = type === 'tableHeader' ? 'th' : 'td';
  if (attrs.colspan === 1 && attrs.rowspan === 1) return `<${name}>${writeTight(content, files)}</${name}>`;
  const spans = { colspan: unlessOne(attrs.colspan), rowspan: unlessOne(attrs.rowspan) };
  return `${openTag(name, spans)}${writeTight(content, files)}</${name}>`;
}

function writePhoto(photo: PhotoAttributes, files: FileMarkup): string {
  const attributes = files.image(photo);
  if (!attributes) return '';
  const image = openTag('img', attributes);
  if (photo.caption) return `<figure>${image}<figcaption>${escapeText(photo.caption)}</figcaption></figure>`;
  return files.alwaysFigure ? `<figure>${image}</figure>` : image;
}

function writeBlock(block: Block, files: FileMarkup): string {
  switch (block.type) {
    case 'paragraph':
      return block.content ? `<p>${writeLine(block.content, files)}</p>` : '';
    case 'heading':
      return `<h${block.attrs.level}>${writeLine(block.content, files)}</h${block.attrs.level}>`;
    case 'blockquote':
      return `<blockquote>${writeHtml(block.content, files)}</blockquote>`;
    case 'horizontalRule':
      return '<hr>';
    case 'photo':
      return writePhoto(block.attrs, files);
    case 'bulletList':
    case 'orderedList': {
      const items = block.content.map((item) => `<li>${writeTight(item.content, files)}</li>`).join('');
      if (block.type === 'bulletList') return `<ul>${items}</ul>`;
      return `${openTag('ol', { start: unlessOne(block.attrs.start) })}${items}</ol>`;
    }
    case 'table': {
      const rows = block.content.map(({ content = [] }) => content.map((cell) => writeCell(cell, files)).join(''));
      return `<table><tbody><tr>${rows.join('</tr><tr>')}</tr></tbody></table>`;
    }
  }
}

/** HTML made of this module's own tags and escaped text only: no markup from the input passes through. */
export function writeHtml(blocks: Block[], files: FileMarkup = storedMarkup): string {
  let html = '';
  for (const block of blocks) html += writeBlock(block, files);
  return html;
}
