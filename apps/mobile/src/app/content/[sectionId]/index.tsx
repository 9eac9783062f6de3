import { useLocalSearchParams } from 'expo-router';
import { ContentList } from '@/components/content/ContentList';
import { WithContentSection } from '@/components/content/WithContentSection';

export default function ContentListRoute() {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return (
    <WithContentSection id={sectionId}>
      {(section) => <ContentList key={section.id} section={section} />}
    </WithContentSection>
  );
}
