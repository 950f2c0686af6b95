import type { Page } from '@playwright/test';

import { expect, getButton, selectMenuItem, test } from './support/fixtures';
import { mockPages } from './support/pagination';
import { createPdf } from './support/pdf';
import type { TestAccount } from './support/TestAccount';

async function uploadPdf(account: TestAccount, name: string, folderId?: string) {
  return account.uploadFile(name, await createPdf([name]), folderId);
}

function getStar(page: Page, itemName: string) {
  return getButton(page, itemName).getByRole('img', { name: 'Starred' });
}

async function pickDestination(page: Page, folderName: string) {
  await getButton(page.getByRole('dialog'), folderName).click();
  await getButton(page, 'Move here').click();
}

async function scrollUntilVisible(page: Page, itemName: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getButton(page, itemName)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
}

async function waitUntilCached(page: Page, text: string) {
  await page.waitForFunction(
    (expectedText) => JSON.stringify(localStorage).includes(expectedText),
    text,
  );
}

test('a restored file is back in its folder with its star', async ({ page, account, openApp }) => {
  const folder = await account.createFolder('Contracts');
  await uploadPdf(account, 'Lease.pdf', folder.id);
  await openApp(account);
  await getButton(page, 'Contracts').click();
  await selectMenuItem(page, 'Actions for Lease.pdf', 'Star');
  await selectMenuItem(page, 'Actions for Lease.pdf', 'Delete');
  await expect(page.getByText('No files yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Trash').click();

  await selectMenuItem(page, 'Actions for Lease.pdf', 'Restore');

  await expect(page.getByText('“Lease.pdf” restored to Contracts')).toBeVisible();
  await getButton(page, 'Show').click();
  await expect(page.getByRole('heading', { name: 'Contracts' })).toBeVisible();
  await expect(getStar(page, 'Lease.pdf')).toBeVisible();
});

test('a long press opens the menu instead of the file', async ({ page, account, openApp }) => {
  await uploadPdf(account, 'Lease.pdf');
  await openApp(account);

  await getButton(page, 'Lease.pdf').hover();
  await page.mouse.down();
  await page.getByRole('menuitem', { name: 'Star' }).waitFor();
  await page.mouse.up();
  await page.getByRole('menuitem', { name: 'Star' }).click();

  await expect(getStar(page, 'Lease.pdf')).toBeVisible();
});

test('a rename to a name in use keeps both files', async ({ page, account, openApp }) => {
  await uploadPdf(account, 'Müller.pdf');
  await uploadPdf(account, 'Offer.pdf');
  await openApp(account);

  await selectMenuItem(page, 'Actions for Offer.pdf', 'Rename');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('Müller');
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep both').click();

  await expect(page.getByText(/\.pdf$/)).toHaveText(['Müller.pdf', 'Müller (1).pdf']);
});

test('a move can be undone', async ({ page, account, openApp }) => {
  await account.createFolder('Contracts');
  await uploadPdf(account, 'Lease.pdf');
  await openApp(account);
  await selectMenuItem(page, 'Actions for Lease.pdf', 'Move');
  await pickDestination(page, 'Contracts');
  await expect(page.getByText('“Lease.pdf” moved to Contracts')).toBeVisible();
  await expect(getButton(page, 'Lease.pdf')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Lease.pdf')).toBeVisible();
});

test.describe('with two of three files selected', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await account.createFolder('Archive');
    for (const name of ['A.pdf', 'B.pdf', 'C.pdf']) await uploadPdf(account, name);
    await openApp(account);
    await selectMenuItem(page, 'Actions for A.pdf', 'Select');
    await page.getByRole('checkbox', { name: 'C.pdf' }).click();
  });

  test('Move puts them into the picked folder', async ({ page }) => {
    await getButton(page, 'Move').click();
    await pickDestination(page, 'Archive');
    await getButton(page, 'Archive').click();

    await expect(page.getByRole('button', { name: /^\w\.pdf$/ })).toContainText(['A.pdf', 'C.pdf']);
  });

  test('Star marks only them', async ({ page, account }) => {
    await getButton(page, 'Star').click();

    await expect
      .poll(() => account.getJson('/starred'))
      .toMatchObject({ items: [{ name: 'A.pdf' }, { name: 'C.pdf' }] });
  });

  test('Undo brings both back after Delete', async ({ page }) => {
    const fileRows = page.getByRole('button', { name: /^\w\.pdf$/ });
    await getButton(page, 'Delete').click();
    await expect(fileRows).toHaveCount(1);

    await getButton(page, 'Undo').click();

    await expect(fileRows).toHaveCount(3);
  });
});

