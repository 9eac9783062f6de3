import { FileDetails } from '@/components/files/FileDetails';
import { WithFile } from '@/components/files/WithFile';

export default function Details() {
  return <WithFile title="Details">{(file) => <FileDetails file={file} />}</WithFile>;
}
