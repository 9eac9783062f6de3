import type { FileFilter } from '@cms/contract/files';
import { router } from 'expo-router';
import { Chip, ChipScroller } from '@/components/Chip';

const CHIPS: { filter: FileFilter; label: string; excludes?: FileFilter }[] = [
  { filter: 'photos', label: 'Photos', excludes: 'documents' },
  { filter: 'documents', label: 'Documents', excludes: 'photos' },
  { filter: 'unused', label: 'Unused' },
];

interface FileFiltersProps {
  value: FileFilter[];
  onChange: (filters: FileFilter[]) => void;
  withTrash: boolean;
}

export function FileFilters({ value, onChange, withTrash }: FileFiltersProps) {
  return (
    <ChipScroller>
      {CHIPS.map(({ filter, label, excludes }) => {
        const selected = value.includes(filter);
        const others = value.filter((other) => other !== filter && other !== excludes);
        const toggle = () => onChange(selected ? others : [...others, filter].sort());
        return <Chip key={filter} label={label} selected={selected} onPress={toggle} />;
      })}
      {withTrash && <Chip label="Trash" icon="trash-outline" onPress={() => router.push('/file/trash')} />}
    </ChipScroller>
  );
}
