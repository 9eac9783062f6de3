import { FilesScreen } from '@/components/files/FilesScreen';

export default function FileTrash() {
  return <FilesScreen trash />;
}
