import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { Tone } from '@/theme/palette';
import { cardSurface } from '@/theme/surfaces';
import { radius } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconName;
  variant?: 'plain' | 'card' | 'primary';
  tone?: Tone;
}

export function IconButton({ icon, variant = 'plain', tone = 'text', style, ...props }: IconButtonProps) {
  const styles = useStyles();
  const filledTone = props.selected ? 'onAccentSoft' : variant === 'primary' ? 'onAccent' : undefined;
  return (
    <Touchable {...props} feedback={variant === 'plain' ? 'wash' : 'dim'} style={[styles.target, style]}>
      <View style={[styles[variant], styles.disc, props.selected && styles.selected]}>
        <Icon name={icon} size={22} tone={filledTone ?? tone} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  plain: {},
  card: cardSurface(colors),
  primary: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.accentSoft },
}));
