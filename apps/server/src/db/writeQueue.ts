import { CompiledQuery } from 'kysely';
import { engineOf, markEngine, type Db, type Queries } from './db.ts';

const MOST_WRITES_A_COMMIT = 64;
const BEGIN = {
  sqlite: ['begin immediate'],
  // The lock gives PostgreSQL SQLite's single writer, so that one set of rules is right on both.
  postgres: ['begin', 'select pg_advisory_xact_lock(6517107)'],
};

interface Job {
  /** Does the work, and gives the function that reports its success. */
  run(trx: Queries): Promise<() => void>;
  reject(error: unknown): void;
}

async function commitTogether(trx: Queries, jobs: Job[]): Promise<void> {
  const execute = (statement: string) => trx.executeQuery(CompiledQuery.raw(statement));
  const replies: (() => void)[] = [];
  try {
    for (const statement of BEGIN[engineOf(trx)]) await execute(statement);
    for (const job of jobs) {
      await execute('savepoint job');
      try {
        replies.push(await job.run(trx));
      } catch (error) {
        // A full disk ends the whole transaction; its error says more than the failed rollback's.
        await execute('rollback to job').catch(() => Promise.reject(error));
        replies.push(() => job.reject(error));
      }
      await execute('release job');
    }
    await execute('commit');
  } catch (error) {
    await execute('rollback').catch(() => undefined);
    throw error;
  }
  for (const reply of replies) reply();
}

/** Writes that arrive together share one commit, and so one wait for the disk, while each fails alone. */
export function createWriteQueue(writer: Queries): { write: Db['write']; drained(): Promise<void> } {
  const waiting: Job[] = [];
  let draining: Promise<void> | undefined;

  async function drain() {
    do {
      await new Promise(setImmediate);
      const jobs = waiting.splice(0, MOST_WRITES_A_COMMIT);
      await writer
        .connection()
        .execute((trx) => commitTogether(markEngine(trx, engineOf(writer)), jobs))
        .catch((error: unknown) => jobs.forEach((job) => job.reject(error)));
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ run: (trx) => work(trx).then((result) => () => resolve(result)), reject });
        draining ??= drain();
      }),
    drained: async () => draining,
  };
}
