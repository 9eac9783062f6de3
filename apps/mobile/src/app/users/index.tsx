import { AdminOnly } from '@/components/users/AdminOnly';
import { UsersScreen } from '@/components/users/UsersScreen';

export default function UsersRoute() {
  return (
    <AdminOnly>
      <UsersScreen />
    </AdminOnly>
  );
}
