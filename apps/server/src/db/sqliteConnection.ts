import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

/** A connection that prepares each statement once. */
export function connectSqlite(file: string, options: { readonly?: boolean } = {}) {
  const connection = new Sqlite(file, { ...options, timeout: 20_000 });
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  return {
    prepare: (text: string) => statements.memo(text),
    pragma: (text: string) => connection.pragma(text),
    close: () => void connection.close(),
  };
}
