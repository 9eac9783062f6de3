import { listOf, type Queries } from '../db/db.ts';
import { invalid, notFound, Refusal } from '../http/refusal.ts';
import type { Account } from '../projects/caller.ts';
import { actAsProvider, type Member } from '../projects/member.ts';
import { currentFiles } from './stored.ts';

const supportSections = (queries: Queries) => queries.selectFrom('sections').where('type', '=', 'support');

/** Lets the ticket's owner and the provider's staff see the sender's uploads. */
export async function attachFiles(
  trx: Queries,
  message: { projectId: string; senderId: string; ticketOwnerId: string; fileIds: string[] },
): Promise<void> {
  const { projectId, senderId, ticketOwnerId } = message;
  const fileIds = [...new Set(message.fileIds)];
  if (fileIds.length === 0) return;
  const own = await trx
    .selectFrom('files')
    .select('id')
    .where('id', 'in', listOf(trx, fileIds))
    .where('projectId', '=', projectId)
    .where('uploadedBy', '=', senderId)
    .where('deletedAt', 'is', null)
    .where('sectionId', 'in', supportSections(trx).select('id'))
    .execute();
  if (own.length < fileIds.length) throw invalid({ attachmentIds: 'Attach only files that you uploaded for support' });
  await trx
    .insertInto('fileAttachments')
    .values(fileIds.map((fileId) => ({ fileId, ticketOwnerId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Until it is sent, an upload for support is its uploader's to take back. */
export async function isUnsentAttachment(queries: Queries, userId: string, fileId: string): Promise<boolean> {
  const unsent = await queries
    .selectFrom('files')
    .select('id')
    .where('id', '=', fileId)
    .where('uploadedBy', '=', userId)
    .where('sectionId', 'in', supportSections(queries).select('id'))
    .where('id', 'not in', queries.selectFrom('fileAttachments').select('fileId').where('fileId', '=', fileId))
    .executeTakeFirst();
  return unsent !== undefined;
}

/** Checks no rights: for the ids in messages that the caller may read. */
export async function attachmentFacts(queries: Queries, ids: string[]) {
  const rows = await currentFiles(queries)
    .select(['id', 'name', 'mime', 'sizeBytes', 'width', 'height', 'thumbhash'])
    .where('id', 'in', listOf(queries, ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** Staff belong to no project. For one attachment they stand in as a member who may read support and nothing else. */
async function asSupportReader(queries: Queries, { user }: Account, projectId: string): Promise<Member> {
  const { project, sections } = await actAsProvider(queries, projectId);
  const support = sections.filter(({ type }) => type === 'support').map((section) => ({ ...section, enabled: true }));
  return { user, project, sections: support, permissions: Object.fromEntries(support.map(({ id }) => [id, 'read'])) };
}

export async function uploaderFor(queries: Queries, account: Account, sectionId = ''): Promise<Member> {
  if (account.member) return account.member;
  const section = await supportSections(queries).select('projectId').where('id', '=', sectionId).executeTakeFirst();
  if (!section) throw new Refusal(403, 'no_access', 'Provider staff can upload only attachments for support');
  return asSupportReader(queries, account, section.projectId);
}

export async function viewerOf(queries: Queries, account: Account, fileId: string): Promise<Member> {
  if (account.member) return account.member;
  const file = await queries
    .selectFrom('files')
    .select('projectId')
    .where('id', '=', fileId)
    .where('sectionId', 'in', supportSections(queries).select('id'))
    .where((eb) =>
      eb.or([
        eb('uploadedBy', '=', account.user.id),
        eb.exists(eb.selectFrom('fileAttachments').select('fileId').where('fileId', '=', fileId)),
      ]),
    )
    .executeTakeFirst();
  if (!file) throw notFound('file');
  return asSupportReader(queries, account, file.projectId);
}
