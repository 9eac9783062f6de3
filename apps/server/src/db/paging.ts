import { limits } from '@cms/contract/limits';
import type { SelectQueryBuilder } from 'kysely';

/** For `query.$call(onPage(page))`. */
export function onPage(page: number) {
  return <Tables, From extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, From, Row>) =>
    query.limit(limits.pageSize).offset((page - 1) * limits.pageSize);
}

/** Puts rows that were read by their `seq` back in the order in which they were asked for. */
export function inOrderOf<Row extends { seq: number }>(seqs: number[], rows: Row[]): Row[] {
  const bySeq = new Map(rows.map((row) => [row.seq, row]));
  return seqs.map((seq) => bySeq.get(seq)).filter((row) => row !== undefined);
}
