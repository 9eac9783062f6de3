import { verify } from '@node-rs/argon2';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test, testWith } from '../../test/vitest.ts';
import { mailReaches } from './loops.ts';
import { readMailSettings } from './settings.ts';

const valid = { localPart: 'info', password: 'abcdefghi1', quotaMb: 500 };
const create = (cms, values = {}, role = 'admin') => cms.as(role).post('/mailboxes', { ...valid, ...values });
const forward = (cms, { id }, target, role = 'admin') => cms.as(role).post(`/mailboxes/${id}/forwards`, { target });
const storedRows = (cms) => cms.db.read.selectFrom('mailboxes').selectAll().execute();
const logged = async (cms, role = 'admin') =>
  (await cms.as(role).get('/activity')).body.items
    .filter(({ action }) => action === 'mailbox_change')
    .map(({ subject }) => subject)
    .reverse();
const changesOf = (id: string) => [
  ['PUT', `/mailboxes/${id}/password`, { password: 'another one 22' }],
  ['PUT', `/mailboxes/${id}/status`, { status: 'suspended' }],
  ['POST', `/mailboxes/${id}/forwards`, { target: 'anna@example.com' }],
  ['DELETE', `/mailboxes/${id}/forwards/Anna@example.com`],
];

test('with no mail server, a mailbox is stored all the same, with only a hash of its password', async ({ cms }) => {
  const { status, body } = await create(cms, { localPart: ' Info ', quotaMb: '2,000' });
  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    address: 'info@demo.example',
    quotaMb: 2000,
    usedMb: 0,
    forwards: [],
    status: 'active',
    mailServer: 'none',
    settings: {
      username: 'info@demo.example',
      imap: { host: 'mail.demo.example', port: 993, security: 'SSL/TLS' },
      smtp: { host: 'mail.demo.example', port: 587, security: 'STARTTLS' },
    },
  });
  expect((await cms.as('admin').get('/mailboxes')).body).toEqual({
    items: [body],
    total: 1,
    page: 1,
    mailServer: 'none',
  });
  expect((await cms.as('admin').get(`/mailboxes/${body.id}/settings`)).body).toEqual(body.settings);
  const [row] = await storedRows(cms);
  expect(JSON.stringify(row)).not.toContain(valid.password);
  expect(await verify(row.passwordHash, valid.password)).toBe(true);
});

test('each rule is refused beside its field, and its limits are allowed', async ({ cms }) => {
  const refused = {
    password: ['abcdefgh1', 'abcdefghij', '1234567890', 'abcdefghi1\n', 'a1'.repeat(101), undefined],
    localPart: ['', 'a b', 'a\nb', 'a:b', 'é', 'a@demo.example', '.a', 'a..b', 'a.', 'x'.repeat(65), 5],
    quotaMb: [499, 10_001, 500.5, '500,5', 'a lot', null],
  };
  for (const [key, values] of Object.entries(refused)) {
    for (const value of values) expect(Object.keys((await create(cms, { [key]: value })).body.fields)).toEqual([key]);
  }
  expect((await create(cms, { password: 'abcdefg1' })).body.fields.password).toBe('At least 10 characters');
  expect(await logged(cms)).toEqual([]);
  expect((await create(cms, { localPart: 'x'.repeat(64), password: 'пароль да 1', quotaMb: 10_000 })).status).toBe(201);
});

