import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../test/vitest.ts';

const booking = { name: 'Zoë Núñez', date: '2027-03-28' };
const actions = async (cms) => (await cms.as('admin').get('/activity')).body.items.map((entry) => entry.action);

describe('rights', () => {
  for (const [role, status, code] of [
    ['reader', 403, 'read_only'],
    ['staff', 403, 'no_access'],
    ['other-admin', 404, 'not_found'],
  ]) {
    test(`${role} cannot write, and a refused write leaves no trace`, async ({ cms }) => {
      const record = await cms.create('bookings', booking);
      const answers = [
        await cms.as(role).post(`/records/${randomUUID()}`, { sectionId: cms.sections.bookings, values: booking }),
        await cms.as(role).put(`/records/${record.id}`, { version: 1, values: { name: 'Changed' } }),
        await cms.as(role).delete(`/records/${record.id}`),
      ];
      for (const answer of answers) expect([answer.status, answer.body.code]).toEqual([status, code]);
      expect((await cms.as('admin').get(`/sections/${cms.sections.bookings}/records`)).body).toMatchObject({
        total: 1,
        items: [{ version: 1, values: booking }],
      });
      expect(await actions(cms)).toEqual(['create']);
    });
  }

  test('the manifest lists what a user may see, in order, with the level', async ({ cms }) => {
    const levels = async (role) =>
      (await cms.as(role).get('/manifest')).body.sections.map(({ key, level }) => `${key}:${level}`).join(' ');
    expect(await levels('editor')).toBe(
      'news:edit pages:edit texts:edit gallery:edit documents:edit files:edit bookings:edit stats:read support:read info:read',
    );
    expect(await levels('admin')).toContain('customers:edit mailboxes:edit');
    expect((await cms.as('staff').get('/manifest')).body).toMatchObject({ project: null, sections: [] });
  });

  test("another project's record id cannot be taken over or read through a create", async ({ cms }) => {
    const { id } = await cms.create('bookings', booking);
    const answer = await cms
      .as('other-admin')
      .post(`/records/${id}`, { sectionId: cms.other.sections.bookings, values: booking });
    expect([answer.status, answer.body.current]).toEqual([404, undefined]);
  });

  test('the activity log shows a member only the sections that they may read', async ({ cms }) => {
    await cms.create('customers', { name: 'Secret' });
    await cms.create('bookings', booking);
    expect((await cms.as('editor').get('/activity')).body).toMatchObject({
      total: 1,
      items: [{ subject: 'Zoë Núñez', userName: 'Ada Admin' }],
    });
    expect((await cms.as('other-admin').get('/activity')).body.total).toBe(0);
  });
});

