import { useIsFocused } from 'expo-router';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { radius, space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';
import { useDroppedFiles } from '@/uploads/dropped';

/** In a browser, uploads what is dropped or pasted on the screen. It shows only under a drag. */
export function DropTarget() {
  const styles = useStyles();
  const dragging = useDroppedFiles(useIsFocused() ? { kind: 'any', max: Infinity } : undefined);
  if (!dragging) return null;
  return (
    <View style={styles.cover}>
      <EmptyState icon="cloud-upload-outline" title="Drop to upload" message="Photos and PDF documents" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: space.sm,
    zIndex: 4,
    pointerEvents: 'none',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
  },
}));
