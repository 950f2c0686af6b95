import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { pressButton, renderApp } from '@dev/testing/renderApp';

function renderSheet() {
  const server = new FakeApiServer();
  const links = new Map();
  server.setHandler('get', '/share-links', () => ({
    items: [...links.values()],
    nextCursor: null,
  }));
  server.setHandler(
    'delete',
    '/share-links/{link_id}',
    ({ path }) => void links.delete(path.link_id),
  );
  server.setHandler('post', '/share-links', ({ body }) => {
    const id = crypto.randomUUID();
    const expiresAt = body.expiresInDays && dayjs().add(body.expiresInDays, 'day');
    return links
      .set(id, {
        ...body,
        id,
        targetName: 'Lease.pdf',
        url: `https://kastl.test/s/${id}`,
        createdAt: dayjs(),
        expiresAt,
      })
      .get(id);
  });
  return renderApp({
    server,
    route: {
      name: 'ShareSheet',
      params: { targetType: 'file', targetId: 'file', name: 'Lease.pdf' },
    },
  });
}

async function copyLink() {
  await pressButton('Copy link');
  await screen.findByText('Link copied');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Copy link' })).toBeEnabled());
}

test('a link expires after 7 days by default', async () => {
  await renderSheet();

  await copyLink();

  expect(screen.getByText('Expires in 7 days')).toBeOnTheScreen();
});

test('a link can be created without expiry', async () => {
  await renderSheet();

  await pressButton('Never', 'radio');
  await copyLink();

  expect(screen.getByText('Never expires')).toBeOnTheScreen();
});

test('sharing after copying uses the same link', async () => {
  const { services } = await renderSheet();
  await copyLink();

  await pressButton('Share…');

  await waitFor(() => expect(services.sharedUrls).toEqual(services.copiedTexts));
});

test('copying after a revocation creates a new link', async () => {
  const { services } = await renderSheet();
  await copyLink();
  await pressButton('Revoke');
  await pressButton('Revoke link');
  await waitFor(() => expect(screen.queryAllByText('Active links')).toHaveLength(0));

  await copyLink();

  expect(new Set(services.copiedTexts).size).toBe(2);
});

test('creating a link is disabled offline', async () => {
  const { services } = await renderSheet();

  await act(async () => services.setOnline(false));

  expect(screen.getByRole('button', { name: 'Copy link' })).toBeDisabled();
});

test('pressing an active link copies it again', async () => {
  const { services } = await renderSheet();
  await copyLink();
  const [url] = services.copiedTexts;

  await pressButton('Expires in 7 days');

  expect(services.copiedTexts).toEqual([url, url]);
});
