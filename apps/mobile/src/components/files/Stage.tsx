import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '@/uploads/formats';

/** Fills the room that is left, and draws its content once that is measured. */
export function Stage({ children, style }: { children: (size: Size) => ReactNode; style?: StyleProp<ViewStyle> }) {
  const [size, setSize] = useState<Size>();
  return (
    // A screen that is covered by another measures zero on the web.
    <View style={[styles.stage, style]} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      {size && <View style={styles.content}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
