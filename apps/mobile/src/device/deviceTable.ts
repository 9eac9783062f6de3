import { openRows } from './rows';
import { tablesOf, type DatabaseName, type Rows, type TableChange, type TableName } from './tables';
import { otherTabs } from './tabs';

type Listener = (change: TableChange & { inOtherTab: boolean }) => void;

export interface DeviceTable<Row> extends Rows<Row> {
  /** Hears of each finished write to this user's rows. Returns the function that stops it. */
  subscribe(listener: Listener): () => void;
}

const listeners = new Set<Listener>();
const notify = (change: TableChange, inOtherTab: boolean) =>
  listeners.forEach((listener) => listener({ ...change, inOtherTab }));

otherTabs.listen((change) => notify(change, true));

/**
 * Rows are JSON; on the web they may also hold Blobs. The user is named here and not looked up at each call,
 * so a late write can never land among the next user's rows.
 */
export function deviceTable<Row>(table: TableName, userId: string): DeviceTable<Row> {
  const rows = openRows<Row>(table, userId);

  async function announced<Result>(key: string | null, write: Promise<Result>) {
    const result = await write;
    notify({ table, userId, key }, false);
    otherTabs.tell({ table, userId, key });
    return result;
  }

  return {
    ...rows,
    update: (key, change) => announced(key, rows.update(key, change)),
    put: (key, row) => announced(key, rows.put(key, row)),
    remove: (key) => announced(key, rows.remove(key)),
    clear: () => announced(null, rows.clear()),
    subscribe(listener) {
      const filtered: Listener = (change) => {
        if (change.table === table && change.userId === userId) listener(change);
      };
      listeners.add(filtered);
      return () => void listeners.delete(filtered);
    },
  };
}

export async function clearDatabase(database: DatabaseName, userId: string): Promise<void> {
  await Promise.all(tablesOf(database).map((table) => deviceTable(table, userId).clear()));
}
