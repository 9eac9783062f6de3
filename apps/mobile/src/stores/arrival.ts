import { create } from 'zustand';

interface Arrival {
  /** The page that was open when the browser left for the server's sign-in form. */
  returnTo: string;
  askConsent: boolean;
}

/** What is left to do once a sign-in has succeeded. */
export const useArrival = create<Arrival>(() => ({ returnTo: '/', askConsent: false }));
