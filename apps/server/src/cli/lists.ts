import { licenceExpired } from '../projects/member.ts';
import type { Services } from '../services.ts';
import { seatsUsed } from '../users/store.ts';

function table(head: string[], rows: string[][]): string {
  const all = [head, ...rows];
  const widths = head.map((_, column) => Math.max(...all.map((row) => row[column]?.length ?? 0)));
  const line = (row: string[]) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  ');
  return all.map((row) => line(row).trimEnd()).join('\n');
}

/** The licence that ends first comes first. */
export async function listProjects({ db }: Services): Promise<string> {
  const projects = await db.read.selectFrom('projects').selectAll().orderBy('licenceExpires').orderBy('key').execute();
  if (projects.length === 0) return 'There is no project yet. Create one with cms project apply FILE.';
  const rows = projects.map(async (project) => [
    project.key,
    project.licenceExpires + (licenceExpired(project) ? ' (expired)' : ''),
    `${await seatsUsed(db.read, project.id)} of ${project.seats}`,
    project.name,
  ]);
  return table(['Key', 'Licence ends', 'Seats', 'Name'], await Promise.all(rows));
}

export async function listStaff({ db }: Services): Promise<string> {
  const staff = await db.read
    .selectFrom('users')
    .select(['email', 'status', 'name'])
    .where('role', '=', 'staff')
    .orderBy('email')
    .execute();
  if (staff.length === 0) return 'There is no staff account yet. Create one with cms staff add EMAIL NAME.';
  return table(
    ['E-mail', 'Status', 'Name'],
    staff.map(({ email, status, name }) => [email, status, name]),
  );
}
