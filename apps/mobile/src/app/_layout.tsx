import { Stack } from 'expo-router';
import { Providers } from '@/components/shell/Providers';

export default function RootLayout() {
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
}
