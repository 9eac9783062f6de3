import { randomUUID } from 'node:crypto';
import { apiClient } from '../client.ts';
import { pdf, photo, quarters } from '../fileFixtures.ts';
import { submitSignIn } from '../signIn.ts';
import { PASSWORD, signIn } from './fixture.ts';

const PHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_0 like Mac OS X) AppleWebKit/605.1.15 Version/17.0 Safari/604.1';
export const LATER = '2098-06-01T08:00:00.000Z';

/** A client whose calls give the answer's body, and fail when they are refused. */
export function insisting(url: string, token?: string) {
  const calls = Object.entries(apiClient(url, token ? () => token : undefined)).map(([name, call]) => [
    name,
    async (...args) => {
      const answer = await call(...args);
      if (answer.status >= 400) throw new Error(`${name} ${args[0]}: ${JSON.stringify(answer.body)}`);
      return answer.body;
    },
  ]);
  return Object.fromEntries(calls);
}

export const pathOf = (link: string) => link.replace(/^https?:\/\/[^/]+/, '');

/** Accepts the invitation whose link stands in `text`, and signs in. */
export async function acceptInvitation(url: string, email: string, text: string) {
  const link = pathOf(/http\S+token=\S+/.exec(text)![0]);
  await insisting(url).post(link, new URLSearchParams({ password: PASSWORD, repeat: PASSWORD }));
  const { access_token, refresh_token } = await signIn(url, email);
  return { email, access_token, refresh_token };
}

/** Leaves a member, a disabled one, an open invitation, a wrong password and a sign-in that is half done. */
export async function addPeople(url: string, admin, sections) {
  const invite = (name, email, level) => admin.post('/users', { name, email, role: 'member', level });
  const luc = await invite('Łucja Wąs', 'lucja@nunez.example', 'edit');
  const editor = await acceptInvitation(url, luc.email, luc.link);
  await admin.put('/permissions', { userId: luc.id, sectionId: sections.orders, level: 'read' });
  await admin.put(`/users/${(await invite('Gone Away', 'gone@nunez.example', 'read')).id}`, { status: 'disabled' });
  const invited = await invite('Not Yet', 'later@nunez.example', 'read');
  await submitSignIn(url, { email: luc.email, password: PASSWORD });
  await submitSignIn(url, { email: 'nobody@nunez.example', password: PASSWORD });
  return { editor, invitation: pathOf(invited.link) };
}

export async function addFiles(admin, sections) {
  const tiny = { width: 64, height: 48 };
  const files = {
    cover: await admin.upload(await photo(tiny), 'Città 🌅.jpg'),
    logo: await admin.upload(await quarters(tiny).png().toBuffer(), 'logo.png'),
    menu: await admin.upload(await pdf('Menu'), 'Menú.pdf'),
    binned: await admin.upload(await photo({ width: 20, height: 20 }), 'old.jpg'),
    private: await admin.upload(await photo({ width: 30, height: 20 }), 'cake.jpg', `?section=${sections.orders}`),
  };
  await admin.put(`/files/${files.cover.id}`, { alt: 'Loaves at dawn', focalPoint: { x: 0.25, y: 0.75 } });
  await admin.put(`/files/${files.cover.id}/crop`, { rotate: 90, area: { x: 0, y: 0, width: 1, height: 0.5 } });
  const newMenu = new FormData();
  newMenu.append('file', new Blob([await pdf('New menu')]), 'Menú.pdf');
  await admin.put(`/files/${files.menu.id}/content`, newMenu);
  await admin.delete(`/files/${files.binned.id}`);
  return Object.fromEntries(Object.entries(files).map(([name, { id }]) => [name, id]));
}

