import { router, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useArrival } from '@/stores/arrival';

/** Leaves the address that the sign-in form returns to for the page first asked for, then shows Consent if it is due. */
export function useAfterSignIn(admitted: boolean): void {
  const returning = usePathname() === '/auth';
  useEffect(() => {
    if (!admitted) return;
    const { returnTo, askConsent } = useArrival.getState();
    if (returning) return router.dismissTo(returnTo as Href);
    useArrival.setState(useArrival.getInitialState());
    if (askConsent) router.push('/consent');
  }, [admitted, returning]);
}
