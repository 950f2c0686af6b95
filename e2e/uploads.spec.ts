import type { Schemas } from '@/lib/api/types';

import { expect, getButton, test } from './support/fixtures';
import { createPdf } from './support/pdf';
import { createCredentials, TestAccount } from './support/TestAccount';
import {
  createFile,
  createRandomFile,
  limitUploadSpeed,
  PART_SIZE_BYTES,
  pickFiles,
} from './support/uploads';

async function downloadOnlyFile(account: TestAccount) {
  const { items } = await account.getJson<{ items: Schemas['FileResponse'][] }>(
    `/folders/${account.session.rootFolderId}/items`,
  );
  expect(items).toHaveLength(1);
  return (await account.http.get(`/files/${items[0].id}/content`)).body();
}

test('a 2 MB PDF shows progress, arrives and raises the storage used', async ({
  page,
  account,
  openApp,
  t,
}) => {
  const buffer = await createPdf(['Annual report'], 2_000_000);
  await openApp(account);
  const removeSpeedLimit = await limitUploadSpeed(page, 100_000);

  await pickFiles(page, t, [createFile('Report.pdf', buffer)]);

  await expect(page.getByText(/of 2 MB · \d+\ss left/)).toBeVisible();
  await removeSpeedLimit();
  await expect(getButton(page, 'Report.pdf')).toBeVisible();
  await expect(page.getByLabel('Upload progress of Report.pdf')).toBeHidden();
  await getButton(page, 'Settings').click();
  await expect(page.getByText('2 MB of 50 GB')).toBeVisible();
});

test('a reload resumes with the missing parts and gives identical bytes', async ({
  page,
  account,
  openApp,
  t,
}) => {
  const file = createRandomFile('Archive.bin', 3 * PART_SIZE_BYTES + 1);
  await openApp(account);
  await page.route(/\/parts\/[23]$/, (route) => route.abort());
  await pickFiles(page, t, [file]);
  await expect(page.getByText(/^Interrupted/)).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  const sentPartIndexes: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') sentPartIndexes.push(request.url().slice(-1));
  });
  await page.goto('/');

  await expect(getButton(page, file.name)).toBeVisible();
  expect(sentPartIndexes.sort()).toEqual(['2', '3']);
  expect((await downloadOnlyFile(account)).equals(file.buffer)).toBe(true);
});

for (const sizeBytes of [0, PART_SIZE_BYTES, PART_SIZE_BYTES + 1]) {
  test(`a file of ${sizeBytes} bytes comes back identical`, async ({
    page,
    account,
    openApp,
    t,
  }) => {
    const file = createRandomFile('Archive.bin', sizeBytes);
    await openApp(account);

    await pickFiles(page, t, [file]);

    await expect(getButton(page, file.name)).toBeVisible();
    expect((await downloadOnlyFile(account)).equals(file.buffer)).toBe(true);
  });
}

test('files picked offline wait and upload after reconnecting', async ({
  page,
  account,
  openApp,
  t,
}) => {
  const files = [createRandomFile('First.bin', 1000), createRandomFile('Second.bin', 2000)];
  await openApp(account);
  await expect(page.getByText('No files yet')).toBeVisible();
  await page.context().setOffline(true);
  await pickFiles(page, t, files);
  await expect(page.getByText('2 uploads waiting')).toBeVisible();

  await page.context().setOffline(false);

  for (const { name } of files) await expect(getButton(page, name)).toBeVisible();
});

test('a backlog of small files arrives in one batch', async ({ page, account, openApp, t }) => {
  const files = Array.from({ length: 8 }, (_, index) =>
    createRandomFile(`${index}.bin`, index * 1000),
  );
  await openApp(account);
  await expect(page.getByText('No files yet')).toBeVisible();
  await page.context().setOffline(true);
  await pickFiles(page, t, files);
  await expect(page.getByText(/^Queued · /)).toHaveCount(8);
  const response = page.waitForResponse('**/upload-batches/complete');

  await page.context().setOffline(false);

  expect(Object.keys((await (await response).json()).filesByUploadId)).toHaveLength(8);
});

test('a file that exceeds the quota shows "Storage full"', async ({ page, openApp, t }) => {
  await openApp(await TestAccount.signIn(await createCredentials({ quotaBytes: 1000 })));

  await pickFiles(page, t, [createRandomFile('Archive.bin', 1001)]);

  await expect(page.getByText('Storage full')).toBeVisible();
});

test('"Keep both" numbers a name that differs only in its Unicode form', async ({
  page,
  account,
  openApp,
  t,
}) => {
  await account.uploadFile('Müller.pdf', await createPdf(['Invoice']));
  await openApp(account);
  await pickFiles(page, t, [createRandomFile('Müller.pdf'.normalize('NFD'), 1000)]);

  await getButton(page, 'Keep both').click();

  await expect(getButton(page, 'Müller (1).pdf')).toBeVisible();
  await expect(getButton(page, 'Müller.pdf')).toBeVisible();
});
