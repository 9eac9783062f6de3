import type { ProjectsTables } from './migrations/0001-projects.ts';
import type { AccountsTables } from './migrations/0002-accounts.ts';
import type { RecordsTables } from './migrations/0003-records.ts';
import type { FilesTables } from './migrations/0004-files.ts';
import type { DeliveryTables } from './migrations/0005-delivery.ts';
import type { UsersTables } from './migrations/0006-users.ts';
import type { StatsTables } from './migrations/0007-stats.ts';
import type { MailboxesTables } from './migrations/0008-mailboxes.ts';
import type { SupportTables } from './migrations/0009-support.ts';
import type { AssistantTables } from './migrations/0010-assistant.ts';
import type { TalliesTables } from './migrations/0011-tallies.ts';

export interface Tables
  extends
    ProjectsTables,
    AccountsTables,
    RecordsTables,
    FilesTables,
    DeliveryTables,
    UsersTables,
    StatsTables,
    MailboxesTables,
    SupportTables,
    AssistantTables,
    TalliesTables {
  migrations: { name: string; at: string };
}
