import { View } from 'react-native';
import { Text } from '@/components/Text';
import { initialsOf } from '@/components/users/words';
import { layout, radius } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

export function Avatar({ name, muted }: { name: string; muted?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, muted && styles.muted]}>
      <Text weight="600" tone={muted ? 'faint' : 'onAccentSoft'} maxFontSizeMultiplier={1.2}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  circle: {
    width: layout.avatar,
    height: layout.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSoft,
  },
  muted: { backgroundColor: colors.inset },
}));
