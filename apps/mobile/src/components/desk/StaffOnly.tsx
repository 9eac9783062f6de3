import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/stores/manifest';

/** Staff sign in only through the web panel, so no phone gets past this. */
export function StaffOnly({ children }: { children: ReactNode }) {
  return useUser()?.role === 'staff' ? children : <Redirect href="/" />;
}
