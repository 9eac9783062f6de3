import { router } from 'expo-router';
import { Row } from '@/components/Row';

/** Opens a passage of the manual. It goes in a divided Card. */
export function PassageRow({ title, asSource }: { title: string; asSource?: boolean }) {
  const source = { icon: 'book-outline', subtitle: 'Source in your manual' } as const;
  return (
    <Row
      variant="plain"
      title={title}
      {...(asSource && source)}
      onPress={() => router.push({ pathname: '/manual/passage', params: { title } })}
    />
  );
}
