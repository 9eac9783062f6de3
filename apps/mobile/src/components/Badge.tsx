import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/palette';
import { hairline } from '@/theme/surfaces';
import { radius, space } from '@/theme/tokens';
import { makeStyles, usePalette } from '@/theme/usePalette';

const textTones = {
  accent: 'accentText',
  neutral: 'supporting',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} satisfies Record<string, Tone>;

export type BadgeTone = keyof typeof textTones;

/** A state or a kind, in a word. */
export function Badge({ label, tone = 'accent', dot }: { label: string; tone?: BadgeTone; dot?: boolean }) {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View style={styles.holder}>
      <View style={styles.badge}>
        {dot && <View style={[styles.dot, { backgroundColor: colors[textTones[tone]] }]} />}
        <Text variant="caption" weight="600" tone={textTones[tone]} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A number of unread things. The control that holds it says so in its own name. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={styles.count}>
      <Text variant="caption" weight="700" tone="onAccent" maxFontSizeMultiplier={1.3} centered>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // Keeps the badge as wide as its word, in a column as in a row.
  holder: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    borderWidth: hairline,
    borderColor: colors.edge,
    backgroundColor: colors.inset,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
  count: {
    minWidth: 18,
    minHeight: 18,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
