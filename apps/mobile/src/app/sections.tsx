import { AdminOnly } from '@/components/users/AdminOnly';
import { SectionsScreen } from '@/components/users/SectionsScreen';

export default function SectionsRoute() {
  return (
    <AdminOnly>
      <SectionsScreen />
    </AdminOnly>
  );
}
