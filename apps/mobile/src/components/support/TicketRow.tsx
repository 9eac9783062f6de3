import type { Ticket } from '@cms/contract/support';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Row';
import { TicketStatusBadge } from '@/components/support/TicketStatusBadge';
import { UnreadDot } from '@/components/support/UnreadDot';
import { originOf, statusLabel } from '@/components/support/words';
import { Text } from '@/components/Text';
import { formatWhen } from '@/lib/format';
import { useUser } from '@/stores/manifest';
import { space } from '@/theme/tokens';

export function TicketRow({ ticket }: { ticket: Ticket }) {
  const { id, subject, status, unread, lastMessageAt } = ticket;
  const user = useUser();
  const staff = user?.role === 'staff';
  const origin = originOf(ticket, user);
  const when = formatWhen(lastMessageAt);
  return (
    <Row
      title={subject}
      subtitle={origin}
      label={[subject, origin, statusLabel(status, staff), when, unread && 'unread'].filter(Boolean).join(', ')}
      trailing={unread && <UnreadDot />}
      onPress={() => router.push(`/tickets/${id}`)}
    >
      <View style={styles.facts}>
        <TicketStatusBadge status={status} staff={staff} />
        <Text variant="mono">{when}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, marginVertical: space.xs },
});
