import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BareInput, type BareInputProps } from '@/components/BareInput';
import { FieldFrame, type FieldFrameProps } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { focusRing, inputSurface } from '@/theme/surfaces';
import { space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

export interface TextFieldProps extends FieldFrameProps, BareInputProps {
  /** Drawn inside the box after the text: a unit, a domain, a button. */
  trailing?: ReactNode;
}

export function TextField({ hideLabel, required, hint, error, trailing, style, ...input }: TextFieldProps) {
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame {...{ hideLabel, required, hint, error, noteId }} label={input.label}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <BareInput
          {...{ 'aria-invalid': !!error, 'aria-required': required, 'aria-describedby': noteId }}
          accessibilityHint={error ?? hint}
          {...input}
          secureTextEntry={input.secureTextEntry && !revealed}
          style={[styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {input.secureTextEntry && (
          <IconButton
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            tone="supporting"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { ...inputSurface(colors), gap: 0 },
  focused: focusRing(colors),
  invalid: { borderColor: colors.danger },
  input: { alignSelf: 'stretch', paddingHorizontal: space.lg },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  trailing: { paddingRight: space.md, maxWidth: '60%' },
}));
