import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { databaseOf, databases, type DatabaseName, type Rows, type TableName } from './tables';

async function open(name: DatabaseName): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(`${name}.db`);
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  const stored = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  for (const [index, tables] of databases[name].entries()) {
    if (index < (stored?.user_version ?? 0)) continue;
    const creates = tables.map(
      (table) =>
        `CREATE TABLE ${table} (user_id TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (user_id, key));`,
    );
    await db.withTransactionAsync(() => db.execAsync(`${creates.join('')} PRAGMA user_version = ${index + 1}`));
  }
  return db;
}

const connections: Partial<Record<DatabaseName, SQLiteDatabase>> = {};
const turns: Partial<Record<DatabaseName, Promise<unknown>>> = {};

// expo-sqlite does not keep asynchronous calls in order, so each one waits for the one before.
function inTurn<Result>(name: DatabaseName, work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const result = Promise.resolve(turns[name]).then(async () => work((connections[name] ??= await open(name))));
  turns[name] = result.catch(() => undefined);
  return result;
}

export function openRows<Row>(table: TableName, userId: string): Rows<Row> {
  const run = <Result>(work: (db: SQLiteDatabase) => Promise<Result>) => inTurn(databaseOf(table), work);
  const mine = `FROM ${table} WHERE user_id = ?`;
  const parse = ({ value }: { value: string }): Row => JSON.parse(value);

  async function read(db: SQLiteDatabase, key: string) {
    const found = await db.getFirstAsync<{ value: string }>(`SELECT value ${mine} AND key = ?`, userId, key);
    return found ? parse(found) : undefined;
  }

  async function write(db: SQLiteDatabase, key: string, row: Row | undefined) {
    if (row === undefined) await db.runAsync(`DELETE ${mine} AND key = ?`, userId, key);
    else await db.runAsync(`INSERT OR REPLACE INTO ${table} VALUES (?, ?, ?)`, userId, key, JSON.stringify(row));
  }

  return {
    get: (key) => run((db) => read(db, key)),
    list: () =>
      run(async (db) =>
        (await db.getAllAsync<{ value: string }>(`SELECT value ${mine} ORDER BY key`, userId)).map(parse),
      ),
    update: (key, change) =>
      run(async (db) => {
        const row = change(await read(db, key));
        await write(db, key, row);
        return row;
      }),
    put: (key, row) => run((db) => write(db, key, row)),
    remove: (key) => run((db) => write(db, key, undefined)),
    clear: () =>
      run(async (db) => {
        await db.runAsync(`DELETE ${mine}`, userId);
      }),
  };
}
