import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import { fontFiles, iconFile } from '@/theme/fontFiles';
import { ICON_FONT } from '@/theme/icons';
import { needsSystemFont, type Weight } from '@/theme/typography';

const sources = {
  [ICON_FONT]: iconFile,
  ...Object.fromEntries(fontFiles.map(({ family, weight, source }) => [`${family}-${weight}`, source])),
};

/** True once text can be drawn. If a font fails to load, the system's takes its place. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(sources);
  return loaded || error !== null;
}

export function fontFor(text: string, weight: Weight, mono = false): TextStyle {
  // Android leaves blanks where a bundled font lacks a letter.
  if (needsSystemFont(text)) return { fontWeight: weight };
  return { fontFamily: mono ? 'JetBrainsMono-400' : `Inter-${weight}` };
}