describe('saving', () => {
  test('a repeated create makes one record, and the same id with other values is a conflict', async ({ cms }) => {
    const create = (values) =>
      cms.as('editor').post('/records/7d0f3b0e-0c3c-4c59-9d56-0e2f6d0c1a11', { sectionId: cms.sections.news, values });
    const first = await create({ title: 'Open', state: 'published' });
    const again = await create({ state: 'published', title: 'Open' });
    expect([first.status, again.status, again.body]).toEqual([201, 200, first.body]);
    expect(await create({ title: 'Closed' })).toMatchObject({
      status: 409,
      body: { current: { values: { title: 'Open' } } },
    });
    expect(await actions(cms)).toEqual(['create']);
  });

  test('omitted keys are kept, null clears, and a stale version gets the current record', async ({ cms }) => {
    const { id } = await cms.create('bookings', { ...booking, guests: '2,5', notes: 'Late' });
    const saved = await cms.as('editor').put(`/records/${id}`, { version: 1, values: { notes: null, paid: false } });
    expect(saved.body.values).toEqual({ ...booking, guests: 2.5, notes: null, paid: false });
    const stale = await cms.as('admin').put(`/records/${id}`, { version: 1, values: { guests: 3 } });
    expect(stale).toMatchObject({
      status: 409,
      body: { code: 'version_conflict', current: { version: 2, updatedByName: 'Edo Editor' } },
    });
  });

  test("retrying a save whose reply was lost answers that save's version, even after someone else's", async ({
    cms,
  }) => {
    const { id } = await cms.create('bookings', booking);
    const save = () => cms.as('editor').put(`/records/${id}`, { version: 1, values: { guests: 2 }, saveId: 'first' });
    await save();
    await cms.as('admin').put(`/records/${id}`, { version: 2, values: { guests: 9 } });
    expect(await save()).toMatchObject({ status: 200, body: { version: 2, values: { guests: 2 } } });
    expect(
      (await cms.as('reader').get(`/records/${id}/revisions`)).body.items.map(({ version, values }) => [
        version,
        values.guests,
      ]),
    ).toEqual([
      [3, 9],
      [2, 2],
      [1, undefined],
    ]);
  });

  test('ten editors incrementing one record lose no update', async ({ cms }) => {
    const { id } = await cms.create('bookings', { ...booking, guests: 0 });
    async function increment() {
      const { version, values } = (await cms.as('editor').get(`/records/${id}`)).body;
      if (
        (await cms.as('editor').put(`/records/${id}`, { version, values: { guests: values.guests + 1 } })).status ===
        409
      )
        await increment();
    }
    await Promise.all(Array.from({ length: 10 }, () => increment().then(increment)));
    expect((await cms.as('editor').get(`/records/${id}`)).body).toMatchObject({ version: 21, values: { guests: 20 } });
  });

  test('every invalid value is named at once', async ({ cms }) => {
    const values = { name: '  ', date: '2027-02-30', guests: 21, status: 'maybe', colour: 'red' };
    const answer = await cms
      .as('editor')
      .post(`/records/${randomUUID()}`, { sectionId: cms.sections.bookings, values });
    expect([answer.status, answer.headers.get('content-type')]).toEqual([
      422,
      'application/problem+json; charset=utf-8',
    ]);
    expect(Object.keys(answer.body.fields)).toEqual(Object.keys(values));
  });

  test('a refused write does not undo the writes that share its commit', async ({ cms }) => {
    const create = (title) =>
      cms
        .as('editor')
        .post(`/records/${randomUUID()}`, { sectionId: cms.sections.news, values: { title, slug: 'same' } });
    const answers = await Promise.all(['A', 'B', 'C', 'D'].map(create));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422]);
    expect((await cms.as('editor').get(`/sections/${cms.sections.news}/records`)).body.total).toBe(1);
  });

  test('rich text is cleaned whoever sends it', async ({ cms }) => {
    const { values } = await cms.create('customers', {
      name: 'A',
      notes: '<p onclick="x()">Hello<script>x()</script></p>',
    });
    expect(values.notes).toBe('<p>Hello</p>');
  });
});

describe('relations', () => {
  test("the target's name shows only to those who may read it, and a deleted target does not block saving", async ({
    cms,
  }) => {
    const customer = await cms.create('customers', { name: 'Marta' });
    const { id, related } = await cms.create('bookings', { ...booking, customer: customer.id });
    expect(related).toEqual({ customer: 'Marta' });
    expect((await cms.as('editor').get(`/records/${id}`)).body.related).toBeUndefined();
    expect((await cms.as('editor').get(`/sections/${cms.sections.bookings}/records?q=marta`)).body.total).toBe(0);

    await cms.as('admin').delete(`/records/${customer.id}`);
    const saved = await cms
      .as('admin')
      .put(`/records/${id}`, { version: 1, values: { customer: customer.id, guests: 2 } });
    expect([saved.status, saved.body.related]).toEqual([200, undefined]);
  });

  test('a user cannot learn which ids exist in a section that they may not read', async ({ cms }) => {
    const [customer, { id }] = [
      await cms.create('customers', { name: 'Marta' }),
      await cms.create('bookings', booking),
    ];
    const pointAt = async (target) =>
      (await cms.as('editor').put(`/records/${id}`, { version: 1, values: { customer: target } })).body;
    expect(await pointAt(customer.id)).toEqual({ ...(await pointAt(randomUUID())), status: 422 });
  });
});

test('a deleted record leaves lists and search, waits in the trash, and comes back whole', async ({ cms }) => {
  const record = await cms.create('bookings', booking);
  const [editor, section] = [cms.as('editor'), `/sections/${cms.sections.bookings}`];
  const totals = () =>
    Promise.all(
      ['records', 'records?q=zoe', 'trash'].map(async (path) => (await editor.get(`${section}/${path}`)).body.total),
    );

  expect((await editor.delete(`/records/${record.id}`)).status).toBe(204);
  expect([await totals(), (await editor.get(`/records/${record.id}`)).status]).toEqual([[0, 0, 1], 404]);
  expect((await editor.post(`/records/${record.id}/restore`)).body).toEqual(record);
  expect([await totals(), await actions(cms)]).toEqual([
    [1, 1, 0],
    ['update', 'delete', 'create'],
  ]);
});
