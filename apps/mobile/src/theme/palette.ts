const navy = {
  page: '#080a0f',
  /** Bars, sheets and dialogs. */
  raised: '#0c0f18',
  /** Icon wells, thumbnails and toasts. */
  inset: '#11162a',
  card: '#7c92c40d',
  /** Hairlines of cards and dividers. Decoration only: a control's border is `outline`. */
  edge: '#7c92c429',
  floatingEdge: '#7c92c457',
  /** Behind whatever is pressed or hovered. */
  wash: '#8ca2d014',
  scrim: '#00000094',
  outline: '#5b6a8b',
  text: '#e2e8f4',
  supporting: '#8a98b8',
  faint: '#7a8aab',
  accent: '#5b8aff',
  onAccent: '#080a0f',
  accentText: '#a9c0ff',
  accentSoft: '#5b8aff4d',
  onAccentSoft: '#d6e2ff',
  warning: '#f3d27d',
  danger: '#ff8a8a',
  success: '#4fd6a4',
};

export type Palette = typeof navy;
export type ColorRole = keyof Palette;

const light: Palette = {
  page: '#f4f6fb',
  raised: '#eaeef7',
  inset: '#dde4f2',
  card: '#344a820f',
  edge: '#344a822e',
  floatingEdge: '#344a8252',
  wash: '#344a821a',
  scrim: '#171d2e66',
  outline: '#737f9c',
  text: '#171d2e',
  supporting: '#4d5a78',
  faint: '#56607a',
  accent: '#2453cc',
  onAccent: '#ffffff',
  accentText: '#0035b8',
  accentSoft: '#5b8aff40',
  onAccentSoft: '#002685',
  warning: '#755d17',
  danger: '#b3261e',
  success: '#0b6b47',
};

export const palettes = { dark: navy, light };
export type Scheme = keyof typeof palettes;

/** The roles that may colour text and icons on any surface. */
export const tones = ['text', 'supporting', 'faint', 'accent', 'accentText', 'warning', 'danger', 'success'] as const;
export type Tone = (typeof tones)[number] | 'onAccent' | 'onAccentSoft';
