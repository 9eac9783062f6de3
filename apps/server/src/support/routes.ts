import { pageQuerySchema, pageSchema } from '@cms/contract/paging';
import {
  announcementPageSchema,
  announcementSchema,
  newAnnouncementSchema,
  newMessageSchema,
  newTicketSchema,
  readMarkSchema,
  threadSchema,
  ticketChangeSchema,
  ticketMessageSchema,
  ticketPageSchema,
  ticketQuerySchema,
} from '@cms/contract/support';
import type { Queries } from '../db/db.ts';
import { idParams as params, noContent, type Routes } from '../http/app.ts';
import { accountOf, memberOf } from '../projects/caller.ts';
import { announce, listAnnouncements, markAnnouncementRead, readAnnouncement } from './announcements.ts';
import { deviceRoutes } from './deviceRoutes.ts';
import { serveStreams } from './streams.ts';
import { listMessages, listTickets, readThread } from './threads.ts';
import { addMessage, markRead, openTicket, setStatus } from './tickets.ts';

const config = { access: 'account' } as const;
/** Reading goes on after the licence has expired, and so does clearing the badge. */
const reading = { ...config, whileExpired: true } as const;

export const supportRoutes: Routes = (app, { db }) => {
  const streams = serveStreams(app, db);
  deviceRoutes(app, db, streams);

  async function change<Result>(work: (trx: Queries) => Promise<Result>): Promise<Result> {
    const result = await db.write(work);
    streams.wake();
    return result;
  }

  app.get(
    '/tickets',
    {
      config,
      schema: {
        summary: "A member's own tickets, an administrator's project's, or for staff all",
        querystring: ticketQuerySchema,
        response: { 200: ticketPageSchema },
      },
    },
    (request) => listTickets(db.read, accountOf(request), request.query),
  );

  app.post(
    '/tickets',
    {
      config: { access: 'member' },
      schema: { summary: 'Open a ticket', body: newTicketSchema, response: { 201: threadSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await change((trx) => openTicket(trx, memberOf(request), request.body))),
  );

  app.get(
    '/tickets/:id',
    { config, schema: { summary: 'A ticket with all its messages', params, response: { 200: threadSchema } } },
    (request) => readThread(db.read, accountOf(request), request.params.id),
  );

  app.put(
    '/tickets/:id',
    {
      config,
      schema: {
        summary: 'Close or reopen a ticket. Staff may set any status',
        params,
        body: ticketChangeSchema,
        response: { 200: threadSchema },
      },
    },
    (request) => change((trx) => setStatus(trx, accountOf(request), request.params.id, request.body.status)),
  );

  app.get(
    '/tickets/:id/messages',
    {
      config,
      schema: {
        summary: "A ticket's messages, oldest first",
        params,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(ticketMessageSchema) },
      },
    },
    (request) => listMessages(db.read, accountOf(request), request.params.id, request.query.page),
  );

  app.post(
    '/tickets/:id/messages',
    {
      config,
      schema: { summary: 'Reply to a ticket', params, body: newMessageSchema, response: { 201: ticketMessageSchema } },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(await change((trx) => addMessage(trx, accountOf(request), request.params.id, request.body))),
  );

  app.put(
    '/tickets/:id/read',
    {
      config: reading,
      schema: {
        summary: "Clear the caller's unread marker",
        params,
        body: readMarkSchema.nullish(),
        response: noContent,
      },
    },
    async (request, reply) => {
      await change((trx) => markRead(trx, accountOf(request), request.params.id, request.body?.messageId));
      return reply.status(204).send();
    },
  );

  app.get(
    '/announcements',
    {
      config,
      schema: {
        summary: "The provider's announcements, newest first",
        querystring: pageQuerySchema,
        response: { 200: announcementPageSchema },
      },
    },
    (request) => listAnnouncements(db.read, accountOf(request), request.query.page),
  );

  app.post(
    '/announcements',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Send an announcement to every client',
        body: newAnnouncementSchema,
        response: { 201: announcementSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await change((trx) => announce(trx, accountOf(request), request.body))),
  );

  app.get(
    '/announcements/:id',
    { config, schema: { summary: 'An announcement', params, response: { 200: announcementSchema } } },
    (request) => readAnnouncement(db.read, accountOf(request), request.params.id),
  );

  app.put(
    '/announcements/:id/read',
    { config: reading, schema: { summary: "Clear the caller's unread marker", params, response: noContent } },
    async (request, reply) => {
      await change((trx) => markAnnouncementRead(trx, accountOf(request), request.params.id));
      return reply.status(204).send();
    },
  );
};
