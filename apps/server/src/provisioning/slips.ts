import { isMap, isNode, isScalar, visit, type Document, type YAMLError } from 'yaml';

export interface Slip {
  offset: number;
  text: string;
}

const QUOTE = 'Put the value in quotes';
const CURED_BY_QUOTES = ['BLOCK_AS_IMPLICIT_KEY', 'UNEXPECTED_TOKEN', 'BAD_SCALAR_START'];

function describe({ code, message, pos }: YAMLError): Slip {
  const cure = CURED_BY_QUOTES.includes(code) ? '. A value that holds a colon, braces or @ needs quotes' : '';
  return { offset: pos[0], text: `This is not valid YAML or JSON: ${message}${cure}` };
}

/** Faults of syntax, and valid YAML that would silently lose the end of a value. */
export function slipsIn(document: Document): Slip[] {
  // One slip of syntax sets off many errors, and only the first is sure.
  const [error] = document.errors;
  if (error) return [describe(error)];

  const slips: Slip[] = [];
  const note = (node: unknown, text: string) => slips.push({ offset: (isNode(node) && node.range?.[0]) || 0, text });
  visit(document, {
    Pair(_, { key, value }, path) {
      const parent = path.at(-1);
      if (isMap(parent) && parent.flow && value === null)
        note(key, `"${String(key)}" has no value. Between { and }, a value that holds a comma needs quotes`);
      if (isScalar(value) && value.type === 'PLAIN' && /^\d/.test(value.comment ?? ''))
        note(value, `"#${value.comment}" would be left out as a comment. ${QUOTE}`);
    },
  });
  return slips;
}
