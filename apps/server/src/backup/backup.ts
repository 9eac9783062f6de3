import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { pack, type Pack } from 'tar-stream';
import { timestamp, type Queries } from '../db/db.ts';
import { migrations } from '../db/migrate.ts';
import type { Tables } from '../db/tables.ts';
import { referredKeys } from '../files/keys.ts';
import type { Services } from '../services.ts';
import { FORMAT_VERSION, HEADER_ENTRY, tablesAfter, type Header } from './format.ts';

const ENTRY_CHARACTERS = 4_000_000;
/** What tells visitors apart must not outlive its day. */
const DISCARDED_DAILY = ['statSalts', 'statVisitors'];

function addText(archive: Pack, name: string, text: string): Promise<void> {
  const bytes = Buffer.from(text);
  return pipeline(Readable.from([bytes]), archive.entry({ name, size: bytes.length }));
}

async function addTable(archive: Pack, view: Queries, table: string): Promise<void> {
  let [rows, characters, part] = [[] as string[], 0, 0];
  const flush = async () => {
    await addText(archive, `rows/${table}/${part++}.json`, `[${rows.join(',\n')}]`);
    [rows, characters] = [[], 0];
  };
  for await (const row of view
    .selectFrom(table as keyof Tables)
    .selectAll()
    .stream(100)) {
    const text = JSON.stringify(row);
    rows.push(text);
    characters += text.length;
    if (characters > ENTRY_CHARACTERS) await flush();
  }
  if (rows.length > 0) await flush();
}

async function fill(archive: Pack, { db, storage }: Services): Promise<number> {
  const header: Header = {
    format: 'cms-backup',
    version: FORMAT_VERSION,
    takenAt: timestamp(),
    migrations: Object.keys(migrations),
  };
  await addText(archive, HEADER_ENTRY, JSON.stringify(header));
  const tables = await tablesAfter(header.migrations);
  const media = await db.snapshot(async (view) => {
    for (const table of tables.filter((name) => !DISCARDED_DAILY.includes(name))) await addTable(archive, view, table);
    return referredKeys(view);
  });
  // Stored bytes never change, so they match the snapshot however much later they are read.
  for (const { key, sizeBytes } of media) {
    const bytes = await storage.read(key);
    if (!bytes) throw new Error(`The media store lacks ${key}, which the database refers to`);
    await pipeline(bytes, archive.entry({ name: `media/${key}`, size: sizeBytes }));
  }
  archive.finalize();
  return media.length;
}

/** Writes the database and its media as of one moment, and gives the number of media files. `file` is replaced only by a whole backup. */
export async function backUp(services: Services, file: string): Promise<number> {
  const partial = `${file}.${process.pid}.partial`;
  const archive = pack();
  try {
    const written = pipeline(
      archive,
      createGzip({ level: 1 }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    const [, mediaCount] = await Promise.all([written, fill(archive, services)]);
    await rename(partial, file);
    return mediaCount;
  } catch (error) {
    archive.destroy();
    await rm(partial, { force: true });
    throw error;
  }
}
