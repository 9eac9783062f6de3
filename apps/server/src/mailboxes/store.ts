import type { Forward } from '@cms/contract/mailboxes';
import type { Queries } from '../db/db.ts';
import { notFound } from '../http/refusal.ts';

/** The mailboxes of every project, by domain and name. */
export const selectMailboxes = (queries: Queries) =>
  queries
    .selectFrom('mailboxes')
    .innerJoin('projects', 'projects.id', 'mailboxes.projectId')
    .selectAll('mailboxes')
    .select('projects.domain')
    .orderBy('domain')
    .orderBy('localPart');

export async function loadMailboxes(query: ReturnType<typeof selectMailboxes>) {
  return (await query.execute()).map((row) => ({
    ...row,
    address: `${row.localPart}@${row.domain}`,
    forwards: JSON.parse(row.forwards) as Forward[],
  }));
}
export type StoredMailbox = Awaited<ReturnType<typeof loadMailboxes>>[number];

export async function requireMailbox(queries: Queries, projectId: string, id: string): Promise<StoredMailbox> {
  const [mailbox] = await loadMailboxes(
    selectMailboxes(queries).where('projectId', '=', projectId).where('mailboxes.id', '=', id),
  );
  if (!mailbox) throw notFound('mailbox');
  return mailbox;
}
