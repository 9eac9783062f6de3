import { PHONE_REDIRECT_URI } from '@cms/contract/auth';

/** The browser sheet's redirect belongs to the sign-in that opened it. It must not move the app from its screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(PHONE_REDIRECT_URI)) return path;
  return initial ? '/' : null;
}
