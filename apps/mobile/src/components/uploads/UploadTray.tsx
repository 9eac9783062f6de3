import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openQueueSheet } from '@/components/uploads/QueueSheet';
import { useQueueSummary } from '@/components/uploads/useQueueSummary';
import { useOnline } from '@/stores/connection';
import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const SIZE = 32;
const STROKE = 2.5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

/** A ring in every screen's bar while files are queued, where it covers and shifts nothing. */
export function UploadTray() {
  const colors = usePalette();
  const online = useOnline();
  const { left, refused, progress, text } = useQueueSummary();
  if (left + refused === 0) return null;

  const tone = refused > 0 ? 'danger' : online ? 'accent' : 'warning';
  const drawn = left > 0 ? Math.max(progress, 0.06) : 1;
  return (
    <Touchable label={`Uploads: ${text}`} onPress={openQueueSheet} style={styles.target}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.floatingEdge} />
        <Circle {...RING} stroke={colors[tone]} strokeLinecap="round" strokeDasharray={[drawn * LENGTH, LENGTH]} />
      </Svg>
      {left > 1 && left < 100 ? (
        <Text variant="mono" tone="text" maxFontSizeMultiplier={1.2}>
          {left}
        </Text>
      ) : (
        <Icon name={left > 0 ? 'arrow-up' : 'alert'} size={16} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
