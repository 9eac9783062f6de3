const under = (prefix: string, ends: string[]) => ends.map((end) => prefix + end);

/** Every read whose answer a later release must repeat, by who asks. */
export function questionsAbout({ sections, files, records, users, support }): Record<string, string[]> {
  const lists = ['news', 'products', 'texts', 'orders'].map((key) => `/sections/${sections[key]}`);
  const [news, , , orders] = lists;
  const tickets = ['/tickets', ...under('/tickets/', support.tickets), `/files/${support.screenshot}`];
  return {
    admin: [
      ...under('/', ['manifest', 'info', 'activity', 'sections', 'users', 'permissions', 'mailboxes', 'stats?days=7']),
      ...users.map(({ id }) => `/users/${id}`),
      ...lists.flatMap((list) => under(list, ['/records?brief=true', '/trash'])),
      ...under(`${news}/records?brief=true&`, ['q=zurek', 'q=寿司', 'filter=state:scheduled']),
      ...under(`${orders}/records?`, ['q=mull', 'sort=name', 'filter=paid:true', 'filter=due:2027-02-01..2027-02-28']),
      ...records.ids.flatMap((id) => under(`/records/${id}`, ['', '/revisions'])),
      ...under('/files', ['', '?trash=true', '?q=loaves', '?filter=documents']),
      ...[...Object.values(files), records.sheet].flatMap((id) =>
        under(`/files/${id}`, ['?trash=true', '?trash=true&version=1', '/versions', '/usage']),
      ),
    ],
    editor: [
      '/manifest',
      '/users',
      `/records/${records.news}/pending`,
      `/files/${files.private}/info`,
      ...tickets,
      '/announcements',
      '/assistant/messages',
    ],
    staff: ['/manifest', ...tickets],
    visitor: [
      ...under('/public/bakery/', ['news', 'news/open', 'news/we-open', 'news/a-draft', 'products', 'texts', 'orders']),
      ...under('/public/bakery/media/', [files.cover, files.menu, files.private]),
      `/public/bakery/preview/${records.previewToken}`,
    ],
  };
}
