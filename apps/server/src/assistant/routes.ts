import { answerSchema, chatSchema, consentChangeSchema, manualSchema, questionSchema } from '@cms/contract/assistant';
import { userSchema } from '@cms/contract/manifest';
import * as z from 'zod';
import type { Routes } from '../http/app.ts';
import { accountOf, memberOf } from '../projects/caller.ts';
import { ask, readChat } from './chat.ts';
import { changeConsent } from './consent.ts';
import { manualOf } from './manuals.ts';
import { suggestReply } from './suggestion.ts';

export const assistantRoutes: Routes = (app, { db }) => {
  app.put(
    '/consent',
    {
      config: { access: 'member', whileExpired: true },
      schema: {
        summary: 'Give or withdraw consent to AI assistants',
        body: consentChangeSchema,
        response: { 200: userSchema },
      },
    },
    (request) => changeConsent(db, memberOf(request), request.body.aiConsent),
  );

  app.get(
    '/manual',
    { config: { access: 'member' }, schema: { summary: "The project's manual", response: { 200: manualSchema } } },
    async (request) => ({ passages: (await manualOf(db.read, memberOf(request).project.id)).passages }),
  );

  app.get(
    '/assistant/messages',
    {
      config: { access: 'member' },
      schema: { summary: "The caller's chat with the assistant", response: { 200: chatSchema } },
    },
    (request) => readChat(db.read, memberOf(request)),
  );

  app.post(
    '/assistant/messages',
    {
      config: { access: 'member' },
      schema: { summary: 'Ask the manual a question', body: questionSchema, response: { 200: answerSchema } },
    },
    (request) => ask(db, memberOf(request), request.body),
  );

  app.get(
    '/tickets/:id/suggestion',
    {
      config: { access: 'staff' },
      schema: {
        summary: "A reply from the project's manual, if the ticket's author has consented",
        params: z.object({ id: z.string() }),
        response: { 200: answerSchema },
      },
    },
    (request) => suggestReply(db.read, accountOf(request), request.params.id),
  );
};