test('a name is unique within its domain, also when two ask at once', async ({ cms }) => {
  const answers = await Promise.all([create(cms), create(cms, { localPart: 'INFO' })]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
  expect((await create(cms, {}, 'other-admin')).body.address).toBe('info@other.example');
});

test("only the project's administrators reach a mailbox, and a refused call changes nothing", async ({ cms }) => {
  const { id } = (await create(cms)).body;
  const before = await storedRows(cms);
  const onMailbox = [['GET', `/mailboxes/${id}`], ['GET', `/mailboxes/${id}/settings`], ...changesOf(id)];
  for (const call of [['GET', '/mailboxes'], ['POST', '/mailboxes', { ...valid, localPart: 'new' }], ...onMailbox]) {
    for (const role of ['editor', 'reader', 'staff']) expect((await cms.as(role).call(...call)).status).toBe(403);
    expect((await cms.visitor.call(...call)).status).toBe(401);
  }
  for (const call of onMailbox) expect((await cms.as('other-admin').call(...call)).status).toBe(404);
  expect((await cms.as('other-admin').get('/mailboxes')).body.items).toEqual([]);

  await cms.db.write((trx) => trx.updateTable('projects').set({ licenceExpires: '2020-01-01' }).execute());
  for (const call of changesOf(id)) expect((await cms.as('admin').call(...call)).body.code).toBe('licence_expired');
  expect(await storedRows(cms)).toEqual(before);
  expect(await logged(cms)).toHaveLength(1);
});

test('every change is logged once, for administrators to see', async ({ cms }) => {
  const changes = changesOf((await create(cms)).body.id);
  for (const call of [...changes, changes[1], changes[3]])
    expect((await cms.as('admin').call(...call)).status).toBeLessThan(300);
  const entries = [
    'created',
    'password changed',
    'suspended',
    'forward to anna@example.com added',
    'forward to anna@example.com removed',
  ];
  expect(await logged(cms)).toEqual(entries.map((what) => `info@demo.example: ${what}`));
  expect(await logged(cms, 'editor')).toEqual([]);
});

test('a mailbox takes ten different, plain addresses, and keeps a copy by default', async ({ cms }) => {
  const { body: info } = await create(cms);
  expect((await forward(cms, info, ' Anna@Example.com ')).body.forwards).toEqual([
    { target: 'anna@example.com', keepCopy: true },
  ]);
  const odd = [
    'root',
    'root@localhost',
    'a@b.example, c@d.example',
    'a@b.example\nc',
    '|a@b.example',
    'a%b@demo.example',
  ];
  for (const target of ['ANNA@example.com', 'INFO@Demo.example', 'info@demo.example.', ...odd])
    expect((await forward(cms, info, target)).body.fields).toHaveProperty('target');
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, index) => forward(cms, info, `n${index}@example.com`)),
  );
  expect(answers.flatMap(({ body }) => body.fields?.target ?? [])).toEqual(['At most 10 forwards']);
});

test('a loop is refused, through another project and when both halves arrive at once', async ({ cms }) => {
  const [a, b, shop] = [
    await create(cms, { localPart: 'a' }),
    await create(cms, { localPart: 'b' }),
    await create(cms, {}, 'other-admin'),
  ].map(({ body }) => body);
  await forward(cms, b, shop.address);
  const answers = await Promise.all([
    forward(cms, a, 'B@demo.example'),
    forward(cms, shop, 'A@DEMO.example', 'other-admin'),
  ]);
  expect(answers.flatMap(({ body }) => body.fields?.target ?? [])).toEqual([expect.stringContaining('loop')]);
});

test('a forward is refused exactly when mail would then never stop', () => {
  const names = [...'abcdef'];
  const name = fc.constantFrom(...names);
  const holds = fc.property(fc.array(fc.tuple(name, name), { maxLength: 25, size: 'max' }), (attempts) => {
    const accepted: [string, string][] = [];
    for (const [from, to] of attempts) {
      // Mail that is still moving after as many hops as there are mailboxes has gone round.
      let moving = names;
      for (let hop = 0; hop < names.length; hop++)
        moving = [...accepted, [from, to]].filter(([source]) => moving.includes(source)).map(([, target]) => target);
      const mailboxes = names.map((address) => ({
        address,
        forwards: accepted.filter(([source]) => source === address).map(([, target]) => ({ target, keepCopy: true })),
      }));
      expect(mailReaches(mailboxes, to, from)).toBe(moving.length > 0);
      if (moving.length === 0) accepted.push([from, to]);
    }
  });
  fc.assert(holds, { seed: 8, numRuns: 200 });
});

testWith({ env: { CMS_MAIL_HOST: 'mx.agency.example' } })(
  'a mail server that no server has reached is reported as delayed',
  async ({ cms }) => {
    expect((await create(cms)).body).toMatchObject({
      mailServer: 'delayed',
      settings: { smtp: { host: 'mx.agency.example' } },
    });
  },
);

test('half of the mail settings stops the server, naming what is missing', () => {
  expect(() => readMailSettings({ CMS_MAIL_DIR: '/var/lib/cms-mail' })).toThrow(/CMS_MAIL_HOST[^]*CMS_DOVEADM_KEY/);
});
