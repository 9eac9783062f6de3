import { useLocalSearchParams } from 'expo-router';
import { ReorderScreen } from '@/components/content/ReorderScreen';
import { WithContentSection } from '@/components/content/WithContentSection';

export default function ReorderRoute() {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return <WithContentSection id={sectionId}>{(section) => <ReorderScreen section={section} />}</WithContentSection>;
}
