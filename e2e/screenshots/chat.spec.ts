import type { Message } from '@/lib/chat/types';
import { buildCitation, buildMessage, buildWebCitation } from '@dev/fakes/api/chatRecords';

import { listLatestMessages, mockThread, openChat, openChatsTab } from '../support/chat';
import { expect, getButton, selectMenuItem } from '../support/fixtures';
import { createPdf } from '../support/pdf';
import { mockErrorResponse, overrideResponse, suspendRequests } from '../support/routes';
import { test } from '../support/screenshots';

const LEASE_CHAT = 'Ending the office lease';
const QUESTION = buildMessage({ role: 'user', text: 'How do we give notice?' });
const TASK_LIST = `- [x] Check the notice period [1]
- [ ] Send the notice by **registered post** before the end of the quarter
- [ ] Return all keys`;
const MARKDOWN = `## Notice periods

| Contract | Notice | Monthly cost | Next possible end |
| --- | --- | ---: | --- |
| Office lease | Six months [1] | € 2,800.00 | 30 September 2027 |
| IT maintenance | Three months | € 390.00 | 30 June 2027 |

1. Send the notice by **registered post**.
2. Agree on a handover:
   - read the meters
   - return *all* keys

> The date of receipt counts, see [the guide](https://example.com/leases).

\`\`\`excel
=EOMONTH(EDATE(TODAY(), 6), MOD(-MONTH(EDATE(TODAY(), 6)), 3))
\`\`\``;

const ANSWERS_BY_STATE: Record<string, Partial<Message>> = {
  markdown: { text: MARKDOWN, citations: [buildCitation()] },
  tasks: { text: TASK_LIST, citations: [buildCitation()] },
  waiting: { state: 'streaming', phase: 'waiting_for_attachment' },
  streaming: {
    state: 'streaming',
    phase: 'writing',
    text: 'The lease ends with a quarter [1]. You need **six months’ written',
  },
  stopped: { state: 'stopped', text: 'You can end the lease at the close of' },
  failed: { state: 'error', errorCode: 'model_unavailable' },
  warnings: {
    text: 'The notice period is six months [1], and',
    truncated: true,
    webSearchFailed: true,
    citations: [buildCitation({ fileGone: true, title: `${'Office lease '.repeat(19)}.pdf` })],
  },
  'web-sources': {
    text: 'Your lease sets six months [1]. The law’s default is three [2][3], also for shops [4][5].',
    webQuery: 'commercial lease notice period Austria',
    citations: [buildCitation(), ...[2, 3, 4, 5].map((number) => buildWebCitation({ number }))],
  },
};

for (const [screenName, urlPattern] of [
  ['chats', '**/chats'],
  ['chat', '**/chats/*/messages?*'],
]) {
  test(`${screenName} loading and error`, async ({
    page,
    sampleAccount,
    openApp,
    t,
    captureScreen,
  }) => {
    const abortRequests = await suspendRequests(page, urlPattern);
    await openApp(sampleAccount);
    await (screenName === 'chats' ? openChatsTab(page) : openChat(page, LEASE_CHAT));
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await captureScreen(`${screenName}-loading`);
    abortRequests();
    await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
    await captureScreen(`${screenName}-error`);
  });
}

for (const [state, answer] of Object.entries(ANSWERS_BY_STATE)) {
  test(`answer: ${state}`, async ({ page, sampleAccount, openApp, captureScreen }) => {
    await mockThread(page, [QUESTION, buildMessage(answer)]);
    await openApp(sampleAccount);
    await openChat(page, LEASE_CHAT);
    await expect(page.getByText(QUESTION.text)).toBeVisible();
    await captureScreen(`chat-${state}`);
  });
}

test('web search', async ({ page, account, openApp, t, captureScreen }) => {
  await openApp(account);
  await openChat(page, t('chat.newChat'));
  await page.getByRole('switch', { name: t('chat.webSearch') }).click();
  await page.getByLabel(t('chat.questionLabel')).fill('What is the VAT rate in Austria?');
  await getButton(page, t('chat.send')).click();
  await expect(getButton(page, t('chat.regenerate'))).toBeVisible();
  await captureScreen('chat-web-search');

  await getButton(page, t('chat.source', { number: 1 })).click();
  await expect(page.frameLocator('iframe').locator('body')).not.toBeEmpty();
  await captureScreen('chat-web-page');

  await getButton(page, t('common.close')).click();
  await page.context().setOffline(true);
  await getButton(page, t('chat.source', { number: 1 })).click();
  await expect(page.getByText(t('preview.webPageFailed'))).toBeVisible();
  await captureScreen('chat-web-page-error');

  await page.context().setOffline(false);
  await getButton(page, t('common.close')).click();
  const [answer] = await listLatestMessages(account);
  await account.http.delete(`/chats/${answer.chatId}`);
  await expect(page.getByText(t('chat.goneTitle'))).toBeVisible();
  await captureScreen('chat-deleted');
});

