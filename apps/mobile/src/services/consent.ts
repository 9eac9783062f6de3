import type { Consent } from '@cms/contract/assistant';
import type { User } from '@cms/contract/manifest';
import { currentManifest } from '@/stores/manifest';
import { api } from './api';
import { adoptManifest, reloadManifest } from './manifest';
import { queryClient } from './queryClient';

export const chatKey = ['assistant', 'chat'];

export async function saveConsent(aiConsent: Consent): Promise<void> {
  const { data: user } = await api.put<User>('/consent', { aiConsent });
  // A fresh manifest outranks one that was asked for before the change and is still on its way.
  const manifest = (await reloadManifest()) ? null : currentManifest();
  if (manifest?.user.id === user.id) adoptManifest({ ...manifest, user });
  if (aiConsent !== 'granted') queryClient.removeQueries({ queryKey: chatKey });
}
