import { captureScreen, test } from '../support/captureScreen';
import { openApp } from '../support/fixtures';

test('a stale link', async ({ page, t }) => {
  await openApp(page, '/route/0');
  await page.getByText(t('common.notFound.title')).waitFor();
  await captureScreen(page, 'not-found');
});

test('a screen that throws', async ({ page, t }) => {
  await openApp(page, '/plan');
  // The suggestions normalise the typed text while they render.
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await page.getByRole('textbox', { name: t('plan.to'), exact: true }).fill('a');
  await page.getByText(t('common.crash.title')).waitFor();
  await captureScreen(page, 'error-boundary');
});
