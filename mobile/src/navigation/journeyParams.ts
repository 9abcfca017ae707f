/** A journey in a link: `from` and `to` as search centres, and `departAt` or `arriveBy` in ISO 8601. */
import { z } from 'zod';

import type { Journey, JourneyTime } from '@/core/journey';
import type { SearchCentre } from '@/core/searchCentre';

import { formatCentreParams, parseCentreParams, type LinkParams } from './centreParams';

/** A journey whose endpoints may still be unchosen. */
export interface JourneyDraft {
  from: SearchCentre | null;
  to: SearchCentre | null;
  time: JourneyTime;
}

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

export function formatJourneyParams(journey: Journey): Record<string, string> {
  return {
    ...formatCentreParams('from', journey.from),
    ...formatCentreParams('to', journey.to),
    [journey.timeKind]: new Date(journey.timeMs).toISOString(),
  };
}

function parseTimeParams(params: LinkParams): JourneyTime | null {
  const timeKind = params.arriveBy ? 'arriveBy' : 'departAt';
  if (!params[timeKind]) {
    return { timeKind: 'now' };
  }
  const time = timeSchema.safeParse(params[timeKind]);
  return time.success ? { timeKind, timeMs: time.data } : null;
}

/** Null when a parameter is present but malformed. */
export function parseJourneyDraftParams(params: LinkParams): JourneyDraft | null {
  const from = parseCentreParams('from', params);
  const to = parseCentreParams('to', params);
  const time = parseTimeParams(params);
  if (!time || (params.from && !from) || (params.to && !to)) {
    return null;
  }
  return { from, to, time };
}

/** Null unless both endpoints and the time are present and valid. */
export function parseJourneyParams(params: LinkParams): Journey | null {
  const draft = parseJourneyDraftParams(params);
  if (!draft?.from || !draft.to || draft.time.timeKind === 'now') {
    return null;
  }
  return { from: draft.from, to: draft.to, ...draft.time };
}
