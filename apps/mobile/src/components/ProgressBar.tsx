import { View } from 'react-native';
import { radius } from '@/theme/tokens';
import { makeStyles, usePalette } from '@/theme/usePalette';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: 'accent' | 'warning' | 'danger' | 'success';
}

export function ProgressBar({ label, value, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const colors = usePalette();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 3,
    alignSelf: 'stretch',
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: colors.edge,
  },
  fill: { height: '100%', borderRadius: radius.full },
}));
