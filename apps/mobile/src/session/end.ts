import { clearDatabase } from '@/device/deviceTable';
import { useManifestStore } from '@/stores/manifest';
import { currentUserId, useSession } from '@/stores/session';
import { readCredentials, writeCredentials } from './credentials';
import { askParts } from './parts';

/** Returns to Sign-in and forgets the tokens and all that was cached. Unsent work stays for the same user's return. */
export async function endSession(notice: string | null): Promise<void> {
  const userId = currentUserId();
  if (userId === null) return;
  useSession.setState({ status: 'signedOut', userId: null, notice });
  useManifestStore.setState({ manifest: null });
  const partsDone = askParts((part) => part.onEnd?.(userId));
  // Another tab may already have stored the next user's tokens.
  const forgetTokens = readCredentials().then((stored) => (stored?.userId === userId ? writeCredentials(null) : null));
  await Promise.allSettled([partsDone, forgetTokens, clearDatabase('cache', userId)]);
}
