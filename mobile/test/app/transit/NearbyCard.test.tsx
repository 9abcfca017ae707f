import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { NearbyCard } from '@/components/nearby/NearbyCard';
import { indexLiveData } from '@/core/arrivals/liveData';
import { i18n } from '@/translations/i18n';

import { buildTimetable, createCoordinate, getTimeMs } from '../../support/buildTimetable';
import { getButtonLabels } from '../../support/transitSample';

test('a stop without boarding has only its header, marked "Drop-off only"', async () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'origin', ...createCoordinate(0) },
      { id: 'terminus', ...createCoordinate(2000) },
    ],
    routes: [{ id: '1', patterns: [{ stops: ['origin', 'terminus'], departures: ['10:00'] }] }],
  });

  render(
    <I18nextProvider i18n={i18n}>
      <NearbyCard
        stop={timetable.stopsById.get('terminus')!}
        distanceM={100}
        position={createCoordinate(1900)}
        keyword=""
        runningAtMs={null}
        context={{
          timetable,
          liveData: indexLiveData(timetable, [], []),
          nowMs: getTimeMs('09:55'),
        }}
      />
    </I18nextProvider>,
  );
  // The icon font loads asynchronously.
  await act(async () => {});

  expect(getButtonLabels(/./)).toEqual([expect.stringContaining('Drop-off only')]);
});
