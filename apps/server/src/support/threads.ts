import type { Page } from '@cms/contract/paging';
import type { Thread, TicketMessage, TicketPage, TicketQuery } from '@cms/contract/support';
import { countAll, type Queries } from '../db/db.ts';
import { onPage } from '../db/paging.ts';
import { attachmentFacts } from '../files/attachments.ts';
import { notFound } from '../http/refusal.ts';
import { isUnread, requireTicket, visibleTickets, type Caller } from './sight.ts';

const describedTickets = (queries: Queries, caller: Caller) =>
  visibleTickets(queries, caller)
    .innerJoin('users', 'users.id', 'tickets.createdBy')
    .innerJoin('projects', 'projects.id', 'tickets.projectId')
    .select([
      'tickets.id',
      'tickets.subject',
      'tickets.status',
      'tickets.createdBy',
      'users.name as createdByName',
      'tickets.createdAt',
      'tickets.lastMessageAt',
      isUnread(caller).as('unread'),
      'tickets.projectId',
      'projects.name as projectName',
    ]);

/** The ticket with the newest message comes first. */
export async function listTickets(
  queries: Queries,
  caller: Caller,
  { page, status }: TicketQuery,
): Promise<TicketPage> {
  const counted = visibleTickets(queries, caller).select(countAll);
  const described = describedTickets(queries, caller).orderBy('lastMessageSeq', 'desc').$call(onPage(page));
  const [rows, { total }, unread] = await Promise.all([
    (status ? described.where('tickets.status', '=', status) : described).execute(),
    (status ? counted.where('tickets.status', '=', status) : counted).executeTakeFirstOrThrow(),
    counted.where(isUnread(caller)).executeTakeFirstOrThrow(),
  ]);
  return { items: rows.map((row) => ({ ...row, unread: Boolean(row.unread) })), total, page, unread: unread.total };
}

const messageRows = (queries: Queries, ticketId: string) =>
  queries
    .selectFrom('ticketMessages as m')
    .innerJoin('users', 'users.id', 'm.authorId')
    .select(['m.id', 'ticketId', 'author', 'authorId', 'users.name as authorName', 'text', 'attachmentIds'])
    .select('m.createdAt')
    .where('ticketId', '=', ticketId)
    .orderBy('m.seq');

async function presentMessages(queries: Queries, rows: ReturnType<typeof messageRows>): Promise<TicketMessage[]> {
  const stored = (await rows.execute()).map((row) => ({
    ...row,
    attachmentIds: JSON.parse(row.attachmentIds) as string[],
  }));
  const files = await attachmentFacts(
    queries,
    stored.flatMap(({ attachmentIds }) => attachmentIds),
  );
  return stored.map((row) => ({ ...row, attachments: row.attachmentIds.flatMap((id) => files.get(id) ?? []) }));
}

/** Checks no rights. */
export async function findMessage(queries: Queries, ticketId: string, id: string): Promise<TicketMessage | undefined> {
  return (await presentMessages(queries, messageRows(queries, ticketId).where('m.id', '=', id)))[0];
}

export async function listMessages(
  queries: Queries,
  caller: Caller,
  ticketId: string,
  page: number,
): Promise<Page<TicketMessage>> {
  await requireTicket(queries, caller, ticketId);
  const [items, { total }] = await Promise.all([
    presentMessages(queries, messageRows(queries, ticketId).$call(onPage(page))),
    queries.selectFrom('ticketMessages').select(countAll).where('ticketId', '=', ticketId).executeTakeFirstOrThrow(),
  ]);
  return { items, total, page };
}

export async function readThread(queries: Queries, caller: Caller, id: string): Promise<Thread> {
  const row = await describedTickets(queries, caller)
    .leftJoin('sections', (join) =>
      join.onRef('sections.projectId', '=', 'tickets.projectId').on('sections.type', '=', 'support'),
    )
    .select(['sections.id as sectionId', 'users.aiConsent'])
    .where('tickets.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('ticket');
  const { aiConsent, ...ticket } = row;
  return {
    ...ticket,
    unread: Boolean(ticket.unread),
    assistantAllowed: !caller.member && aiConsent === 'granted',
    messages: await presentMessages(queries, messageRows(queries, id)),
  };
}
