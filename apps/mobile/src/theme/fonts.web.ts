import type { TextStyle } from 'react-native';
import { fontFiles } from '@/theme/fontFiles';
import type { Weight } from '@/theme/typography';

// On the web a font's module is its address. The browser fetches a weight when text first uses it.
for (const { family, weight, source } of fontFiles) {
  document.fonts.add(new FontFace(family, `url("${source}")`, { weight, display: 'swap' }));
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
