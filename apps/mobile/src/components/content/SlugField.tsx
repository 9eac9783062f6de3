import type { Values } from '@cms/contract/values';
import { useController, type Control } from 'react-hook-form';
import { editableText } from '@/components/fields/valueText';
import { TextField } from '@/components/TextField';

interface SlugFieldProps {
  control: Control<Values>;
  /** Where the site shows an item, with `{slug}` in it. */
  path: string;
  saved: unknown;
}

export function SlugField({ control, path, saved }: SlugFieldProps) {
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: 'slug' });
  const slug = editableText(value);

  function hint() {
    if (typeof saved !== 'string') return 'The end of this item’s web address.';
    if (slug !== saved) return 'Links to the old address will lead to the new one.';
    return `${path.replace('{slug}', slug)} stays the same when the title changes.`;
  }

  return (
    <TextField
      ref={ref}
      label="Address"
      placeholder="Made from the title"
      mono={slug !== ''}
      autoCapitalize="none"
      autoCorrect={false}
      value={slug}
      onChangeText={onChange}
      error={error?.message}
      hint={hint()}
    />
  );
}
