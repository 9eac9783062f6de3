import { createReadStream } from 'node:fs';
import { request as requestHttp, type IncomingMessage } from 'node:http';
import { request as requestHttps } from 'node:https';
import { pipeline, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import { Refusal } from '../http/refusal.ts';
import type { Settings } from '../settings.ts';
import type { Storage } from './storage.ts';

const SILENCE_MS = 30_000;
const RETRY_AFTER_MS = 100;

/** The cause goes to the log, and not to the caller. */
function unavailable(cause: unknown): Refusal {
  const detail = 'The server cannot reach its file storage just now. Try again shortly';
  return Object.assign(new Refusal(503, 'unavailable', detail), { cause });
}

/** Requests go through node:http, because `fetch` keeps a copy of a streamed body in memory. */
export function s3Storage({ endpoint, bucket, ...credentials }: NonNullable<Settings['s3']>): Storage {
  async function send(method: string, key: string, headers: Record<string, string>, body?: Buffer | Readable) {
    const url = `${endpoint.replace(/\/+$/, '')}/${encodeURIComponent(bucket)}/${key}`;
    const signed = await new AwsV4Signer({ ...credentials, service: 's3', method, url, headers }).sign();
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, headers: Object.fromEntries(signed.headers), timeout: SILENCE_MS };
      const request = (url.startsWith('https:') ? requestHttps : requestHttp)(url, options, resolve);
      request.on('error', reject).on('timeout', () => request.destroy(new Error('The store went silent')));
      if (body && !Buffer.isBuffer(body)) pipeline(body, request, (error) => error && reject(error));
      else request.end(body);
    });
    const { statusCode = 500 } = response;
    if (statusCode < 300) return response;
    const code = /<Code>(\w+)</.exec(await text(response))?.[1];
    if (statusCode === 404 && method !== 'PUT' && code !== 'NoSuchBucket') return undefined;
    throw new Error(`The store answered ${method} with ${statusCode} ${code ?? ''}`);
  }

  /** A kept-alive connection may have died, and stores ask for a retry when they are busy. */
  const twice = <Result>(attempt: () => Promise<Result>) =>
    attempt()
      .catch(() => setTimeout(RETRY_AFTER_MS).then(attempt))
      .catch((error: unknown) => Promise.reject(unavailable(error)));

  async function upload(key: string, body: Buffer | Readable, sizeBytes: number) {
    (await send('PUT', key, { 'content-length': String(sizeBytes) }, body))?.resume();
  }

  return {
    put: (key, source, sizeBytes) =>
      upload(key, source, sizeBytes).catch((error: unknown) => Promise.reject(unavailable(error))),
    putFile: (key, path, sizeBytes) => twice(() => upload(key, createReadStream(path), sizeBytes)),
    read: (key, range) => twice(() => send('GET', key, range ? { range: `bytes=${range.start}-${range.end}` } : {})),
    async remove(key) {
      (await twice(() => send('DELETE', key, {})))?.resume();
    },
  };
}
