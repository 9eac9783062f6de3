import { statsLimits } from '@cms/contract/stats';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test, testWith } from '../../test/vitest.ts';
import { actAsProvider } from '../projects/member.ts';
import { countVisit } from './count.ts';
import { lastDays, readStats } from './report.ts';
import { discardEndedDays } from './salts.ts';

const PHONE =
  'Mozilla/5.0 (Linux; Android 14; Pixel 7) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/130.0.0.0 Mobile Safari/537.36';
const MAC =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15';
const VISITS = '/public/demo/visits';

const visit = (cms, body, headers = {}) => cms.visitor.post(VISITS, body, { 'user-agent': PHONE, ...headers });
const statsOf = async (cms, role = 'reader') => (await cms.as(role).get('/stats?days=7')).body;
const rowsOf = (cms, table) => cms.db.read.selectFrom(table).selectAll().execute();
const visitAt = (cms, instant: string, path = '/') =>
  countVisit(
    cms.db,
    { id: cms.projectId, timeZone: 'Europe/Rome' },
    { path, ip: '192.0.2.1', userAgent: PHONE },
    new Date(instant),
  );
const statsAt = async (cms, instant: string) =>
  readStats(cms.db, await actAsProvider(cms.db.read, cms.projectId), 7, new Date(instant));

test('the script is under 1 KB, and a site may call the counter from its own origin', async ({ cms }) => {
  const script = await cms.visitor.get('/public/demo/stats.js');
  expect(script.headers.get('content-type')).toContain('javascript');
  expect(script.bytes.length).toBeLessThan(1000);
  expect((await cms.visitor.get('/public/nobody/stats.js')).status).toBe(404);

  const preflight = await cms.visitor.call('OPTIONS', VISITS, undefined, { origin: 'https://demo.example' });
  expect(preflight.status).toBe(204);
  expect(preflight.headers.get('access-control-allow-origin')).toBe('*');
  expect(preflight.headers.get('access-control-allow-headers')).toBe('content-type');
});

test('every day of a range is listed, as zeros when nobody came', async ({ cms }) => {
  for (const days of [7, 30, 90])
    expect((await cms.as('reader').get(`/stats?days=${days}`)).body.days).toHaveLength(days);
  const { days, totals } = await statsOf(cms);
  expect(totals).toEqual({ pageViews: 0, visitors: 0 });
  expect(days[0]).toMatchObject({ avgSeconds: 0, devices: { mobile: 0, desktop: 0, tablet: 0 }, topPages: [] });
  expect((await cms.as('reader').get('/stats?days=8')).body.fields).toEqual({ days: 'Choose 7, 30 or 90' });
});

test("statistics need Read on their section, and are the project's own", async ({ cms }) => {
  await visit(cms, { path: '/' });
  for (const role of ['admin', 'editor', 'reader']) expect((await statsOf(cms, role)).totals.pageViews).toBe(1);
  expect((await statsOf(cms, 'other-admin')).totals.pageViews).toBe(0);
  expect((await cms.as('staff').get('/stats')).status).toBe(403);
  expect((await cms.visitor.get('/stats')).status).toBe(401);
  await cms
    .as('admin')
    .put('/permissions', { userId: cms.users.reader.id, sectionId: cms.sections.stats, level: 'none' });
  expect((await statsOf(cms)).code).toBe('no_access');
});

testWith({ env: { CMS_TRUSTED_PROXIES: '127.0.0.1' } })(
  'visitors are told apart by address and browser, and neither is stored',
  async ({ cms }) => {
    const from = (ip: string, agent = PHONE) => ({ 'x-forwarded-for': ip, 'user-agent': agent });
    const answers = await Promise.all([
      visit(cms, { path: '/' }, from('192.0.2.1')),
      visit(cms, { path: '/' }, { ...from('192.0.2.1'), 'content-type': 'text/plain;charset=UTF-8' }),
      visit(cms, { path: '/' }, from('192.0.2.2')),
      visit(cms, { path: '/' }, from('192.0.2.2', MAC)),
      visit(cms, { path: '/', touch: true }, from('192.0.2.3', MAC)),
    ]);
    expect(answers.map(({ status, headers }) => [status, headers.get('set-cookie')])).toEqual(
      Array(5).fill([204, null]),
    );
    expect(await statsOf(cms)).toMatchObject({
      totals: { pageViews: 5, visitors: 4 },
      devices: { mobile: 2, desktop: 1, tablet: 1 },
    });
    const stored = await Promise.all(
      ['statDays', 'statPages', 'statSalts', 'statVisitors'].map((table) => rowsOf(cms, table)),
    );
    expect(JSON.stringify(stored)).not.toMatch(/192\.0\.2|Mozilla/);
  },
);

testWith({ siteUrl: 'https://staging.agency.example:8443/hotel' })(
  "only the project's own site is counted",
  async ({ cms }) => {
    const own = ['https://demo.example', 'http://www.demo.example', 'https://staging.agency.example:8443'];
    const foreign = ['https://other.example', 'https://demo.example.org', 'https://staging.agency.example', 'null'];
    for (const origin of own) expect((await visit(cms, { path: '/' }, { origin })).status).toBe(204);
    for (const origin of foreign) expect((await visit(cms, { path: '/' }, { origin })).body.code).toBe('foreign_site');
    expect((await visit(cms, { path: '/' }, { referer: 'https://other.example/' })).status).toBe(403);
    expect((await statsOf(cms)).totals.pageViews).toBe(own.length);
  },
);

