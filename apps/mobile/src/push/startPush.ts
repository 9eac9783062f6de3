import { router, type Href } from 'expo-router';
import { refreshSupport } from '@/services/support';
import { registerSessionPart } from '@/session/parts';
import { beingRead, tagOf, type Notice, type PushChannel, type Target } from './channel';
import { localChannel } from './localChannel';
import { notifier } from './notifier';
import { createServerChannel } from './serverChannel';
import { isTurnedOn } from './toggles';

const ignore = () => undefined;

const hrefOf = ({ kind, id }: Target): Href =>
  kind === 'test' ? '/settings' : kind === 'ticket' ? `/tickets/${id}` : `/announcements/${id}`;

function open(target: Target) {
  if (!beingRead.has(tagOf(target))) router.navigate(hrefOf(target));
}

async function raise(notice: Notice) {
  if (beingRead.has(tagOf(notice))) return;
  if (notice.kind === 'test' || (await isTurnedOn(notice.kind))) await notifier.show(notice);
}

/** Raises the signed-in user's notifications and opens what they tap. Returns the function that stops it. */
export function startPush(userId: string): () => void {
  const server = createServerChannel(userId, refreshSupport);
  const channels: PushChannel[] = [server, localChannel];
  // The badge does not wait for an answer to the permission question, but a notification does.
  const prepared = notifier.prepare().catch(ignore);
  let stopped = false;
  const stops = channels.flatMap((channel) => [
    channel.onReceive((notice) => void prepared.then(() => (stopped ? undefined : raise(notice))).catch(ignore)),
    channel.onOpen(open),
  ]);
  for (const channel of channels) void channel.register();

  function stop() {
    stopped = true;
    stops.forEach((stopListening) => stopListening());
    server.close();
  }
  // Whoever holds the phone next must not read these.
  registerSessionPart('push', { onSignOut: stop, onEnd: notifier.dismissAll });
  return stop;
}
