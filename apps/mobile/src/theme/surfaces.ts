import { StyleSheet, type ViewStyle } from 'react-native';
import type { Palette } from '@/theme/palette';
import { layout, radius, space } from '@/theme/tokens';

export const hairline = StyleSheet.hairlineWidth;

export function cardSurface(colors: Palette): ViewStyle {
  return { backgroundColor: colors.card, borderColor: colors.edge, borderWidth: hairline, borderRadius: radius.md };
}

export function floatingSurface(colors: Palette): ViewStyle {
  return {
    borderColor: colors.floatingEdge,
    borderWidth: hairline,
    borderRadius: radius.lg,
    boxShadow: '0 8px 28px #00000033',
  };
}

export function inputSurface(colors: Palette): ViewStyle {
  return {
    ...cardSurface(colors),
    borderColor: colors.outline,
    borderWidth: 1,
    minHeight: layout.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  };
}

export function centredColumn(maxWidth: number): ViewStyle {
  return { width: '100%', maxWidth, alignSelf: 'center' };
}

export function focusRing(colors: Palette): ViewStyle {
  return { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentSoft}` };
}
