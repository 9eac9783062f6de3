import { setTimeout } from 'node:timers/promises';

/** The stand-in's switches. Each applies to the requests that `only` matches, as "METHOD /address". */
export interface Faults {
  only: RegExp;
  delayMs: number;
  /** Answers with this status instead of doing the work. */
  failWith: number | undefined;
  /** Cuts the connection before the work. */
  offline: boolean;
  /** Does the work, then cuts the connection instead of replying, this many times. */
  loseReplies: number;
}

export const noFaults = (): Faults => ({
  only: /^\w+ \/(?!app|assets|node_modules|packages)/,
  delayMs: 0,
  failWith: undefined,
  offline: false,
  loseReplies: 0,
});

export function obeyFaults(app, faults: Faults) {
  const applies = (request) => faults.only.test(`${request.method} ${request.url}`);
  app.addHook('onRequest', async (request, reply) => {
    if (!applies(request)) return;
    if (faults.delayMs) await setTimeout(faults.delayMs);
    if (faults.offline) {
      reply.hijack();
      request.raw.socket.destroy();
    } else if (faults.failWith) {
      return reply.status(faults.failWith).send();
    }
  });
  app.addHook('onSend', async (request, reply) => {
    if (faults.loseReplies <= 0 || !applies(request)) return;
    faults.loseReplies -= 1;
    // A browser silently repeats a request whose connection closed with no bytes at all.
    request.raw.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 100\r\n\r\n{');
    reply.raw.on('error', () => undefined);
  });
}
