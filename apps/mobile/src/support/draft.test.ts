import { expect, test } from 'vitest';
import { afterSending, blankDraft, withText } from './draft';

const draft = { id: 'one', subject: 'Map', text: 'It is gone\n', attachmentIds: ['a'] };

test('A draft is emptied by the sending of its own words, and by no other', () => {
  expect(afterSending(draft, { ...draft, text: 'It is gone' }, 'two')).toEqual(blankDraft('two'));
  expect(afterSending(draft, { ...draft, text: 'It is' }, 'two')).toEqual({ ...draft, id: 'two' });
  expect(afterSending(draft, { ...draft, attachmentIds: [] }, 'two')).toEqual({ ...draft, id: 'two' });
  expect(afterSending(draft, { ...draft, id: 'earlier' }, 'two')).toBe(draft);
});

test('Added text goes under what was typed, once', () => {
  expect(withText(blankDraft('one'), 'Added').text).toBe('Added');
  expect(withText(withText(draft, 'Added'), 'Added').text).toBe('It is gone\n\nAdded');
});
