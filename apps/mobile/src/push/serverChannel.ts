import { fetch } from 'expo/fetch';
import { serverUrl } from '@/services/address';
import { accessToken, renewAccessToken } from '@/session/tokens';
import { isOnline, onReconnect } from '@/stores/connection';
import { createSignal, type Notice, type PushChannel } from './channel';
import { announceDevice, CURSOR, cursors, pushTokenOf } from './device';
import { followEvents, type StreamPorts } from './eventStream';
import { notifier } from './notifier';
import { listenInTurn } from './turns';

const ignore = () => undefined;

/** Listens to our own server's event stream. `onChange` hears of every change in support, pushed or not. */
export function createServerChannel(userId: string, onChange: () => void): PushChannel & { close(): void } {
  const received = createSignal<Notice>();
  const kept = cursors(userId);
  let cursor: number | undefined;
  let announced = false;
  let closed = false;
  let stopListening: (() => void) | undefined;
  // The tab that listens moves the cursor, and that tells the others.
  const stopFollowingTabs = kept.subscribe(({ key, inOtherTab }) => inOtherTab && key === CURSOR && onChange());

  const portsFor = (pushToken: string): StreamPorts => ({
    onReconnect,
    async connect(follow, signal) {
      if (!isOnline()) return undefined;
      if (!announced) await announceDevice(pushToken);
      announced = true;
      cursor = (await kept.get(CURSOR).catch(ignore)) ?? cursor;
      const token = await accessToken();
      const query = `follow=${follow}${cursor === undefined ? '' : `&after=${cursor}`}`;
      const headers = { Authorization: `Bearer ${token}`, Accept: 'text/event-stream' };
      const response = await fetch(`${serverUrl}/devices/${pushToken}/events?${query}`, { headers, signal });
      // If the account was deactivated, the renewal is refused, which ends the session.
      if (response.status === 401) await renewAccessToken(token);
      if (response.status === 404) announced = false;
      return response.ok ? response.body : undefined;
    },
    onEvent(event) {
      if (event.cursor === cursor) return;
      cursor = event.cursor;
      kept.put(CURSOR, cursor).catch(ignore);
      onChange();
      event.pushes.forEach(received.emit);
    },
  });

  return {
    async register() {
      const pushToken = await pushTokenOf(userId);
      if (!closed) stopListening ??= listenInTurn('push', (signal) => followEvents(portsFor(pushToken), signal));
      return pushToken;
    },
    onReceive: received.listen,
    onOpen: notifier.onTap,
    close() {
      closed = true;
      stopFollowingTabs();
      stopListening?.();
    },
  };
}
