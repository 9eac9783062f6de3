import type { Mailbox } from '@cms/contract/mailboxes';

/** Whether mail sent to `from` would come to `to`, through any chain of these mailboxes' forwards. */
export function mailReaches(mailboxes: Pick<Mailbox, 'address' | 'forwards'>[], from: string, to: string): boolean {
  const forwardsOf = new Map(mailboxes.map(({ address, forwards }) => [address, forwards]));
  // A set's loop also visits what is added while it runs.
  const reached = new Set([from]);
  for (const address of reached) for (const { target } of forwardsOf.get(address) ?? []) reached.add(target);
  return reached.has(to);
}
