import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';

interface ValueRowProps {
  label: string;
  value?: string | null;
  mono?: boolean;
  /** A control at the end, such as Copy. */
  action?: ReactNode;
  /** In place of `value`, for what is more than text. */
  children?: ReactNode;
}

/** A label over its value, for a divided Card. */
export function ValueRow({ label, value, mono, action, children }: ValueRowProps) {
  return (
    <View style={[styles.row, !!action && styles.withAction]}>
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {children ?? (
          <Text
            selectable
            variant={mono && value ? 'mono' : 'body'}
            tone={value ? 'text' : 'faint'}
            style={styles.value}
          >
            {value || 'Not set'}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  withAction: { paddingRight: space.sm },
  words: { flex: 1, gap: space.xs },
  value: { fontSize: typeScale.row.size, lineHeight: typeScale.row.line },
});
