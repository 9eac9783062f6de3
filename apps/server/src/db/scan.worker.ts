import { connectSqlite } from './sqliteConnection.ts';

let connection: ReturnType<typeof connectSqlite> | undefined;

export function scan({
  file,
  sql,
  parameters,
}: {
  file: string;
  sql: string;
  parameters: readonly unknown[];
}): unknown[] {
  connection ??= connectSqlite(file, { readonly: true });
  return connection.prepare(sql).all(parameters);
}
