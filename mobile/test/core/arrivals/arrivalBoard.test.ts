import { getArrivalBoard } from '@/core/arrivals/arrivalBoard';
import { listBoardsByStatus, listBoardsByTime } from '@/core/arrivals/boardOrder';
import { indexLiveData } from '@/core/arrivals/liveData';
import type { Prediction, ServiceAlert } from '@/core/arrivals/types';
import { formatClockTime } from '@/core/time';
import { getPatternServices, getStopServices } from '@/core/timetable/stopServices';

import { buildTimetable, getTimeMs, createCoordinate } from '../../support/buildTimetable';
import { createAlert, createPrediction } from '../../support/operatorRecords';

const NOW_MS = getTimeMs('09:41');
const timetable = buildTimetable({
  stops: ['A', 'B', 'C', 'Branch'].map((id, index) => ({ id, ...createCoordinate(index * 1000) })),
  routes: [
    { id: '1', patterns: [{ stops: ['A', 'B'], departures: ['23:50'] }] },
    {
      id: '2',
      variantIds: ['2 special'],
      patterns: [
        { stops: ['A', 'B', 'C'] },
        { stops: ['A', 'Branch'], kind: 'variant', departures: ['10:05'] },
        { stops: ['A', 'C'], kind: 'variant', departures: ['10:15'] },
      ],
    },
    { id: '3', patterns: [{ stops: ['A', 'B', 'C', 'B', 'A'], departures: ['09:45'] }] },
  ],
});
const services = getStopServices(timetable, timetable.stopsById.get('A')!);
const [nightService, service] = services;

function createContext(predictions: Prediction[] = [], alerts: ServiceAlert[] = []) {
  return { timetable, liveData: indexLiveData(timetable, predictions, alerts), nowMs: NOW_MS };
}

const createPredictionIn = (secondsToGo: number, overrides?: Partial<Prediction>) =>
  createPrediction(service, NOW_MS, secondsToGo, overrides);
const getBoard = (...records: Parameters<typeof createContext>) =>
  getArrivalBoard(createContext(...records), service);

describe('without live data', () => {
  it('gives the next three scheduled times', () => {
    const times = getBoard().arrivals.map(
      ({ source, etaMs }) => `${source} ${formatClockTime(etaMs)}`,
    );
    expect(times).toEqual(['scheduled 09:50', 'scheduled 10:00', 'scheduled 10:05']);
  });

  it("does not continue tonight's last bus with tomorrow's first", () => {
    const board = getArrivalBoard({ ...createContext(), nowMs: getTimeMs('22:55') }, service);
    expect(board.arrivals).toHaveLength(1);
  });
});

