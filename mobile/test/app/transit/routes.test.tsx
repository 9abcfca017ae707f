import { screen } from '@testing-library/react-native';

import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { advanceTime, renderApp } from '../../support/renderApp';
import { getButtonLabels, pressButton, typeAndWaitForDebounce } from '../../support/transitSample';

describe('search', () => {
  test('is debounced by 250 ms', async () => {
    const { user } = await renderApp();
    await user.type(screen.getByLabelText('Route number'), '1A');

    await advanceTime(240);
    expect(getButtonLabels(/^1A, /)).toHaveLength(0);
    await advanceTime(10);
    expect(getButtonLabels(/^1A, /)).toHaveLength(1);
  });

  test('accepts at most 40 characters', async () => {
    const { user } = await renderApp();

    await typeAndWaitForDebounce(user, 'Route number', 'x'.repeat(41));

    expect(screen.getByLabelText('Route number')).toHaveDisplayValue('x'.repeat(40));
  });

  test('distinguishes routes of one number by operator and region', async () => {
    const { user } = await renderApp();

    await typeAndWaitForDebounce(user, 'Route number', '1');

    expect(screen.getByRole('button', { name: /^1, between The Peak/ })).toHaveTextContent(
      /Minibus · Hong Kong Island/,
    );
  });

  test('marks a night route as not running', async () => {
    const { user } = await renderApp();

    await typeAndWaitForDebounce(user, 'Route number', 'n21');

    expect(screen.getByRole('button', { name: /^N21, / })).toHaveTextContent(
      /Not running now · Next: tomorrow 00:30/,
    );
  });

  test('titles an MTR line by its name', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'MTR');

    expect(screen.getByRole('button', { name: /Tsuen Wan Line$/ })).toHaveTextContent(
      /Tsuen Wan Line.*Central.*Tsuen Wan$/,
    );
  });

  test('opens a stop found by its number', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('radio', { name: 'Stop no.' }));

    await typeAndWaitForDebounce(user, 'Stop number', 'kc738');
    await pressButton(user, /^La Salle Road, KC738/);

    expect(screen.getByRole('heading', { name: 'La Salle Road' })).toBeOnTheScreen();
  });

  test('offers a name search when no number matches', async () => {
    const { user } = await renderApp();
    await typeAndWaitForDebounce(user, 'Route number', 'star ferry');

    await pressButton(user, 'Search by name');

    expect(screen.getByLabelText('Stop, station or line name')).toHaveDisplayValue('star ferry');
  });

  test('lists a line above the stops that share its name', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('radio', { name: 'Stop name' }));

    await typeAndWaitForDebounce(user, 'Stop, station or line name', 'star ferry');

    expect(getButtonLabels(/Star Ferry/)[0]).toMatch(
      /^between Tsim Sha Tsui and Central, Star Ferry/,
    );
  });
});

describe('company chips', () => {
  test('are stored in the settings', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Citybus');

    expect(useSettingsStore.getState().companyFilter).toEqual(['CTB']);
  });

  test("list the company's routes when nothing is typed", async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Tram');

    expect(getButtonLabels(/, Tram$/)).toHaveLength(2);
  });

  test('can be cleared from an empty result', async () => {
    updateSettings({ companyFilter: ['NLB'] });
    const { user } = await renderApp();
    await typeAndWaitForDebounce(user, 'Route number', '1A');

    await pressButton(user, 'Show all companies');

    expect(getButtonLabels(/^1A, /)).toHaveLength(1);
  });

  test('start with the company stored on an earlier launch', async () => {
    updateSettings({ companyFilter: ['NLB'] });
    await renderApp();

    expect(getButtonLabels(/^(KMB|Lantao Bus)$/).slice(0, 2)).toEqual(['Lantao Bus', 'KMB']);
  });

  test('ignore a stored company that has left the timetable', async () => {
    updateSettings({ companyFilter: ['NWFB'] });
    await renderApp();

    expect(screen.getByRole('button', { name: 'All' })).toBeSelected();
  });
});

describe('route keypad', () => {
  async function openKeypad() {
    const app = await renderApp();
    await app.user.press(screen.getByLabelText('Route number'));
    return app;
  }

  test('offers only the letters that can follow', async () => {
    const { user } = await openKeypad();

    await pressButton(user, '1');

    expect(getButtonLabels(/^[A-Z]$/)).toEqual(['A']);
  });

  test('types and deletes in the field', async () => {
    const { user } = await openKeypad();

    for (const key of ['N', '2', '1', 'Delete']) await pressButton(user, key);

    expect(screen.getByLabelText('Route number')).toHaveDisplayValue('N2');
  });

  test('continues pasted text', async () => {
    const { user } = await openKeypad();

    await user.paste(screen.getByLabelText('Route number'), '87');

    expect(getButtonLabels(/^[A-Z]$/)).toEqual(['D']);
  });

  test('is not shown for a name search', async () => {
    const { user } = await renderApp();
    await user.press(screen.getByRole('radio', { name: 'Stop name' }));

    await user.press(screen.getByLabelText('Stop, station or line name'));

    expect(screen.queryByRole('button', { name: 'Hide keypad' })).toBeNull();
  });
});