/** Leaves items in every state, with history, an old slug, pending changes, a preview and a trash. */
export async function addRecords({ admin, editor }, sections, files) {
  const ids: string[] = [];
  async function create(key: string, values: object) {
    ids.push(randomUUID());
    return (await admin.post(`/records/${ids.at(-1)}`, { sectionId: sections[key], values })).id;
  }
  const product = (title, price, rest) => create('products', { title, price, state: 'published', ...rest });
  const bread = await product('Pan de pueblo', 2.5, { coverFileId: files.cover, allergens: files.menu });
  const cake = await product('Crème brûlée', -0.125, { coverFileId: files.logo });
  await admin.put(`/sections/${sections.products}/order`, { ids: [cake, bread] });

  const body = `<h2>B&amp;B</h2><p><strong>Żurek</strong>, <a data-file-id="${files.menu}">the menu</a> and 寿司</p>
    <figure><img data-file-id="${files.cover}" alt=""><figcaption>At dawn</figcaption></figure>
    <ol start="3"><li>One<ul><li>Two</li></ul></li></ol><table><tr><th colspan="2">Prices<tr><td>Loaf<td>2 €</table>`;
  const news = await create('news', { title: 'We open', body, state: 'published', product: bread });
  await editor.put(`/records/${news}`, { version: 1, values: { title: 'We are open', slug: 'open' }, saveId: 'first' });
  await editor.put(`/records/${news}/pending`, { values: { title: 'Open late', coverFileId: files.logo } });
  const preview = await editor.post('/previews', { sectionId: sections.news, values: { title: 'Soon', body } });
  await create('news', { title: 'A draft' });
  await create('news', { title: 'Last winter', state: 'archived' });
  await create('news', { title: 'Our centenary', state: 'published', publishAt: LATER });

  const order = { name: 'Müller', due: '2027-03-01', status: 'baked', paid: true, photo: files.private };
  const sheet = await admin.post(`/records/${await create('orders', order)}/sheet`);
  await create('orders', { name: 'Álvarez', due: '2027-02-14', status: 'new', paid: false });
  await admin.delete(`/records/${await create('orders', { name: 'Cancelled' })}`);
  return { ids, news, sheet: sheet.id, previewToken: /[\w-]{30,}/.exec(preview.url)![0] };
}

export async function addMailboxes(admin) {
  const add = (localPart) => admin.post('/mailboxes', { localPart, password: PASSWORD, quotaMb: 750 });
  await admin.post(`/mailboxes/${(await add('info')).id}/forwards`, { target: 'zoe@example.com', keepCopy: false });
  await admin.put(`/mailboxes/${(await add('old')).id}/status`, { status: 'suspended' });
}

/** Leaves an answered ticket with a screenshot, a closed one, a read and an unread announcement, and a device. */
export async function addSupport({ editor, staff }, sections) {
  await editor.post('/devices', { pushToken: randomUUID(), platform: 'android' });
  const shot = await editor.upload(await photo({ width: 24, height: 40 }), 'shot.jpg', `?section=${sections.support}`);
  const ticket = await editor.post('/tickets', { subject: 'The map is gone', text: '¿Why?', attachmentIds: [shot.id] });
  await staff.put(`/tickets/${ticket.id}/read`);
  await staff.post(`/tickets/${ticket.id}/messages`, { text: 'It is\nback' });
  const closed = await editor.post('/tickets', { subject: 'Never mind', text: 'Found it' });
  await editor.put(`/tickets/${closed.id}`, { status: 'closed' });

  const announce = (title) => staff.post('/announcements', { title, body: 'On Sunday, from 3:00' });
  await editor.put(`/announcements/${(await announce('Maintenance')).id}/read`);
  await announce('A new version');
  return { tickets: [ticket.id, closed.id], screenshot: shot.id };
}

export async function addChat({ admin, editor }) {
  await admin.put('/consent', { aiConsent: 'refused' });
  await editor.put('/consent', { aiConsent: 'granted' });
  for (const text of ['How do I take a cake order?', 'Zyzzyva?']) await editor.post('/assistant/messages', { text });
}

export async function addVisits(url: string) {
  for (const visit of [{ path: '/' }, { path: '/news/open' }, { path: '/news/open', seconds: 42 }])
    await insisting(url).post('/public/bakery/visits', visit, { 'user-agent': PHONE });
}
