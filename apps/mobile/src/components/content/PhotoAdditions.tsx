import { useEffect } from 'react';
import { watchAdditions } from '@/content/additions';
import { useUserId } from '@/stores/session';

export function PhotoAdditions() {
  const userId = useUserId();
  useEffect(() => (userId ? watchAdditions(userId) : undefined), [userId]);
  return null;
}
