import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, getButton, selectMenuItem, test } from './support/fixtures';
import { createPdf } from './support/pdf';

async function copyLink(page: Page) {
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a recipient downloads a shared file unchanged', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const content = await createPdf(['The deposit is 8,400 euros.']);
  await account.uploadFile('Lease.pdf', content);
  await openApp(account);
  await selectMenuItem(page, 'Actions for Lease.pdf', 'Share');
  const url = await copyLink(page);

  const recipientPage = await context.newPage();
  await recipientPage.goto(url);
  const download = recipientPage.waitForEvent('download');
  await recipientPage.getByRole('link', { name: 'Download' }).first().click();

  expect(await readFile(await (await download).path())).toEqual(content);
});

test('a revoked answer link is not found', async ({ page, context, account, openApp }) => {
  const file = await account.uploadFile(
    'Lease.pdf',
    await createPdf(['The deposit is 8,400 euros.']),
  );
  const chat = await account.postJson('/chats');
  await account.postJson(`/chats/${chat.id}/messages`, {
    id: randomUUID(),
    text: 'How high is the deposit?',
    attachmentFileIds: [file.id],
  });
  await openApp(account);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await getButton(page, /^How high is the deposit/).click();
  await getButton(page, 'Share link').click();
  const url = await copyLink(page);
  const recipientPage = await context.newPage();
  await recipientPage.goto(url);
  await expect(recipientPage.getByRole('main')).toContainText('8,400 euros');

  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke link').click();
  await expect(page.getByText('Link revoked')).toBeVisible();

  expect((await recipientPage.reload()).status()).toBe(404);
  await expect(recipientPage.getByRole('heading')).toContainText(/not found/i);
});
