import type { TextStyle } from 'react-native';
import { glyphs, ICON_FONT } from '@/theme/icons';
import type { Weight } from '@/theme/typography';

// The built page declares the fonts, cut by script. Metro's development page does not, so there the whole files serve.
if (__DEV__) {
  void import('@/theme/fontFiles').then(({ fontFiles, iconFile }) => {
    for (const { family, weight, source } of [...fontFiles, { family: ICON_FONT, weight: '400', source: iconFile }])
      document.fonts.add(new FontFace(family, `url("${source}")`, { weight, display: 'swap' }));
  });
}

/** Fetches what every screen draws with while the app is still starting. */
export function requestFonts(): void {
  void Promise.allSettled([
    document.fonts.load('1em Inter', 'a'),
    document.fonts.load(`1em ${ICON_FONT}`, String.fromCodePoint(glyphs.home)),
  ]);
}

/** The first paint never waits: text shows in the system's font until ours arrives. */
export function useFontsReady(): boolean {
  return true;
}

export function fontFor(_text: string, weight: Weight, mono = false): TextStyle {
  return mono
    ? { fontFamily: 'JetBrainsMono, ui-monospace, monospace', fontWeight: '400' }
    : { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}
