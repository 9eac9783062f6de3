import type { Thread } from '@cms/contract/support';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useSuggestion } from '@/services/assistant';
import { space } from '@/theme/tokens';

/** For staff, while the ticket's author has consented and is the one who wrote last. */
export function SuggestedReply({ thread, onUse }: { thread: Thread; onUse: (text: string) => void }) {
  const last = thread.messages.at(-1);
  if (!thread.assistantAllowed || last?.authorId !== thread.createdBy) return null;
  return <Suggestion ticketId={thread.id} messageId={last.id} onUse={onUse} />;
}

function Suggestion(props: { ticketId: string; messageId: string; onUse: (text: string) => void }) {
  const { data } = useSuggestion(props.ticketId, props.messageId);
  if (!data || data.sources.length === 0) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="overline">Suggested from the manual</Text>
        <Text variant="row" numberOfLines={2}>
          {data.sources.join(' · ')}
        </Text>
        <Text variant="note" numberOfLines={2}>
          {data.text}
        </Text>
      </View>
      <Button variant="soft" label="Use" accessibilityLabel="Use this reply" onPress={() => props.onUse(data.text)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: 2 },
});
