import { useId, useState } from 'react';
import { View } from 'react-native';
import { BareInput, type BareInputProps } from '@/components/BareInput';
import { FieldFrame } from '@/components/FieldFrame';
import { Text } from '@/components/Text';
import { focusRing, inputSurface } from '@/theme/surfaces';
import { space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

/** One line that grows with its text, and scrolls from six lines on. */
export function ReplyInput({ error, ...input }: BareInputProps & { error?: string }) {
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <FieldFrame label={input.label} hideLabel error={error} noteId={noteId}>
        <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
          {/* An unseen copy gives the box its height, since a text area on the web does not grow by itself. */}
          <Text aria-hidden variant="row" weight="400" numberOfLines={6} style={[styles.type, styles.measure]}>
            {`${input.value || (input.placeholder ?? '')}\u200b`}
          </Text>
          <BareInput
            {...input}
            {...{ 'aria-invalid': !!error, 'aria-describedby': noteId }}
            multiline
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.type, styles.input]}
          />
        </View>
      </FieldFrame>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { flex: 1 },
  box: inputSurface(colors),
  focused: focusRing(colors),
  invalid: { borderColor: colors.danger },
  type: { fontSize: 16, lineHeight: 22, paddingHorizontal: space.md, paddingVertical: space.md },
  measure: { flex: 1, opacity: 0, maxHeight: 6 * 22 + 2 * space.md },
  input: { position: 'absolute', inset: 0, textAlignVertical: 'top' },
}));
