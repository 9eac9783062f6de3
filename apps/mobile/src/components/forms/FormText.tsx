import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/TextField';

interface FormTextProps<Values extends FieldValues, Checked> extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  control: Control<Values, unknown, Checked>;
  name: Path<Values>;
}

/** A text field that a form holds, with the form's error under it. */
export function FormText<Values extends FieldValues, Checked>({
  control,
  name,
  ...props
}: FormTextProps<Values, Checked>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      {...{ ref, onBlur }}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
