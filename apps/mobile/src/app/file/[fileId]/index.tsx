import { useLocalSearchParams } from 'expo-router';
import { FileViewer } from '@/components/files/FileViewer';

export default function Viewer() {
  return <FileViewer fileId={useLocalSearchParams<{ fileId: string }>().fileId} />;
}
