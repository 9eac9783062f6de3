import { AdminOnly } from '@/components/users/AdminOnly';
import { CompanyScreen } from '@/components/info/CompanyScreen';

export default function CompanyRoute() {
  return (
    <AdminOnly>
      <CompanyScreen />
    </AdminOnly>
  );
}
