import type { Values } from '@cms/contract/values';
import { useController, type Control } from 'react-hook-form';
import { RichTextEditor } from '@/components/editor/RichTextEditor';
import { editableText } from '@/components/fields/valueText';
import { bodyPage } from '@/editor/pageSettings';

interface BodyFieldProps {
  control: Control<Values>;
  sectionId: string;
  recordId: string;
}

export function BodyField({ control, ...place }: BodyFieldProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'body' });
  return (
    <RichTextEditor
      {...place}
      {...bodyPage}
      hideLabel
      value={editableText(value)}
      onChange={onChange}
      error={error?.message}
    />
  );
}
