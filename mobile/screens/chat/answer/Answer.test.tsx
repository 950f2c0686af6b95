import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildCitation, buildWebCitation } from '@dev/fakes/api/chatRecords';
import { pressButton, selectMenuItem } from '@dev/testing/renderApp';
import { renderChat, sendQuestion, waitForStream } from '@dev/testing/renderChat';

import { markdownRenderer } from '../markdown/renderer';

const STREAMING = { state: 'streaming', phase: 'writing' } as const;
const CITED = {
  text: 'With six months’ notice [1].',
  citations: [buildCitation({ id: 'citation' })],
};
const PARTIAL_COVERAGE = {
  usedFileCount: 12,
  totalFileCount: 138,
  usedPageCount: 20,
  totalPageCount: 412,
};

afterEach(() => jest.restoreAllMocks());

describe('streaming', () => {
  test('tokens are appended', async () => {
    const { chats } = await renderChat({ answer: STREAMING });

    await act(async () => chats.streamText('With six', true));
    await act(async () => chats.streamText(' months’ notice'));

    expect(await screen.findByText('With six months’ notice')).toBeOnTheScreen();
  });

  test('unfinished bold text shows no asterisks', async () => {
    await renderChat({ answer: { ...STREAMING, text: 'With **six months ' } });

    expect(screen.getByText('With six months')).toBeOnTheScreen();
  });

  test('the final state adds the source cards', async () => {
    const { chats } = await renderChat({ answer: STREAMING });

    await act(async () => chats.finishAnswer(CITED));

    expect(
      await screen.findByRole('button', { name: 'Office lease.pdf · Page 7' }),
    ).toBeOnTheScreen();
  });

  test('a token renders only the last paragraph of the thread', async () => {
    const { chats } = await renderChat({ answer: CITED });
    await sendQuestion('And the deposit?');
    await waitForStream(chats);
    await act(async () => chats.streamText('It is repaid.\n\nWithin', true));
    const renderParagraph = jest.spyOn(markdownRenderer, 'paragraph');

    await act(async () => chats.streamText(' 30 days.'));

    await screen.findByText('Within 30 days.');
    expect(renderParagraph).toHaveBeenCalledTimes(1);
  });

  test('a lost connection resumes without repeating text', async () => {
    const { chats } = await renderChat({ answer: { ...STREAMING, text: 'With six' } });

    chats.answerStream.closeConnections();
    await waitForStream(chats);
    await act(async () => chats.streamText('With six months’ notice', true));

    expect(await screen.findByText('With six months’ notice')).toBeOnTheScreen();
  });

  test('the stream reconnects when the phone is unlocked', async () => {
    const { server, chats } = await renderChat({ answer: STREAMING });

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    await waitForStream(chats);
    expect(server.listRequests('get /messages/{message_id}/stream')).toHaveLength(2);
  });

  test('Stop keeps the text so far', async () => {
    const { chats } = await renderChat({ answer: STREAMING });
    await act(async () => chats.streamText('With six', true));

    await pressButton('Stop');

    await screen.findByText('You stopped this answer');
    expect(screen.getByText('With six')).toBeOnTheScreen();
  });

  test('Regenerate discards the streamed text', async () => {
    const { chats } = await renderChat({ answer: STREAMING });
    await act(async () => chats.finishAnswer({ text: 'First attempt' }));

    await pressButton('Regenerate');

    await screen.findByText('Thinking…');
    expect(screen.queryByText('First attempt')).toBeNull();
  });

  test('Retry restarts a failed answer', async () => {
    await renderChat({ answer: { state: 'error', errorCode: 'model_unavailable' } });
    expect(screen.getByText(/assistant can’t be reached/)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(await screen.findByText('Thinking…')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test.each([
    [{ ...STREAMING, phase: 'waiting_for_attachment' }, 'Reading your attachment…'],
    [{ coverage: PARTIAL_COVERAGE, thinkingSeconds: 8 }, 'Searched 412 pages · Thought for 8 s'],
    [{ coverage: PARTIAL_COVERAGE }, 'Based on 12 of 138 files'],
    [{ coverage: { ...PARTIAL_COVERAGE, totalFileCount: 12 } }, 'Based on 20 of 412 pages'],
    [{ webSearchFailed: true }, /Web search wasn’t available/],
    [{ truncated: true }, /reached its length limit/],
  ] as const)('%j shows %s', async (fields, expectedText) => {
    await renderChat({ answer: { text: 'Yes.', ...fields } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the status line expands to the queries', async () => {
    await renderChat({
      answer: { text: 'Yes.', searchQueries: ['notice'], webQuery: 'lease law' },
    });

    await pressButton('Searched the web');

    expect(screen.getAllByText(/^“(notice|lease law)”$/)).toHaveLength(2);
  });
});

describe('citations', () => {
  test('a marker opens the cited page', async () => {
    const { server } = await renderChat({ answer: CITED });
    server.drive.addFile({ id: 'lease', name: 'Office lease.pdf', pageCount: 12 });
    server.setHandler('get', '/citations/{citation_id}/preview', () => new ArrayBuffer(1));

    await pressButton('Source 1');

    expect(await screen.findByTestId('pdf-viewer')).toHaveProp('initialPage', 7);
  });

  test('a web source opens in the in-app browser', async () => {
    await renderChat({ answer: { ...CITED, citations: [buildWebCitation()] } });

    await pressButton('Notice periods for commercial leases · example.com');

    expect(await screen.findByTestId('web-viewer')).toHaveProp('url', 'https://example.com/leases');
  });

  test('a web page that failed to load can be retried', async () => {
    await renderChat({ answer: { ...CITED, citations: [buildWebCitation()] } });
    await pressButton('Notice periods for commercial leases · example.com');
    await fireEventAsync(await screen.findByTestId('web-viewer'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('web-viewer')).toBeOnTheScreen();
  });

  test('a source that is gone says so instead of opening', async () => {
    await renderChat({ answer: { ...CITED, citations: [buildCitation({ fileGone: true })] } });

    await pressButton('Source 1');

    expect(screen.getByText(/“Office lease.pdf” is no longer in your Drive/)).toBeOnTheScreen();
  });

  test.each(['Use `rows[1]` here', 'See footnote [7]'])('%s contains no marker', async (text) => {
    await renderChat({ answer: { ...CITED, text } });

    expect(screen.getByText(text.replaceAll('`', ''))).toBeOnTheScreen();
  });
});

describe('untrusted Markdown', () => {
  test.each([
    '![Chart](https://example.com/secret.png)',
    '![Chart](https://example.com/secret.svg)',
    '[![Chart](https://example.com/secret.png)](https://example.com)',
    '| A |\n| - |\n| **![Chart](https://example.com/secret.png)** |',
  ])('%j shows a label and loads no image', async (text) => {
    await renderChat({ answer: { text } });

    expect(screen.getByText('[Chart]')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  test('an HTML entity shows its character', async () => {
    await renderChat({ answer: { text: 'M&uuml;ller &amp; Sons' } });

    expect(screen.getByText('Müller & Sons')).toBeOnTheScreen();
  });

  test('a link that is not a source shows its URL before it opens', async () => {
    await renderChat({ answer: { text: '[Details](https://example.com/?q=secret)' } });

    await pressButton('Details', 'link');

    expect(screen.getByText('https://example.com/?q=secret')).toBeOnTheScreen();
    expect(screen.queryByTestId('web-viewer', { includeHiddenElements: true })).toBeNull();
  });

  test.each(['tel:0900123', 'javascript:alert(1)', 'kastl://settings', 'page.html'])(
    'a link to %s is plain text',
    async (url) => {
      await renderChat({ answer: { text: `[Details](${url})` } });

      expect(screen.getByText('Details')).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    },
  );
});

describe('actions', () => {
  test('Copy includes the sources', async () => {
    const { services } = await renderChat({ answer: CITED });

    await pressButton('Copy');

    expect(services.copiedTexts).toEqual([
      'With six months’ notice [1].\n\n[1] Office lease.pdf, Page 7',
    ]);
  });

  test('a code block is copied without its fence', async () => {
    const { services } = await renderChat({ answer: { text: '```excel\n=SUM(A:A)\n```' } });

    await pressButton('Copy code');

    expect(services.copiedTexts).toEqual(['=SUM(A:A)']);
  });

  test.each([
    ['PDF', 'pdf'],
    ['Word (DOCX)', 'docx'],
    ['Excel (XLSX)', 'xlsx'],
  ])('the %s export reaches the share sheet', async (title, format) => {
    const { server, services } = await renderChat({ answer: CITED });

    await selectMenuItem('Export', title);

    const url = `${server.serverUrl}/messages/answer/export?format=${format}`;
    await waitFor(() =>
      expect(services.sharedFiles).toMatchObject([{ url, fileName: `Lease.${format}` }]),
    );
  });

  test('Share link opens the sheet for this answer', async () => {
    const { server } = await renderChat({ answer: CITED });
    server.setHandler('get', '/share-links', () => ({ items: [], nextCursor: null }));

    await pressButton('Share link');

    await waitFor(() =>
      expect(server.listRequests('get /share-links')[0]?.query.get('targetId')).toBe('answer'),
    );
  });
});

test('a task has a checkbox in front of its text', async () => {
  await renderChat({ answer: { text: '- [x] Sign the lease' } });

  expect(screen.getByRole('img', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.getByText('Sign the lease')).toBeOnTheScreen();
});

test('checkboxes that are quoted from a form stay in the text', async () => {
  await renderChat({ answer: { text: '- ☐ Smoker / **☑ Non-smoker**' } });

  expect(screen.getByText('☐ Smoker / ☑ Non-smoker')).toBeOnTheScreen();
});
