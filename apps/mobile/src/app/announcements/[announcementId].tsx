import { useLocalSearchParams } from 'expo-router';
import { AnnouncementScreen } from '@/components/support/AnnouncementScreen';

export default function AnnouncementRoute() {
  return <AnnouncementScreen id={useLocalSearchParams<{ announcementId: string }>().announcementId} />;
}
