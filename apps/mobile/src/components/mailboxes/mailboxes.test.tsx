import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { aManifest, aSection } from '@test/fixtures';
import { renderInApp, signIn } from '@test/render';
import { refusal, stubServer } from '@test/server';
import { MailboxesScreen } from '@/components/mailboxes/MailboxesScreen';
import { MailboxScreen } from '@/components/mailboxes/MailboxScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
// It needs a navigator, and these screens are drawn alone.
jest.mock('@/components/forms/useDiscardQuestion');

const section = aSection({ key: 'mailboxes', type: 'mailboxes' });
const host = 'mail.agency.example';
const mailbox = {
  id: 'm1',
  address: 'info@hotel.example',
  quotaMb: 500,
  usedMb: 470,
  forwards: [],
  status: 'active',
  mailServer: 'none',
  settings: {
    username: 'info@hotel.example',
    imap: { host, port: 993, security: 'SSL/TLS' },
    smtp: { host, port: 587, security: 'STARTTLS' },
  },
};
const signInAsAdmin = (project = {}) => signIn(aManifest({ sections: [section], user: { role: 'admin' }, project }));
async function press(role: string, name: string) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('the list shows quota use and the missing mail server, and no Create under an expired licence', async () => {
  stubServer({ 'GET /mailboxes': () => ({ items: [mailbox], total: 1, page: 1, mailServer: 'none' }) });
  await signInAsAdmin({ licenceExpired: true });
  renderInApp(<MailboxesScreen section={section} />);
  await screen.findByLabelText('info@hotel.example, Nearly full: 470 of 500 MB');
  expect(screen.getByText('Mailboxes receive nothing yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Create mailbox')).toBeNull();
});

test("a setting goes to the phone's clipboard, and a refused forward keeps what was typed", async () => {
  const server = stubServer({
    'GET /mailboxes/m1': () => mailbox,
    'POST /mailboxes/m1/forwards': () => refusal(422, 'invalid', { fields: { target: 'That makes a loop' } }),
  });
  await signInAsAdmin();
  renderInApp(<MailboxScreen section={section} mailboxId="m1" />);
  await press('button', 'Copy IMAP host');
  expect(setStringAsync).toHaveBeenCalledWith(host);

  await press('tab', 'Forwards');
  fireEvent.changeText(screen.getByLabelText('Forward to'), 'Anna@example.com');
  await press('switch', 'Keep a copy');
  await press('button', 'Add forward');
  await screen.findByText('That makes a loop');

  server.routes['POST /mailboxes/m1/forwards'] = ({ data }) => ({ ...mailbox, forwards: [JSON.parse(data)] });
  await press('button', 'Add forward');
  await screen.findByText('anna@example.com');
  expect(screen.getByText('New mail is passed on, and no copy stays in this mailbox.')).toBeOnTheScreen();
});
