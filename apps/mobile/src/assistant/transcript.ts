import type { ChatMessage } from '@cms/contract/assistant';
import { supportLimits } from '@cms/contract/support';

/** Leaves room for the user's own words. */
const TRANSCRIPT_CHARACTERS = supportLimits.textCharacters - 2000;

function shortened(text: string, max: number): string {
  const characters = [...text];
  return characters.length <= max ? text : `${characters.slice(0, max - 1).join('')}…`;
}

function lineOf({ role, text, sources }: ChatMessage): string {
  if (role === 'user') return `Me: ${text}`;
  return sources.length > 0 ? `Assistant, from “${sources.join('” and “')}”: ${text}` : `Assistant: ${text}`;
}

/** A ticket about the last question, with as many of the newest exchanges as fit. */
export function ticketFrom(messages: ChatMessage[]): { subject: string; text: string } {
  const starts = messages.flatMap(({ role }, index) => (role === 'user' ? [index] : []));
  const transcripts = starts.map((start) => messages.slice(start).map(lineOf).join('\n\n'));
  const text = transcripts.find(({ length }) => length <= TRANSCRIPT_CHARACTERS) ?? transcripts.at(-1) ?? '';
  const question = messages[starts.at(-1) ?? 0]?.text ?? '';
  return {
    subject: shortened(question.replace(/\s+/g, ' '), supportLimits.subjectCharacters),
    text: shortened(text, TRANSCRIPT_CHARACTERS),
  };
}
