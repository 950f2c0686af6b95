import { expect, getButton, test } from './support/fixtures';
import { createPdf } from './support/pdf';

test('a search hit opens the page that contains the word', async ({ page, account, openApp }) => {
  await account.uploadFile(
    'Bescheid.pdf',
    await createPdf(['Deckblatt', 'Die Umsatzsteuervoranmeldung ist monatlich fällig.']),
  );
  await openApp(account);

  await getButton(page, 'Search names and contents').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('Voranmeldung');
  await getButton(page, 'Bescheid.pdf').click();

  await expect(page.locator('[data-page="2"] canvas')).toBeInViewport();
});
