import Database from 'better-sqlite3';

const files = new Map<string, Database.Database>();

/** The calls that the app makes on expo-sqlite, on a real SQLite that lasts as long as the test file. */
export async function openDatabaseAsync(name: string) {
  const db = files.get(name) ?? new Database(':memory:');
  files.set(name, db);
  return {
    execAsync: async (sql: string) => void db.exec(sql),
    runAsync: async (sql: string, ...values: unknown[]) => db.prepare(sql).run(...values),
    getFirstAsync: async (sql: string, ...values: unknown[]) => db.prepare(sql).get(...values) ?? null,
    getAllAsync: async (sql: string, ...values: unknown[]) => db.prepare(sql).all(...values),
    async withTransactionAsync(work: () => Promise<void>) {
      db.exec('BEGIN');
      try {
        await work();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
