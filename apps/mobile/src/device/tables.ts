/** Each step names the tables that its version adds. Append a step; never edit one that has shipped. */
export const databases = {
  /** Work that exists nowhere else yet. It outlives a forced sign-in. */
  work: [['drafts', 'uploads', 'preferences']],
  /** Copies of what the server holds. They go whenever a session ends. */
  cache: [['queries', 'manifest']],
} as const satisfies Record<string, readonly (readonly string[])[]>;

export type DatabaseName = keyof typeof databases;
export type TableName = (typeof databases)[DatabaseName][number][number];

export const tablesOf = (database: DatabaseName): TableName[] => [...databases[database]].flat();
export const databaseOf = (table: TableName): DatabaseName => (tablesOf('work').includes(table) ? 'work' : 'cache');

/** One user's rows in one table. Calls take effect in the order in which they are made. */
export interface Rows<Row> {
  get(key: string): Promise<Row | undefined>;
  /** Every row, in the order of their keys. */
  list(): Promise<Row[]>;
  /** Reads and writes in one step, which another tab cannot split. Returning undefined removes the row. */
  update(key: string, change: (row: Row | undefined) => Row | undefined): Promise<Row | undefined>;
  put(key: string, row: Row): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface TableChange {
  table: TableName;
  userId: string;
  /** Null when every row went. */
  key: string | null;
}
