import { PHONE_REDIRECT_URI } from '@cms/contract/auth';
import { discovery, finishSignIn, prepareSignIn, reportSignInFailure } from './signInRequest';
import { restoreSession } from './start';

/** Opens the server's page in a browser sheet. Closing the sheet is no failure. */
export async function signIn(): Promise<void> {
  try {
    const { request, url, pending } = await prepareSignIn(PHONE_REDIRECT_URI);
    // The server's page sets no cookie worth sharing, and a private sheet spares the user a question from iOS.
    const result = await request.promptAsync(discovery, { url, preferEphemeralSession: true });
    if ('params' in result) await finishSignIn(pending, result.params);
  } catch (error) {
    reportSignInFailure(error);
  }
}

export const resumeAtLaunch = restoreSession;
