import { useLocalSearchParams } from 'expo-router';
import { TrashScreen } from '@/components/editing/TrashScreen';
import { WithSection } from '@/components/WithSection';

export default function TrashRoute() {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return <WithSection id={sectionId}>{(section) => <TrashScreen section={section} />}</WithSection>;
}
