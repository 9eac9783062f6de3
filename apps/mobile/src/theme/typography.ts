export type Weight = '400' | '500' | '600' | '700';

export interface TypeStyle {
  size: number;
  line: number;
  weight: Weight;
  mono?: boolean;
  /** How far the system's text size may enlarge it. Display sizes stop earlier than reading sizes. */
  maxScale: number;
}

const scale = {
  figure: { size: 44, line: 50, weight: '700', maxScale: 1.3 },
  title: { size: 34, line: 41, weight: '700', maxScale: 1.3 },
  masthead: { size: 28, line: 34, weight: '600', maxScale: 1.5 },
  stat: { size: 24, line: 29, weight: '700', maxScale: 1.5 },
  heading: { size: 20, line: 26, weight: '600', maxScale: 2 },
  row: { size: 15, line: 21, weight: '500', maxScale: 2 },
  body: { size: 14, line: 20, weight: '400', maxScale: 2 },
  label: { size: 12, line: 16, weight: '500', maxScale: 2 },
  note: { size: 12, line: 16, weight: '400', maxScale: 2 },
  overline: { size: 11, line: 16, weight: '600', maxScale: 2 },
  caption: { size: 11, line: 15, weight: '400', maxScale: 2 },
  mono: { size: 12, line: 16, weight: '400', mono: true, maxScale: 2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof scale;
export const typeScale: Record<TextVariant, TypeStyle> = scale;

// Latin, Greek, Cyrillic, Vietnamese, punctuation, currency signs and arrows.
const BEYOND_BUNDLED_FONTS = /[^\s -\u052f\u1e00-\u22ff]/;

export function needsSystemFont(text: string): boolean {
  return BEYOND_BUNDLED_FONTS.test(text);
}
