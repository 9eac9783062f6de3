import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

/** `padded` centres it in a block of its own, in place of content that is on its way. */
export function Spinner({ label = 'Loading', padded }: { label?: string; padded?: boolean }) {
  const colors = usePalette();
  return (
    <View style={padded && styles.padded}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({ padded: { flexGrow: 1, justifyContent: 'center', padding: space.xxl } });
