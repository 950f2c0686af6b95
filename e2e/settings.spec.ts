import type { Page } from '@playwright/test';

import { expect, getButton, selectMenuItem, test } from './support/fixtures';
import { submitCredentials } from './support/signIn';

const PART_URL_PATTERN = '**/uploads/*/parts/*';

/** Queues a file whose part cannot reach the server until the route is removed. */
async function queueBlockedUpload(page: Page) {
  await page.route(PART_URL_PATTERN, (route) => route.abort());
  const fileChooser = page.waitForEvent('filechooser');
  const partRequest = page.waitForRequest(PART_URL_PATTERN);
  await selectMenuItem(page, 'Add', 'Upload file');
  const file = { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') };
  await (await fileChooser).setFiles(file);
  await partRequest;
}

function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('signing out leaves nothing of the account on the device', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await getButton(page, 'Settings').click();
  await expect.poll(() => readLocalStorage(page)).toContain(account.credentials.email);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Use password')).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toContain(account.session.userId);
});

test('signing out warns about an unfinished upload', async ({ page, account, openApp }) => {
  await openApp(account);
  await queueBlockedUpload(page);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('1 upload isn’t finished');
});

test('a rejected refresh returns to Sign-in and keeps the upload queue', async ({
  page,
  t,
  account,
  openApp,
}) => {
  await openApp(account);
  await queueBlockedUpload(page);

  await account.http.post('/auth/logout');
  await expect(page.getByText(t('account.signIn.expired'))).toBeVisible();
  await page.unroute(PART_URL_PATTERN);
  await submitCredentials(page, t, account.credentials);

  await expect(getButton(page, 'Actions for Notes.txt')).toBeVisible();
});

test('a deletion completes and wipes the local data', async ({ page, account, openApp }) => {
  await account.uploadFile('Notes.txt', Buffer.from('Notes'));
  await openApp(account);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Request data deletion').click();

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByLabel('Password', { exact: true }).fill(account.credentials.password);
  await getButton(page, 'Delete everything').click();

  await expect(page.getByText('Deletion complete.')).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toContain(account.session.userId);
});

test('a passkey confirms a deletion', async ({ page, account, openApp }) => {
  await openApp(account);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Request data deletion').click();

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete with passkey').click();

  await expect(page.getByText('Deletion complete.')).toBeVisible();
});

test('the hosting facts are available after a start without the server', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await expect.poll(() => readLocalStorage(page)).toContain('operatorName');

  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Hosted in Austria').click();

  await expect(page.getByText('What leaves Austria')).toBeVisible();
});
