import {
  connectionSettingsSchema,
  forwardSchema,
  mailboxPageSchema,
  mailboxPasswordChangeSchema,
  mailboxSchema,
  mailboxStatusSchema,
  newMailboxSchema,
  type Mailbox,
  type MailServerState,
} from '@cms/contract/mailboxes';
import { pageQuerySchema } from '@cms/contract/paging';
import { idParams, type Routes } from '../http/app.ts';
import { memberOf } from '../projects/caller.ts';
import { keepMailServerCurrent, mailServerState } from './mailServer.ts';
import {
  addForward,
  changePassword,
  createMailbox,
  findMailbox,
  listMailboxes,
  removeForward,
  setStatus,
} from './manage.ts';
import { readMailSettings, type MailSettings } from './settings.ts';
import type { StoredMailbox } from './store.ts';

const config = { access: 'admin' } as const;
const oneMailbox = { params: idParams, response: { 200: mailboxSchema } };

function present(mailbox: StoredMailbox, mail: MailSettings, mailServer: MailServerState): Mailbox {
  const { id, address, quotaMb, usedMb, forwards, status } = mailbox;
  const host = mail.host ?? `mail.${mailbox.domain}`;
  const settings = {
    username: address,
    imap: { host, port: mail.imapPort, security: 'SSL/TLS' },
    smtp: { host, port: mail.smtpPort, security: 'STARTTLS' },
  } as const;
  return { id, address, quotaMb, usedMb, forwards, status, settings, mailServer };
}

export const mailboxRoutes: Routes = (app, { db, settings }) => {
  const mail = readMailSettings(settings.environment);
  const updateMailServer = keepMailServerCurrent(app, db, mail);

  const shown = async (mailbox: StoredMailbox) => present(mailbox, mail, await mailServerState(db, mail));
  async function published(mailbox: StoredMailbox) {
    await updateMailServer();
    return shown(mailbox);
  }

  app.get(
    '/mailboxes',
    {
      config,
      schema: {
        summary: "The project's mailboxes",
        querystring: pageQuerySchema,
        response: { 200: mailboxPageSchema },
      },
    },
    async (request) => {
      const page = await listMailboxes(db, memberOf(request), request.query.page);
      const mailServer = await mailServerState(db, mail);
      return { ...page, items: page.items.map((mailbox) => present(mailbox, mail, mailServer)), mailServer };
    },
  );

  app.post(
    '/mailboxes',
    { config, schema: { summary: 'Create a mailbox', body: newMailboxSchema, response: { 201: mailboxSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createMailbox(db, memberOf(request), request.body).then(published)),
  );

  app.get('/mailboxes/:id', { config, schema: { summary: 'A mailbox', ...oneMailbox } }, (request) =>
    findMailbox(db.read, memberOf(request), request.params.id).then(shown),
  );

  app.get(
    '/mailboxes/:id/settings',
    {
      config,
      schema: { summary: 'What a mail program needs', params: idParams, response: { 200: connectionSettingsSchema } },
    },
    async (request) => (await findMailbox(db.read, memberOf(request), request.params.id).then(shown)).settings,
  );

  app.put(
    '/mailboxes/:id/password',
    { config, schema: { summary: "Change a mailbox's password", body: mailboxPasswordChangeSchema, ...oneMailbox } },
    (request) => changePassword(db, memberOf(request), request.params.id, request.body.password).then(published),
  );

  app.put(
    '/mailboxes/:id/status',
    { config, schema: { summary: 'Suspend a mailbox, or make it active', body: mailboxStatusSchema, ...oneMailbox } },
    (request) => setStatus(db, memberOf(request), request.params.id, request.body.status).then(published),
  );

  app.post(
    '/mailboxes/:id/forwards',
    {
      config,
      schema: { summary: 'Add a forward', params: idParams, body: forwardSchema, response: { 201: mailboxSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await addForward(db, memberOf(request), request.params.id, request.body).then(published)),
  );

  app.delete(
    '/mailboxes/:id/forwards/:target',
    {
      config,
      schema: {
        summary: 'Remove a forward',
        ...oneMailbox,
        params: idParams.extend({ target: forwardSchema.shape.target }),
      },
    },
    (request) => removeForward(db, memberOf(request), request.params.id, request.params.target).then(published),
  );
};