test('bots, previews and malformed calls leave no trace', async ({ cms }) => {
  for (const agent of ['Googlebot/2.1', MAC.replace('Version', 'HeadlessChrome'), ''])
    await visit(cms, { path: '/' }, { 'user-agent': agent });
  for (const path of ['/preview/secret', '/hotel/Preview/secret/', '/%70review/secret']) await visit(cms, { path });
  for (const body of [{}, { path: 'rooms' }, { path: 7 }, { path: '/', seconds: -1 }, null])
    expect((await visit(cms, body)).status).toBe(422);
  expect([await rowsOf(cms, 'statDays'), await rowsOf(cms, 'statVisitors')]).toEqual([[], []]);
});

test('one page has one name, without its query string', async ({ cms }) => {
  const spellings = ['/café', '/caf%C3%A9/?guest=anna', '/cafe\u0301#menu', '//café;jsessionid=1', '/café%00'];
  for (const path of [...spellings, '/100%', `/${'x'.repeat(3000)}`]) await visit(cms, { path });
  expect((await statsOf(cms)).topPages).toEqual([
    { path: '/café', views: 5 },
    { path: '/100%', views: 1 },
    { path: `/${'x'.repeat(statsLimits.pathCharacters - 1)}`, views: 1 },
  ]);
});

test('average time is over the views that reported any, and each view has a cap', async ({ cms }) => {
  await visit(cms, { path: '/', seconds: 500 });
  for (const body of [{}, {}, {}, { seconds: 10 }, { seconds: 20.5, resumed: true }, { seconds: 49.5 }])
    await visit(cms, { path: '/', ...body });
  expect(await statsOf(cms)).toMatchObject({ avgSeconds: 40, totals: { pageViews: 3 } });
  for (let repeat = 0; repeat < 6; repeat++) await visit(cms, { path: '/', seconds: 1e300 });
  expect((await statsOf(cms)).avgSeconds).toBe(statsLimits.secondsPerView);
});

test("paths past a day's cap count as views but are not stored", async ({ cms }) => {
  const noon = '2027-05-01T12:00Z';
  await Promise.all(Array.from({ length: statsLimits.pathsPerDay + 5 }, (_, index) => visitAt(cms, noon, `/${index}`)));
  await visitAt(cms, noon, '/7');
  const { totals, topPages } = await statsAt(cms, noon);
  expect(await rowsOf(cms, 'statPages')).toHaveLength(statsLimits.pathsPerDay);
  expect([totals.pageViews, topPages.length, topPages[0]]).toEqual([506, 10, { path: '/7', views: 2 }]);
});

test("a page can lead the range without being in any day's top ten", async ({ cms }) => {
  for (const day of [1, 2, 3]) {
    const popular = Array.from({ length: 20 }, (_, index) => `/day${day}/${index % 10}`);
    await Promise.all([...popular, '/steady'].map((path) => visitAt(cms, `2027-05-0${day}T12:00Z`, path)));
  }
  const { days, topPages } = await statsAt(cms, '2027-05-03T12:00Z');
  expect(days.flatMap((day) => day.topPages).map(({ views }) => views)).toEqual(Array(30).fill(2));
  expect(topPages[0]).toEqual({ path: '/steady', views: 3 });
});

test("a day ends at the project's midnight, and takes its salt and hashes along with no visit needed", async ({
  cms,
}) => {
  // Rome's clocks go forward on 28 March.
  for (const instant of ['2027-03-27T22:59Z', '2027-03-27T23:00Z', '2027-03-28T21:59Z', '2027-03-28T22:00Z'])
    await visitAt(cms, instant);
  expect(new Set((await rowsOf(cms, 'statVisitors')).map(({ hash }) => hash)).size).toBe(3);

  for (const [now, left] of [
    ['2027-03-29T21:59Z', 1],
    ['2027-03-29T22:00Z', 0],
  ] as const) {
    await discardEndedDays(cms.db, new Date(now));
    for (const table of ['statSalts', 'statVisitors']) expect(await rowsOf(cms, table)).toHaveLength(left);
  }
  const { days } = await statsAt(cms, '2027-03-29T12:00Z');
  expect(days.slice(-3).map(({ date, pageViews, visitors }) => [date, pageViews, visitors])).toEqual([
    ['2027-03-27', 1, 1],
    ['2027-03-28', 2, 1],
    ['2027-03-29', 1, 1],
  ]);
});

test('in any time zone, a range is consecutive dates that end with the local today', () => {
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const holds = fc.property(zones, instants, fc.constantFrom(7, 30, 90), (timeZone, now, count) => {
    const dates = lastDays(timeZone, count, now);
    const [day, month, year] = now.toLocaleDateString('en-GB', { timeZone }).split('/').map(Number);
    const expected = dates.map((_, index) => new Date(Date.UTC(year, month - 1, day - count + 1 + index)));
    expect(dates).toHaveLength(count);
    expect(dates).toEqual(expected.map((date) => date.toISOString().slice(0, 10)));
  });
  fc.assert(holds, { seed: 11, numRuns: 200 });
});
