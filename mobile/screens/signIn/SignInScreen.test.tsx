import { createHash } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { SESSION_STORAGE_KEY } from '@/constants/storageKeys';
import type { OpenAuthSession } from '@/lib/services/account/types';
import { waitForDelay } from '@/lib/timing';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { FAKE_CREDENTIALS } from '@dev/fakes/api/FakeAuth';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { createFakeServices } from '@dev/fakes/services';
import { createPasskeyAuthSession } from '@dev/fakes/services/account';
import { pressButton, renderApp } from '@dev/testing/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('@dev/testing/nodeCrypto'));

/** Keeps one act scope open until the requests that `triggerEvent` starts have finished. */
function runWithRequests(triggerEvent: () => void) {
  return act(async () => {
    triggerEvent();
    await waitForDelay(50);
  });
}

async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await runWithRequests(() => fireEvent.changeText(input, text));
}

function pressSubmitButton(name = 'Sign in') {
  return runWithRequests(() => fireEvent.press(screen.getByRole('button', { name })));
}

async function submitPassword(password = FAKE_CREDENTIALS.password) {
  await enterText('Email', FAKE_CREDENTIALS.email);
  await pressButton('Use password');
  await enterText('Password', password);
  await pressSubmitButton();
}

async function openCodeStep() {
  const app = await renderApp({ isSignedIn: false });
  app.server.auth.user.twoFactorEnabled = true;
  await submitPassword();
  return app;
}

async function pressPasskeyButton(openAuthSession: OpenAuthSession, server = new FakeApiServer()) {
  const services = { ...createFakeServices(server), openAuthSession };
  await renderApp({ server, services, isSignedIn: false });
  await pressSubmitButton('Sign in with passkey');
}

async function findDriveHeading() {
  // The tab navigator updates its state once more, 32 ms after it mounts.
  await act(() => waitForDelay(50));
  return screen.findByRole('heading', { name: 'Drive' });
}

describe('email step', () => {
  test('the footer names the location of the server', async () => {
    const server = new FakeApiServer();
    Object.assign(server.auth.user.hosting, { countryCode: 'DE', city: 'Leipzig' });

    await renderApp({ server, isSignedIn: false });

    expect(await screen.findByText(/Hosted in Leipzig \(DE\)/)).toBeOnTheScreen();
  });

  test('an incomplete email is refused beside the field', async () => {
    await renderApp({ isSignedIn: false });

    await enterText('Email', 'office');
    await pressButton('Use password');

    expect(screen.getByText('Enter the email address of your account.')).toBeOnTheScreen();
  });

  test('going back keeps the email', async () => {
    await renderApp({ isSignedIn: false });
    await enterText('Email', FAKE_CREDENTIALS.email);
    await pressButton('Use password');

    await pressButton('Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(FAKE_CREDENTIALS.email);
  });

  test('the link opens the registration page', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await pressButton(/Get one on the web/, 'link');

    expect(services.openedUrls).toEqual(['https://kastl.test/account/register?lang=en']);
  });

  test('being offline is announced', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await act(async () => services.setOnline(false));

    expect(screen.getByText(/You need a connection to sign in/)).toBeOnTheScreen();
  });

  test.each([
    ['invalid_token', /Your sign-in has expired/],
    ['account_deleted', /all your data have been deleted/],
  ] as const)('a refresh that answers %s leaves a notice', async (code, expectedNotice) => {
    const { server } = await renderApp();
    server.setHandler('post', '/auth/refresh', () => createErrorResponse(401, code));

    server.auth.expireAccessToken();
    server.events.sendEvent({ type: 'account_changed', id: server.auth.user.id });

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  });
});

describe('password step', () => {
  test('the right password opens Drive', async () => {
    await renderApp({ isSignedIn: false });

    await submitPassword();

    expect(await findDriveHeading()).toBeOnTheScreen();
  });

  test('a wrong password shows the reason', async () => {
    await renderApp({ isSignedIn: false });

    await submitPassword('wrong');

    expect(await screen.findByText('Email or password is incorrect.')).toBeOnTheScreen();
  });

  async function submitToLockedAccount(retryAfterSeconds: number) {
    const { server } = await renderApp({ isSignedIn: false });
    server.setHandler('post', '/auth/login', () =>
      createErrorResponse(423, 'account_locked', { retryAfterSeconds }),
    );
    await submitPassword();
    return screen.findByText(/This account is locked/);
  }

  test('a locked account shows the time left', async () => {
    expect(await submitToLockedAccount(840)).toHaveTextContent(/Try again in 14 minutes/);
  });

  test('a locked account is offered the passkey', async () => {
    await submitToLockedAccount(840);

    expect(screen.getByRole('button', { name: 'Sign in with passkey' })).toBeEnabled();
  });

  test('the form is usable again when the lock ends', async () => {
    await submitToLockedAccount(840);

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 840_000);
    await act(() => waitForDelay(300));
    clock.mockRestore();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  test('"Forgot password?" opens the reset page', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await submitPassword('wrong');

    await pressButton('Forgot password?');

    expect(services.openedUrls).toEqual(['https://kastl.test/account/forgot-password?lang=en']);
  });
});

describe('code step', () => {
  test('a pasted code with a space is submitted at once', async () => {
    await openCodeStep();

    await enterText('Six-digit code', '123 456');

    expect(await findDriveHeading()).toBeOnTheScreen();
  });

  test('a wrong code creates no session', async () => {
    const { services } = await openCodeStep();

    await enterText('Six-digit code', '000000');

    expect(await screen.findByText('Code incorrect')).toBeOnTheScreen();
    expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
  });

  test('a recovery code opens Drive', async () => {
    await openCodeStep();

    await pressButton('Use a recovery code');
    await enterText('Recovery code', FAKE_CREDENTIALS.recoveryCode);
    await pressSubmitButton();

    expect(await findDriveHeading()).toBeOnTheScreen();
  });

  test('an expired challenge returns to the password', async () => {
    const { server } = await openCodeStep();
    server.setHandler('post', '/auth/2fa', () => createErrorResponse(401, 'challenge_expired'));

    await enterText('Six-digit code', FAKE_CREDENTIALS.oneTimeCode);

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(screen.getByText('That took too long. Please start again.')).toBeOnTheScreen();
  });
});

describe('passkey', () => {
  test('the code is exchanged with the verifier of its challenge', async () => {
    const server = new FakeApiServer();

    await pressPasskeyButton(createPasskeyAuthSession(server), server);
    await findDriveHeading();

    const [exchange] = server.listRequests('post /auth/passkey/exchange');
    const { codeVerifier } = exchange?.body as { codeVerifier: string };
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    expect(server.listRequests('post /auth/passkey/verify')).toMatchObject([
      { body: { codeChallenge } },
    ]);
  });

  test.each<[string, OpenAuthSession]>([
    ['closing the browser', async () => null],
    [
      'cancelling on the page',
      async ({ url }) =>
        `kastl://auth?error=access_denied&state=${new URL(url).searchParams.get('state')}`,
    ],
  ])('%s returns quietly', async (_, openAuthSession) => {
    await pressPasskeyButton(openAuthSession);

    expect(screen.getByRole('button', { name: 'Sign in with passkey' })).toBeEnabled();
    expect(screen.queryByText(/try again/i)).toBeNull();
  });

  test('a redirect with another state is not exchanged', async () => {
    const server = new FakeApiServer();

    await pressPasskeyButton(async () => 'kastl://auth?code=foreign&state=foreign', server);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(server.listRequests('post /auth/passkey/exchange')).toEqual([]);
  });
});
