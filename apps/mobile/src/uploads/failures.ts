import { fileMessages } from '@cms/contract/files';
import { isAxiosError } from 'axios';
import { messageOf, problemOf } from '@/services/problem';
import { FileRefusal } from './upload';

const PASSING_STATUSES = [401, 408, 425, 429];
const WAIT_MS = { first: 1000, longest: 60_000 };
const SERVER_FAULTS_BORNE = 6;

/** Why the upload must stop, or undefined when it should be tried again. */
export function refusalOf(error: unknown, failures: number): string | undefined {
  if (error instanceof FileRefusal) return error.message;
  // A server that is down answers 502 or 503, and is waited for. One that keeps failing on this file is not.
  if (isAxiosError(error) && error.response?.status === 500 && failures >= SERVER_FAULTS_BORNE) {
    return 'The server could not take this file. Try again later';
  }
  const problem = problemOf(error);
  if (!problem || PASSING_STATUSES.includes(problem.status)) return undefined;
  if (problem.code !== 'unknown') return messageOf(error);
  // Not the server's own word: a proxy's size limit is final, a hotel Wi-Fi's error page is not.
  return problem.status === 413 ? `${fileMessages.tooLarge}, or than this connection allows` : undefined;
}

export const waitAfter = (failures: number) => Math.min(WAIT_MS.first * 2 ** (failures - 1), WAIT_MS.longest);
