import type { Field } from '@cms/contract/fields';
import type { StoredRecord } from '@cms/contract/records';
import { valueAt } from '@cms/contract/values';
import { Card } from '@/components/Card';
import { FieldValue } from '@/components/fields/FieldValue';

/** A record's fields as a card to read. */
export function FieldValues({
  fields,
  values,
  related,
}: { fields: Field[] } & Pick<StoredRecord, 'values' | 'related'>) {
  if (fields.length === 0) return null;
  return (
    <Card divided>
      {fields.map((field) => (
        <FieldValue
          key={field.key}
          field={field}
          value={valueAt(values, field.key)}
          relatedName={related?.[field.key]}
        />
      ))}
    </Card>
  );
}
