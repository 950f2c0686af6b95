import { expect, getButton } from '../support/fixtures';
import { mockErrorResponse, overrideResponse } from '../support/routes';
import { test } from '../support/screenshots';

const FILE_URL = /\/files\/[\w-]+$/;

test('documents', async ({ page, sampleAccount, openApp, t, captureScreen }) => {
  await openApp(sampleAccount);
  for (const [name, fileName] of Object.entries({
    word: 'Meeting notes.docx',
    excel: 'Budget 2027.xlsx',
  })) {
    await getButton(page, fileName).click();
    await expect(page.locator('canvas').first()).toBeVisible();
    await captureScreen(`preview-${name}`);
    await getButton(page, t('common.back')).click();
  }
  await getButton(page, 'Whiteboard.heic').click();
  await expect(page.getByRole('img', { name: 'Whiteboard.heic' })).toBeVisible();
  await captureScreen('preview-photo');

  await page.route('**/content', () => undefined);
  await getButton(page, t('preview.download')).click();
  await expect(page.getByText(t('preview.downloading'))).toBeVisible();
  await captureScreen('preview-downloading');

  await getButton(page, t('common.cancel')).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('preview.offline'))).toBeVisible();
  await captureScreen('preview-offline');
});

test('citation', async ({ page, sampleAccount, openApp, t, captureScreen }) => {
  await openApp(sampleAccount);
  await page.getByRole('tab', { name: t('common.chats') }).click();
  await getButton(page, 'Ending the office lease').click();
  await getButton(page, /Office lease\.pdf/)
    .first()
    .click();
  await expect(page.locator('canvas').nth(1)).toBeVisible();
  await captureScreen('preview-citation');
});

test('states', async ({ page, sampleAccount, openApp, t, captureScreen }) => {
  const unavailable = { previewState: 'unavailable' };
  const states = [
    ['loading', {}, 'Meeting notes.docx'],
    ['preparing', { previewState: 'pending' }, t('preview.preparingTitle')],
    [
      'locked',
      { ...unavailable, skipReason: 'password_protected' },
      t('preview.skipReason.password_protected'),
    ],
    [
      'failed',
      { ...unavailable, skipReason: 'conversion_failed', canReprocess: true },
      t('preview.skipReason.conversion_failed'),
    ],
    [
      'unsupported',
      {
        ...unavailable,
        name: 'Archive.zip',
        mimeType: 'application/zip',
        skipReason: 'unsupported_type',
      },
      'Archive.zip',
    ],
    ['not-searchable', { skipReason: 'ocr_failed', canReprocess: true }, 'Meeting notes.docx'],
    ['gone', null, t('preview.goneTitle')],
  ] as const;
  await page.route('**/preview', () => undefined);
  for (const [name, fields, heading] of states) {
    await (fields
      ? overrideResponse(page, FILE_URL, fields)
      : mockErrorResponse(page, FILE_URL, 404, { code: 'not_found' }));
    await openApp(sampleAccount);
    await getButton(page, 'Meeting notes.docx').click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(`preview-${name}`);
    await page.goto('about:blank');
  }
});
