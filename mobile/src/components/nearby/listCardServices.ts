import { selectNearbyServices } from '@/core/timetable/nearby';
import { getServiceStatus } from '@/core/timetable/serviceStatus';
import type { StopService } from '@/core/timetable/stopServices';
import type { Stop, Timetable } from '@/core/timetable/types';

/** The services that match `keyword` and, unless `runningAtMs` is null, are scheduled to run then. */
export function listCardServices(
  timetable: Timetable,
  stop: Stop,
  keyword: string,
  runningAtMs: number | null,
): StopService[] {
  return selectNearbyServices(timetable, stop, keyword).filter(
    ({ visits }) =>
      runningAtMs === null || getServiceStatus(timetable, visits, runningAtMs).kind === 'running',
  );
}
