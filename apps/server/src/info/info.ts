import type { Company, Info, LegalText } from '@cms/contract/info';
import { logActivity } from '../activity/log.ts';
import type { Db, Queries } from '../db/db.ts';
import { licenceExpired, requireSectionOfType, type Member } from '../projects/member.ts';
import { seatsUsed, usersOf } from '../users/store.ts';

export async function readInfo(queries: Queries, member: Member): Promise<Info> {
  requireSectionOfType(member, 'info', 'read');
  const { project } = member;
  const details = await queries
    .selectFrom('projectDetails')
    .select(['company', 'legalTexts'])
    .where('projectId', '=', project.id)
    .executeTakeFirstOrThrow();
  return {
    company: JSON.parse(details.company) as Company,
    legalTexts: JSON.parse(details.legalTexts) as LegalText[],
    licence: {
      plan: project.licencePlan,
      expires: project.licenceExpires,
      expired: licenceExpired(project),
      seats: project.seats,
      seatsUsed: await seatsUsed(queries, project.id),
      providerContact: project.providerContact,
    },
    people: await usersOf(queries, project.id)
      .select(['id', 'name'])
      .where('status', '!=', 'invited')
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  };
}

/** Fields that are left out keep their value. */
export function changeCompany(db: Db, admin: Member, change: Company): Promise<Info> {
  const section = requireSectionOfType(admin, 'info', 'edit');
  return db.write(async (trx) => {
    const info = await readInfo(trx, admin);
    const company = { ...info.company, ...change };
    await trx
      .updateTable('projectDetails')
      .set({ company: JSON.stringify(company) })
      .where('projectId', '=', admin.project.id)
      .execute();
    await logActivity(trx, admin, 'update', { sectionId: section.id, subject: 'Company data' });
    return { ...info, company };
  });
}
