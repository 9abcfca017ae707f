import { expect, openApp, test, waitForMaps } from './support/fixtures';

const ITINERARY_CARD = { name: /^\d\d:\d\d to \d\d:\d\d/ };

test('plans a journey offline and draws it', async ({ page, context }) => {
  await openApp(page, '/plan');
  await context.setOffline(true);

  await page.getByRole('textbox', { name: 'To', exact: true }).fill('Prince Edward');
  await page.getByRole('button', { name: /^Prince Edward, Station/ }).click();
  await page.getByRole('button', ITINERARY_CARD).first().click();

  await expect(page.getByRole('button', { name: 'Tsuen Wan Line to Tsuen Wan' })).toBeVisible();
  await expect(page.getByTitle(/^Map of the journey/)).toBeVisible();
});

test('suggests a world landmark from the server', async ({ page }) => {
  await openApp(page, '/plan');

  await page.getByRole('textbox', { name: 'To', exact: true }).fill('eiffel');

  await expect(page.getByRole('button', { name: /^Eiffel Tower, .*France/ })).toBeVisible();
});

test('shares an itinerary as text with a picture', async ({ page }) => {
  await openApp(page, '/plan?to=22.3245,114.166&toName=Office');
  await page.getByRole('button', ITINERARY_CARD).first().click();
  await waitForMaps(page);

  await page.getByRole('button', { name: 'Share', exact: true }).click();

  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText('Near Tsim Sha Tsui → Office');
  await expect(shareSheet.getByRole('img', { name: 'Shared image' })).toBeVisible();
});

test('plans from a stop that was opened in another tab', async ({ page }) => {
  await openApp(page, '/stop/MTR-PRE');

  await page.getByRole('button', { name: /from here/i }).click();

  await expect(page.getByRole('textbox', { name: 'From' })).toHaveValue('Prince Edward');
  await expect(page.getByRole('tab', { name: 'Plan' })).toHaveAttribute('aria-selected', 'true');
});
