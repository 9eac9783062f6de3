import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { deviceTable } from '@/device/deviceTable';
import { api } from '@/services/api';
import { registerSessionPart } from '@/session/parts';
import { isOnline } from '@/stores/connection';

const REMOVE_TIMEOUT_MS = 3000;
const TOKEN = 'push:token';
export const CURSOR = 'push:cursor';

const tokens = (userId: string) => deviceTable<string>('preferences', userId);
/** How far this device has heard. The tabs share it. */
export const cursors = (userId: string) => deviceTable<number>('preferences', userId);

export async function pushTokenOf(userId: string): Promise<string> {
  const made = randomUUID();
  const kept = await tokens(userId)
    .update(TOKEN, (token) => token ?? made)
    .catch(() => undefined);
  return kept ?? made;
}

export const announceDevice = (pushToken: string) => api.post('/devices', { pushToken, platform: Platform.OS });

registerSessionPart('device', {
  // Offline, the server drops the device once its sign-in has ended.
  async onSignOut(userId) {
    const token = await tokens(userId).get(TOKEN);
    if (token && isOnline()) await api.delete(`/devices/${token}`, { timeout: REMOVE_TIMEOUT_MS });
  },
});
