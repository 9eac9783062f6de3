import { onTestFinished, vi } from 'vitest';
import { photo } from './fileFixtures.ts';
import type { TestServer } from './server.ts';

export const live = (title: string, rest = {}) => ({ title, state: 'published', ...rest });

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

/** Stops the clock at an instant, for the server too. Timers go on. */
export function setClock(instant: string | number) {
  vi.setSystemTime(new Date(instant));
  onTestFinished(() => void vi.useRealTimers());
}

export async function change(cms: TestServer, id: string, values: object) {
  const { version } = (await cms.as('admin').get(`/records/${id}`)).body;
  const answer = await cms.as('admin').put(`/records/${id}`, { version, values });
  if (answer.status !== 200) throw new Error(answer.body.detail);
  return answer.body;
}

export const addPhoto = async (cms: TestServer, query = '') =>
  (await cms.as('admin').upload(await photo(), 'view.jpg', query)).body;
