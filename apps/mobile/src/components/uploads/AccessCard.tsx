import { Linking, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';
import { cardSurface } from '@/theme/surfaces';
import { radius, space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

export const deniedAccess = {
  camera: {
    title: 'The camera is turned off',
    icon: 'camera-outline',
    why: 'The app needs the camera to take a photo for you. It is used only when you choose Camera.',
  },
  library: {
    title: 'Photo access is turned off',
    icon: 'images-outline',
    why: 'The app needs your photos to upload the ones that you choose. It reads no others.',
  },
} as const;

export function AccessCard({ source, onLeave }: { source: keyof typeof deniedAccess; onLeave: () => void }) {
  const styles = useStyles();
  const { icon, why } = deniedAccess[source];
  const openSettings = () => {
    onLeave();
    void Linking.openSettings();
  };
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <IconWell name={icon} round />
        <View style={styles.words}>
          <Text>{why}</Text>
          <Text tone="supporting">Allow it in the phone’s settings, then come back and try again.</Text>
        </View>
      </View>
      <Button variant="soft" icon="settings-outline" label="Open settings" onPress={openSettings} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { ...cardSurface(colors), gap: space.md, padding: space.md, borderRadius: radius.lg },
  header: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
}));
