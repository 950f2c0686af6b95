import { expect, getButton, selectMenuItem, test } from '../support/fixtures';
import { createPdf } from '../support/pdf';

test('sheet', async ({ page, account, openApp, t, captureScreen }) => {
  const { id, name } = await account.uploadFile('Office lease.pdf', await createPdf(['Lease']));
  for (const expiresInDays of [null, 7]) {
    await account.postJson('/share-links', { targetType: 'file', targetId: id, expiresInDays });
  }
  await openApp(account);
  await selectMenuItem(page, t('drive.actions.label', { name }), t('drive.actions.share'));
  await expect(page.getByText(t('sharing.activeLinks'))).toBeVisible();
  await captureScreen('share-sheet');

  await page.context().setOffline(true);
  await expect(getButton(page, t('sharing.copy'))).toBeDisabled();
  await captureScreen('share-offline');
});

test('list', async ({ page, sampleAccount, account, openApp, t, captureScreen }) => {
  const states = [
    ['share-links', sampleAccount, t('common.more')],
    ['share-links-empty', account, t('sharing.openDrive')],
  ] as const;
  for (const [name, owner, buttonLabel] of states) {
    await openApp(owner);
    await getButton(page, t('common.settings')).click();
    await getButton(page, t('sharing.listTitle')).click();
    await expect(getButton(page, buttonLabel).first()).toBeVisible();
    await captureScreen(name);
  }
});
