import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface SupportTables {}

export const createSupport = (trx: Queries) => define(trx, ``);
