import { NewAnnouncementScreen } from '@/components/desk/NewAnnouncementScreen';
import { StaffOnly } from '@/components/desk/StaffOnly';

export default function NewAnnouncementRoute() {
  return (
    <StaffOnly>
      <NewAnnouncementScreen />
    </StaffOnly>
  );
}
