import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface MailboxesTables {}

export const createMailboxes = (trx: Queries) => define(trx, ``);
