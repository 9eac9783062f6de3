import type { FileUsage } from '@cms/contract/files';
import { formatCount } from '@/lib/format';

const NAMED = 8;

/** What a change to the file's content will do, for the question before it. Undefined when nothing shows the file. */
export function liveChangeWarning({ items, total, hidden }: FileUsage): string | undefined {
  const live = items.filter((item) => item.live);
  if (live.length === 0) {
    return hidden > 0 ? `It also changes ${formatCount(hidden, 'item')} that you cannot open.` : undefined;
  }
  const lines = live.slice(0, NAMED).map(({ title, sectionLabel }) => `• ${title} (${sectionLabel})`);
  // Live items come first, so a page that holds nothing else may be followed by more of them.
  const maybeMore = live.length === items.length && total > items.length;
  if (live.length > NAMED) lines.push(`and ${maybeMore ? 'at least ' : ''}${live.length - NAMED} more`);
  return ['Visitors will see the change at once in:', ...lines].join('\n');
}
