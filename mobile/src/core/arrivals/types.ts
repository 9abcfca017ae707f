import type { BilingualText } from '../language';
import type { ServiceStatus } from '../timetable/serviceStatus';
import type { Direction } from '../timetable/types';

/** What the operator says about one direction of a route at one stop. */
export interface OperatorRecord {
  routeId: string;
  direction: Direction;
  stopId: string;
  /** Tells two calls of a loop at the stop apart. */
  seq: number;
  /** When the operator produced the record. */
  fetchedMs: number;
}

export interface Prediction extends OperatorRecord {
  etaMs: number;
  /** `scheduled` for a vehicle that the operator does not track yet. */
  source: 'realtime' | 'scheduled';
  destination: BilingualText;
  platform: string | null;
  remark: BilingualText | null;
  isLastDeparture: boolean;
}

export interface ServiceAlert extends OperatorRecord {
  /** With `delay` and `notice` the service runs. With the others no vehicle will come. */
  kind: 'suspension' | 'serviceEnded' | 'notRunningToday' | 'delay' | 'notice';
  text: BilingualText;
  url: string | null;
}

/** One vehicle, as the rider should see it now. */
export interface Arrival extends Pick<
  Prediction,
  'etaMs' | 'source' | 'destination' | 'platform' | 'remark' | 'isLastDeparture'
> {
  /** Whole minutes to go, rounded down. */
  minutes: number;
  hasDeparted: boolean;
  /** The age in minutes of a realtime value older than 2 minutes, else null. */
  staleMinutes: number | null;
}

export type BoardStatus = ServiceStatus | { kind: 'suspended' | 'dropOffOnly' };

/** What to show for one `StopService`. */
export interface ArrivalBoard {
  status: BoardStatus;
  /** One to three while the status is `running`, else none. */
  arrivals: Arrival[];
  alert: ServiceAlert | null;
}
