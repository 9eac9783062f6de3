import { randomUUID } from 'node:crypto';
import type { Company } from '@cms/contract/info';
import type { Queries } from '../db/db.ts';
import { Refusal } from '../http/refusal.ts';
import { noteSectionsChange } from '../projects/sections.ts';
import type { Settings } from '../settings.ts';
import { createInvitation } from '../users/invitations.ts';
import { issuePasswordLink } from '../users/passwordLinks.ts';
import { seatsUsed, usersOf } from '../users/store.ts';
import { applySections, type Switches } from './applySections.ts';
import { faultAt } from './faults.ts';
import { createMissingItems } from './fixedItems.ts';
import type { ProjectFile } from './projectSchema.ts';

const differs = (stored: object, wanted: object) =>
  Object.entries(wanted).some(([key, value]) => Reflect.get(stored, key) !== value);

async function storeProject(trx: Queries, file: ProjectFile, report: string[]): Promise<string> {
  const { key, name, domain, siteUrl = null, timeZone, providerContact, licence } = file;
  const holder = await trx.selectFrom('projects').select('key').where('domain', '=', domain).executeTakeFirst();
  if (holder && holder.key !== key) throw faultAt(['domain'], `This domain belongs to the project "${holder.key}"`);

  const terms = { licencePlan: licence.plan, licenceExpires: licence.expires, seats: licence.seats };
  const row = { key, name, domain, siteUrl, timeZone, providerContact, ...terms };
  const stored = await trx.selectFrom('projects').selectAll().where('key', '=', key).executeTakeFirst();
  if (!stored) {
    const id = randomUUID();
    await trx
      .insertInto('projects')
      .values({ id, ...row })
      .execute();
    await trx.insertInto('projectDetails').values({ projectId: id }).execute();
    report.push(`Created the project "${key}".`);
    return id;
  }
  if (differs(stored, row)) {
    await trx.updateTable('projects').set(row).where('id', '=', stored.id).execute();
    // Feeds show the name and the site's address.
    await noteSectionsChange(trx, stored.id);
    report.push("Updated the project's name, addresses or licence.");
  }
  return stored.id;
}

/** The file's value replaces one that came from the file, never one that an administrator typed. */
function mergeCompany(stored: Company, lastApplied: Company, wanted: Company): Company {
  const keys = Object.keys({ ...lastApplied, ...wanted }) as (keyof Company)[];
  const untouched = keys.filter((key) => stored[key] === lastApplied[key]);
  return { ...stored, ...Object.fromEntries(untouched.map((key) => [key, wanted[key]])) };
}

async function storeDetails(trx: Queries, projectId: string, file: ProjectFile, lastCompany: Company) {
  const stored = await trx
    .selectFrom('projectDetails')
    .selectAll()
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  const row = {
    company: JSON.stringify(mergeCompany(JSON.parse(stored.company) as Company, lastCompany, file.company)),
    legalTexts: JSON.stringify(file.legalTexts),
    manual: file.manual,
    webhookUrl: file.webhook?.url ?? null,
    webhookSecret: file.webhook?.secret ?? null,
  };
  if (!differs(stored, row)) return [];
  await trx.updateTable('projectDetails').set(row).where('projectId', '=', projectId).execute();
  return ['Saved the company data, legal texts, manual and webhook.'];
}

/** Only while the project has no active administrator: after that, its users are the client's business. */
async function inviteAdministrator(trx: Queries, settings: Settings, projectId: string, file: ProjectFile) {
  const admins = await usersOf(trx, projectId).select(['id', 'email', 'status']).where('role', '=', 'admin').execute();
  if (admins.some(({ status }) => status === 'active')) return [];
  if (!file.administrator) return ['Nobody can sign in yet: add an administrator to the file.'];

  const { email } = file.administrator;
  const invited = admins.filter(({ status }) => status === 'invited');
  // An address that the file no longer names was probably mistyped, and its link must not stay open.
  for (const { id } of invited.filter((admin) => admin.email !== email))
    await trx.updateTable('users').set({ status: 'disabled' }).where('id', '=', id).execute();
  const known = admins.find((admin) => admin.email === email);
  if (known) await trx.updateTable('users').set({ status: 'invited' }).where('id', '=', known.id).execute();
  try {
    const { link, expiresAt } = await (known
      ? issuePasswordLink(trx, settings, known.id)
      : createInvitation(trx, settings, { ...file.administrator, projectId, role: 'admin' }));
    const replaces = known ? ', and replaces the earlier one' : '';
    return [`Send this invitation to ${email}. It works once, until ${expiresAt.slice(0, 10)}${replaces}:`, link];
  } catch (error) {
    throw error instanceof Refusal ? faultAt(['administrator', 'email'], error.message) : error;
  }
}

/** Makes the project what the file says, without destroying anything that its users have stored or chosen. */
export async function applyProject(trx: Queries, settings: Settings, file: ProjectFile) {
  const report: string[] = [];
  const projectId = await storeProject(trx, file, report);
  const last = await trx
    .selectFrom('appliedDefaults')
    .selectAll()
    .where('projectId', '=', projectId)
    .executeTakeFirst();

  report.push(...(await storeDetails(trx, projectId, file, JSON.parse(last?.company ?? '{}') as Company)));
  const lastSwitches: Switches = new Map(JSON.parse(last?.switches ?? '[]') as [string, boolean][]);
  const switches = await applySections(trx, projectId, file.sections, lastSwitches, report);
  report.push(...(await createMissingItems(trx, projectId, file.sections)));

  const defaults = { company: JSON.stringify(file.company), switches: JSON.stringify([...switches]) };
  await trx
    .insertInto('appliedDefaults')
    .values({ projectId, ...defaults })
    .onConflict((conflict) => conflict.column('projectId').doUpdateSet(defaults))
    .execute();

  if (report.length === 0) report.push(`The project "${file.key}" is already as the file says.`);
  const used = await seatsUsed(trx, projectId);
  if (used > file.licence.seats) report.push(`${used} users hold ${file.licence.seats} seats. Nobody was deactivated.`);
  report.push(...(await inviteAdministrator(trx, settings, projectId, file)));
  return { projectId, report };
}
