import type { Page } from '@playwright/test';

import { expect, getButton } from '../support/fixtures';
import { mockErrorResponse } from '../support/routes';
import { test } from '../support/screenshots';
import { submitCredentials } from '../support/signIn';
import { createCredentials } from '../support/TestAccount';

function overrideProfile(page: Page, fields: object, hostingFields: object = {}) {
  return page.route('**/me', async (route) => {
    const profile = await (await route.fetch()).json();
    const hosting = { ...profile.hosting, ...hostingFields };
    await route.fulfill({ json: { ...profile, ...fields, hosting } });
  });
}

test('sign-in', async ({ page, t, captureScreen }) => {
  const credentials = await createCredentials({ totpSecret: 'A'.repeat(32) });
  await page.goto('/');
  await expect(page.getByText(t('account.signIn.noTracking'))).toBeVisible();
  await captureScreen('sign-in-email');

  await page.context().setOffline(true);
  await expect(page.getByText(t('account.signIn.offline'))).toBeVisible();
  await captureScreen('sign-in-offline');
  await page.context().setOffline(false);

  await submitCredentials(page, t, { ...credentials, password: 'wrong password' });
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen('sign-in-wrong-password');

  await page.getByLabel(t('account.signIn.password'), { exact: true }).fill(credentials.password);
  await getButton(page, t('account.signIn.submit')).click();
  const codeInput = page.getByLabel(t('account.signIn.oneTimeCode.label'));
  await codeInput.fill('4071');
  await expect(codeInput).toBeFocused();
  await captureScreen('sign-in-code');

  await codeInput.fill('407100');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await captureScreen('sign-in-wrong-code');

  await mockErrorResponse(page, '**/auth/2fa', 423, {
    code: 'account_locked',
    retryAfterSeconds: 900,
  });
  await getButton(page, t('account.signIn.oneTimeCode.alternative')).click();
  await page.getByRole('textbox').fill('k7mq2-x9fhd');
  await getButton(page, t('account.signIn.submit')).click();
  await expect(page.getByText(t('errors.account_locked'))).toBeVisible();
  await captureScreen('sign-in-locked');
});

test('settings and hosting', async ({ page, t, sampleAccount, openApp, captureScreen }) => {
  await openApp(sampleAccount);
  await getButton(page, t('common.settings')).click();
  await expect(page.getByText(sampleAccount.credentials.email)).toBeVisible();
  await captureScreen('settings-top');

  await captureScreen('settings-bottom', getButton(page, t('account.signOut.action')));

  await getButton(page, t('account.signOut.action')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('settings-sign-out');
  await getButton(page, t('common.cancel')).click();

  await getButton(
    page,
    t('account.hosting.hostedIn', { region: t('account.hosting.austria') }),
  ).click();
  await expect(page.getByText(t('account.hosting.title'))).toBeVisible();
  await captureScreen('hosting-top');

  const anchorTexts = {
    storage: t('account.hosting.storage.encryptedDetails'),
    keys: t('account.hosting.keys.accountKey'),
    assistant: t('account.hosting.transfers.withWebSearch.summary'),
    operator: t('account.hosting.imprint'),
  };
  for (const [section, text] of Object.entries(anchorTexts)) {
    await captureScreen(`hosting-${section}`, page.getByText(text));
  }
});

test('another country, almost full and offline', async ({
  page,
  t,
  account,
  openApp,
  captureScreen,
}) => {
  const usage = { documentBytes: 27.1e9, photoBytes: 12.4e9, otherBytes: 2.2e9, trashBytes: 4.7e9 };
  await page.route('**/storage', (route) => route.fulfill({ json: usage }));
  await overrideProfile(page, { storageUsedBytes: 46.4e9 }, { countryCode: 'DE', city: 'Leipzig' });
  await openApp(account);
  await getButton(page, t('common.settings')).click();
  await expect(page.getByText(/27.1 GB/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(t('account.settings.offline'))).toBeVisible();
  await captureScreen('settings-offline');
  await captureScreen('settings-almost-full', page.getByText(t('account.storage.almostFull')));

  await getButton(page, /Leipzig/).click();
  await expect(page.getByText(t('account.hosting.title'))).toBeVisible();
  await captureScreen('hosting-offline');
});

test('settings while loading and after an error', async ({
  page,
  t,
  account,
  openApp,
  captureScreen,
}) => {
  await page.route('**/me', () => undefined);
  await openApp(account);
  await getButton(page, t('common.settings')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('settings-loading');

  await mockErrorResponse(page, '**/me', 503, { code: 'service_unavailable' });
  await page.reload();
  await getButton(page, t('common.settings')).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('settings-error');

  await account.http.post('/auth/logout');
  await expect(page.getByText(t('account.signIn.expired'))).toBeVisible();
  await captureScreen('sign-in-expired');
});

test('denied notification permission', async ({ page, t, account, openApp, captureScreen }) => {
  await openApp(account);
  await getButton(page, t('common.settings')).click();
  await page.evaluate(() => (window.pushService.isPermissionGranted = false));

  await page.getByRole('switch', { name: t('account.push.title') }).click();
  await expect(page.getByText(t('account.push.deniedMessage'))).toBeVisible();
  await captureScreen('settings-notifications-denied');
});

test('data deletion', async ({ page, t, account, openApp, captureScreen }) => {
  const word = t('account.deletion.confirmationWord');
  const passwordInput = page.getByLabel(t('account.signIn.password'), { exact: true });
  await openApp(account);
  await getButton(page, t('common.settings')).click();
  await getButton(page, t('account.deletion.action')).click();
  await expect(passwordInput).toBeVisible();
  await captureScreen('deletion-form');

  await page.getByLabel(t('account.deletion.confirmationLabel', { word })).fill(word);
  await passwordInput.fill('wrong password');
  await getButton(page, t('account.deletion.submit')).click();
  await expect(page.getByText(t('account.deletion.wrongPassword'))).toBeVisible();
  await captureScreen('deletion-wrong-password', passwordInput);

  const request = { id: 'request', requestedAt: new Date().toISOString(), state: 'processing' };
  await page.route('**/me/deletion-request', (route) => route.fulfill({ json: request }));
  await getButton(page, t('account.deletion.submit')).click();
  await expect(page.getByText(t('account.deletion.progressHeading'))).toBeVisible();
  await captureScreen('deletion-processing');

  await account.postJson('/me/deletion-request', { password: account.credentials.password });
  await expect(page.getByText(t('account.signIn.deletionComplete'))).toBeVisible();
  await captureScreen('sign-in-deleted');
});
