import { NOT_IN_MANUAL } from '@cms/contract/assistant';
import type { Page } from '@playwright/test';
import { button } from './support/records.ts';
import { expect, signInWith, test } from './support/test.ts';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const source = (page: Page, title: string) => button(page, `${title}, Source in your manual`);
const field = (page: Page) => page.getByLabel('Your question');
const setConsent = (cms, aiConsent: string) => cms.as('editor').put('/consent', { aiConsent });
const storedConsent = async (cms) => (await cms.as('editor').get('/manifest')).body.user.aiConsent;

async function ask(page: Page, question: string) {
  await field(page).fill(question);
  await button(page, 'Send').click();
  await expect(field(page)).toHaveValue('');
}

test('Acceptance check 10: the Assistant asks for consent, stays locked after Decline, and answers with sources after Accept', async ({
  page,
  cms,
  signIn,
}) => {
  await setConsent(cms, 'unset');
  await signIn('editor');
  await button(page, /^Assistant/).click();
  await expect(heading(page, 'Consent')).toBeVisible();
  await button(page, 'Decline').click();
  await expect(heading(page, 'The Assistant is locked')).toBeVisible();
  await expect(field(page)).toHaveCount(0);
  expect((await cms.as('editor').post('/assistant/messages', { text: 'Hello' })).status).toBe(403);

  await button(page, 'Review consent').click();
  await button(page, 'Accept').click();
  await ask(page, 'how do I put an artcle online?');
  await expect(page.getByRole('log')).toContainText('On Home, tap Write news');
  await page.reload();
  await source(page, 'Write and publish an article').click();
  await expect(heading(page, 'Write and publish an article')).toBeVisible();
  await button(page, 'Contents').click();
  await button(page, 'Forward e-mail').click();
  await expect(page.getByText('A mailbox can have 10 forwards')).toBeVisible();
});

test('Signing in shows Consent while it is unanswered, and Settings gives and withdraws it', async ({ page, cms }) => {
  await setConsent(cms, 'unset');
  await page.goto(`${cms.url}/app`);
  await signInWith(page, cms.users.editor);
  await button(page, 'Not now').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  expect(await storedConsent(cms)).toBe('unset');

  const toggle = page.getByRole('switch', { name: 'AI consent' });
  await toggle.click();
  await button(page, 'Accept').click();
  await expect(toggle).toBeChecked();

  await cms.db.write((trx) => trx.updateTable('projects').set({ licenceExpires: '2020-01-01' }).execute());
  await toggle.click();
  await button(page, 'Withdraw').click();
  await expect(toggle).not.toBeChecked();
  expect(await storedConsent(cms)).toBe('refused');
});

test("A provider's passage opens whatever its title, and a question that could not be sent is kept", async ({
  page,
  cms,
  signIn,
}) => {
  const title = 'Sauna & spa: 50% off? (a/b #1+%20)';
  const manual = `## ${title}\nChange the sauna discount under Pages.`;
  await cms.db.write((trx) => trx.updateTable('projectDetails').set({ manual }).execute());
  await setConsent(cms, 'granted');
  await signIn('editor');
  await page.goto(`${cms.url}/app/assistant`);

  await field(page).fill('sauna <b>discount</b>');
  await page.route('**/assistant/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page).press('Enter');
  await expect(page.getByText('Connect to save changes')).toBeVisible();
  await expect(field(page)).toHaveValue('sauna <b>discount</b>');
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
  await button(page, 'Send').click();
  await expect(field(page)).toHaveValue('');
  await expect(page.getByRole('log').getByText('sauna <b>discount</b>')).toHaveCount(1);

  await source(page, title).click();
  await expect(heading(page, title)).toBeVisible();
});

test('A question that the manual does not cover becomes a ticket with the conversation', async ({
  page,
  cms,
  signIn,
}) => {
  await setConsent(cms, 'granted');
  await signIn('editor');
  await button(page, /^Assistant/).click();
  await ask(page, 'Can I change the logo of my website?');
  await expect(page.getByText(NOT_IN_MANUAL)).toBeVisible();
  await button(page, 'Open a ticket with this conversation').click();
  await expect(page.getByLabel('Subject')).toHaveValue('Can I change the logo of my website?');
  await button(page, 'Send').click();

  await expect.poll(async () => (await cms.as('staff').get('/tickets')).body.total).toBe(1);
  const [{ id }] = (await cms.as('staff').get('/tickets')).body.items;
  expect((await cms.as('staff').get(`/tickets/${id}`)).body.messages).toMatchObject([
    { text: `Me: Can I change the logo of my website?\n\nAssistant: ${NOT_IN_MANUAL}` },
  ]);
});

test("The desk suggests a reply only once the ticket's author has consented", async ({ page, cms, signIn }) => {
  const { id } = (await cms.as('editor').post('/tickets', { subject: 'Lake', text: 'How do I rotate a photo?' })).body;
  const asked: string[] = [];
  page.on('request', (request) => request.url().endsWith('/suggestion') && asked.push(request.url()));
  await signIn('staff');
  await page.goto(`${cms.url}/app/tickets/${id}`);
  const reply = page.getByRole('textbox', { name: 'Reply' });
  await expect(reply).toBeVisible();
  expect(asked).toEqual([]);

  await setConsent(cms, 'granted');
  await page.reload();
  await button(page, 'Use this reply').click();
  await expect(reply).toHaveValue(/tap Rotate/);
});
