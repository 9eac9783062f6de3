import { DeskScreen } from '@/components/desk/DeskScreen';
import { StaffOnly } from '@/components/desk/StaffOnly';

export default function DeskRoute() {
  return (
    <StaffOnly>
      <DeskScreen />
    </StaffOnly>
  );
}