describe('predictions', () => {
  it('rounds 119 s down to 1 min', () => {
    expect(getBoard([createPredictionIn(119)]).arrivals[0].minutes).toBe(1);
  });

  it('gives the soonest three', () => {
    const board = getBoard([600, 120, 900, 300].map((seconds) => createPredictionIn(seconds)));
    expect(board.arrivals.map(({ minutes }) => minutes)).toEqual([2, 5, 10]);
  });

  it('adds no scheduled bus to those that the operator predicts', () => {
    expect(getBoard([createPredictionIn(120)]).arrivals).toHaveLength(1);
  });

  it.each([
    [120, null],
    [121, 2],
  ])('marks a value that is %i s old with staleMinutes %s', (ageSeconds, expected) => {
    const board = getBoard([createPredictionIn(300, { fetchedMs: NOW_MS - ageSeconds * 1000 })]);
    expect(board.arrivals[0].staleMinutes).toBe(expected);
  });

  it('returns to the timetable when the data is over 10 minutes old', () => {
    expect(
      getBoard([createPredictionIn(300, { fetchedMs: NOW_MS - 601_000 })]).arrivals[0].source,
    ).toBe('scheduled');
  });

  it('marks a past time as departed', () => {
    expect(
      getBoard([createPredictionIn(-10), createPredictionIn(300)]).arrivals.map(
        ({ hasDeparted }) => hasDeparted,
      ),
    ).toEqual([true, false]);
  });

  it('shows a predicted bus that the timetable lacks', () => {
    const context = createContext([createPrediction(nightService, NOW_MS, 300)]);
    expect(getArrivalBoard(context, nightService).status.kind).toBe('running');
  });

  it('ends the service once the last bus has left, whatever the timetable says', () => {
    expect(getBoard([createPredictionIn(-10, { isLastDeparture: true })])).toMatchObject({
      status: { kind: 'ended' },
      arrivals: [],
    });
  });

  it("resolves a variant's id to its route", () => {
    expect(getBoard([createPredictionIn(300, { routeId: '2 special' })]).arrivals[0].source).toBe(
      'realtime',
    );
  });

  it("ignores the opposite direction's", () => {
    expect(getBoard([createPredictionIn(300, { direction: 2 })]).arrivals[0].source).toBe(
      'scheduled',
    );
  });

  it('assigns a prediction to one of the two calls of a loop', () => {
    const [, outward, , homeward] = getPatternServices(timetable, timetable.routes[2].patterns[0]);
    const context = createContext([createPrediction(homeward, NOW_MS, 60)]);
    const sources = [outward, homeward].map(
      (call) => getArrivalBoard(context, call).arrivals[0].source,
    );
    expect(sources).toEqual(['scheduled', 'realtime']);
  });
});

describe('a special departure', () => {
  const [, branch, express] = timetable.routes[1].patterns.map(
    (pattern) => getPatternServices(timetable, pattern)[0],
  );

  it('shows the vehicles that go to its own terminus', () => {
    const context = createContext([createPredictionIn(60), createPrediction(branch, NOW_MS, 300)]);
    expect(getArrivalBoard(context, branch).arrivals.map(({ minutes }) => minutes)).toEqual([5]);
  });

  it('does not show a vehicle that may follow the regular route', () => {
    expect(
      getArrivalBoard(createContext([createPredictionIn(60)]), express).arrivals[0].source,
    ).toBe('scheduled');
  });
});

describe('alerts', () => {
  it('shows a suspension in place of predictions and scheduled times', () => {
    const alert = createAlert(service, NOW_MS, 'suspension');
    expect(getBoard([createPredictionIn(120)], [alert])).toEqual({
      status: { kind: 'suspended' },
      arrivals: [],
      alert,
    });
  });

  it.each([
    ['serviceEnded', 'ended'],
    ['notRunningToday', 'notRunningToday'],
  ] as const)("hides today's timetable for %s", (alertKind, kind) => {
    expect(getBoard([], [createAlert(service, NOW_MS, alertKind)])).toMatchObject({
      status: { kind, nextDepartureMs: getTimeMs('06:00', '2027-01-14') },
      arrivals: [],
    });
  });

  it('says that a night route starts later, though the operator reports it as ended', () => {
    const context = createContext([], [createAlert(nightService, NOW_MS, 'serviceEnded')]);
    expect(getArrivalBoard(context, nightService).status.kind).toBe('startsLater');
  });

  it('keeps the times during a delay', () => {
    const alert = createAlert(service, NOW_MS, 'delay');
    expect(getBoard([createPredictionIn(120)], [alert])).toMatchObject({
      arrivals: [{ minutes: 2 }],
      alert,
    });
  });
});

describe('order', () => {
  it('puts running routes first, by number', () => {
    expect(
      listBoardsByStatus(createContext(), services).map((item) => item.service.route.id),
    ).toEqual(['2', '3', '1']);
  });

  it('passes over a bus that leaves before the rider can walk to the stop', () => {
    expect(listBoardsByTime(createContext(), services, 5 * 60_000)[0].service.route.id).toBe('2');
  });

  it('can put the soonest route first', () => {
    expect(
      listBoardsByTime(createContext(), services).map((item) => item.service.route.id),
    ).toEqual(['3', '2', '1']);
  });
});
