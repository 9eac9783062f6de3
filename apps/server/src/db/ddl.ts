import { sql } from 'kysely';
import { engineOf, type Queries } from './db.ts';

/**
 * Runs schema statements written once for both engines. Text always compares byte by byte, as it does in SQLite,
 * and `without rowid` is SQLite's alone. Instants are ISO text, JSON is text, and flags are 0 or 1.
 */
export async function define(trx: Queries, statements: string): Promise<void> {
  const forEngine =
    engineOf(trx) === 'postgres'
      ? statements
          .replace(/ without rowid/g, '')
          .replace(/(?<=[\w"] )text\b/g, 'text collate "C"')
          .replace(/(?<=[\w"] )real\b/g, 'double precision')
      : statements;
  for (const statement of forEngine.split(';')) {
    if (statement.trim()) await sql.raw(statement).execute(trx);
  }
}
