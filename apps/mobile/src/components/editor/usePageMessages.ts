import { useEffect, useEffectEvent } from 'react';
import type { PageSession } from '@/editor/pageSession';
import type { SessionMessage } from '@/editor/protocol';

export function usePageMessages(session: PageSession, listener: (message: SessionMessage) => void): void {
  const receive = useEffectEvent(listener);
  useEffect(() => session.listen((message) => receive(message)), [session]);
}
