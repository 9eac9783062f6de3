import { CropScreen } from '@/components/files/CropScreen';
import { WithFile } from '@/components/files/WithFile';

export default function Crop() {
  return <WithFile title="Crop and rotate">{(file) => <CropScreen file={file} />}</WithFile>;
}
