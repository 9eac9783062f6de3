import { expect } from 'vitest';
import { startSecondServer } from '../../test/secondServer.ts';
import { aDevice, openTicket, reply } from '../../test/support.ts';
import { test, testWith } from '../../test/vitest.ts';
import { dropSignedOutDevices } from './devices.ts';

const soon = <Value>(read: () => Value) => expect.poll(read, { timeout: 10_000 });
const announce = (cms, title = 'Maintenance') => cms.as('staff').post('/announcements', { title, body: 'On Sunday' });
const titles = (pushes) => pushes.map(({ title }) => title);

test('a staff reply is pushed to those who see the ticket, and an announcement to every client', async ({ cms }) => {
  const roles = ['editor', 'admin', 'reader', 'other-admin', 'staff'] as const;
  const [editor, admin, reader, other, staff] = await Promise.all(
    roles.map(async (role) => (await aDevice(cms, role)).listen()),
  );
  const ticket = await openTicket(cms);
  await soon(() => staff.events()).toHaveLength(2);
  await reply(cms, ticket, 'It is\nback');
  await announce(cms);

  for (const stream of [editor, admin])
    await soon(() => titles(stream.pushes())).toEqual([ticket.subject, 'Maintenance']);
  for (const stream of [reader, other]) await soon(() => titles(stream.pushes())).toEqual(['Maintenance']);
  expect(editor.pushes()[0]).toEqual({ kind: 'ticket', id: ticket.id, title: ticket.subject, body: 'It is back' });
  expect(staff.pushes()).toEqual([]);
  expect(Object.fromEntries(editor.headers)).toMatchObject({
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
});

test('after a gap a device gets what is still unread, once, and nothing from before it was registered', async ({
  cms,
}) => {
  await announce(cms, 'Old');
  const device = await aDevice(cms, 'editor');
  const [missed, read] = [await openTicket(cms), await openTicket(cms)];
  for (const text of ['First', 'Second']) await reply(cms, missed, text);
  await reply(cms, read);
  await cms.as('editor').put(`/tickets/${read.id}/read`);

  const { cursor, pushes } = await device.catchUp();
  expect(pushes).toMatchObject([{ id: missed.id, body: 'Second' }]);
  expect(await device.catchUp(cursor)).toEqual({ cursor, pushes: [] });
  expect(await device.catchUp(cursor + 1000)).toEqual({ cursor, pushes: [] });
});

testWith({ onDisk: true })('a push crosses to a second server, whose shutdown ends the stream', async ({ cms }) => {
  const second = await startSecondServer(cms);
  const stream = await (await aDevice(cms, 'editor', second.app.listeningOrigin)).listen();
  try {
    await reply(cms, await openTicket(cms));
    await soon(() => stream.pushes()).toMatchObject([{ body: 'It is back' }]);
  } finally {
    await second.close();
  }
  expect(await stream.ended).toBe('ended');
});

const LOSSES = {
  'the user is deactivated': (cms) => cms.as('admin').put(`/users/${cms.users.editor.id}`, { status: 'disabled' }),
  'Support is taken away': (cms) =>
    cms
      .as('admin')
      .put('/permissions', { userId: cms.users.editor.id, sectionId: cms.sections.support, level: 'none' }),
  'Support is turned off': (cms) => cms.as('admin').put(`/sections/${cms.sections.support}`, { enabled: false }),
  'the device is removed': (_, device) => device.client.delete(`/devices/${device.pushToken}`),
  'the sign-in is revoked': (cms, device) => cms.visitor.post('/auth/revoke', { token: device.tokens.refresh_token }),
};

test.for(Object.keys(LOSSES))('when %s, the stream ends and no later reply gets through', async (loss, { cms }) => {
  const ticket = await openTicket(cms);
  const device = await aDevice(cms, 'editor');
  const stream = await device.listen();
  expect((await LOSSES[loss](cms, device)).status).toBeLessThan(300);
  await reply(cms, ticket);
  expect(await stream.ended).toBe('ended');
  expect(stream.pushes()).toEqual([]);
  expect((await device.client.get(`${device.events}?follow=false`)).bytes.toString()).not.toContain(ticket.id);
});

test("a device's fourth stream ends its oldest", async ({ cms }) => {
  const device = await aDevice(cms, 'editor');
  const oldest = await device.listen();
  const others = [await device.listen(), await device.listen(), await device.listen()];
  expect(await oldest.ended).toBe('ended');
  await announce(cms);
  for (const stream of others) await soon(() => stream.pushes()).toHaveLength(1);
});

test('a device whose sign-in has ended is dropped', async ({ cms }) => {
  const [kept, gone] = [await aDevice(cms, 'editor'), await aDevice(cms, 'editor')];
  await cms.visitor.post('/auth/revoke', { token: gone.tokens.refresh_token });
  await cms.db.write(dropSignedOutDevices);
  expect(await cms.db.read.selectFrom('devices').select('pushToken').execute()).toEqual([
    { pushToken: kept.pushToken },
  ]);
});