test.describe('at 320 points, "Recognising text…" is not truncated', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ page, account, openApp }) => {
    const file = await uploadPdf(account, 'Scan.pdf');
    await mockPages(page, '**/folders/*/items?*', [
      { ...file, sizeBytes: 12_300_000, ocrState: 'pending', starred: true },
    ]);
    await openApp(account);
  });

  function measureOverflow(page: Page) {
    return page
      .getByText('Recognising text…')
      .evaluate(
        (text) => text.scrollWidth - text.clientWidth + text.scrollHeight - text.clientHeight,
      );
  }

  test('in a row', async ({ page }) => {
    expect(await measureOverflow(page)).toBe(0);
  });

  test('in a grid cell', async ({ page, t }) => {
    await getButton(page, t('drive.showGrid')).click();
    await expect(getButton(page, t('drive.showList'))).toBeVisible();

    expect(await measureOverflow(page)).toBe(0);
  });
});

test.describe('pagination', () => {
  test('scrolling loads the next page from the server', async ({ page, account, openApp }) => {
    for (let index = 1; index <= 110; index += 1) await account.createFolder(`Client ${index}`);
    await openApp(account);
    await expect(getButton(page, 'Client 1')).toBeVisible();

    await scrollUntilVisible(page, 'Client 110');

    await expect(getButton(page, 'Client 109')).toBeInViewport();
  });

  test('a folder of 10,000 items renders only the rows near the viewport', async ({
    page,
    account,
    openApp,
  }) => {
    const folder = await account.createFolder('Client');
    const items = Array.from({ length: 10_000 }, (_, index) => ({
      ...folder,
      id: `${index}`,
      name: `Client ${index + 1}`,
    }));
    await page.route('**/folders/*/items?*', (route) =>
      route.fulfill({ json: { items, nextCursor: null } }),
    );
    await openApp(account);

    await scrollUntilVisible(page, 'Client 10000');

    expect(await page.getByText(/^Client \d+$/).count()).toBeLessThan(60);
  });
});

test.describe('offline', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const folder = await account.createFolder('Contracts');
    await account.createFolder('Receipts');
    await uploadPdf(account, 'Lease.pdf', folder.id);
    await openApp(account);
    await getButton(page, 'Contracts').click();
    await expect(getButton(page, 'Lease.pdf')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  test('an opened folder shows its cached items under a banner', async ({ page, context }) => {
    await context.setOffline(true);

    await getButton(page, 'Contracts').click();

    await expect(page.getByRole('alert')).toContainText('Offline.');
    await expect(getButton(page, 'Lease.pdf')).toBeVisible();
  });

  test('a folder that was never opened loads after reconnecting', async ({ page, context }) => {
    await context.setOffline(true);
    await getButton(page, 'Receipts').click();
    await expect(page.getByText('You’re offline')).toBeVisible();

    await context.setOffline(false);

    await expect(page.getByText('No files yet')).toBeVisible();
  });

  for (const [situation, isOnline] of [
    ['in airplane mode', false],
    ['with an unreachable server', true],
  ] as const) {
    test(`a cold start ${situation} shows the cached folders`, async ({ page }) => {
      await waitUntilCached(page, 'Lease.pdf');
      // `setOffline` would also block the bundle, which a phone has installed.
      await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
      await page.addInitScript(
        (value) => Object.defineProperty(navigator, 'onLine', { value }),
        isOnline,
      );

      await page.reload();
      await getButton(page, 'Contracts').click();

      await expect(getButton(page, 'Lease.pdf')).toBeVisible();
      await expect(page.getByRole('alert')).toContainText('Offline.');
    });
  }
});
