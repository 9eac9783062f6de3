import axios, { type AxiosInstance } from 'axios';
import { useConnection } from '@/stores/connection';
import { serverUrl } from './address';
import { isUnreachable, problemOf } from './problem';

const TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 5000;
const PROBE_WAIT_MS = { first: 1000, longest: 10_000 };
const STEADY_MS = 30_000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;
let probeWait = PROBE_WAIT_MS.first;
let lastFailure = 0;

function noteAnswer() {
  clearTimeout(probeTimer);
  probeTimer = undefined;
  if (!useConnection.getState().online) useConnection.setState({ online: true });
}

/** Goes offline, and keeps asking the server until it answers. */
export function noteUnreachable(): void {
  useConnection.setState({ online: false });
  if (probeTimer !== undefined) return;
  // The wait shrinks only after a steady spell, so one failing route on a healthy server is not called in a loop.
  const steady = Date.now() - lastFailure > STEADY_MS;
  probeWait = steady ? PROBE_WAIT_MS.first : Math.min(probeWait * 2, PROBE_WAIT_MS.longest);
  lastFailure = Date.now();
  probeTimer = setTimeout(probeServer, probeWait);
}

/** A client for the server whose every outcome keeps the online state true to life. */
export function createClient(): AxiosInstance {
  const client = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });
  client.interceptors.response.use(
    (response) => {
      noteAnswer();
      return response;
    },
    (error: unknown) => {
      if (isUnreachable(error)) noteUnreachable();
      else if (problemOf(error)) noteAnswer();
      throw error;
    },
  );
  return client;
}

/** Sends no token. */
export const anonymous = createClient();

export function probeServer(): void {
  clearTimeout(probeTimer);
  probeTimer = undefined;
  anonymous.get('/health', { timeout: PROBE_TIMEOUT_MS }).catch(() => undefined);
}