test.describe('sample account', () => {
  test.beforeEach(({ sampleAccount, openApp }) => openApp(sampleAccount));

  test('chat list', async ({ page, context, t, captureScreen }) => {
    const menuLabel = t('chat.chatActions', { title: LEASE_CHAT });
    await openChatsTab(page);
    await expect(getButton(page, LEASE_CHAT)).toBeVisible();
    await captureScreen('chats-list');
    for (const action of ['rename', 'delete'] as const) {
      await selectMenuItem(page, menuLabel, t(`common.${action}`));
      await expect(getButton(page, t('common.cancel'))).toBeVisible();
      await captureScreen(`chats-${action}`);
      await getButton(page, t('common.cancel')).click();
    }
    await context.setOffline(true);
    await expect(page.getByText(t('chat.listOffline'))).toBeVisible();
    await captureScreen('chats-offline');
  });

  test('cited answer', async ({ page, context, t, captureScreen }) => {
    await openChat(page, LEASE_CHAT);
    await expect(getButton(page, t('chat.regenerate'))).toBeVisible();
    await captureScreen('chat-answer');
    await page.getByRole('button', { expanded: false }).click();
    await expect(page.getByText(t('chat.coverage'))).toBeVisible();
    await captureScreen('chat-answer-steps');
    await page.getByRole('button', { expanded: true }).click();
    await context.setOffline(true);
    await page
      .getByLabel(t('chat.questionLabel'))
      .fill('And who has to pay for repainting the rooms when we move out?');
    await expect(page.getByText(t('chat.offline'))).toBeVisible();
    await captureScreen('chat-offline');
  });

  test('spreadsheet answer', async ({ page, t, captureScreen }) => {
    await openChat(page, 'Budget 2027 by category');
    await expect(getButton(page, t('chat.regenerate'))).toBeVisible();
    await captureScreen('chat-spreadsheet');
  });

  test('empty chats', async ({ page, t, captureScreen }) => {
    await openChat(page, t('chat.newChat'));
    await expect(page.getByText(t('chat.welcome.general.title'))).toBeVisible();
    await captureScreen('chat-empty');
    await page.route('**/chats', (route) => route.abort());
    await getButton(page, t('chat.suggestions.reminder')).click();
    await expect(page.getByText(t('chat.notSent'))).toBeVisible();
    await captureScreen('chat-not-sent');
    await getButton(page, t('common.back')).click();
    await openChat(page, LEASE_CHAT);
    await expect(getButton(page, t('chat.regenerate'))).toBeVisible();
    await selectMenuItem(page, t('common.more'), t('chat.newChat'));
    await expect(page.getByText(t('chat.welcome.hub.title'))).toBeVisible();
    await captureScreen('chat-empty-hub');
  });

  test('attachments from Drive', async ({ page, t, captureScreen }) => {
    await openChat(page, t('chat.newChat'));
    await selectMenuItem(page, t('chat.addAttachment'), t('chat.fromDrive'));
    await page.getByRole('checkbox', { name: 'Budget 2027.xlsx' }).click();
    await captureScreen('chat-attachment-picker', page.getByRole('checkbox', { checked: true }));

    await getButton(page, t('chat.attach')).click();
    await expect(page.getByText(t('chat.welcome.spreadsheet.title'))).toBeVisible();
    await captureScreen('chat-attached');
  });

  for (const state of ['stale', 'indexing', 'failed', 'removed'] as const) {
    test(`hub: ${state}`, async ({ page, t, captureScreen }) => {
      await (state === 'removed'
        ? mockErrorResponse(page, '**/hubs/*', 404, { code: 'not_found' })
        : overrideResponse(page, '**/hubs/*', { state, indexedFiles: 3 }));
      await openChat(page, LEASE_CHAT);
      await expect(page.getByText(t(`chat.hubBanners.${state}.title`))).toBeVisible();
      await captureScreen(`chat-hub-${state}`);
    });
  }
});

test('first chat with attachments', async ({ page, account, openApp, t, captureScreen }) => {
  const attachPdf = async (name: string) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      selectMenuItem(page, t('chat.addAttachment'), t('chat.fromDevice')),
    ]);
    await fileChooser.setFiles({
      name,
      mimeType: 'application/pdf',
      buffer: await createPdf(['Offer'], 12e6),
    });
  };
  await openApp(account);
  await openChatsTab(page);
  await expect(page.getByText(t('chat.emptyListTitle'))).toBeVisible();
  await captureScreen('chats-empty');

  await getButton(page, t('chat.newChat')).click();
  await page.route('**/parts/1', () => undefined);
  await attachPdf('Offer.pdf');
  await expect(
    page.getByRole('progressbar', { name: t('chat.uploadProgress', { name: 'Offer.pdf' }) }),
  ).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen('chat-uploading');

  await mockErrorResponse(page, '**/uploads', 413, { code: 'quota_exceeded' });
  await attachPdf('Floor plan.pdf');
  await expect(getButton(page, t('chat.retryUpload', { name: 'Floor plan.pdf' }))).toBeVisible();
  await captureScreen('chat-upload-failed');
});
