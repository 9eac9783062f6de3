import { createSignal, type Notice, type PushChannel, type Target } from './channel';

const received = createSignal<Notice>();
const opened = createSignal<Target>();

/** Needs no server: it emits on demand. Settings sends its test notification through it. */
export const localChannel = {
  register: async () => 'local',
  onReceive: received.listen,
  onOpen: opened.listen,
  emit: received.emit,
  open: opened.emit,
} satisfies PushChannel & Record<'emit' | 'open', unknown>;
