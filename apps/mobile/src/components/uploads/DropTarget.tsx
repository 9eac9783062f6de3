import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';
import { useDroppedFiles } from '@/uploads/dropped';

/** In a browser, takes what is dropped or pasted on the screen. It shows only under a drag. */
export function DropTarget({ onFiles }: { onFiles: (files: File[]) => void }) {
  const styles = useStyles();
  const dragging = useDroppedFiles(onFiles);
  if (!dragging) return null;
  return (
    <View style={styles.cover}>
      <Icon name="cloud-upload-outline" size={48} tone="accent" />
      <Text variant="heading">Drop to upload</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: space.sm,
    zIndex: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'none',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
  },
}));
