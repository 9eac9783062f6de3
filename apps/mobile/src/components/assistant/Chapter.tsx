import type { Passage } from '@cms/contract/assistant';
import { PassageRow } from '@/components/assistant/PassageRow';
import { Card } from '@/components/Card';
import { Group } from '@/components/Group';

export function Chapter({ label, passages }: { label: string; passages: Passage[] }) {
  if (passages.length === 0) return null;
  return (
    <Group label={label}>
      <Card divided>
        {passages.map(({ title }) => (
          <PassageRow key={title} title={title} />
        ))}
      </Card>
    </Group>
  );
}
