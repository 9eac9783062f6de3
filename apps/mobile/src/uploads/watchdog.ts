import type { Transfer } from './queue';

/** A slow connection may take as long as it needs; a silent one may not. The server needs a while for a large HEIC. */
export const PATIENCE_MS = { sending: 30_000, reply: 120_000 };

/** Aborts a transfer that has stopped moving. */
export async function watched<Result>(outer: Transfer, run: (transfer: Transfer) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, PATIENCE_MS.sending);
  let over = false;
  outer.signal.addEventListener('abort', abort);
  if (outer.signal.aborted) abort();
  try {
    return await run({
      signal: controller.signal,
      onProgress(fraction) {
        if (over) return;
        clearTimeout(timer);
        timer = setTimeout(abort, fraction < 1 ? PATIENCE_MS.sending : PATIENCE_MS.reply);
        outer.onProgress(fraction);
      },
    });
  } finally {
    over = true;
    clearTimeout(timer);
    outer.signal.removeEventListener('abort', abort);
  }
}
