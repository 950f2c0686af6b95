import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';
import { buildCitation, buildMessage } from '@dev/fakes/api/chatRecords';

import {
  askQuestion,
  createChat,
  listLatestMessages,
  mockThread,
  openChat,
  sendQuestion,
} from './support/chat';
import { expect, getButton, selectMenuItem, test } from './support/fixtures';
import { createPdf } from './support/pdf';
import { deferRequests } from './support/routes';
import type { TestAccount } from './support/TestAccount';
import { createXlsx } from './support/xlsx';

const LEASE_PAGES = ['The rooms are on the second floor.', 'The deposit is repaid within 30 days.'];

async function createLeaseChat(account: TestAccount) {
  const file = await account.uploadFile('Lease.pdf', await createPdf(LEASE_PAGES));
  const chat = await createChat(account, 'Deposit: when?');
  await askQuestion(account, chat.id, 'When is the deposit repaid?', [file.id]);
  return chat;
}

/** The app learns nothing about the answer until it has shown Stop, however fast the model is. */
async function startAnswer(page: Page, question: string) {
  const sendRequests = await deferRequests(page, /\/stream$|\/messages\?/);
  await sendQuestion(page, question);
  await expect(getButton(page, 'Stop')).toBeVisible();
  sendRequests();
}

async function scrollThread(page: Page, distance: number) {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, distance);
}

test('a spreadsheet total with Deep Think is streamed and saved', async ({
  page,
  account,
  openApp,
}) => {
  const rows = [
    ['Item', 'Amount'],
    ['Rent', 1200.5],
    ['Power', 310.25],
    ['Cleaning', 180],
  ];
  await account.uploadFile('Costs.xlsx', createXlsx(rows));
  await openApp(account);
  await openChat(page, 'New chat');
  await selectMenuItem(page, 'Add attachment', 'From Drive');
  await page.getByRole('checkbox', { name: 'Costs.xlsx' }).click();
  await getButton(page.getByRole('dialog'), /^Attach/).click();
  await page.getByRole('switch', { name: 'Deep Think' }).click();

  await startAnswer(page, 'What is the total amount?');

  await expect(getButton(page, /^Costs\.xlsx · .*B2:B4/)).toBeVisible();
  await expect(page.getByText('1,690.75', { exact: true })).toBeVisible();
  const [answer] = await listLatestMessages(account);
  expect(answer).toMatchObject({ state: 'complete', deepThink: true });
});

test('a DOCX export reaches the share sheet', async ({ page, account, openApp }) => {
  const chat = await createLeaseChat(account);
  await openApp(account);
  await openChat(page, chat.title);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    selectMenuItem(page, 'Export', 'Word (DOCX)'),
  ]);

  expect(download.suggestedFilename()).toBe('Deposit when.docx');
  expect(await readFile(await download.path(), 'latin1')).toContain('word/document.xml');
});

test('offline, a cached chat is readable and Send is disabled', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const chat = await createLeaseChat(account);
  await openApp(account);
  await openChat(page, chat.title);
  await expect(getButton(page, 'Source 1')).toBeVisible();
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await getButton(page, chat.title).click();
  await page.getByLabel('Your question').fill('And the rent?');

  await expect(page.getByRole('alert')).toContainText('Offline. You can send when you’re back.');
  await expect(getButton(page, 'Lease.pdf · Page 2')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('Stop ends the answer on the server', async ({ page, account, openApp }) => {
  // The fake model quotes these 950 words, which takes it about 30 seconds.
  const pageTexts = [1, 2, 3, 4, 5].map((number) => `Clause ${number}${' x'.repeat(188)} ends.`);
  await account.uploadFile('Terms.pdf', await createPdf(pageTexts));
  await openApp(account);
  await selectMenuItem(page, 'Actions for Terms.pdf', 'Ask assistant');
  await sendQuestion(page, 'Summarise the key points');

  await getButton(page, 'Stop').click();

  await expect(page.getByText('You stopped this answer')).toBeVisible();
  const [answer] = await listLatestMessages(account);
  expect(answer.state).toBe('stopped');
});

test('a device file is stored in Chat attachments and cited', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openChat(page, 'New chat');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    selectMenuItem(page, 'Add attachment', 'From this phone'),
  ]);
  await fileChooser.setFiles({
    name: 'Lease.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(LEASE_PAGES),
  });

  await sendQuestion(page, 'When is the deposit repaid?');

  await expect(getButton(page, 'Lease.pdf · Page 2')).toBeVisible();
  const { items } = await account.getJson<Schemas['ItemPage']>(
    `/folders/${account.session.rootFolderId}/items`,
  );
  expect(items).toMatchObject([{ name: 'Chat attachments', itemCount: 1 }]);
});

