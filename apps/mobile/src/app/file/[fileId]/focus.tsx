import { FocusScreen } from '@/components/files/FocusScreen';
import { WithFile } from '@/components/files/WithFile';

export default function Focus() {
  return <WithFile title="Focal point">{(file) => <FocusScreen file={file} />}</WithFile>;
}
