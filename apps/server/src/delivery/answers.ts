import { hash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { acceptedEncoding, encoders, type Encoding } from '../http/compression.ts';
import type { Edition } from './editions.ts';

const CACHE_BYTES = 32 * 1024 * 1024;
const WORTH_COMPRESSING_BYTES = 1024;

export interface Answer {
  type: string;
  etag: string;
  bytes: Buffer;
  encoded: Partial<Record<Encoding, Promise<Buffer>>>;
}

/** The tag depends on the bytes alone, so every server gives the same one, and it outlasts unrelated changes. */
export function answerOf(type: string, text: string): Answer {
  const bytes = Buffer.from(text);
  return { type: `${type}; charset=utf-8`, etag: `W/"${hash('sha1', bytes, 'base64url')}"`, bytes, encoded: {} };
}

export const jsonAnswer = (value: unknown) => answerOf('application/json', JSON.stringify(value));

/** Keeps answers for the edition that they were built in. Requests that miss together share one build. */
export function createAnswerCache() {
  const cache = new LRUCache<string, Answer>({
    max: 10_000,
    maxSize: CACHE_BYTES,
    // Half as much again leaves room for the compressed forms.
    sizeCalculation: ({ bytes }) => Math.ceil(1.5 * bytes.length) + 1,
  });
  const building = new Map<string, Promise<Answer>>();

  return async ({ project, endsAt }: Edition, address: string, build: () => Promise<Answer>): Promise<Answer> => {
    const key = `${project.id} ${project.contentVersion} ${endsAt} ${address}`;
    const known = cache.get(key) ?? building.get(key);
    if (known) return known;
    const built = build().finally(() => building.delete(key));
    building.set(key, built);
    cache.set(key, await built);
    return built;
  };
}

/** Anyone may keep a copy, but must ask again before using it. */
export const REVALIDATE = 'public, no-cache';

export async function sendAnswer({ headers }: FastifyRequest, reply: FastifyReply, answer: Answer): Promise<never> {
  const { etag, bytes, encoded } = answer;
  reply.headers({
    etag,
    'cache-control': REVALIDATE,
    vary: 'accept-encoding',
    'access-control-expose-headers': 'etag',
  });
  if (headers['if-none-match']?.includes(etag.slice('W/'.length))) return reply.status(304).send() as never;

  const encoding = bytes.length >= WORTH_COMPRESSING_BYTES && acceptedEncoding(headers['accept-encoding']);
  const body = encoding ? await (encoded[encoding] ??= encoders[encoding](bytes)) : bytes;
  if (encoding) reply.header('content-encoding', encoding);
  // The bytes are the route's declared answer, already serialised.
  return reply.type(answer.type).send(body) as never;
}
