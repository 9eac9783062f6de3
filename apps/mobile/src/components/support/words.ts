import type { User } from '@cms/contract/manifest';
import type { Ticket, TicketStatus } from '@cms/contract/support';

const STATUSES = { open: 'Open', awaiting_client: 'Waiting for you', answered: 'Answered', closed: 'Closed' };

export const statusLabel = (status: TicketStatus, staff: boolean) =>
  staff && status === 'awaiting_client' ? 'Awaiting client' : STATUSES[status];

/** Whose ticket it is, unless it is the viewer's own. */
export function originOf(ticket: Ticket, viewer: User | undefined): string | undefined {
  if (viewer?.role === 'staff') return `${ticket.projectName} · ${ticket.createdByName}`;
  return ticket.createdBy === viewer?.id ? undefined : ticket.createdByName;
}
