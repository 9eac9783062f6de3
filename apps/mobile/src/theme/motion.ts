import { Easing, ReduceMotion } from 'react-native-reanimated';
import { duration } from '@/theme/tokens';

const quiet = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };

/** Settings for `withTiming`. */
export const easeOut = {
  small: { ...quiet, duration: duration.small },
  large: { ...quiet, duration: duration.large },
};