test('a question is stored once if its response is lost', async ({ page, account, openApp }) => {
  await page.route('**/events', (route) => route.abort());
  await page.route('**/chats/*/messages', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await openApp(account);
  await openChat(page, 'New chat');
  await sendQuestion(page, 'What can you do?');
  await expect(page.getByText('Not sent.')).toBeVisible();

  await getButton(page, 'Send').click();

  await expect(getButton(page, 'Regenerate')).toBeVisible();
  expect(await listLatestMessages(account)).toHaveLength(2);
});

test.describe('a thread that is higher than the screen', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await openApp(account);
    await openChat(page, 'New chat');
    await page.getByRole('switch', { name: 'Deep Think' }).click();
    await startAnswer(page, 'What can you do?\n'.repeat(60));
  });

  test('follows the stream', async ({ page }) => {
    await expect(getButton(page, 'Regenerate')).toBeInViewport();
  });

  test('stays in place after the user scrolls up', async ({ page }) => {
    await scrollThread(page, -300);

    await expect(getButton(page, 'Stop')).toBeHidden();
    await expect(getButton(page, 'Regenerate')).not.toBeInViewport();
    await getButton(page, 'Go to the latest message').click();
    await expect(getButton(page, 'Regenerate')).toBeInViewport();
  });
});

test('a chat of 500 messages scrolls to its start with few rows mounted', async ({
  page,
  account,
  openApp,
}) => {
  const messages = Array.from({ length: 500 }, (_, index) =>
    buildMessage({ role: index % 2 ? 'assistant' : 'user', text: `Message ${index + 1}.` }),
  );
  await mockThread(page, messages);
  await createChat(account, 'Long chat');
  await openApp(account);
  await openChat(page, 'Long chat');
  await expect(page.getByText('Message 500.')).toBeInViewport();

  await expect(async () => {
    await scrollThread(page, -5000);
    await expect(page.getByText('Message 1.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });

  expect(await page.getByText(/^Message \d+/).count()).toBeLessThan(60);
});

test('a chat with more than one page of messages follows a new answer', async ({
  page,
  account,
  openApp,
}) => {
  const chat = await createChat(account, 'Long chat');
  for (let number = 1; number <= 25; number++) {
    const { assistantMessage } = await account.postJson<Schemas['MessagePair']>(
      `/chats/${chat.id}/messages`,
      { id: randomUUID(), text: `Question ${number}` },
    );
    await account.postJson(`/messages/${assistantMessage.id}/stop`);
  }
  await openApp(account);
  await openChat(page, chat.title);
  await expect(page.getByText('Question 24')).toBeInViewport();

  await startAnswer(page, 'What can you do?');

  await expect(getButton(page, 'Stop')).toBeHidden();
  await expect(getButton(page, 'Regenerate').last()).toBeInViewport();
});

test('source cards do not push the text of an answer off the screen', async ({
  page,
  account,
  openApp,
}) => {
  const citations = [1, 2, 3, 4].map((number) => buildCitation({ number }));
  const text = `First paragraph.${'\n\nAnother paragraph.'.repeat(12)}`;
  await mockThread(page, [
    buildMessage({ role: 'user', text: 'Why?' }),
    buildMessage({ text, citations }),
  ]);
  await createChat(account, 'Lease');
  await openApp(account);

  await openChat(page, 'Lease');

  await expect(page.getByText('First paragraph.')).toBeVisible();
  await expect(page.getByText('Why?')).not.toBeInViewport();
  await expect(page.getByText('First paragraph.')).toBeInViewport();
});
