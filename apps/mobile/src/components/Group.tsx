import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';

interface GroupProps {
  label: string;
  /** A sentence of explanation under the group. */
  note?: string;
  /** A small control at the end of the label's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Group({ label, note, action, children }: GroupProps) {
  return (
    <View style={styles.group}>
      <View style={styles.head}>
        <Text variant="overline" role="heading" aria-level={2} style={styles.label}>
          {label}
        </Text>
        {action}
      </View>
      {children}
      {note ? (
        <Text variant="note" tone="faint">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
