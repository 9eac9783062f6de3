import type { TicketStatus } from '@cms/contract/support';
import { Badge, type BadgeTone } from '@/components/Badge';
import { statusLabel } from '@/components/support/words';

const TONES: Record<TicketStatus, BadgeTone> = {
  open: 'accent',
  awaiting_client: 'warning',
  answered: 'success',
  closed: 'neutral',
};

export function TicketStatusBadge({ status, staff }: { status: TicketStatus; staff: boolean }) {
  return <Badge dot tone={TONES[status]} label={statusLabel(status, staff)} />;
}
