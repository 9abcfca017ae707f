import { API_URL } from './support/config';
import { expect, openApp, test } from './support/fixtures';

test('a second launch needs no server, and keeps the chosen language', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await openApp(page);

  await expect(page.getByRole('tab', { name: '路線' })).toBeVisible();
});

test('a first launch behind a captive portal recovers with Try again', async ({ page }) => {
  await page.route('**/timetable/version', (route) => route.fulfill({ body: '<html>' }), {
    times: 1,
  });
  await page.goto('/');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Star a route to keep it here')).toBeVisible();
});
