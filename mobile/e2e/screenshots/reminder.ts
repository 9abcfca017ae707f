import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreen, test } from '../support/captureScreen';
import { openApp } from '../support/fixtures';

async function openStopChoices(page: Page, t: TFunction, url: string) {
  await openApp(page, url);
  await page.getByRole('button', { name: t('reminder.start') }).click();
  return page.getByRole('dialog').getByRole('button', { name: /, about |，約 / });
}

test('get-off reminder', async ({ page, t }) => {
  const choices = await openStopChoices(page, t, '/route/1053?direction=2');
  await captureScreen(page, 'reminder-stops');
  await choices.nth(5).click();
  await page.getByText(t('reminder.banner.remaining.position', { count: 6 })).waitFor();
  await captureScreen(page, 'reminder-active');
});

test('get-off reminder underground', async ({ page, context, t }) => {
  await context.setGeolocation({ latitude: 22.2975, longitude: 114.1722, accuracy: 900 });
  const choices = await openStopChoices(page, t, '/route/MTR-TWL?direction=1');
  await choices.nth(2).click();
  await captureScreen(page, 'reminder-by-time');

  await page.clock.fastForward('06:00');
  await page.getByRole('dialog', { name: 'Notification' }).getByRole('button').click();
  await captureScreen(page, 'reminder-get-ready');
});
