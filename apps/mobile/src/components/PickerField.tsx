import { View } from 'react-native';
import { FieldFrame, type FieldFrameProps } from '@/components/FieldFrame';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { inputSurface } from '@/theme/surfaces';
import { space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value in words, or null for none. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { text, placeholder = 'Not set', icon = 'chevron-down', onPress, onClear, ...frame } = props;
  const styles = useStyles();
  return (
    <FieldFrame {...frame}>
      <View style={[styles.box, !!frame.error && styles.invalid]}>
        <Touchable
          label={`${frame.label}: ${text ?? 'not set'}`}
          accessibilityHint={frame.error ?? frame.hint}
          onPress={onPress}
          style={styles.choice}
        >
          <Text variant="row" weight="400" tone={text === null ? 'faint' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          <Icon name={icon} size={18} tone="faint" />
        </Touchable>
        {onClear && text !== null && (
          <IconButton label={`Clear ${frame.label}`} icon="close-circle" tone="faint" onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { ...inputSurface(colors), gap: 0, overflow: 'hidden' },
  invalid: { borderColor: colors.danger },
  choice: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
  },
  text: { flex: 1 },
}));
