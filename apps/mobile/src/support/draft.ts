/** A ticket, a reply or an announcement that is being written. A reply has no subject. */
export interface MessageDraft {
  /** The id that it will have on the server, so that sending it twice makes one. */
  id: string;
  subject: string;
  text: string;
  attachmentIds: string[];
}

export const draftKeys = {
  ticket: 'support:ticket',
  announcement: 'support:announcement',
  reply: (ticketId: string) => `support:reply:${ticketId}`,
};

export const blankDraft = (id: string): MessageDraft => ({ id, subject: '', text: '', attachmentIds: [] });

const words = ({ subject, text, attachmentIds }: MessageDraft) => [subject.trim(), text.trim(), ...attachmentIds];

export const sameWords = (one: MessageDraft, other: MessageDraft) =>
  JSON.stringify(words(one)) === JSON.stringify(words(other));

export const isBlank = (draft: MessageDraft) => words(draft).every((word) => word === '');

/** Puts text under what is already written, unless it is there. */
export function withText(draft: MessageDraft, text: string): MessageDraft {
  if (draft.text.includes(text)) return draft;
  return { ...draft, text: [draft.text.trimEnd(), text].filter(Boolean).join('\n\n') };
}

/** What is left of a draft once the server has `sent`: nothing, or what was changed since, under an id that is free. */
export function afterSending(draft: MessageDraft, sent: MessageDraft, freeId: string): MessageDraft {
  if (draft.id !== sent.id) return draft;
  return sameWords(draft, sent) ? blankDraft(freeId) : { ...draft, id: freeId };
}
