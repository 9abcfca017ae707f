import { captureScreen, test } from '../support/captureScreen';
import { openApp } from '../support/fixtures';

test('first launch', async ({ page }) => {
  // Holds the download at 60% of its bytes.
  await page.addInitScript(() => {
    const fetchResponse = window.fetch;
    window.fetch = async (url, options) => {
      const response = await fetchResponse(url, options);
      if (!String(url).endsWith('/timetable/feed')) return response;
      const bytes = new Uint8Array(await response.arrayBuffer());
      const firstPart = bytes.subarray(0, Math.ceil(bytes.length * 0.6));
      return new Response(new ReadableStream({ start: (stream) => stream.enqueue(firstPart) }));
    };
  });
  await page.goto('/');
  await page.getByText('60%').waitFor();
  await captureScreen(page, 'first-launch');
});

test('first launch without a connection', async ({ page, t }) => {
  await page.route('**/timetable/version', (route) => route.abort());
  await page.goto('/');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen(page, 'first-launch-failed');
});

test('settings', async ({ page, t }) => {
  await openApp(page);
  await page.getByRole('button', { name: t('common.settings') }).click();
  await captureScreen(page, 'settings');

  await page.route('**/timetable/version', (route) => route.abort());
  await page.getByRole('button', { name: t('settings.timetable.updateNow') }).click();
  await captureScreen(page, 'settings-update-failed');

  await page.getByRole('button', { name: t('settings.clearData.title') }).click();
  await captureScreen(page, 'settings-clear-data');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('button', { name: t('settings.credits.title') }).click();
  await captureScreen(page, 'credits');
  await page.goBack();
  await page.getByRole('button', { name: t('settings.privacy.title') }).click();
  await captureScreen(page, 'privacy');
});
