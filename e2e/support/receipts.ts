import type { Page } from '@playwright/test';

const RECEIPT_HTML = `<pre style="margin: 0; padding: 32px; width: 336px; font-size: 22px; background: #fffdf6">
PRAIRIE FUEL
1 MAIN STREET

PUMP 4          DIESEL
GALLONS         15.000
PRICE/GAL       $3.459

TOTAL           $51.89
</pre>`;

/** Renders a receipt in a second tab, and picks it in the app's file dialog. */
export async function attachReceiptPhoto(page: Page): Promise<void> {
  const receiptPage = await page.context().newPage();
  await receiptPage.setContent(RECEIPT_HTML);
  const buffer = await receiptPage.locator('pre').screenshot();
  await receiptPage.close();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  await (await fileChooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
}
