import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton } from './fixtures';
import type { Credentials } from './TestAccount';

/** Fills in the email step and the password step of the open Sign-in screen. */
export async function submitCredentials(
  page: Page,
  t: TFunction,
  { email, password }: Credentials,
) {
  await page.getByLabel(t('account.signIn.email')).fill(email);
  await getButton(page, t('account.signIn.usePassword')).click();
  await page.getByLabel(t('account.signIn.password'), { exact: true }).fill(password);
  await getButton(page, t('account.signIn.submit')).click();
}

export async function expectRootFolder(page: Page, t: TFunction) {
  await expect(page.getByRole('heading', { name: t('common.drive'), exact: true })).toBeVisible();
}

/** Loads the app and signs in through its screens, to an account without 2FA. */
export async function signInWithPassword(page: Page, t: TFunction, credentials: Credentials) {
  await page.goto('/');
  await submitCredentials(page, t, credentials);
  await expectRootFolder(page, t);
}
