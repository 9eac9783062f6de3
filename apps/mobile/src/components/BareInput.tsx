import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontFor } from '@/theme/fonts';
import { useMaxScale } from '@/theme/textSize';
import { space } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';
import { usePalette, useScheme } from '@/theme/usePalette';

export const InsideSheet = createContext(false);

export interface BareInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  mono?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed input with no box of its own. */
export function BareInput({ label, mono, style, ref, ...props }: BareInputProps) {
  const colors = usePalette();
  const scheme = useScheme();
  const insideSheet = use(InsideSheet);
  const maxScale = useMaxScale(typeScale.row.maxScale);
  const shared = {
    'aria-label': label,
    placeholderTextColor: colors.faint,
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: maxScale,
    ...props,
    style: [styles.input, fontFor(props.value ?? '', '400', mono), { color: colors.text }, style],
  };
  // The sheet's own input lifts the sheet above a phone's keyboard. On the web it throws on blur.
  if (!insideSheet || Platform.OS === 'web') return <TextInput {...shared} ref={ref} />;
  return (
    <BottomSheetTextInput
      {...shared}
      ref={(input) => {
        if (typeof ref === 'function') ref(input ?? null);
        else if (ref) Object.assign(ref, { current: input ?? null });
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Safari on a phone zooms the page when an input's text is under 16.
  input: { flex: 1, minWidth: 0, fontSize: Platform.OS === 'web' ? 16 : typeScale.row.size, paddingVertical: space.md },
});
