import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Chat } from '@/lib/chat/types';
import { waitForDelay } from '@/lib/timing';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { FakeChats } from '@dev/fakes/api/FakeChats';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { freezeDate } from '@dev/testing/freezeDate';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';
import { getQuestionInput, sendQuestion, typeQuestion } from '@dev/testing/renderChat';

freezeDate();

async function openChatsTab() {
  await fireEventAsync.press(await screen.findByLabelText('Chats'));
  // The tab navigator updates its state again after the transition.
  await act(() => waitForDelay(100));
}

async function renderChats(...records: Partial<Chat>[]) {
  const server = new FakeApiServer();
  const chats = new FakeChats(server);
  records.forEach((fields) => chats.addChat(fields));
  const { services } = await renderApp({ server });
  await openChatsTab();
  await screen.findByRole('button', { name: 'New chat' });
  return { server, services, chats };
}

test('a row shows the title, the preview and the hub', async () => {
  await renderChats({ title: 'Lease', preview: 'Six months.', hubId: 'hub', hubName: 'Contracts' });

  expect(screen.getByRole('button', { name: 'Lease' })).toHaveTextContent(
    /LeaseSix months\..*Contracts/,
  );
});

test('chats are grouped by their last activity', async () => {
  await renderChats({ title: 'Lease' }, { title: 'Tax', lastMessageAt: '2020-03-15T12:00:00Z' });

  expect(screen.getAllByRole('heading', { name: /Today|March 2020/ })).toHaveLength(2);
});

test('New chat stores nothing before the first question', async () => {
  const { chats } = await renderChats();

  await pressButton('New chat');

  expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
  expect(chats.chats.size).toBe(0);
});

test('a retry of the first question reuses the created chat', async () => {
  const { server, chats } = await renderChats();
  server.setHandler('post', '/chats/{chat_id}/messages', () =>
    createErrorResponse(429, 'too_many_answers'),
  );
  await pressButton('New chat');
  await sendQuestion('Hello');
  await screen.findByText(/Several answers/);

  await pressButton('Send');

  await screen.findByText(/Several answers/);
  expect(chats.chats.size).toBe(1);
});

describe('a chat whose first question was not stored', () => {
  async function leaveNewChat(server: FakeApiServer, chats: FakeChats) {
    await pressButton('New chat');
    await sendQuestion('Hello');
    await screen.findByText(/Not sent/);
    await pressButton('Back');
    server.events.sendEvent({ type: 'chat_changed', id: chats.addChat({ title: 'Lease' }).id });
    await screen.findByRole('button', { name: 'Lease' });
  }

  test('is not listed after a lost response', async () => {
    const { server, chats } = await renderChats();
    server.dropNextResponse('post /chats');

    await leaveNewChat(server, chats);

    expect(screen.queryByRole('button', { name: 'Actions for New chat' })).toBeNull();
  });

  test('is listed while it holds the draft', async () => {
    const { server, chats } = await renderChats();
    server.setHandler('post', '/chats/{chat_id}/messages', () =>
      createErrorResponse(429, 'too_many_answers'),
    );

    await leaveNewChat(server, chats);

    expect(screen.getByText('Draft: Hello')).toBeOnTheScreen();
  });
});

test('Rename changes the title in the list', async () => {
  await renderChats({ title: 'Lease' });

  await selectMenuItem('Actions for Lease', 'Rename');
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Moving out');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Moving out' })).toBeOnTheScreen();
});

test('Delete removes the chat after a confirmation', async () => {
  const { chats } = await renderChats({ title: 'Lease' });

  await selectMenuItem('Actions for Lease', 'Delete');
  await pressButton('Delete');

  await screen.findByText('Chat deleted');
  expect(screen.getByText('No chats yet')).toBeOnTheScreen();
  expect(chats.chats.size).toBe(0);
});

test('a failed deletion restores the row', async () => {
  const { server } = await renderChats({ title: 'Lease' });
  server.setHandler('delete', '/chats/{chat_id}', () => createErrorResponse(500, 'internal_error'));

  await selectMenuItem('Actions for Lease', 'Delete');
  await pressButton('Delete');

  await screen.findByText(/Something went wrong/);
  expect(await screen.findByRole('button', { name: 'Lease' })).toBeOnTheScreen();
});

test('the list stays visible offline', async () => {
  const { services } = await renderChats({ title: 'Lease' });

  await act(async () => services.setOnline(false));

  expect(screen.getByText(/You can read your saved chats/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lease' })).toBeOnTheScreen();
});

test('a recent chat opens offline without an earlier visit', async () => {
  const { services } = await renderChats({ title: 'Lease' });
  await act(async () => services.setOnline(false));

  await pressButton('Lease');

  expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
});

describe('a draft', () => {
  async function leaveDraft() {
    await renderChats({ title: 'Lease' });
    await pressButton('Lease');
    await typeQuestion('And the deposit?');
    await pressButton('Back');
  }

  test('is previewed in the list', async () => {
    await leaveDraft();

    expect(screen.getByText('Draft: And the deposit?')).toBeOnTheScreen();
  });

  test('survives leaving the chat', async () => {
    await leaveDraft();

    await pressButton('Lease');

    expect(getQuestionInput()).toHaveDisplayValue('And the deposit?');
  });
});

test('the chats are listed offline although their tab was never opened', async () => {
  const server = new FakeApiServer();
  new FakeChats(server).addChat({ title: 'Lease' });
  const { services } = await renderApp({ server });
  await waitFor(() => expect(server.listRequests('get /chats/{chat_id}/messages')).toHaveLength(1));
  await act(async () => services.setOnline(false));

  await openChatsTab();

  expect(screen.getByRole('button', { name: 'Lease' })).toBeOnTheScreen();
});
