import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { aManifest, aSection } from '@test/fixtures';
import { renderInApp, signIn } from '@test/render';
import { refusal, stubServer } from '@test/server';
import { NewTicketScreen } from '@/components/support/NewTicketScreen';
import { ThreadScreen } from '@/components/support/ThreadScreen';
import { endSession } from '@/session/end';
import { unsentWork } from '@/session/parts';
import { startTicket } from '@/support/startTicket';

jest.mock('@/push/notifier', () => ({ notifier: { dismiss: jest.fn() } }));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { push: jest.fn(), replace: jest.fn() },
  useIsFocused: () => true,
}));

const section = aSection({ key: 'support', type: 'support' });
const start = (project = {}) => signIn(aManifest({ sections: [section], project }));
const send = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
const message = { author: 'staff', authorName: 'Sam', attachments: [], attachmentIds: [], createdAt: '2027-01-05' };
const thread = {
  id: 't1',
  subject: 'The map is gone',
  status: 'answered',
  createdBy: 'user-id',
  sectionId: section.id,
  unread: true,
  messages: [{ ...message, id: 'm1', text: 'It is back' }],
};

test('a half-written ticket outlives a forced sign-in, and prefilled words go under it', async () => {
  await start();
  const { unmount } = renderInApp(<NewTicketScreen sectionId={section.id} />);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'The map is gone');
  unmount();
  await act(() => endSession('Signed out'));
  await start();
  expect(await unsentWork('user-id')).toContain('1 unsent message');

  await startTicket({ subject: 'A question', text: 'How do I add a map?' });
  expect(router.push).toHaveBeenCalledWith('/tickets/new');
  renderInApp(<NewTicketScreen sectionId={section.id} />);
  await screen.findByDisplayValue('A question');
  expect(screen.getByLabelText('Message').props.value).toBe('The map is gone\n\nHow do I add a map?');
});

test('a reply that was changed after its lost answer is kept, and goes under a new id', async () => {
  const server = stubServer({
    'GET /tickets/t1': () => ({ ...thread, unread: false }),
    'POST /tickets/t1/messages': () => refusal(409, 'already_sent'),
  });
  await start();
  renderInApp(<ThreadScreen ticketId="t1" />);
  fireEvent.changeText(await screen.findByLabelText('Reply'), 'Thanks again');
  await send();
  await screen.findByText(/An earlier version/);

  server.routes['POST /tickets/t1/messages'] = ({ data }) => ({ ...message, ...JSON.parse(data) });
  await send();
  await screen.findByDisplayValue('');
  const sent = server.requests.filter(({ method }) => method === 'post').map(({ data }) => JSON.parse(data));
  expect(sent.map(({ text }) => text)).toEqual(['Thanks again', 'Thanks again']);
  expect(sent[0].id).not.toBe(sent[1].id);
});

test('under an expired licence a thread is read, and offers nothing to write', async () => {
  const server = stubServer({ 'GET /tickets/t1': () => thread, 'PUT /tickets/t1/read': () => new Promise(() => {}) });
  await start({ licenceExpired: true });
  renderInApp(<ThreadScreen ticketId="t1" />);
  await screen.findByText('It is back');
  await act(async () => undefined);
  expect(server.requests.find(({ method }) => method === 'put')?.data).toBe('{"messageId":"m1"}');
  expect([screen.queryByLabelText('Reply'), screen.queryByLabelText('Close ticket')]).toEqual([null, null]);
});
