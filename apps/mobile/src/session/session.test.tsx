import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keychain } from '@test/fakes/secureStore';
import { aManifest, aSection } from '@test/fixtures';
import { renderInApp, signIn as enterSession } from '@test/render';
import { NO_ANSWER, refusal, stubServer } from '@test/server';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { confirmSignOut } from '@/components/settings/confirmSignOut';
import { Entrance } from '@/components/shell/Entrance';
import { deviceTable } from '@/device/deviceTable';
import { get } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useSession } from '@/stores/session';
import { registerSessionPart } from './parts';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), dismissAuthSession: jest.fn() }));
jest.mock('expo-router', () => ({ router: { canDismiss: () => false, replace: jest.fn() } }));

const tokens = { access_token: 'access-2', refresh_token: 'refresh-2', token_type: 'Bearer', expires_in: 900 };
const needsNewToken = ({ headers }) =>
  headers.Authorization === 'Bearer access-2' ? 'fine' : refusal(401, 'unauthenticated');
const formsOf = (server) =>
  server.requests.filter(({ route }) => route === 'POST /auth/token').map(({ data }) => new URLSearchParams(data));
const drafts = () => deviceTable('drafts', 'user-id');
const cached = () => deviceTable('queries', 'user-id').list();

async function signInAnswering(query: (state: string) => string) {
  const browser = jest.mocked(openAuthSessionAsync);
  browser.mockImplementation(async (url) => ({
    type: 'success',
    url: `cms://auth?${query(new URL(url).searchParams.get('state'))}`,
  }));
  renderInApp(<Entrance />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
  return () => new URL(browser.mock.lastCall[0]).searchParams;
}

async function cacheBookings() {
  queryClient.setQueryData(['bookings'], ['Rossi']);
  await waitFor(async () => expect(await cached()).toHaveLength(1), { timeout: 20_000 });
}

/** The app's modules as a new process loads them, over the storage that the last one left. */
function coldStart() {
  let app;
  jest.isolateModules(() => {
    const modules = [
      './start',
      '@/stores/session',
      '@/stores/manifest',
      '@/stores/connection',
      '@/services/queryClient',
      '@/services/http',
      '@test/server',
    ];
    app = Object.assign({}, ...modules.map((name) => require(name)));
  });
  return app;
}

test('Sign-in proves its PKCE verifier, and keeps the tokens in secure storage only', async () => {
  const server = stubServer({ 'POST /auth/token': () => tokens, 'GET /manifest': () => aManifest() });
  const asked = await signInAnswering((state) => `code=the-code&state=${state}`);
  await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));

  const [form] = formsOf(server);
  expect(asked().get('redirect_uri')).toBe('cms://auth');
  expect(asked().get('code_challenge')).toBe(
    createHash('sha256').update(form.get('code_verifier')).digest('base64url'),
  );
  expect([...keychain.values()].join()).toContain('refresh-2');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('refresh-2');
});

test.each([
  ['an inactive account', (state) => `error=access_denied&state=${state}`, /Your account is not active/],
  ["an answer to someone else's request", () => 'code=foreign&state=foreign', /Sign-in did not finish/],
])('Sign-in refuses %s', async (_, query, message) => {
  const server = stubServer();
  await signInAnswering(query);
  expect(await screen.findByText(message)).toBeTruthy();
  expect(formsOf(server)).toEqual([]);
});

test('Calls refused at once share one refresh, and each is sent again', async () => {
  const server = stubServer({ 'GET /thing': needsNewToken, 'POST /auth/token': () => tokens });
  await enterSession();
  expect(await Promise.all([get('/thing'), get('/thing'), get('/thing')])).toEqual(['fine', 'fine', 'fine']);
  expect(formsOf(server)).toHaveLength(1);
});

test.each([
  ['no answer', NO_ANSWER],
  ['a server fault', refusal(503, 'down')],
  ['a rate limit', refusal(429, 'rate_limited')],
])('A refresh that meets %s signs nobody out, and is retried as the same attempt', async (_, failure) => {
  const answers = [failure, tokens];
  const server = stubServer({ 'GET /thing': needsNewToken, 'POST /auth/token': () => answers.shift() });
  await enterSession();
  await expect(get('/thing')).rejects.toThrow();
  expect(await get('/thing')).toBe('fine');
  const [first, second] = formsOf(server);
  expect(first.get('attempt')).toBeTruthy();
  expect(second.get('attempt')).toBe(first.get('attempt'));
});

test('A forced sign-in clears the tokens and the cache, and keeps unsent work for that user alone', async () => {
  stubServer({ 'GET /thing': needsNewToken, 'POST /auth/token': () => refusal(400, 'invalid_grant') });
  await enterSession();
  await cacheBookings();
  await drafts().put('one', { title: 'Spring' });
  await expect(get('/thing')).rejects.toThrow();

  expect(useSession.getState().status).toBe('signedOut');
  expect(keychain.size).toBe(0);
  expect(await cached()).toEqual([]);
  expect(await drafts().list()).toEqual([{ title: 'Spring' }]);
  expect(await deviceTable('drafts', 'next-user').list()).toEqual([]);
});

test('Signing out with unsent work asks first, and then leaves nothing behind', async () => {
  await enterSession();
  await drafts().put('one', { title: 'Spring' });
  registerSessionPart('test', { unsent: () => '1 unsent draft' });
  renderInApp(<></>);

  await act(async () => void confirmSignOut());
  fireEvent.press(await screen.findByRole('button', { name: 'Stay signed in' }));
  expect(useSession.getState().status).toBe('signedIn');

  await act(async () => void confirmSignOut());
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await waitFor(async () => expect(await drafts().list()).toEqual([]));
  expect(keychain.size).toBe(0);
});

test('A cold start with no connection opens on the cached sections and lists, marked offline', async () => {
  await enterSession(aManifest({ sections: [aSection({ key: 'bookings' })] }));
  await cacheBookings();

  const app = coldStart();
  const server = app.stubServer();
  server.offline = true;
  await app.restoreSession();
  expect(app.useSession.getState().status).toBe('signedIn');
  expect(app.currentManifest().sections).toMatchObject([{ key: 'bookings' }]);
  expect(app.queryClient.getQueryData(['bookings'])).toEqual(['Rossi']);
  await waitFor(() => expect(app.isOnline()).toBe(false));

  server.offline = false;
  await waitFor(() => expect(app.isOnline()).toBe(true), { timeout: 20_000 });
});

test('A reinstalled app ignores the tokens that the keychain kept', async () => {
  await enterSession();
  await AsyncStorage.clear();
  const app = coldStart();
  await app.restoreSession();
  expect(app.useSession.getState().status).toBe('signedOut');
});

test('Loading the root layout takes up the stored session, before anything is drawn', async () => {
  await enterSession(aManifest());
  let session;
  jest.isolateModules(() => {
    jest.doMock('@/components/shell/AppRoot', () => ({}));
    require('@test/server').stubServer({ 'GET /manifest': () => aManifest() });
    require('@/app/_layout');
    session = require('@/stores/session').useSession;
  });
  await waitFor(() => expect(session.getState()).toMatchObject({ status: 'signedIn', userId: 'user-id' }), {
    timeout: 20_000,
  });
});
