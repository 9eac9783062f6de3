import type { ChatMessage } from '@cms/contract/assistant';
import { View } from 'react-native';
import { Blocks } from '@/components/assistant/Blocks';
import { PassageRow } from '@/components/assistant/PassageRow';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { radius, space } from '@/theme/tokens';
import { makeStyles } from '@/theme/usePalette';

export function ChatBubble({ message: { role, text, blocks, sources } }: { message: ChatMessage }) {
  const styles = useStyles();
  if (role === 'user') {
    return (
      <View style={styles.question}>
        <Text variant="row" weight="400" selectable>
          {text}
        </Text>
      </View>
    );
  }
  return (
    <Card divided style={styles.answer}>
      <View style={styles.words}>
        <Blocks blocks={blocks} />
      </View>
      {sources.map((title) => (
        <PassageRow key={title} title={title} asSource />
      ))}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.accentSoft,
  },
  answer: { marginRight: space.xl, borderRadius: radius.lg, borderBottomLeftRadius: radius.sm },
  words: { padding: space.lg },
}));
