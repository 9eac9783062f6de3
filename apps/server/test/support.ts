import type { StreamEvent } from '@cms/contract/push';
import { randomUUID } from 'node:crypto';
import { apiClient } from './client.ts';
import type { TestServer } from './server.ts';
import type { Role } from './world.ts';

export async function openTicket(cms: TestServer, role: Role = 'editor', rest = {}) {
  const answer = await cms.as(role).post('/tickets', { subject: 'The map is gone', text: 'Since Monday', ...rest });
  if (answer.status !== 201) throw new Error(`Opening a ticket answered ${answer.status}: ${answer.body.detail}`);
  return answer.body;
}

export const reply = (cms: TestServer, ticket: { id: string }, text = 'It is back', role: Role = 'staff') =>
  cms.as(role).post(`/tickets/${ticket.id}/messages`, { text });

/** A sign-in of its own, registered for pushes, on the server at `url`. */
export async function aDevice(cms: TestServer, role: Role, url = cms.url) {
  const tokens = await cms.tokensFor(cms.users[role].id);
  const client = apiClient(url, () => tokens.access_token);
  const pushToken = randomUUID();
  await client.post('/devices', { pushToken, platform: 'android' });
  const events = `/devices/${pushToken}/events`;
  const parse = (text: string): StreamEvent[] =>
    [...text.matchAll(/^data: (.*)\n\n/gm)].map(([, data]) => JSON.parse(data));

  return {
    client,
    tokens,
    pushToken,
    events,
    catchUp: async (after?: number) =>
      parse((await client.get(`${events}?follow=false${after === undefined ? '' : `&after=${after}`}`)).body)[0],
    async listen() {
      const response = await fetch(url + events, { headers: { authorization: `Bearer ${tokens.access_token}` } });
      let text = '';
      const ended = response.body
        .pipeThrough(new TextDecoderStream())
        .pipeTo(new WritableStream({ write: (chunk) => void (text += chunk) }))
        .then(
          () => 'ended',
          () => 'cut',
        );
      return {
        headers: response.headers,
        ended,
        events: () => parse(text),
        pushes: () => parse(text).flatMap(({ pushes }) => pushes),
      };
    },
  };
}
