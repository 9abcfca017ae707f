import { useState } from 'react';

import type { Journey, JourneyTime } from '@/core/journey';
import type { LocationChoice, SearchCentre } from '@/core/searchCentre';
import type { JourneyDraft } from '@/navigation/journeyParams';
import { getNowMs } from '@/services/clock';
import { createCurrentLocationCentre } from '@/translations/locationNames';

import { useCurrentLocation } from './useCurrentLocation';

export type EndpointName = 'from' | 'to';

interface PlanInputs extends Record<EndpointName, LocationChoice | null> {
  time: JourneyTime;
}

export interface PlanForm extends PlanInputs {
  /** Null until both endpoints are known. */
  journey: Journey | null;
  canUseLocation: boolean;
  /** Applies `changes`, and plans again from the present time and position. */
  submit: (changes?: Partial<PlanInputs>) => void;
}

export function usePlanForm(draft: JourneyDraft): PlanForm {
  const [inputs, setInputs] = useState<PlanInputs>({ ...draft, from: draft.from ?? 'current' });
  const location = useCurrentLocation({
    shouldRequestPermission:
      inputs.to === 'current' || (inputs.from === 'current' && inputs.to !== null),
  });
  // Results stay put while the clock runs and the rider moves, until the next submission.
  const [snapshot, setSnapshot] = useState({ nowMs: getNowMs(), position: location.position });
  if (!snapshot.position && location.position) {
    setSnapshot({ ...snapshot, position: location.position });
  }

  // A signal that is lost later, as in a station, does not take the results away.
  const hasNoSignal = location.status === 'unavailable' && !snapshot.position;
  const canUseLocation = location.status !== 'denied' && !hasNoSignal;
  const [from, to] = [inputs.from, inputs.to].map((choice) =>
    choice === 'current' && !canUseLocation ? null : choice,
  );

  function resolveChoice(choice: LocationChoice | null): SearchCentre | null {
    if (choice !== 'current') {
      return choice;
    }
    return snapshot.position && createCurrentLocationCentre(snapshot.position);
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

  return { from, to, time: inputs.time, journey: createJourney(), canUseLocation, submit };
}
