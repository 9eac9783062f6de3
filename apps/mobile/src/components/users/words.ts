import type { User } from '@cms/contract/manifest';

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
