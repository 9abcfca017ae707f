import { captureScreen, test } from '../support/captureScreen';
import { openApp } from '../support/fixtures';

const ITINERARY_CARD = { name: /^\d\d:\d\d (to|至) \d\d:\d\d/ };
const TO_STANLEY = '/plan?to=22.21886,114.21260&toName=Stanley%20Market&toNameZh=赤柱市集';

test('choosing a destination', async ({ page, t }) => {
  await openApp(page, '/plan');
  await captureScreen(page, 'plan-start');

  const toField = page.getByRole('textbox', { name: t('plan.to'), exact: true });
  await toField.click();
  await captureScreen(page, 'plan-shortcuts');

  await toField.fill('hong kong park');
  await page.waitForResponse('**/geocode?*');
  await captureScreen(page, 'plan-suggestions');

  await toField.press('Enter');
  await page.getByRole('button', ITINERARY_CARD).first().waitFor();
  await captureScreen(page, 'plan-results');

  await page.getByRole('button', { name: t('plan.time.departNow') }).click();
  await page.getByRole('radio', { name: t('plan.time.arriveBy') }).click();
  await captureScreen(page, 'plan-time');
});

test('saving Home', async ({ page, t }) => {
  await openApp(page, '/plan');
  await page.getByRole('button', { name: t('locations.home') }).click();
  await page.getByRole('textbox', { name: t('locations.search') }).fill('taikoo shing');
  await page.waitForResponse('**/geocode?*');
  await captureScreen(page, 'location-picker');

  await page
    .getByRole('button', { name: /^(Taikoo Shing|太古城)/i })
    .first()
    .click();
  await captureScreen(page, 'plan-saved');
});

test('an itinerary', async ({ page, t }) => {
  await openApp(page, TO_STANLEY);
  await page.getByRole('button', ITINERARY_CARD).first().waitFor();
  await captureScreen(page, 'plan-transfers');

  await page.getByRole('button', ITINERARY_CARD).first().click();
  await page.getByText(t('plan.itinerary.nextArrival')).waitFor();
  await captureScreen(page, 'itinerary');

  await page.getByRole('button', { name: t('common.share'), exact: true }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'itinerary-share');
});

test('choosing on the map', async ({ page, t }) => {
  await openApp(page, '/plan');
  await page.getByRole('textbox', { name: t('plan.to'), exact: true }).click();
  await page.getByRole('button', { name: t('locations.chooseOnMap') }).click();
  await captureScreen(page, 'plan-map-point');
});

test('voice input', async ({ page, t }) => {
  await openApp(page, '/plan');
  await page.evaluate(() => localStorage.setItem('preview.speech.durationMs', '600000'));
  const microphoneName = t('locations.speech.speak', { field: t('plan.to') });
  await page.getByRole('button', { name: microphoneName }).click();
  await captureScreen(page, 'plan-listening');

  await page.evaluate(() => {
    localStorage.setItem('preview.speech.durationMs', '0');
    localStorage.setItem('preview.speech.transcript', '');
  });
  await page.getByRole('radio', { name: t('locations.speech.locales.zh-CN') }).click();
  await page.getByText(t('locations.speech.notRecognised')).waitFor();
  await captureScreen(page, 'plan-not-recognised');
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('choosing a starting point', async ({ page, t }) => {
    await openApp(page, TO_STANLEY);
    await page.getByText(t('plan.missing.from.title')).waitFor();
    await captureScreen(page, 'plan-denied');
  });
});

test('no route', async ({ page, t }) => {
  await openApp(page, '/plan?to=48.8584,2.2945&toName=Eiffel%20Tower&toNameZh=艾菲爾鐵塔');
  await page.getByText(t('plan.noResult.title')).waitFor();
  await captureScreen(page, 'plan-no-route');
});

test('nothing until morning', async ({ page, t }) => {
  await openApp(
    page,
    '/plan?to=22.2305,114.251&toName=Shek%20O&toNameZh=石澳&departAt=2027-01-13T17:30:00Z',
  );
  await page.getByText(t('plan.noResult.title')).waitFor();
  await captureScreen(page, 'plan-morning');
});

test('at night without a connection', async ({ page, context, t }) => {
  await openApp(page, '/plan?departAt=2027-01-13T17:30:00Z');
  await context.setOffline(true);
  const toField = page.getByRole('textbox', { name: t('plan.to'), exact: true });
  await toField.fill('sha tin');
  await captureScreen(page, 'plan-suggestions-offline');

  await toField.press('Enter');
  await page.getByRole('button', ITINERARY_CARD).first().waitFor();
  await captureScreen(page, 'plan-night');
});
