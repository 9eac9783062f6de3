import { ImapFlow } from 'imapflow';
import { createTransport } from 'nodemailer';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { MAIL_HOST, startMailServer } from '../../test/mailServer.ts';
import { startServer, type TestServer } from '../../test/server.ts';
import { readUsageBack } from './mailServer.ts';
import { readMailSettings } from './settings.ts';

const PASSWORD = 'lago di Cómo 2027';
const MB = 1024 * 1024;
let mail: Awaited<ReturnType<typeof startMailServer>>;
let cms: TestServer;

beforeAll(async () => {
  mail = await startMailServer();
  cms = await startServer({ env: mail.env });
}, 600_000);
afterAll(async () => {
  await cms?.close();
  await mail?.stop();
});
beforeEach(({ onTestFailed }) =>
  onTestFailed(async () => {
    for (const name of ['postfix', 'dovecot']) console.error((await mail.readLog(name)).slice(-3000));
  }),
);

const eventually = <Result>(check: () => Promise<Result>) => vi.waitFor(check, { timeout: 30_000, interval: 250 });

async function login(user: string, pass = PASSWORD) {
  const { host, ports, ca } = mail;
  const client = new ImapFlow({
    host,
    port: ports.imap,
    secure: true,
    tls: { ca },
    auth: { user, pass },
    logger: false,
  });
  client.on('error', () => undefined);
  await client.connect().catch((error) => (client.close(), Promise.reject(error)));
  return client;
}

async function subjectsIn(address: string) {
  const client = await login(address);
  const { exists } = await client.mailboxOpen('INBOX');
  const messages = exists > 0 ? await client.fetchAll('1:*', { envelope: true }) : [];
  await client.logout();
  return messages.map(({ envelope }) => envelope?.subject);
}

const holds = (address: string, subjects: string[]) =>
  eventually(async () => expect(await subjectsIn(address)).toEqual(subjects));

function send(port: number, message: object, auth?: { user: string; pass: string }) {
  const transport = createTransport({ host: mail.host, port, name: 'sender.example', tls: { ca: mail.ca }, auth });
  return transport.sendMail({ text: 'Hello', ...message });
}
const fromOutside = (to: string, subject: string, text = 'Hello') =>
  send(mail.ports.mx, { from: 'guest@outside.example', to, subject, text });
const submit = (user: string, message: object, pass = PASSWORD) =>
  send(mail.ports.smtp, { from: user, ...message }, { user, pass });
const megabytes = (count: number) => `${'x'.repeat(62)}\r\n`.repeat((count * MB) / 64);

async function create(localPart: string, role = 'admin') {
  const { status, body } = await cms.as(role).post('/mailboxes', { localPart, password: PASSWORD, quotaMb: 500 });
  expect(status).toBe(201);
  await eventually(() => subjectsIn(body.address));
  return body;
}

const forward = (from, target: string, keepCopy: boolean) =>
  cms.as('admin').post(`/mailboxes/${from.id}/forwards`, { target, keepCopy });
const changePassword = ({ id }, password: string) => cms.as('admin').put(`/mailboxes/${id}/password`, { password });
const refusedLogin = { authenticationFailed: true };

test('a new mailbox takes an IMAP login and receives mail, whatever the letter case', async () => {
  const info = await create('info');
  expect(info.settings.imap).toEqual({ host: MAIL_HOST, port: mail.ports.imap, security: 'SSL/TLS' });
  await fromOutside('Info@DEMO.example', 'A room in May');
  await holds('INFO@demo.example', ['A room in May']);
  await expect(login(info.address, 'a wrong password 1')).rejects.toMatchObject(refusedLogin);
  expect((await cms.as('admin').get('/mailboxes')).body.mailServer).toBe('connected');
});

test('the oddest names that the rules allow receive mail too', async () => {
  for (const name of ['-a_b.c', 'x'.repeat(64)]) {
    const { address } = await create(name);
    await fromOutside(address, 'Odd');
    await holds(address, ['Odd']);
  }
});

