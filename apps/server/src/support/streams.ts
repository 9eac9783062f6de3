import { PassThrough } from 'node:stream';
import { HEARTBEAT_MS, type StreamEvent } from '@cms/contract/push';
import { listOf, timestamp, type Db, type Queries } from '../db/db.ts';
import type { App } from '../http/app.ts';
import type { Account } from '../projects/caller.ts';
import { latestChange } from './changes.ts';
import { audienceOf, pushesFor } from './news.ts';

/** How soon a change that another server made is noticed. */
const POLL_MS = 1000;
/** One more ends the oldest, which is usually a connection that died unnoticed. */
const STREAMS_PER_DEVICE = 3;

interface Listener {
  account: Account;
  tokenHash: string;
}
interface Stream extends Listener {
  cursor: number;
  writtenAt: number;
  body: PassThrough;
}

export const frame = (event: StreamEvent) => `data: ${JSON.stringify(event)}\n\n`;

/** Streams whose token, device and rights are as they were when they opened. The others must authenticate again. */
async function stillAllowed(queries: Queries, streams: Stream[]): Promise<Set<Stream>> {
  const hashes = streams.map(({ tokenHash }) => tokenHash);
  const rows = await queries
    .selectFrom('accessTokens')
    .innerJoin('users', 'users.id', 'accessTokens.userId')
    .innerJoin('devices', 'devices.familyId', 'accessTokens.familyId')
    .leftJoin('projects', 'projects.id', 'users.projectId')
    .select(['hash', 'role', 'permissions', 'sectionsVersion'])
    .where('hash', 'in', listOf(queries, hashes))
    .where('expiresAt', '>', timestamp())
    .where('status', '=', 'active')
    .execute();
  const byHash = new Map(rows.map((row) => [row.hash, row]));
  const unchanged = ({ tokenHash, account: { user, member } }: Stream) => {
    const now = byHash.get(tokenHash);
    if (now?.role !== user.role) return false;
    return (
      !member ||
      (now.sectionsVersion === member.project.sectionsVersion &&
        JSON.stringify(JSON.parse(now.permissions)) === JSON.stringify(member.permissions))
    );
  };
  return new Set(streams.filter(unchanged));
}

/** The open event streams of this server. Only the database feeds them, so they hear what any server wrote. */
export function serveStreams(app: App, db: Db) {
  const streams = new Set<Stream>();
  let timer: NodeJS.Timeout | undefined;
  let round: Promise<void> | undefined;
  let askedAgain = false;
  let closing = false;

  function end(stream: Stream) {
    streams.delete(stream);
    stream.body.end();
  }

  function write(stream: Stream, text: string) {
    if (!streams.has(stream)) return;
    stream.writtenAt = Date.now();
    // A reader that has stopped reading is dropped. It catches up when it returns.
    if (!stream.body.write(text)) stream.body.destroy();
  }

  async function deliver() {
    const open = [...streams];
    // The rights are read second, so nothing that was written after a right was taken away gets through.
    const upTo = await latestChange(db.read);
    const allowed = await stillAllowed(db.read, open);
    const oldest = open.reduce((least, { cursor }) => Math.min(least, cursor), upTo);
    const concerns = oldest < upTo ? await audienceOf(db.read, oldest) : undefined;
    for (const stream of open) {
      if (!allowed.has(stream)) end(stream);
      else if (stream.cursor < upTo && concerns?.(stream.account)) {
        const pushes = await pushesFor(db.read, stream.account, { after: stream.cursor, upTo });
        write(stream, frame({ cursor: upTo, pushes }));
      } else if (Date.now() - stream.writtenAt >= HEARTBEAT_MS) write(stream, ':\n\n');
      stream.cursor = Math.max(stream.cursor, upTo);
    }
  }

  /** Looks for changes now. With no stream open, nothing runs. */
  function wake() {
    askedAgain = round !== undefined;
    if (round || streams.size === 0) return;
    clearTimeout(timer);
    round = deliver()
      .catch((error: unknown) => {
        app.log.error({ err: error }, 'feeding event streams failed');
        streams.forEach(end);
      })
      .finally(() => {
        round = undefined;
        timer = setTimeout(wake, askedAgain ? 0 : POLL_MS).unref();
      });
  }

  function open(listener: Listener, first: StreamEvent): PassThrough {
    const stream = {
      ...listener,
      cursor: first.cursor,
      writtenAt: 0,
      body: new PassThrough({ highWaterMark: 65_536 }),
    };
    const ofDevice = [...streams].filter(({ account }) => account.familyId === listener.account.familyId);
    ofDevice.slice(0, 1 - STREAMS_PER_DEVICE).forEach(end);
    streams.add(stream);
    stream.body.on('close', () => streams.delete(stream));
    write(stream, frame(first));
    if (closing) end(stream);
    else if (streams.size === 1) wake();
    return stream.body;
  }

  // Closing waits for every answer to end, and these never would.
  app.addHook('preClose', async () => {
    closing = true;
    streams.forEach(end);
    await round;
    clearTimeout(timer);
  });

  return { open, wake };
}
export type Streams = ReturnType<typeof serveStreams>;
