import type { Device } from '@cms/contract/push';
import type { TicketMessage, TicketStatus } from '@cms/contract/support';
import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

/** Every `…Seq` and `seq` here is a value of the one counter in support/changes.ts. */
export interface SupportTables {
  tickets: {
    id: string;
    projectId: string;
    subject: string;
    status: TicketStatus;
    createdBy: string;
    createdAt: string;
    lastMessageAt: string;
    lastMessageSeq: number;
    /** The newest message from a client. */
    clientSeq: number;
    /** The newest message from staff, or 0. */
    replySeq: number;
    repliedAt: string | null;
    /** The newest change of any kind. */
    changeSeq: number;
  };
  ticketMessages: {
    seq: number;
    id: string;
    ticketId: string;
    author: TicketMessage['author'];
    authorId: string;
    text: string;
    /** JSON. */
    attachmentIds: string;
    createdAt: string;
  };
  /** The newest message of the ticket that the user has seen. */
  ticketReads: { ticketId: string; userId: string; seenSeq: number };
  announcements: { seq: number; id: string; title: string; body: string; sentBy: string; sentAt: string };
  announcementReads: { announcementId: string; userId: string; changeSeq: number };
  /** A device is one sign-in, so it cannot outlive it. */
  devices: Device & { familyId: string; userId: string; sinceSeq: number };
}

export const createSupport = (trx: Queries) =>
  define(
    trx,
    `create table tickets (
      id text primary key, "projectId" text not null references projects, subject text not null, status text not null,
      "createdBy" text not null references users, "createdAt" text not null, "lastMessageAt" text not null,
      "lastMessageSeq" integer not null, "clientSeq" integer not null, "replySeq" integer not null, "repliedAt" text,
      "changeSeq" integer not null
    );
    create index "ticketsOfProject" on tickets ("projectId", "lastMessageSeq");
    create index "ticketsByStatus" on tickets (status, "lastMessageSeq");
    create index "ticketsByChange" on tickets ("changeSeq");
    create table "ticketMessages" (
      seq integer primary key, id text not null unique, "ticketId" text not null references tickets,
      author text not null, "authorId" text not null references users, "text" text not null,
      "attachmentIds" text not null, "createdAt" text not null
    );
    create index "messagesOfTicket" on "ticketMessages" ("ticketId", seq);
    create table "ticketReads" (
      "ticketId" text not null references tickets, "userId" text not null references users, "seenSeq" integer not null,
      primary key ("ticketId", "userId")
    ) without rowid;
    create table announcements (
      seq integer primary key, id text not null unique, title text not null, body text not null,
      "sentBy" text not null references users, "sentAt" text not null
    );
    create table "announcementReads" (
      "announcementId" text not null references announcements (id), "userId" text not null references users,
      "changeSeq" integer not null, primary key ("announcementId", "userId")
    ) without rowid;
    create index "announcementReadsByChange" on "announcementReads" ("changeSeq");
    create table devices (
      "familyId" text primary key, "userId" text not null references users, "pushToken" text not null,
      platform text not null, "sinceSeq" integer not null
    ) without rowid`,
  );
