import { askQuestion, createChat, openChat } from '../support/chat';
import { expect, getButton, selectMenuItem } from '../support/fixtures';
import { createPdf } from '../support/pdf';
import { test } from '../support/screenshots';

const FOLDER_NAME = 'Betriebskostenabrechnung '.repeat(11).slice(0, 255);
const FILE_NAME = `${'Mietvertrag_'.repeat(21).slice(0, 251)}.pdf`;
const CHAT_TITLE = FOLDER_NAME.slice(0, 120);

test.use({ deviceNames: [['smallPhone', 'phone', 'largePhone'], { scope: 'test' }] });

test('names of 255 characters', async ({ page, account, openApp, t, captureScreen }) => {
  const folder = await account.createFolder(FOLDER_NAME);
  const file = await account.uploadFile(
    FILE_NAME,
    await createPdf(['The deposit is 8,400 euros.']),
    folder.id,
  );
  await account.postJson('/hubs', { folderId: folder.id });
  await askQuestion(
    account,
    (await createChat(account, CHAT_TITLE)).id,
    'How high is the deposit?',
    [file.id],
  );
  await openApp(account);
  await page.getByRole('tab', { name: t('common.hubs') }).click();
  const askButton = getButton(page, t('hubs.ask', { name: FOLDER_NAME }));
  await expect(askButton).toBeVisible();
  await captureScreen('long-name-hubs');

  await askButton.click();
  await expect(page.getByPlaceholder(t('chat.longHubPlaceholder'))).toBeVisible();
  await captureScreen('long-name-hub-chat');

  await getButton(page, t('common.back')).click();
  await openChat(page, CHAT_TITLE);
  await expect(getButton(page, t('chat.regenerate'))).toBeVisible();
  await captureScreen('long-name-chat');

  await getButton(page, FILE_NAME).click();
  await expect(page.locator('canvas')).toBeVisible();
  await getButton(page, t('preview.share')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('long-name-share');

  await getButton(page, t('common.close')).click();
  await selectMenuItem(page, t('common.more'), t('drive.actions.details'));
  await expect(page.getByRole('dialog')).toContainText(FILE_NAME);
  await captureScreen('long-name-details');

  await getButton(page, t('common.close')).click();
  await selectMenuItem(page, t('common.more'), t('drive.actions.showInFolder'));
  await expect(page.getByRole('heading', { name: FOLDER_NAME })).toBeVisible();
  await captureScreen('long-name-folder');

  await getButton(page, t('drive.searchFolder')).click();
  await page.getByRole('textbox').fill('deposit');
  await expect(getButton(page, FILE_NAME)).toBeVisible();
  await captureScreen('long-name-search');

  const menuLabel = t('drive.actions.label', { name: FILE_NAME });
  await getButton(page, t('common.back')).click();
  await selectMenuItem(page, menuLabel, t('common.delete'));
  await expect(getButton(page, t('common.undo'))).toBeVisible();
  await captureScreen('long-name-toast');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('drive.trash.title')).click();
  await selectMenuItem(page, menuLabel, t('drive.trash.purge'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('long-name-dialog');
});
