import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { addVirtualAuthenticator } from './support/authenticators';
import { test } from './support/fixtures';
import { buildServerUrl } from './support/serverUrl';
import { createCredentials, type Credentials } from './support/TestAccount';

async function addPasskey(page: Page, { email, password }: Credentials): Promise<void> {
  await addVirtualAuthenticator(page);
  await page.goto(buildServerUrl('/account/passkeys'));
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('link', { name: 'Add a passkey' }).click();
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.waitForURL('**/account/passkeys/add');
  await page.getByRole('button', { name: 'Create passkey' }).click();
  await expect(page.getByRole('status')).toHaveText('Passkey added.');
}

test('a new user registers through the mailed link', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  const mailUrl = buildServerUrl(`/dev/mail?recipient=${email}`);
  await page.goto(buildServerUrl('/account/register'));
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect.poll(async () => (await page.request.get(mailUrl)).ok()).toBe(true);

  await page.goto(mailUrl);
  await page.getByRole('link', { name: 'Confirm email' }).click();
  await page.getByLabel('Your name').fill('Büro');
  await page.getByLabel('Password').fill(randomUUID());
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('status')).toContainText('Your account is ready');
});

test('a passkey that the browser created signs in to the account page', async ({ page }) => {
  const credentials = await createCredentials();
  await addPasskey(page, credentials);
  await page.context().clearCookies();

  await page.goto(buildServerUrl('/account'));
  await page.getByRole('button', { name: 'Sign in with passkey' }).click();

  await expect(page.getByText(credentials.email)).toBeVisible();
});

test('a second passkey on the same device is refused with the reason', async ({ page }) => {
  await addPasskey(page, await createCredentials());

  await page.goto(buildServerUrl('/account/passkeys/add'));
  await page.getByRole('button', { name: 'Create passkey' }).click();

  await expect(page.getByRole('alert')).toContainText('This device already has a passkey');
});
