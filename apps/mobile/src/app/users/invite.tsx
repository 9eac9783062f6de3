import { AdminOnly } from '@/components/users/AdminOnly';
import { InviteScreen } from '@/components/users/InviteScreen';

export default function InviteRoute() {
  return (
    <AdminOnly>
      <InviteScreen />
    </AdminOnly>
  );
}
