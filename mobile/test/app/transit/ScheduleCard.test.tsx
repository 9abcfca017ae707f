import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { ScheduleCard } from '@/components/timetable/ScheduleCard';
import { DAY_MASKS } from '@/core/timetable/schedule';
import { i18n } from '@/translations/i18n';

const HOUR_SECONDS = 3600;

test('labels only the departures before the first of the day as "Early hours"', () => {
  const schedule = {
    dayMask: DAY_MASKS.saturday,
    firstSeconds: 7 * HOUR_SECONDS,
    lastSeconds: 9 * HOUR_SECONDS,
    periods: [
      { departures: [2 * HOUR_SECONDS], headway: null },
      { departures: [7 * HOUR_SECONDS, 9 * HOUR_SECONDS], headway: null },
    ],
  };

  render(
    <I18nextProvider i18n={i18n}>
      <ScheduleCard schedule={schedule} nowSeconds={undefined} />
    </I18nextProvider>,
  );

  expect(screen.root).toHaveTextContent(/Early hours02:0007:0009:00$/);
});
