import { createHash } from 'node:crypto';
import { apiClient } from './client.ts';

export const VERIFIER = 'v'.repeat(43);

export function submitSignIn(url: string, { email, password }, overrides = {}, headers = {}) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'app',
    redirect_uri: 'cms://auth',
    state: 'some state',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return apiClient(url).post(`/auth/authorize?${query}`, new URLSearchParams({ email, password }), headers);
}

export const returnedWith = (answer) => Object.fromEntries(new URL(answer.headers.get('location')).searchParams);

export const requestTokens = (url: string, form: Record<string, string>) =>
  apiClient(url).post('/auth/token', new URLSearchParams({ client_id: 'app', ...form }));

export const redeem = (url: string, code: string, overrides = {}) =>
  requestTokens(url, {
    grant_type: 'authorization_code',
    code,
    code_verifier: VERIFIER,
    redirect_uri: 'cms://auth',
    ...overrides,
  });

/** The whole exchange, as the phone app does it. */
export async function signInOverHttp(url: string, account: { email: string; password: string }) {
  return (await redeem(url, returnedWith(await submitSignIn(url, account)).code)).body;
}
