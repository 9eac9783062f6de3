import { describe, expect, it } from 'vitest';
import { palettes, tones, type ColorRole, type Palette } from './palette';

type Rgb = number[];

function paint(color: string, beneath: Rgb): Rgb {
  const [red, green, blue, alpha = 1] = color.match(/[0-9a-f]{2}/g)!.map((pair) => parseInt(pair, 16) / 255);
  return [red!, green!, blue!].map((channel, index) => channel * alpha + beneath[index]! * (1 - alpha));
}

function luminance(rgb: Rgb): number {
  const [red, green, blue] = rgb.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

/** The WCAG 2 ratio of a colour on layers that are listed from the back. */
function contrast(colors: Palette, role: ColorRole, layers: ColorRole[]): number {
  const surface = layers.reduce((beneath, layer) => paint(colors[layer], beneath), [0, 0, 0]);
  const pair = [luminance(surface), luminance(paint(colors[role], surface))];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

const atRest: ColorRole[][] = [['page'], ['raised'], ['inset'], ['page', 'card'], ['raised', 'card']];
// A pressed card's wash takes the place of its tint, or lies on it when the card holds rows.
const pressed: ColorRole[][] = [
  ['page', 'wash'],
  ['raised', 'wash'],
  ['page', 'card', 'wash'],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  const below = (ratio: number, role: ColorRole, surfaces: ColorRole[][]) =>
    surfaces.filter((layers) => contrast(colors, role, layers) < ratio);

  it.each(tones)('keeps %s text at 4.5 on every surface, pressed or not', (tone) => {
    expect(below(4.5, tone, [...atRest, ...pressed])).toEqual([]);
  });

  it('keeps the label of an accent button at 4.5', () => {
    expect(below(4.5, 'onAccent', [['accent']])).toEqual([]);
  });

  it.each(['onAccentSoft', 'text'] as const)('keeps %s at 4.5 on a soft accent fill', (role) => {
    const softFills = atRest.map((layers): ColorRole[] => [...layers, 'accentSoft']);
    expect(below(4.5, role, softFills)).toEqual([]);
  });

  it('keeps the labels of Segments at 4.5 inside a card', () => {
    const tracks = (['page', 'raised'] as const).map((ground): ColorRole[] => [ground, 'card', 'card']);
    expect(below(4.5, 'supporting', tracks)).toEqual([]);
    expect(
      below(
        4.5,
        'onAccentSoft',
        tracks.map((layers) => [...layers, 'accentSoft']),
      ),
    ).toEqual([]);
  });

  it('keeps the outline of controls at 3', () => {
    expect(below(3, 'outline', atRest)).toEqual([]);
  });
});
