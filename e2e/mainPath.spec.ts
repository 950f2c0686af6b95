import { readFile } from 'node:fs/promises';

import { openChat, sendQuestion } from './support/chat';
import { expect, getButton, selectMenuItem, test } from './support/fixtures';
import { createPdf } from './support/pdf';
import { signInWithPassword } from './support/signIn';
import { createFile, pickFiles } from './support/uploads';

const WARRANTY_PAGES = [
  'This agreement covers the heat pump in the basement.',
  'The filter must be cleaned every three months.',
  'The warranty on the compressor ends on 30 June 2031.',
  'Claims are sent in writing to the installer.',
];

test('a new user signs in, uploads a PDF, asks about it and opens the cited page', async ({
  page,
  account,
  t,
}) => {
  await signInWithPassword(page, t, account.credentials);
  await pickFiles(page, t, [createFile('Warranty.pdf', await createPdf(WARRANTY_PAGES))]);
  await expect(getButton(page, 'Actions for Warranty.pdf')).toBeVisible();

  await openChat(page, 'New chat');
  await selectMenuItem(page, 'Add attachment', 'From Drive');
  await page.getByRole('checkbox', { name: 'Warranty.pdf' }).click();
  await getButton(page.getByRole('dialog'), /^Attach/).click();
  await sendQuestion(page, 'When does the compressor warranty end?');
  await getButton(page, /Warranty\.pdf.*Page 3/).click();

  await expect(page.getByText('3 of 4')).toBeVisible();
  await expect(page.locator('[data-page="3"] canvas')).toBeInViewport();
});

test('an unreadable PDF says so and downloads unchanged', async ({ page, account, openApp }) => {
  const content = (await createPdf(WARRANTY_PAGES)).subarray(0, 200);
  await account.uploadFile('Truncated.pdf', content);
  await openApp(account);

  await getButton(page, 'Truncated.pdf').click();
  await expect(page.getByRole('heading', { name: 'Damaged file' })).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download').click();

  expect(await readFile(await (await download).path())).toEqual(content);
});
