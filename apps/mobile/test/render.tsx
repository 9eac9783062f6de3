import type { Manifest } from '@cms/contract/manifest';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Providers } from '@/components/shell/Providers';
import { clearDatabase } from '@/device/deviceTable';
import { anonymous } from '@/services/http';
import { writeCredentials } from '@/session/credentials';
import { endSession } from '@/session/end';
import { startSession } from '@/session/start';
import { currentUserId } from '@/stores/session';
import { aManifest } from './fixtures';
import { stubServer } from './server';

/** Puts the app in a session without going through Sign-in. The access token is "access-1". */
export async function signIn(manifest: Manifest = aManifest()) {
  const userId = manifest.user.id;
  await writeCredentials({ userId, accessToken: 'access-1', refreshToken: 'refresh-1', expiresAt: Date.now() + 9e8 });
  await startSession(userId, manifest);
}

/** Draws a component inside the app's providers, dialogs and toasts included. */
export const renderInApp = (element: ReactElement) => render(element, { wrapper: Providers });

beforeEach(() => void stubServer());

afterEach(() =>
  act(async () => {
    const userId = currentUserId();
    await endSession(null);
    if (userId !== null) await clearDatabase('work', userId);
    // An answer puts the app back online and stops its probing.
    stubServer();
    await anonymous.get('/health');
  }),
);
