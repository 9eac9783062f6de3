import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface StatsTables {}

export const createStats = (trx: Queries) => define(trx, ``);
