/** The server's pages and mails. Their texts are not in the app's locales, so selectors use markup. */
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

import { addVirtualAuthenticator, generateOneTimeCode } from '../support/authenticators';
import { askQuestion, createChat, listLatestMessages } from '../support/chat';
import { expect } from '../support/fixtures';
import { createPdf } from '../support/pdf';
import { test } from '../support/screenshots';
import { buildServerUrl } from '../support/serverUrl';
import { createCredentials } from '../support/TestAccount';
import { createXlsx } from '../support/xlsx';

test.use({ deviceNames: [['desktop', 'smallPhone', 'phone'], { scope: 'test' }] });

async function submitForm(page: Page, values: Record<string, string> = {}) {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`input[name=${name}]`).fill(value);
  }
  const pageLoad = page.waitForEvent('load');
  await page.locator('form button.button').first().click();
  await pageLoad;
}

test('registration', async ({ page, captureScreen }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto(buildServerUrl('/account/register'));
  await captureScreen('web-register');

  await submitForm(page, { email });
  await captureScreen('web-mail-sent');

  const mailUrl = buildServerUrl(`/dev/mail?recipient=${email}`);
  await expect.poll(async () => (await page.request.get(mailUrl)).ok()).toBe(true);
  await page.goto(mailUrl);
  await captureScreen('web-mail');

  await page.getByRole('link').first().click();
  await expect(page.locator('form')).toBeVisible();
  await captureScreen('web-create-account');

  const linkUrl = page.url();
  await submitForm(page, { name: 'Office', new_password: randomUUID() });
  await captureScreen('web-overview');

  await page.goto(linkUrl);
  await captureScreen('web-link-expired');
});

test('sign-in', async ({ page, captureScreen }) => {
  const { email, password } = await createCredentials({ totpSecret: 'A'.repeat(32) });
  await page.goto(buildServerUrl('/account/forgot-password'));
  await captureScreen('web-forgot-password');

  await page.goto(buildServerUrl('/account'));
  await captureScreen('web-sign-in');

  await submitForm(page, { email, password: 'wrong password' });
  await captureScreen('web-sign-in-failed');

  await submitForm(page, { email, password });
  await submitForm(page, { code: '000000' });
  await captureScreen('web-wrong-code');

  const query = new URLSearchParams({
    redirect_uri: 'kastl://auth',
    code_challenge: 'A'.repeat(43),
  });
  await page.goto(buildServerUrl(`/auth/passkey?${query}`));
  await captureScreen('web-app-passkey');
});

test('account pages', async ({ page, captureScreen }) => {
  const { email, password } = await createCredentials();
  await addVirtualAuthenticator(page);
  await page.goto(buildServerUrl('/account'));
  await submitForm(page, { email, password });
  await page.goto(buildServerUrl('/account/passkeys/add'));
  await captureScreen('web-confirm');

  await submitForm(page, { password });
  await captureScreen('web-add-passkey');

  await submitForm(page);
  await captureScreen('web-passkeys');

  for (const path of ['devices', 'password', 'export', 'two-factor/setup']) {
    await page.goto(buildServerUrl(`/account/${path}`));
    await captureScreen(`web-${path.replace('/', '-')}`);
  }

  const totpSecret = await page.locator('[data-copy]').getAttribute('data-copy');
  await submitForm(page, { code: generateOneTimeCode(String(totpSecret)) });
  await captureScreen('web-recovery-codes');

  for (const path of ['two-factor', 'two-factor/disable']) {
    await page.goto(buildServerUrl(`/account/${path}`));
    await captureScreen(`web-${path.replace('/', '-')}`);
  }
});

test('public links', async ({ page, account, captureScreen }) => {
  const folder = await account.createFolder('Office move');
  const emptyFolder = await account.createFolder('Photos', folder.id);
  const document = await account.uploadFile(
    'Office lease.pdf',
    await createPdf(['The deposit is 8,400 euros.']),
    folder.id,
  );
  const archive = await account.uploadFile(
    `${'Floor_plans_'.repeat(20)}.zip`,
    Buffer.alloc(86_000),
    folder.id,
  );
  const rows = [
    ['Category', 'Amount'],
    ['Removal', 3200],
    ['Furniture', 7450],
  ];
  const budget = await account.uploadFile('Budget.xlsx', createXlsx(rows), folder.id);
  await askQuestion(
    account,
    (await createChat(account, 'Budget')).id,
    'What is the total amount per category?',
    [budget.id],
  );
  const [answer] = await listLatestMessages(account);
  await account.waitUntilProcessed(document.id);

  const targets = {
    folder: { targetType: 'folder', targetId: folder.id },
    'empty-folder': { targetType: 'folder', targetId: emptyFolder.id },
    file: { targetType: 'file', targetId: document.id },
    'no-preview': { targetType: 'file', targetId: archive.id },
    answer: { targetType: 'answer', targetId: answer.id },
  };
  for (const [name, target] of Object.entries(targets)) {
    const { url } = await account.postJson<Schemas['ShareLinkResponse']>('/share-links', {
      ...target,
      expiresInDays: 7,
    });
    await page.goto(url);
    await captureScreen(`web-link-${name}`);
  }

  await account.http.delete(`/chats/${answer.chatId}`);
  await page.reload();
  await captureScreen('web-link-not-found');
});
