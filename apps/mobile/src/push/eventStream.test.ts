import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { followEvents, type StreamPorts } from './eventStream';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const event = { cursor: 7, pushes: [{ kind: 'ticket', id: crypto.randomUUID(), title: 'Città 🌅', body: 'a\nb' }] };
const bytes = new TextEncoder().encode(`:\n\ndata: ${JSON.stringify(event)}\n\n`);

/** The event a byte at a time, and then either the end or silence. */
const body = ({ ends }: { ends: boolean }) =>
  new ReadableStream<Uint8Array>({
    start(stream) {
      bytes.forEach((byte) => stream.enqueue(Uint8Array.of(byte)));
      if (ends) stream.close();
    },
  });

function follow(answer: StreamPorts['connect']) {
  const listeners = new Set<() => void>();
  const ports = {
    connect: vi.fn(answer),
    onEvent: vi.fn(),
    onReconnect: (listener) => (listeners.add(listener), () => void listeners.delete(listener)),
  };
  const stop = new AbortController();
  const ended = followEvents(ports, stop.signal);
  onTestFinished(() => stop.abort());
  return { ...ports, stop, ended, reconnect: () => listeners.forEach((listener) => listener()) };
}

test('An event arrives whole however it is cut, and a connection that goes silent is replaced', async () => {
  const { connect, onEvent } = follow(async () => body({ ends: false }));
  await vi.advanceTimersByTimeAsync(45_000);
  expect(onEvent.mock.calls).toEqual([[event]]);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(connect.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
});

test('Behind a proxy that holds the stream back, events still arrive', async () => {
  const { onEvent } = follow((stays) => (stays ? new Promise(() => undefined) : Promise.resolve(body({ ends: true }))));
  await vi.advanceTimersByTimeAsync(25_000);
  expect(onEvent).toHaveBeenCalledTimes(2);
});

test('A server that is down is asked ever more rarely, and at once when the connection is back', async () => {
  const { connect, reconnect, stop, ended } = follow(() => Promise.reject(new Error('down')));
  await vi.advanceTimersByTimeAsync(120_000);
  const tries = connect.mock.calls.length;
  expect(tries).toBeLessThan(14);
  reconnect();
  await vi.advanceTimersByTimeAsync(0);
  expect(connect).toHaveBeenCalledTimes(tries + 1);
  stop.abort();
  await ended;
  expect(vi.getTimerCount()).toBe(0);
});
