import type { Values } from '@cms/contract/values';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { BareInput } from '@/components/BareInput';
import { FieldFrame } from '@/components/FieldFrame';
import { editableText } from '@/components/fields/valueText';
import { Text } from '@/components/Text';
import { fontFor } from '@/theme/fonts';
import { space } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';
import { makeStyles } from '@/theme/usePalette';

interface TitleFieldProps {
  control: Control<Values>;
  /** Where Enter leads. Without it, Enter closes the keyboard. */
  onNext?: () => void;
}

/** The headline, as large as a headline. It wraps, and stays one line of text. */
export function TitleField({ control, onNext }: TitleFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: 'title' });
  const text = editableText(value);
  const type = [styles.type, fontFor(text, '700')];

  /** The web's text area ignores `submitBehavior`, and would take Enter as text. */
  function submitOnEnter(event: TextInputKeyPressEvent) {
    const { nativeEvent } = event;
    if (nativeEvent.key !== 'Enter' || ('isComposing' in nativeEvent && nativeEvent.isComposing)) return;
    event.preventDefault();
    if (onNext) onNext();
    else Keyboard.dismiss();
  }

  return (
    <FieldFrame label="Title" hideLabel error={error?.message}>
      <View style={[styles.line, focused && styles.focused, !!error && styles.invalid]}>
        {/* An unseen copy gives the box its height, since a text area on the web does not grow by itself. */}
        <Text aria-hidden maxFontSizeMultiplier={typeScale.stat.maxScale} style={[type, styles.measure]}>
          {`${text}\u200b`}
        </Text>
        <BareInput
          ref={ref}
          label="Title"
          placeholder="Title"
          aria-required
          aria-invalid={!!error}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType={onNext ? 'next' : 'done'}
          onSubmitEditing={onNext}
          onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
          maxFontSizeMultiplier={typeScale.stat.maxScale}
          value={text}
          onChangeText={(typed) => onChange(typed.replace(/\s*\n\s*/g, ' '))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[type, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { borderBottomWidth: 1, borderColor: colors.outline },
  focused: { borderColor: colors.accent, boxShadow: `0 1px 0 ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 1px 0 ${colors.danger}` },
  type: {
    fontSize: typeScale.stat.size,
    lineHeight: typeScale.stat.line + 2,
    letterSpacing: -0.4,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },
  measure: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
  },
}));
