import type { TokenReply } from '@cms/contract/auth';
import { vault } from '@/device/vault';

export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** By this device's clock, in milliseconds. */
  expiresAt: number;
  /** Names a refresh that was sent and not yet answered. */
  attempt?: string;
}

export function credentialsFrom(userId: string, reply: TokenReply): Credentials {
  return {
    userId,
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    expiresAt: Date.now() + reply.expires_in * 1000,
  };
}

export async function readCredentials(): Promise<Credentials | null> {
  try {
    const stored: Credentials | null = JSON.parse((await vault.read()) ?? 'null');
    return stored?.userId && stored.refreshToken ? stored : null;
  } catch {
    return null;
  }
}

/** One value, so that a crash between two writes cannot leave tokens that do not belong together. */
export function writeCredentials(credentials: Credentials | null): Promise<void> {
  return vault.write(credentials && JSON.stringify(credentials));
}