test('a mailbox sends as itself only, and strangers can neither relay nor reach an unknown address', async () => {
  const [anna, shop] = [await create('anna'), await create('anna', 'other-admin')];
  await submit(anna.address, { to: shop.address, subject: 'From Anna' });
  await holds(shop.address, ['From Anna']);
  expect(await subjectsIn(anna.address)).toEqual([]);
  await expect(submit(anna.address, { from: shop.address, to: anna.address })).rejects.toThrow(/553/);
  await expect(fromOutside('nobody@demo.example', 'Lost')).rejects.toThrow(/550/);
  await expect(fromOutside('someone@outside.example', 'Relayed')).rejects.toThrow(/554/);
});

test('a forward without a copy passes mail on, one with a copy also keeps it, and removal ends it', async () => {
  const [desk, bea, carl] = [await create('desk'), await create('bea'), await create('carl')];
  await forward(desk, bea.address, false);
  await fromOutside(desk.address, 'No copy');
  await holds(bea.address, ['No copy']);

  await forward(desk, carl.address, true);
  await fromOutside(desk.address, 'With copy');
  await holds(bea.address, ['No copy', 'With copy']);
  await holds(carl.address, ['With copy']);
  await holds(desk.address, ['With copy']);
  expect((await forward(bea, desk.address, false)).status).toBe(422);

  for (const { address } of [bea, carl]) await cms.as('admin').delete(`/mailboxes/${desk.id}/forwards/${address}`);
  await fromOutside(desk.address, 'Stays');
  await holds(desk.address, ['With copy', 'Stays']);
  expect(await subjectsIn(carl.address)).toEqual(['With copy']);
});

test('a forward to the outside is handed to the outgoing transport, which is sealed here', async () => {
  const away = await create('away');
  await forward(away, "o'neil+hotel@outside.example", true);
  await fromOutside(away.address, 'Onward');
  await holds(away.address, ['Onward']);
  await eventually(async () =>
    expect(await mail.readLog('postfix')).toMatch(/to=<o'neil\+hotel@outside.example>.*Sealed for tests/),
  );
});

test('a password change ends open sessions, and of two at once only one password works', async () => {
  const box = await create('keys');
  const session = await login(box.address);
  await changePassword(box, 'second password 2');
  await eventually(async () => expect(session.usable).toBe(false));
  await expect(login(box.address)).rejects.toMatchObject(refusedLogin);
  await expect(submit(box.address, { to: box.address })).rejects.toThrow(/535/);
  await submit(box.address, { to: box.address }, 'second password 2');

  const passwords = ['third password 3', 'fourth password 4'];
  await Promise.all(passwords.map((password) => changePassword(box, password)));
  const works = (password: string) =>
    login(box.address, password).then(
      (client) => client.logout().then(() => true),
      () => false,
    );
  await eventually(async () => expect((await Promise.all(passwords.map(works))).sort()).toEqual([false, true]));
  expect(await works('second password 2')).toBe(false);
});

test('a suspended mailbox can neither read nor send, and still receives', async () => {
  const box = await create('former');
  const setStatus = (status: string) => cms.as('admin').put(`/mailboxes/${box.id}/status`, { status });
  await setStatus('suspended');
  await expect(login(box.address)).rejects.toMatchObject(refusedLogin);
  await expect(submit(box.address, { to: box.address })).rejects.toThrow(/535/);
  await fromOutside(box.address, 'Meanwhile');
  await setStatus('active');
  await holds(box.address, ['Meanwhile']);
});

test('quota use is read back, the message that fills a mailbox is stored, and the next is refused at once', async () => {
  const box = await create('small');
  // Below what the API allows, so that the test need not send 500 MB.
  await cms.db.write((trx) => trx.updateTable('mailboxes').set({ quotaMb: 1 }).where('id', '=', box.id).execute());
  await changePassword(box, PASSWORD);

  await fromOutside(box.address, 'Large', megabytes(2.5));
  await holds(box.address, ['Large']);
  await expect(fromOutside(box.address, 'One more')).rejects.toThrow(/552/);
  await readUsageBack(cms.db, readMailSettings(mail.env).link!.doveadm);
  expect((await cms.as('admin').get(`/mailboxes/${box.id}`)).body.usedMb).toBe(3);
});

test("an address that is used again does not open its last owner's mail", async () => {
  const first = await create('intern');
  await fromOutside(first.address, 'Private');
  await holds(first.address, ['Private']);
  await cms.db.write((trx) => trx.deleteFrom('mailboxes').where('id', '=', first.id).execute());
  await holds((await create('intern')).address, []);
});
