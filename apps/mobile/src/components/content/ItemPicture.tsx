import { fieldsOf, type Section } from '@cms/contract/sections';
import { valueAt, type Values } from '@cms/contract/values';
import { FileImage } from '@/components/files/FileImage';
import { IconWell } from '@/components/Icon';
import { sectionIcon } from '@/lib/sectionIcon';
import { radius } from '@/theme/tokens';

interface ItemPictureProps {
  section: Section;
  values: Values;
  size: number;
}

/** The cover, or else a document's first page, or else the section's icon. */
export function ItemPicture({ section, values, size }: ItemPictureProps) {
  const fileId = fieldsOf(section)
    .filter(({ type }) => type === 'image' || type === 'file')
    .map(({ key }) => valueAt(values, key))
    .find((value) => typeof value === 'string');
  if (!fileId) return <IconWell name={sectionIcon(section)} size={size} tone="faint" />;
  return <FileImage fileId={fileId} width={size} style={{ width: size, height: size, borderRadius: radius.sm }} />;
}
