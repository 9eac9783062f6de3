import { FilesScreen } from '@/components/files/FilesScreen';

export default function Files() {
  return <FilesScreen />;
}
