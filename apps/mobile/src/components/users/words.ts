import type { User } from '@cms/contract/manifest';
import type { Level } from '@cms/contract/sections';

export const roleNames: Record<User['role'], string> = {
  admin: 'Administrator',
  member: 'Member',
  staff: 'Provider staff',
};

export const statusNames: Record<User['status'], string> = {
  active: 'Active',
  invited: 'Invited',
  disabled: 'Deactivated',
};

/** The first letters of the first and the last word, in any script. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

export const roleOptions = (['member', 'admin'] as const).map((value) => ({ value, label: roleNames[value] }));

export const roleMeanings = {
  member: 'A member sees only the sections that you choose.',
  admin: 'An administrator edits every section, and manages users and mailboxes.',
};

const levelNames = { none: 'None', read: 'Read', edit: 'Edit' };

export const levelOptions = (levels: Level[]) => levels.map((value) => ({ value, label: levelNames[value] }));
