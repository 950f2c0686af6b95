import { act, screen, waitFor } from '@testing-library/react-native';

import type { HubDetail } from '@/hooks/hubs';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { FakeChats } from '@dev/fakes/api/FakeChats';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';
import {
  getQuestionInput,
  renderChat,
  SEND_ROUTE,
  sendQuestion,
  typeQuestion,
  waitForStream,
} from '@dev/testing/renderChat';

const content = new Uint8Array([1, 2, 3]);

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

async function getSentQuestion(chats: FakeChats) {
  await waitForStream(chats);
  return chats.messages.find((message) => message.role === 'user');
}

describe('sending', () => {
  test('a sent question moves from the input to the thread', async () => {
    const { chats } = await renderChat();

    await sendQuestion('When can we leave?');

    await waitForStream(chats);
    expect(screen.getByText('When can we leave?')).toBeOnTheScreen();
    expect(getQuestionInput()).toHaveDisplayValue('');
  });

  test('a suggestion is sent with one press', async () => {
    const { chats } = await renderChat();

    await pressButton('Draft a polite payment reminder');

    expect(await getSentQuestion(chats)).toMatchObject({ text: 'Draft a polite payment reminder' });
  });

  test('Deep Think and Web search can both be on', async () => {
    const { chats } = await renderChat();
    await pressButton('Deep Think', 'switch');
    await pressButton('Web search', 'switch');

    await sendQuestion('What changed in 2027?');

    expect(await getSentQuestion(chats)).toMatchObject({ deepThink: true, webSearch: true });
  });

  test('an unconfigured web search stays off and gives the reason', async () => {
    const server = new FakeApiServer();
    server.auth.user.hosting.webSearchAvailable = false;
    await renderChat({ server });

    await pressButton('Web search', 'switch');

    expect(screen.getByText(/hasn’t set up web search/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Web search' })).not.toBeChecked();
  });

  test('a question past the limit cannot be sent', async () => {
    await renderChat();

    await typeQuestion('a'.repeat(8003));

    expect(screen.getByText(/3 characters too long/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('Send is disabled offline', async () => {
    const { services } = await renderChat();
    await typeQuestion('Hello');

    await act(async () => services.setOnline(false));

    expect(screen.getByText(/You can send when you’re back/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('a chat that was deleted elsewhere says so', async () => {
    const { server, chats } = await renderChat();

    chats.chats.clear();
    server.events.sendEvent({ type: 'chat_changed', id: 'chat' });

    expect(await screen.findByText('This chat was deleted')).toBeOnTheScreen();
  });
});

describe('after a lost response', () => {
  async function loseResponse() {
    const { server, chats } = await renderChat();
    server.dropNextResponse(SEND_ROUTE);
    await sendQuestion('When can we leave?');
    await screen.findByText(/Kastl can’t be reached/);
    const listSentIds = () =>
      server.listRequests(SEND_ROUTE).map(({ body }) => (body as { id: string }).id);
    return { server, chats, listSentIds };
  }

  test('the question returns to the input', async () => {
    await loseResponse();

    expect(getQuestionInput()).toHaveDisplayValue('When can we leave?');
  });

  test('a retry sends the same id', async () => {
    const { chats, listSentIds } = await loseResponse();

    await pressButton('Send');

    await waitForStream(chats);
    expect(listSentIds()).toEqual([expect.any(String), listSentIds()[0]]);
  });

  test('an edited question gets a new id', async () => {
    const { chats, listSentIds } = await loseResponse();

    await sendQuestion('When can we move out?');

    await waitForStream(chats);
    expect(new Set(listSentIds()).size).toBe(2);
  });

  async function loseChatResponse() {
    const server = new FakeApiServer();
    const chats = new FakeChats(server);
    await renderApp({ server, route: { name: 'Chat', params: {} } });
    server.dropNextResponse('post /chats');
    await sendQuestion('When can we leave?');
    await screen.findByText(/Kastl can’t be reached/);
    return chats;
  }

  test('a new chat is created only once, even if the question is edited', async () => {
    const chats = await loseChatResponse();

    await sendQuestion('When can we move out?');

    await waitForStream(chats);
    expect(chats.chats.size).toBe(1);
  });

  test('the draft is cleared once the question appears in the thread', async () => {
    const { server, chats } = await loseResponse();

    server.events.sendEvent({ type: 'chat_changed', id: 'chat' });

    await waitForStream(chats);
    expect(getQuestionInput()).toHaveDisplayValue('');
    expect(screen.queryByText(/Not sent/)).toBeNull();
  });
});

describe('attachments', () => {
  test('a file from the route is attached to the first question', async () => {
    const server = new FakeApiServer();
    const chats = new FakeChats(server);
    const attachmentFileIds = [server.drive.addFile({ name: 'Lease.pdf' }).id];
    await renderApp({ server, route: { name: 'Chat', params: { attachmentFileIds } } });
    await screen.findByRole('button', { name: 'Remove Lease.pdf' });

    await pressButton('Summarise the key points');

    expect(await getSentQuestion(chats)).toMatchObject({ attachmentFileIds });
  });

  test('a photo is uploaded and sent by its file id', async () => {
    const { server, services, chats } = await renderChat();
    services.setPickedFiles([{ name: 'Receipt.jpg', content }]);

    await selectMenuItem('Add attachment', 'Photos');
    await sendQuestion('What is the total?');

    const question = await getSentQuestion(chats);
    expect(server.drive.files.get(question.attachmentFileIds[0])).toMatchObject({
      name: 'Receipt.jpg',
    });
  });

  test('the attachment folder of the other language is reused', async () => {
    const { server, services } = await renderChat();
    const folder = server.drive.addFolder({ name: 'Chat-Anhänge' });
    services.setPickedFiles([{ name: 'Offer.pdf', content }]);

    await selectMenuItem('Add attachment', 'From this phone');

    await screen.findByText('3 B');
    expect(server.drive.listChildren(folder.id)).toMatchObject([{ name: 'Offer.pdf' }]);
  });

  test.each([
    ['an unsupported type', { name: 'Archive.zip' }, /You can attach PDF/],
    ['an oversized file', { name: 'Plans.pdf', sizeBytes: 100_000_001 }, /at most 100 MB/],
  ])('%s is rejected with a message', async (_, fields, expectedMessage) => {
    const { services } = await renderChat();
    services.setPickedFiles([{ ...fields, content }]);

    await selectMenuItem('Add attachment', 'From this phone');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText(fields.name)).toBeNull();
  });

  test('only five of six files are attached', async () => {
    const { services } = await renderChat();
    services.setPickedFiles([...'abcdef'].map((letter) => ({ name: `${letter}.pdf`, content })));

    await selectMenuItem('Add attachment', 'From this phone');

    await screen.findByText(/up to 5 files/);
    await waitFor(() => expect(screen.getAllByText('3 B')).toHaveLength(5));
    expect(screen.queryByText('f.pdf')).toBeNull();
  });

  test('a failed upload blocks Send until it is removed', async () => {
    const { server, services } = await renderChat();
    server.setHandler('post', '/uploads', () => createErrorResponse(413, 'quota_exceeded'));
    services.setPickedFiles([{ name: 'Offer.pdf', content }]);
    await typeQuestion('Is this a fair price?');
    await selectMenuItem('Add attachment', 'From this phone');
    await screen.findByRole('button', { name: 'Retry upload of Offer.pdf' });
    expect(getSendButton()).toBeDisabled();

    await pressButton('Remove Offer.pdf');

    expect(getSendButton()).toBeEnabled();
  });
});

describe('in a hub', () => {
  test.each([
    ['stale', /may miss the latest changes/, false],
    ['indexing', /3 of 5 read/, true],
    ['failed', /can’t answer right now/, true],
  ] as const)(
    'state=%s shows %s, and Send has disabled=%s',
    async (state, expectedMessage, disabled) => {
      const server = new FakeApiServer();
      const hub = { id: 'hub', name: 'Contracts', state, indexedFiles: 3, totalFiles: 5 };
      server.setHandler('get', '/hubs/{hub_id}', () => hub as HubDetail);
      await renderChat({ server, chat: { hubId: 'hub' } });

      await typeQuestion('When can we leave?');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
    },
  );

  test('a removed hub takes no more questions', async () => {
    await renderChat({ chat: { hubId: 'hub', hubRemoved: true } });

    await typeQuestion('When can we leave?');

    expect(screen.getByText(/You can still read this chat/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });
});
