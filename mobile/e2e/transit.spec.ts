import { expect, openApp, test } from './support/fixtures';

test('finds a route with the keypad, stars it, and swipes it out of Frequent', async ({ page }) => {
  await openApp(page);
  await page.getByRole('textbox', { name: 'Route number' }).click();
  await page.getByRole('button', { name: '1', exact: true }).click();
  await page.getByRole('button', { name: 'A', exact: true }).click();
  await page.getByRole('button', { name: /^1A, / }).click();

  await expect(page.getByRole('button', { name: /Nearest, .*live, / })).toBeInViewport();
  await page.getByRole('button', { name: 'Pin to Frequent' }).click();
  await openApp(page);

  const frequentRow = page.getByRole('button', { name: /^1A to Star Ferry, pinned/ });
  const { x, y, width, height } = (await frequentRow.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await expect(page.getByText('Star a route to keep it here')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(frequentRow).toBeVisible();
});

test.describe('"Pin a stop"', () => {
  test('opens at the nearest stop', async ({ page }) => {
    await openApp(page, '/(tabs)/(routes)/route/1053?direction=1');

    await page.getByRole('button', { name: 'Pin a stop' }).click();

    await expect(page.getByRole('radio', { name: /, Nearest, / })).toBeInViewport();
  });

  test('opens at the pinned stop', async ({ page }) => {
    await openApp(page, '/(tabs)/(routes)/route/1053?direction=1');
    await page.getByRole('button', { name: 'Pin a stop' }).click();
    await page.getByRole('radio').nth(15).click();

    await page.getByRole('button', { name: 'Pin a stop' }).click();

    await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  });
});

test('goes from Nearby to a stop, a route and its timetable', async ({ page }) => {
  await openApp(page, '/nearby');
  await expect(page.getByRole('button', { name: /live, / }).first()).toBeVisible();
  await page.getByRole('textbox', { name: 'Stop name or route no.' }).fill('middle');
  await page.getByRole('button', { name: /^Middle Road, YT570/ }).click();

  await page.getByRole('textbox', { name: 'Filter routes' }).fill('1a');
  await page.getByRole('button', { name: /^1A to Star Ferry/ }).click();
  await expect(page.getByRole('button', { name: /^Middle Road/ })).toBeInViewport();

  await page.getByRole('button', { name: 'Timetable' }).click();
  await expect(page.getByText('Now', { exact: true })).toBeVisible();
});

test('polls the Nearby cards that scrolling brings into view', async ({ page }) => {
  await openApp(page, '/nearby');
  await page.getByRole('button', { name: /^Tsim Sha Tsui, MTR/ }).hover();

  const request = page.waitForRequest((candidate) =>
    /\/arrivals\?(?!.*MTR-TST)/.test(candidate.url()),
  );
  await page.mouse.wheel(0, 1500);

  expect(new URL((await request).url()).searchParams.getAll('stopId').length).toBeLessThanOrEqual(
    6,
  );
});

test('searches and shows scheduled times without a connection', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);

  await page.getByRole('radio', { name: 'Stop no.' }).click();
  await page.getByRole('textbox', { name: 'Stop number' }).fill('kc738');
  await page.getByRole('button', { name: /^La Salle Road/ }).click();

  await expect(page.getByRole('button', { name: /^1 to Star Ferry.*scheduled/ })).toBeVisible();
});
