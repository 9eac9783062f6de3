import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface DeliveryTables {}

export const createDelivery = (trx: Queries) => define(trx, ``);
