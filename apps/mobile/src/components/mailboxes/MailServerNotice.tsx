import type { MailServerState } from '@cms/contract/mailboxes';
import { Banner } from '@/components/Banner';

const notices = {
  none: {
    title: 'Mailboxes receive nothing yet',
    message: 'What you set up here is saved, and starts working when your provider connects a mail server.',
  },
  delayed: {
    title: 'The mail server is not answering',
    message: 'Your changes are saved and take effect when it is back. If this lasts, tell your provider.',
  },
};

export function MailServerNotice({ state }: { state: MailServerState }) {
  return state === 'connected' ? null : <Banner icon="mail-unread-outline" {...notices[state]} />;
}
