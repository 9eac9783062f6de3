import { clearDatabase } from '@/device/deviceTable';
import { anonymous } from '@/services/http';
import { currentUserId } from '@/stores/session';
import { readCredentials } from './credentials';
import { endSession } from './end';
import { askParts } from './parts';

const REVOKE_TIMEOUT_MS = 5000;

/** Leaves nothing of the user on the device, unsent work included: ask them first. It works offline too. */
export async function signOut(): Promise<void> {
  const userId = currentUserId();
  if (userId === null) return;
  await askParts((part) => part.onSignOut?.(userId));
  const token = (await readCredentials())?.refreshToken;
  await anonymous.post('/auth/revoke', { token }, { timeout: REVOKE_TIMEOUT_MS }).catch(() => undefined);
  await endSession(null);
  await clearDatabase('work', userId).catch(() => undefined);
}
