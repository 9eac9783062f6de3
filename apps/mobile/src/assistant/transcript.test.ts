import { exchange, NOT_IN_MANUAL, unsourced } from '@cms/contract/assistant';
import { newTicketSchema } from '@cms/contract/support';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ticketFrom } from './transcript';

test('A ticket is named after the last question and holds the conversation with its sources', () => {
  const messages = [
    ...exchange('1', 'Crop?', { ...unsourced('Tap Crop.'), sources: ['Cropping'] }),
    ...exchange('2', 'And a\nlogo?', unsourced(NOT_IN_MANUAL)),
  ];
  expect(ticketFrom(messages)).toEqual({
    subject: 'And a logo?',
    text: `Me: Crop?\n\nAssistant, from “Cropping”: Tap Crop.\n\nMe: And a\nlogo?\n\nAssistant: ${NOT_IN_MANUAL}`,
  });
});

test('However long the conversation, the ticket can be sent and holds the last question', () => {
  const lengths = fc.tuple(fc.integer({ min: 1, max: 1990 }), fc.integer({ min: 1, max: 12_000 }));
  fc.assert(
    fc.property(fc.array(lengths, { minLength: 1 }), (pairs) => {
      const messages = pairs.flatMap(([asked, answered], id) =>
        exchange(`${id}`, `${id}${'😀'.repeat(asked)}`, unsourced('a'.repeat(answered))),
      );
      const ticket = ticketFrom(messages);
      expect(newTicketSchema.safeParse(ticket).success).toBe(true);
      expect(ticket.text).toContain(messages.at(-2).text);
    }),
    { seed: 1, numRuns: 50 },
  );
});
