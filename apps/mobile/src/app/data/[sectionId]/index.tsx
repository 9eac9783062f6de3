import { useLocalSearchParams } from 'expo-router';
import { SectionList } from '@/components/records/SectionList';
import { WithSection } from '@/components/WithSection';

export default function SectionListRoute() {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return <WithSection id={sectionId}>{(section) => <SectionList key={section.id} section={section} />}</WithSection>;
}
