import type { Compilable, CompiledQuery } from 'kysely';
import { engineOf, type Engine, type Queries } from './db.ts';

const MARK = '\u0000';

/**
 * A query that is built once for each engine, for paths where building costs more than running.
 * `build` receives placeholders, so it may only pass its arguments on as values.
 */
export function prepared<Args extends object, Row>(build: (queries: Queries, args: Args) => Compilable<Row>) {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  const placeholders = new Proxy({} as Args, { get: (_, name) => MARK + String(name) });

  return async (queries: Queries, args: Args): Promise<Row[]> => {
    const query = (compiled[engineOf(queries)] ??= build(queries, placeholders).compile());
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(MARK) ? args[value.slice(1) as keyof Args] : value,
    );
    return (await queries.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
