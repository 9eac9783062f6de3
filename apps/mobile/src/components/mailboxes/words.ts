import { limits } from '@cms/contract/limits';
import { keepsCopy, type Forward, type Mailbox } from '@cms/contract/mailboxes';
import { formatCount, formatNumber } from '@/lib/format';

export const passwordInput = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'new-password',
  hint: `Use ${limits.passwordCharacters.min} characters or more, with a letter and a digit.`,
} as const;

export const addressInput = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

const NEARLY_FULL = 0.9;

export function quotaUse({ usedMb, quotaMb }: Pick<Mailbox, 'usedMb' | 'quotaMb'>) {
  const share = usedMb / quotaMb;
  const figures = `${formatNumber(usedMb)} of ${formatNumber(quotaMb)} MB`;
  if (share >= 1) return { share, tone: 'danger', words: `Full: ${figures}` } as const;
  if (share >= NEARLY_FULL) return { share, tone: 'warning', words: `Nearly full: ${figures}` } as const;
  return { share, tone: 'accent', words: `${figures} used` } as const;
}

export function mailboxSummary(mailbox: Mailbox): string {
  const { length } = mailbox.forwards;
  const parts = [
    mailbox.status === 'suspended' && 'Suspended',
    quotaUse(mailbox).words,
    length > 0 && formatCount(length, 'forward'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function copyNote(forwards: Forward[]): string {
  if (!keepsCopy(forwards)) return 'New mail is passed on, and no copy stays in this mailbox.';
  return forwards.every(({ keepCopy }) => keepCopy)
    ? 'A copy of each message stays in this mailbox.'
    : 'A copy of each message stays in this mailbox for as long as any forward keeps one.';
}
