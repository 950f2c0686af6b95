import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { SESSION_STORAGE_KEY } from '@/constants/storageKeys';
import { translationOptions } from '@/locales';
import devAccounts from '@dev/accounts.json';

import { createCredentials, type Credentials, TestAccount } from './TestAccount';

// Chromium logs every failed request, including the expected ones.
const FAILED_REQUEST_PATTERN =
  /Failed to load resource|WebSocket connection|Disconnected from Metro/;

interface Fixtures {
  /** A new, empty account. */
  account: TestAccount;
  /** The account with the sample drive. Tests share it, so they must not change its content. */
  sampleAccount: TestAccount;
  /** Loads the app, already signed in to the given account. */
  openApp: (account: TestAccount) => Promise<void>;
  /** Translates into the language of the project. */
  t: TFunction;
}

export const test = base.extend<Fixtures>({
  // Fails a test during which the app logs a warning or an error.
  page: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) problems.push(message.text());
    });
    await provide(page);
    expect(problems).toEqual([]);
  },
  baseURL: ({}, provide) => provide(process.env.E2E_APP_URL),
  account: async ({}, provide) => provide(await TestAccount.signIn(await createCredentials())),
  sampleAccount: async ({}, provide) =>
    provide(await TestAccount.signIn(devAccounts[0] as Credentials)),
  openApp: ({ page, baseURL }, provide) =>
    provide(async ({ session }) => {
      const localStorage = [{ name: SESSION_STORAGE_KEY, value: JSON.stringify(session) }];
      await page
        .context()
        .setStorageState({ cookies: [], origins: [{ origin: String(baseURL), localStorage }] });
      await page.goto('/');
    }),
  t: async ({ locale }, provide) =>
    provide(await createInstance().init({ ...translationOptions, lng: locale })),
});

export { expect };

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function selectMenuItem(
  page: Page,
  menuLabel: string,
  itemTitle: string,
): Promise<void> {
  await getButton(page, menuLabel).click();
  await page.getByRole('menuitem', { name: itemTitle, exact: true }).click();
}
