import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { FAKE_CREDENTIALS } from '@dev/fakes/api/FakeAuth';
import { createFakeServices } from '@dev/fakes/services';
import { createPasskeyAuthSession } from '@dev/fakes/services/account';
import { pressButton, renderApp } from '@dev/testing/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('@dev/testing/nodeCrypto'));

async function fillForm({ confirmation = 'delete ', password = FAKE_CREDENTIALS.password } = {}) {
  const server = new FakeApiServer();
  const openAuthSession = jest.fn(createPasskeyAuthSession(server));
  const services = { ...createFakeServices(server), openAuthSession };
  await renderApp({ server, services, route: { name: 'Settings' } });
  await pressButton('Request data deletion');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Type DELETE to confirm'),
    confirmation,
  );
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  return { server, services };
}

function findCurrentState(name: RegExp) {
  return screen.findByRole('listitem', { name, selected: true });
}

test('both buttons need the typed confirmation', async () => {
  await fillForm({ confirmation: 'yes' });

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete with passkey' })).toBeDisabled();
});

test('the request is disabled offline', async () => {
  const { services } = await fillForm();

  await act(async () => services.setOnline(false));

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('a wrong password is reported beside the field', async () => {
  await fillForm({ password: 'wrong' });

  await pressButton('Delete everything');

  expect(await screen.findByText('This password is incorrect.')).toBeOnTheScreen();
});

test.each(['Delete everything', 'Delete with passkey'])(
  '"%s" shows the request as received',
  async (label) => {
    await fillForm();

    await pressButton(label);

    expect(await findCurrentState(/Received/)).toBeOnTheScreen();
  },
);

test('a cancelled passkey prompt requests nothing', async () => {
  const { server, services } = await fillForm();
  services.openAuthSession.mockResolvedValue(null);

  await pressButton('Delete with passkey');

  expect(services.openAuthSession).toHaveBeenCalled();
  expect(server.listRequests('post /me/deletion-request')).toEqual([]);
});

test('the state follows the server', async () => {
  const { server } = await fillForm();
  await pressButton('Delete everything');
  await findCurrentState(/Received/);

  server.auth.deletionRequest!.state = 'processing';
  server.events.sendEvent({ type: 'account_changed', id: server.auth.user.id });

  expect(await findCurrentState(/Processing/)).toBeOnTheScreen();
});

test('Settings shows the state of the request', async () => {
  await fillForm();
  await pressButton('Delete everything');
  await findCurrentState(/Received/);

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Data deletion' })).toHaveTextContent(
    /Received/,
  );
});
