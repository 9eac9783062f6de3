import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

type MakeRow = (values: unknown[]) => object;

/** The driver adds a row's columns one at a time, which takes twice as long as one object literal. */
function rowMaker(statement: Sqlite.Statement): MakeRow {
  const members = statement.columns().map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  return new Function('values', `return { ${members.join(', ')} }`) as MakeRow;
}

function withQuickRows(statement: Sqlite.Statement) {
  let [width, makeRow] = [0, undefined as MakeRow | undefined];
  return {
    reader: statement.reader,
    run: (parameters: readonly unknown[]) => statement.run(parameters),
    iterate: (parameters: readonly unknown[]) => statement.raw(false).iterate(parameters),
    all(parameters: readonly unknown[]) {
      const rows = statement.raw(true).all(parameters) as unknown[][];
      const columns = rows[0]?.length ?? width;
      // A migration can widen `select *`.
      if (!makeRow || columns !== width) [width, makeRow] = [columns, rowMaker(statement)];
      return rows.map(makeRow);
    },
  };
}

/** A connection that prepares each statement once. */
export function connectSqlite(file: string, options: { readonly?: boolean } = {}) {
  const connection = new Sqlite(file, { ...options, timeout: 20_000 });
  const statements = new LRUCache<string, ReturnType<typeof withQuickRows>>({
    max: 500,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  });
  return {
    prepare: (text: string) => statements.memo(text),
    pragma: (text: string) => connection.pragma(text),
    close: () => void connection.close(),
  };
}
