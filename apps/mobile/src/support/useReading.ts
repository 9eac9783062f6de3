import type { PushTarget } from '@cms/contract/push';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { beingRead, tagOf } from '@/push/channel';
import { notifier } from '@/push/notifier';
import { markAnnouncementRead, markTicketRead } from '@/services/support';
import { useOnline } from '@/stores/connection';

const followFocus = (listener: () => void) => focusManager.subscribe(listener);

/** While the screen is in front of the user, clears its unread marker and its notification, and raises no new one. */
export function useReading({ kind, id }: PushTarget, unread: boolean, newestMessageId?: string): void {
  const appInFront = useSyncExternalStore(followFocus, () => focusManager.isFocused());
  const reading = useIsFocused() && appInFront;
  const online = useOnline();

  useEffect(() => {
    if (!reading) return;
    const tag = tagOf({ kind, id });
    beingRead.add(tag);
    notifier.dismiss(tag);
    return () => void beingRead.delete(tag);
  }, [reading, kind, id]);

  useEffect(() => {
    if (!reading || !unread || !online) return;
    // After a failure it stays unread, and the connection's return tries again.
    (kind === 'ticket' ? markTicketRead(id, newestMessageId) : markAnnouncementRead(id)).catch(() => undefined);
  }, [reading, unread, online, kind, id, newestMessageId]);
}
