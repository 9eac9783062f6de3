import { HEARTBEAT_MS, streamEventSchema, type StreamEvent } from '@cms/contract/push';
import { createParser } from 'eventsource-parser';

const FIRST_EVENT_MS = 10_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const RETRY_MS = { first: 1000, longest: 30_000 };

export interface StreamPorts {
  /** Gives the body of the stream, or nothing if it cannot be had now. With `follow` off, it ends after one event. */
  connect(follow: boolean, signal: AbortSignal): Promise<ReadableStream<Uint8Array> | null | undefined>;
  onEvent(event: StreamEvent): void;
  /** The connection is back, so the wait for the next try can end. */
  onReconnect(listener: () => void): () => void;
}

/** Reads one connection to its end. `held` means that not even the first event came in time. */
async function readOnce(
  ports: StreamPorts,
  follow: boolean,
  signal: AbortSignal,
): Promise<'heard' | 'held' | 'failed'> {
  const connection = new AbortController();
  const close = () => connection.abort();
  signal.addEventListener('abort', close);
  let watchdog = setTimeout(close, FIRST_EVENT_MS);
  let heard = false;
  const parser = createParser({
    onEvent({ data }) {
      const event = streamEventSchema.parse(JSON.parse(data));
      heard = true;
      if (!signal.aborted) ports.onEvent(event);
    },
  });

  async function read() {
    const reader = (await ports.connect(follow, connection.signal))?.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
      clearTimeout(watchdog);
      watchdog = setTimeout(close, SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }
  // On a phone, a read that is under way may outlive the abort.
  const closed = new Promise((resolve) => connection.signal.addEventListener('abort', resolve));
  await Promise.race([read().catch(() => undefined), closed]);

  const outcome = heard ? 'heard' : connection.signal.aborted ? 'held' : 'failed';
  clearTimeout(watchdog);
  signal.removeEventListener('abort', close);
  close();
  return outcome;
}

function pause(ports: StreamPorts, ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    // Spread out, so that a restarted server does not get every device at once.
    const timer = setTimeout(done, ms * (0.5 + Math.random()));
    const stopListening = ports.onReconnect(done);
    signal.addEventListener('abort', done);
    function done() {
      clearTimeout(timer);
      stopListening();
      signal.removeEventListener('abort', done);
      resolve();
    }
  });
}

/** Keeps a stream open until `signal` ends it. Behind a proxy that holds streams back, it asks between tries instead. */
export async function followEvents(ports: StreamPorts, signal: AbortSignal): Promise<void> {
  let wait = RETRY_MS.first;
  while (!signal.aborted) {
    let outcome = await readOnce(ports, true, signal);
    if (outcome === 'held' && !signal.aborted) outcome = await readOnce(ports, false, signal);
    if (signal.aborted) return;
    if (outcome === 'heard') wait = RETRY_MS.first;
    await pause(ports, wait, signal);
    wait = Math.min(wait * 2, RETRY_MS.longest);
  }
}
