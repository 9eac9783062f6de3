import { Parser } from 'htmlparser2';
import { htmlLimits } from '../html.ts';

export type SourceElement = { name: string; attributes: Record<string, string | undefined>; children: SourceNode[] };
export type SourceNode = SourceElement | string;

/** Elements whose text is not words for a reader. */
const WORDLESS = new Set(['script', 'style', 'title', 'template', 'xml', 'noembed', 'noframes']);

/** HTML as it was written, less what holds no words. Tags past the nesting limit are skipped and their text kept. */
export function parseSource(html: string): { nodes: SourceNode[]; tooDeep: boolean } {
  const root: SourceElement = { name: '', attributes: {}, children: [] };
  const ancestors: SourceElement[] = [];
  let parent = root;
  let openWordless = 0;
  let openSkipped = 0;
  let tooDeep = false;

  const addText = (text: string) => {
    const last = parent.children.length - 1;
    const before = parent.children[last];
    if (typeof before === 'string') parent.children[last] = before + text;
    else parent.children.push(text);
  };

  new Parser({
    onopentag(name, attributes) {
      if (openWordless > 0 || WORDLESS.has(name)) {
        openWordless++;
      } else if (ancestors.length >= htmlLimits.nesting) {
        tooDeep = true;
        openSkipped++;
        addText(' ');
      } else {
        const element = { name, attributes, children: [] };
        parent.children.push(element);
        ancestors.push(parent);
        parent = element;
      }
    },
    onclosetag() {
      if (openWordless > 0) openWordless--;
      else if (openSkipped > 0) openSkipped--;
      else parent = ancestors.pop() ?? root;
    },
    ontext(text) {
      if (openWordless === 0) addText(text);
    },
  }).end(html);

  return { nodes: root.children, tooDeep };
}

export function isNamed(node: SourceNode, ...names: string[]): node is SourceElement & { name: string } {
  return typeof node !== 'string' && names.includes(node.name);
}

export function sourceText(node: SourceNode): string {
  return typeof node === 'string' ? node : node.children.map(sourceText).join('');
}

/** A whole number from an attribute, held within bounds. Anything unreadable counts as 1. */
export function countFrom(value: string | undefined, min: number, max: number): number {
  const count = Number.parseInt(value ?? '', 10);
  return Number.isNaN(count) ? 1 : Math.min(Math.max(count, min), max);
}
