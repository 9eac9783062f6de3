import { limits } from '@cms/contract/limits';
import type { SelectQueryBuilder } from 'kysely';

/** For `query.$call(onPage(page))`. */
export function onPage(page: number) {
  return <Tables, From extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, From, Row>) =>
    query.limit(limits.pageSize).offset((page - 1) * limits.pageSize);
}
