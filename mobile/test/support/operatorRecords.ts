import type { OperatorRecord, Prediction, ServiceAlert } from '../../src/core/arrivals/types';
import type { StopService } from '../../src/core/timetable/stopServices';

function createRecord(
  { route, pattern, stop, visits }: StopService,
  nowMs: number,
): OperatorRecord {
  return {
    routeId: route.id,
    direction: pattern.direction,
    stopId: stop.id,
    seq: visits[0].seq,
    fetchedMs: nowMs,
  };
}

/** A realtime prediction, made at `nowMs`, of a vehicle that is `secondsToGo` away. */
export function createPrediction(
  service: StopService,
  nowMs: number,
  secondsToGo: number,
  overrides: Partial<Prediction> = {},
): Prediction {
  return {
    ...createRecord(service, nowMs),
    etaMs: nowMs + secondsToGo * 1000,
    source: 'realtime',
    destination: service.pattern.destination,
    platform: null,
    remark: null,
    isLastDeparture: false,
    ...overrides,
  };
}

export function createAlert(
  service: StopService,
  nowMs: number,
  kind: ServiceAlert['kind'],
  overrides: Partial<ServiceAlert> = {},
): ServiceAlert {
  return {
    ...createRecord(service, nowMs),
    kind,
    text: { en: 'Typhoon signal No. 8 is in force', zh: '八號風球現正生效' },
    url: null,
    ...overrides,
  };
}
