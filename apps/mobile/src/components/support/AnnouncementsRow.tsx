import { router } from 'expo-router';
import { CountBadge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { useAnnouncements } from '@/services/support';

export function AnnouncementsRow() {
  const page = useAnnouncements().data?.pages[0];
  const unread = page?.unread ?? 0;
  const newest = page && (page.items[0]?.title ?? 'None yet');
  return (
    <Row
      icon="megaphone-outline"
      title="Announcements"
      subtitle={newest}
      label={['Announcements', newest, unread > 0 && `${unread} unread`].filter(Boolean).join(', ')}
      trailing={<CountBadge count={unread} />}
      onPress={() => router.push('/announcements')}
    />
  );
}
