import type { Block, Inline, List, Table } from '@cms/contract/html';
import { eachLeaf, textOf } from '@cms/contract/html/walk';
import { drawPhoto, drawRule, ink, makeRoom, printable, TEXT_SIZE, widthOf, write, type Paper } from './paper.ts';

const INDENT = 20;
const NARROWEST_COLUMN = 200;
const HEADING_SIZES = [17, 15, 13];
// A row must fit on one page, or its end would be lost.
const GRID_LIMITS = { columns: 8, rowCharacters: 1200, cellLines: 12 };

type Run = Extract<Inline, { type: 'text' }>;

function linesOf(inlines: Inline[]): Run[][] {
  const lines: Run[][] = [[]];
  for (const inline of inlines) {
    if (inline.type === 'hardBreak') lines.push([]);
    else if (printable(inline.text)) lines.at(-1)?.push(inline);
  }
  return lines;
}

function drawInlines(paper: Paper, inlines: Inline[] = [], { size = TEXT_SIZE, bold = false } = {}): void {
  const { document } = paper;
  for (const line of linesOf(inlines)) {
    if (line.length === 0) document.moveDown();
    document.x = paper.left;
    // A run inherits the features of the one before, but naming any turns PDFKit's word cache off.
    const noFeatures = line.some(({ marks }) => marks?.some(({ type }) => type.endsWith('script'))) ? [] : undefined;
    line.forEach(({ text, marks = [] }, place) => {
      const has = (type: string) => marks.some((mark) => mark.type === type);
      const link = marks.find((mark) => mark.type === 'link')?.attrs.href ?? null;
      const [upright, slanted] = bold || has('bold') ? ['bold', 'boldItalic'] : ['regular', 'italic'];
      document.font(has('italic') ? slanted : upright).fontSize(size);
      document.fillColor(link ? ink.accent : ink.text).text(printable(text), {
        width: widthOf(paper),
        lineGap: 3,
        continued: place < line.length - 1,
        underline: has('underline'),
        strike: has('strike'),
        features: has('superscript') ? ['sups'] : has('subscript') ? ['subs'] : noFeatures,
        link,
      });
    });
  }
  document.y += 5;
}

const indented = (paper: Paper) =>
  widthOf(paper) > NARROWEST_COLUMN ? { ...paper, left: paper.left + INDENT } : paper;

function drawList(paper: Paper, list: List): void {
  const { document } = paper;
  list.content.forEach((item, place) => {
    makeRoom(paper, 2 * TEXT_SIZE);
    const top = document.y;
    write(paper, list.type === 'orderedList' ? `${list.attrs.start + place}.` : '•', { colour: ink.muted });
    document.y = top;
    drawBlocks(indented(paper), item.content);
  });
}

function drawTable(paper: Paper, table: Table): void {
  const { document, left } = paper;
  const rows = table.content.map(({ content = [] }) =>
    content.map(({ type, attrs, content }) => ({
      text: printable(textOf(content, '\n')),
      colSpan: attrs.colspan,
      rowSpan: attrs.rowspan,
      font: { src: type === 'tableHeader' ? 'bold' : 'regular' },
    })),
  );
  const fitsGrid = rows.every((row, place) => {
    const columns = row.reduce((sum, cell) => sum + cell.colSpan, 0);
    const fits = ({ text, rowSpan }: (typeof row)[number]) =>
      text.length * columns <= GRID_LIMITS.rowCharacters &&
      text.split('\n').length <= GRID_LIMITS.cellLines &&
      rowSpan <= Math.min(3, rows.length - place);
    return columns > 0 && columns <= GRID_LIMITS.columns && row.every(fits);
  });
  if (!fitsGrid) {
    for (const { content = [] } of table.content) {
      for (const cell of content) drawBlocks(paper, cell.content);
      drawRule(paper);
    }
    return;
  }
  makeRoom(paper, 3 * TEXT_SIZE);
  document.font('regular').fontSize(9.5).fillColor(ink.text).x = left;
  document.table({
    data: rows,
    maxWidth: widthOf(paper),
    defaultStyle: { border: 0.5, borderColor: ink.rule, padding: 5 },
  });
  document.y += 10;
  eachLeaf([table], (leaf) => leaf.type === 'photo' && leaf.attrs.fileId && drawPhoto(paper, leaf.attrs.fileId));
}

/** Pictures on other sites are not fetched. */
export function drawBlocks(paper: Paper, blocks: Block[]): void {
  for (const block of blocks) {
    switch (block.type) {
      case 'paragraph':
        drawInlines(paper, block.content);
        break;
      case 'heading':
        paper.document.y += 6;
        makeRoom(paper, 60);
        drawInlines(paper, block.content, { size: HEADING_SIZES[block.attrs.level - 1] ?? 11.5, bold: true });
        break;
      case 'photo':
        if (block.attrs.fileId) drawPhoto(paper, block.attrs.fileId);
        if (block.attrs.caption) write(paper, block.attrs.caption, { size: 9, colour: ink.muted });
        paper.document.y += 6;
        break;
      case 'blockquote':
        drawBlocks(indented(paper), block.content);
        break;
      case 'table':
        drawTable(paper, block);
        break;
      case 'horizontalRule':
        drawRule(paper);
        break;
      default:
        drawList(paper, block);
    }
  }
}
