import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconWell, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { haptics } from '@/lib/haptics';
import { easeOut } from '@/theme/motion';
import { cardSurface } from '@/theme/surfaces';
import { useLargeText } from '@/theme/textSize';
import { radius, space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  /** `plain` goes in a divided Card. */
  variant?: 'card' | 'plain';
  disabled?: boolean;
}

const KNOB_TRAVEL = 18;

/** A row that is one switch from edge to edge. */
export function Toggle({ label, description, value, onChange, icon, variant = 'card', disabled }: ToggleProps) {
  const styles = useStyles();
  const large = useLargeText();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, easeOut.small) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      style={[styles.row, variant === 'card' && styles.card]}
      onPress={() => {
        haptics.toggle();
        onChange(!value);
      }}
    >
      {icon && !large && <IconWell name={icon} />}
      <View style={styles.words}>
        <Text variant="row">{label}</Text>
        {description ? <Text variant="note">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.knob, value && styles.knobOn, slide]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  card: cardSurface(colors),
  words: { flex: 1, gap: 2 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.onAccent },
}));
