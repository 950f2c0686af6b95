import type { Page } from '@playwright/test';

import { sendQuestion } from './support/chat';
import { expect, getButton, selectMenuItem, test } from './support/fixtures';
import { createPdf } from './support/pdf';
import type { TestAccount } from './support/TestAccount';

const CONTRACTS = {
  'Cleaning.pdf': ['The offices are cleaned every Tuesday and Friday evening.'],
  'Copier.pdf': ['The copier is leased for 48 months.', 'Toner is included in the monthly fee.'],
  'Garage.pdf': [
    'The garage has four parking spaces.',
    'The gate opens with a remote control.',
    'A lost gate key is replaced for a charge of 85 euros.',
  ],
  'Internet.pdf': ['The fibre line provides 500 megabits per second.'],
};

async function createContractsFolder(account: TestAccount) {
  const folder = await account.createFolder('Contracts');
  for (const [name, pageTexts] of Object.entries(CONTRACTS)) {
    await account.uploadFile(name, await createPdf(pageTexts), folder.id);
  }
  return folder;
}

async function openReadyHub(page: Page) {
  await page.getByRole('tab', { name: 'Hubs' }).click();
  await expect(getButton(page, 'Contracts')).toContainText('Ready');
}

test('a hub answer cites the right file and page', async ({ page, account, openApp }) => {
  await createContractsFolder(account);
  await openApp(account);

  await selectMenuItem(page, 'Actions for Contracts', 'Make hub');
  await openReadyHub(page);
  await getButton(page, 'Ask about Contracts').click();
  await sendQuestion(page, 'What is the charge for a lost gate key?');
  await getButton(page, /Garage\.pdf/)
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Garage.pdf' })).toBeVisible();
  await expect(page.locator('[data-page="3"] canvas')).toBeInViewport();
});

test('a hub is stale after a file is added, then ready again', async ({
  page,
  account,
  openApp,
}) => {
  const folder = await createContractsFolder(account);
  await account.postJson('/hubs', { folderId: folder.id });
  await openApp(account);
  await openReadyHub(page);
  const resumeProcessing = await account.pauseProcessing();

  await account.uploadFile('Conditions.pdf', await createPdf(['Conditions apply.']), folder.id);

  await expect(getButton(page, 'Contracts')).toContainText('Updating');
  await resumeProcessing();
  await expect(getButton(page, 'Contracts')).toContainText(/Ready5 files/);
});
