import { screen } from '@testing-library/react-native';

import type { Hosting } from '@/lib/hosting';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createFakeServices } from '@dev/fakes/services';
import { pressButton, renderApp } from '@dev/testing/renderApp';

async function openHosting(fields: Partial<Hosting> = {}) {
  const server = new FakeApiServer();
  Object.assign(server.auth.user.hosting, fields);
  const app = await renderApp({ server, route: { name: 'Hosting' } });
  await screen.findByText('Who holds the keys');
  return app;
}

test('a server in Vienna shows Austria and the landmarks', async () => {
  await openHosting();

  expect(screen.getByText('Hosted in Austria')).toBeOnTheScreen();
  expect(screen.getByTestId('vienna-landmarks')).toBeOnTheScreen();
});

test('"Wien" in the settings of the server is translated', async () => {
  await openHosting({ city: 'Wien' });

  expect(screen.getByText('Operated from Vienna · GDPR')).toBeOnTheScreen();
});

test('a server in another Austrian city does not claim Vienna', async () => {
  await openHosting({ city: 'Graz' });

  expect(screen.queryByText(/Vienna/)).toBeNull();
  expect(screen.queryByTestId('vienna-landmarks')).toBeNull();
});

test('a server in another country claims neither Austria nor the GDPR', async () => {
  await openHosting({ countryCode: 'US', city: 'Vienna' });

  expect(screen.getByText('Hosted in Vienna (US)')).toBeOnTheScreen();
  expect(screen.queryByText(/Austria|GDPR/)).toBeNull();
});

test('the operator is named as able to read the files', async () => {
  await openHosting({ operatorName: 'Example GmbH' });

  expect(screen.getByText(/Example GmbH is technically able to read them/)).toBeOnTheScreen();
});

test.each([
  [{ webSearchAvailable: true }, 'Only web search queries'],
  [{ webSearchAvailable: false }, 'Nothing'],
  [{ backupRetentionDays: 14 }, /up to 14 more days/],
  [{ backupRetentionDays: 0 }, /keeps no backups/],
  [{ modelName: 'example-32b' }, 'Model: example-32b'],
])('%j is stated', async (fields, expectedText) => {
  await openHosting(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', 'https://example.com/privacy'],
  ['Imprint', 'https://example.com/imprint'],
  ['Contact', 'mailto:privacy@example.com'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const { services } = await openHosting();

  await pressButton(label);

  expect(services.openedUrls).toEqual([expectedUrl]);
});

test('without a mail app the contact address is copied', async () => {
  const server = new FakeApiServer();
  const services = createFakeServices(server);
  services.openUrl = () => Promise.reject(new Error('no app handles the URL'));
  await renderApp({ server, services, route: { name: 'Hosting' } });

  await pressButton('Contact');

  expect(services.copiedTexts).toEqual(['privacy@example.com']);
});
