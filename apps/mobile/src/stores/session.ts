import { create } from 'zustand';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  userId: string | null;
  /** Why Sign-in is showing, when the user did not ask for it. */
  notice: string | null;
}

export const useSession = create<SessionState>(() => ({ status: 'loading', userId: null, notice: null }));

/** For screens behind Sign-in. It is empty only in the instant in which they unmount after a session ends. */
export const useUserId = (): string => useSession((session) => session.userId ?? '');

export const currentUserId = (): string | null => useSession.getState().userId;
