import { messages } from '@cms/contract/messages';
import type { Problem } from '@cms/contract/problem';
import { isAxiosError, isCancel } from 'axios';

export const UNREACHABLE = 'The server cannot be reached. Check your connection and try again';
const UNEXPECTED = 'Something went wrong. Try again';

const messageByCode: Record<string, string | undefined> = {
  read_only: messages.readOnlySection,
  licence_expired: messages.licenceExpired,
  account_inactive: messages.accountInactive,
};

/** No answer, a timeout or a 5xx. A request that the app cancelled says nothing about the connection. */
export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !isCancel(error) && (!error.response?.status || error.response.status >= 500);
}

/** The server's refusal, if the error is one. */
export function problemOf(error: unknown): Problem | undefined {
  if (!isAxiosError<Partial<Problem> | null>(error) || !error.response || isUnreachable(error)) return undefined;
  const { status, data } = error.response;
  // A proxy's own error page carries no problem document.
  if (typeof data?.code !== 'string') return { status, code: 'unknown', detail: UNEXPECTED };
  return { ...data, status, code: data.code, detail: data.detail ?? UNEXPECTED };
}

/** What to tell a person about any failed call. */
export function messageOf(error: unknown): string {
  if (isUnreachable(error)) return UNREACHABLE;
  const problem = problemOf(error);
  return problem ? (messageByCode[problem.code] ?? problem.detail) : UNEXPECTED;
}
