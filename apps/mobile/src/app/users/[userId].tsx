import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/users/AdminOnly';
import { UserScreen } from '@/components/users/UserScreen';

export default function UserRoute() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <AdminOnly>
      <UserScreen userId={userId} />
    </AdminOnly>
  );
}
