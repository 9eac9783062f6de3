import { useLocalSearchParams } from 'expo-router';
import { ContentEditor } from '@/components/content/ContentEditor';
import { ContentView } from '@/components/content/ContentView';
import { WithContentSection } from '@/components/content/WithContentSection';
import { useCanEdit, useSection } from '@/stores/manifest';

export default function ContentItemRoute() {
  const { sectionId, recordId, ...params } = useLocalSearchParams<{
    sectionId: string;
    recordId: string;
    new?: string;
  }>();
  const Item = useCanEdit(useSection(sectionId)) ? ContentEditor : ContentView;
  return (
    <WithContentSection id={sectionId}>
      {(section) => <Item key={recordId} {...{ section, recordId }} isNew={params.new === '1'} />}
    </WithContentSection>
  );
}
