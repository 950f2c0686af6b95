import type { Page } from '@playwright/test';

import { SESSION_STORAGE_KEY } from '@/constants/storageKeys';
import type { AuthSessionRequest } from '@/lib/services/account/types';

import { addVirtualAuthenticator, generateOneTimeCode } from './support/authenticators';
import { expect, getButton, test } from './support/fixtures';
import { expectRootFolder, signInWithPassword, submitCredentials } from './support/signIn';
import { createCredentials } from './support/TestAccount';

const TOTP_SECRET = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';

function readStoredSession(page: Page) {
  return page.evaluate((key) => localStorage.getItem(key), SESSION_STORAGE_KEY);
}

/** Acts as the phone's auth browser: opens the real page and returns its redirect to the app. */
async function installAuthBrowser(page: Page, email: string) {
  await page.exposeFunction('openAuthSession', async ({ url, redirectUri }: AuthSessionRequest) => {
    const authPage = await page.context().newPage();
    const { devTools, authenticatorId } = await addVirtualAuthenticator(authPage);
    const credentialUrl = new URL('/dev/passkey/credential', url).href;
    const credential = await (await page.request.get(credentialUrl, { params: { email } })).json();
    await devTools.send('WebAuthn.addCredential', { authenticatorId, credential });

    const redirect = authPage.waitForRequest((request) => request.url().startsWith(redirectUri));
    await authPage.goto(url, { waitUntil: 'commit' });
    const redirectUrl = (await redirect).url();
    await authPage.close();
    return redirectUrl;
  });
}

test('a passkey on the real passkey page opens the root folder', async ({ page, t }) => {
  await installAuthBrowser(page, (await createCredentials()).email);
  await page.goto('/');

  await getButton(page, 'Sign in with passkey').click();

  await expectRootFolder(page, t);
});

test('the software authenticator signs in without any set-up', async ({ page, t }) => {
  await page.goto('/');

  await getButton(page, 'Sign in with passkey').click();

  await expectRootFolder(page, t);
});

test('an email with capitals and surrounding spaces signs in', async ({ page, t }) => {
  const { email, password } = await createCredentials();

  await signInWithPassword(page, t, { email: ` ${email.toUpperCase()} `, password });

  expect(await readStoredSession(page)).not.toBeNull();
});

test('a wrong password shows the reason', async ({ page, t }) => {
  await page.goto('/');

  await submitCredentials(page, t, { ...(await createCredentials()), password: 'wrong' });

  await expect(page.getByRole('alert')).toContainText('Email or password is incorrect.');
});

test('a wrong code shows "Code incorrect" and creates no session', async ({ page, t }) => {
  await page.goto('/');
  await submitCredentials(page, t, await createCredentials({ totpSecret: TOTP_SECRET }));

  await page.getByLabel('Six-digit code').pressSequentially('000000');

  await expect(page.getByRole('alert')).toContainText('Code incorrect');
  expect(await readStoredSession(page)).toBeNull();
});

test('the current one-time code opens the root folder', async ({ page, t }) => {
  await page.goto('/');
  await submitCredentials(page, t, await createCredentials({ totpSecret: TOTP_SECRET }));

  await page.getByLabel('Six-digit code').fill(generateOneTimeCode(TOTP_SECRET));

  await expectRootFolder(page, t);
});
