import type { StoredRecord } from '@cms/contract/records';
import type { Section } from '@cms/contract/sections';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { rowWords } from '@/components/records/listColumns';
import { Row } from '@/components/Row';
import { recordHref } from '@/lib/sectionHref';

export function RecordRow({ section, record }: { section: Section; record: StoredRecord }) {
  const { title, details, badge } = rowWords(section, record);
  return (
    <Row
      variant="flat"
      title={title}
      subtitle={details}
      label={[title, details, badge].filter(Boolean).join(', ')}
      trailing={
        badge ? (
          <View style={styles.badge}>
            <Badge label={badge} />
          </View>
        ) : null
      }
      onPress={() => router.push(recordHref(section, record.id))}
    />
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '40%' } });
