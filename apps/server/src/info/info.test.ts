import { expect } from 'vitest';
import { test } from '../../test/vitest.ts';

test('Only an administrator edits company data; omitted fields stay, and other projects are untouched', async ({
  cms,
}) => {
  const save = (role, company) => cms.as(role).put('/info', { company });
  await save('admin', { name: ' Belvedere ', email: ' Desk@Example.com' });
  await save('admin', { phone: '+39 031 000' });
  expect((await save('admin', { email: 'front desk' })).body.fields).toHaveProperty(['company.email']);
  expect((await save('editor', { name: 'Mine' })).status).toBe(403);

  expect((await cms.as('reader').get('/info')).body).toMatchObject({
    company: { name: 'Belvedere', email: 'desk@example.com', phone: '+39 031 000' },
    licence: { seats: 5, seatsUsed: 3, expired: false },
  });
  expect((await cms.as('other-admin').get('/info')).body.company).toEqual({});
  expect((await cms.as('admin').get('/activity')).body.total).toBe(2);
});

test('A member without the Info section cannot read it', async ({ cms }) => {
  await cms
    .as('admin')
    .put('/permissions', { userId: cms.users.reader.id, sectionId: cms.sections.info, level: 'none' });
  expect((await cms.as('reader').get('/info')).body.code).toBe('no_access');
});
