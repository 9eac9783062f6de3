import { CanceledError, isAxiosError } from 'axios';
import { accessToken, endRefusedSession, renewAccessToken } from '@/session/tokens';
import { currentUserId } from '@/stores/session';
import { createClient } from './http';
import { problemOf } from './problem';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set by the interceptors: for whom and with which token the request went out, and whether for the second time. */
    sent?: { userId: string | null; token: string; again: boolean };
  }
}

/** The signed-in user's client. */
export const api = createClient();

api.interceptors.request.use(async (config) => {
  const userId = currentUserId();
  const token = await accessToken();
  config.sent = { userId, token, again: config.sent !== undefined };
  config.headers.setAuthorization(`Bearer ${token}`);
  return config;
});

api.interceptors.response.use(
  (response) => {
    if (response.config.sent?.userId !== currentUserId()) throw new CanceledError('The session has ended');
    return response;
  },
  async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    const problem = problemOf(error);
    if (!config?.sent || config.sent.userId !== currentUserId()) throw error;
    if (problem?.code === 'account_inactive' || (problem?.status === 401 && config.sent.again)) {
      await endRefusedSession(error);
    } else if (problem?.status === 401) {
      await renewAccessToken(config.sent.token);
      return api.request(config);
    }
    throw error;
  },
);

/** The body of a GET, in the shape that a query function wants. */
export async function get<Body>(path: string, params?: object, signal?: AbortSignal): Promise<Body> {
  return (await api.get<Body>(path, { params, signal })).data;
}
