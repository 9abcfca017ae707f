import { useMemo, useState } from 'react';

import type { Journey, JourneyTime } from '@/core/journey';
import type { LocationChoice, SearchCentre } from '@/core/searchCentre';
import type { JourneyDraft } from '@/navigation/journeyParams';
import { getNowMs } from '@/services/clock';
import { createNamedPoint } from '@/translations/locationNames';

import { useCurrentLocation } from './useCurrentLocation';
import { useTimetable } from './useTimetable';

export const ENDPOINT_NAMES = ['from', 'to'] as const;
export type EndpointName = (typeof ENDPOINT_NAMES)[number];

interface PlanInputs extends Record<EndpointName, LocationChoice | null> {
  time: JourneyTime;
}

export interface PlanForm extends PlanInputs {
  /** Null until both endpoints are known. */
  journey: Journey | null;
  /** Why the current location cannot be an endpoint. */
  locationFailure: 'denied' | 'unavailable' | null;
  /** Applies `changes`, and plans again from the present time and position. */
  submit: (changes?: Partial<PlanInputs>) => void;
}

export function usePlanForm(draft: JourneyDraft): PlanForm {
  const timetable = useTimetable();
  const [inputs, setInputs] = useState<PlanInputs>({ ...draft, from: draft.from ?? 'current' });
  const location = useCurrentLocation({
    shouldRequestPermission:
      inputs.to === 'current' || (inputs.from === 'current' && inputs.to !== null),
  });
  // The plan uses the time and position of the last submission, so that results do not change.
  const [snapshot, setSnapshot] = useState({ nowMs: getNowMs(), position: location.position });
  if (!snapshot.position && location.position) {
    setSnapshot({ ...snapshot, position: location.position });
  }

  // Losing the position after the snapshot, as in a station, keeps the results.
  const locationFailure =
    location.status === 'denied' || (location.status === 'unavailable' && !snapshot.position)
      ? location.status
      : null;
  const [from, to] = [inputs.from, inputs.to].map((choice) =>
    choice === 'current' && locationFailure ? null : choice,
  );

  // "Current location" would mean nothing to the recipient of a shared itinerary.
  const currentCentre = useMemo(
    () => snapshot.position && createNamedPoint(timetable, snapshot.position),
    [snapshot.position, timetable],
  );

  function resolveChoice(choice: LocationChoice | null): SearchCentre | null {
    return choice === 'current' ? currentCentre : choice;
  }

  function createJourney(): Journey | null {
    const [fromCentre, toCentre] = [resolveChoice(from), resolveChoice(to)];
    if (!fromCentre || !toCentre) {
      return null;
    }
    const endpoints = { from: fromCentre, to: toCentre };
    return inputs.time.timeKind === 'now'
      ? { ...endpoints, timeKind: 'departAt', timeMs: snapshot.nowMs }
      : { ...endpoints, ...inputs.time };
  }

  function submit(changes: Partial<PlanInputs> = {}): void {
    setInputs({ ...inputs, ...changes });
    setSnapshot({ nowMs: getNowMs(), position: location.position });
  }

  return { from, to, time: inputs.time, journey: createJourney(), locationFailure, submit };
}
