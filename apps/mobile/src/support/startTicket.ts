import { router } from 'expo-router';
import { draftKeys, withText } from './draft';
import { changeDraft, loadDraft } from './drafts';

/** Opens New ticket with these words in it. A ticket that is half written keeps its own, and gets these under them. */
export async function startTicket({ subject, text }: { subject: string; text: string }): Promise<void> {
  await loadDraft(draftKeys.ticket);
  changeDraft(draftKeys.ticket, (draft) => withText({ ...draft, subject: draft.subject.trim() || subject }, text));
  router.push('/tickets/new');
}
