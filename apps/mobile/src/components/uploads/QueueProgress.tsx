import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openQueueSheet } from '@/components/uploads/QueueSheet';
import { useQueueSummary } from '@/components/uploads/useQueueSummary';
import { space } from '@/theme/tokens';

/** The whole queue in one line over a thin bar. */
export function QueueProgress() {
  const { left, refused, progress, text } = useQueueSummary();
  return (
    <View>
      <Touchable label={text} feedback="dim" onPress={openQueueSheet} style={styles.line}>
        <Text variant="label" tone={refused > 0 ? 'danger' : 'supporting'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-forward" size={18} tone="faint" />
      </Touchable>
      {left > 0 && <ProgressBar label="All uploads" value={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: -space.md },
  text: { flex: 1 },
});
