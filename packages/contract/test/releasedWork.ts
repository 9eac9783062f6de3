/**
 * Unsent work as version 1 of the `work` database holds it on users' devices. Never edit these rows: a release that
 * stores another shape adds its own beside them, and still opens these.
 */

const EDITED_AT = '2027-01-06T09:00:00.000Z';

export const QUEUED = {
  photo: '0a000000-0000-4000-8000-000000000001',
  pdf: '0a000000-0000-4000-8000-000000000002',
  refused: '0a000000-0000-4000-8000-000000000003',
};

/** `saved` is a published item called "Menu", as the server holds it. */
export function releasedDrafts(saved: { id: string; sectionId: string; values: object }) {
  const { id: recordId, sectionId, values } = saved;
  const base = { version: 1, values };
  const edits = { title: 'Winter menu', body: '<p>Żurek &amp; <strong>stew</strong></p>' };
  const sent = {
    request: { kind: 'update', version: 1, values: { title: 'Winter menu' }, replaces: null },
    saveId: 'a-save-with-no-answer',
    edits: { title: 'Winter menu' },
  };
  const row = { sectionId, recordId, editedAt: EDITED_AT };
  return [
    { ...row, key: `${recordId}/one`, setAside: false, state: { base, edits, pending: null, sent } },
    {
      ...row,
      key: `${recordId}/two`,
      setAside: true,
      state: {
        base,
        edits: { title: 'Summer menu' },
        pending: { saveId: 'kept-on-the-server', changes: { title: 'Summer' } },
        sent: null,
      },
    },
  ];
}

export function releasedUploads(sectionId: string) {
  const addedAt = Date.parse(EDITED_AT);
  const { photo, pdf, refused } = QUEUED;
  return [
    {
      id: photo,
      name: 'Città.jpg',
      kind: 'photo',
      sectionId,
      addedAt,
      copy: `${photo}-small.jpg`,
      stage: 'ready',
      shrinkTries: 1,
      tried: true,
    },
    { id: pdf, name: 'Menù.pdf', kind: 'pdf', addedAt: addedAt + 1, copy: `${pdf}.pdf`, stage: 'ready' },
    {
      id: refused,
      name: 'Scan.pdf',
      kind: 'pdf',
      addedAt: addedAt + 2,
      copy: `${refused}.pdf`,
      stage: 'refused',
      reason: 'This PDF is damaged',
    },
  ];
}

/** Since 0.2.0, the `preferences` table holds unsent tickets and replies, by key. */
export const RELEASED_MESSAGES = {
  'support:ticket': {
    messageDraft: {
      id: '0a000000-0000-4000-8000-000000000004',
      subject: 'The map',
      text: 'Già sparita',
      attachmentIds: [],
    },
  },
};
