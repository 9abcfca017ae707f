/**
 * Follows a rider along a ride. Being near the route proves nothing, since a loop passes a point
 * twice and other streets cross it. Progress is confirmed only by consecutive fixes that advance
 * along the route at a possible speed.
 */
import { getDistanceM } from '../geo';
import { findPassesAlongM } from './matchFix';
import { getLengthM } from './ride';
import type { Candidate, PositionFix, Progress, Ride } from './types';

/** Positions from mobile masts, as in a tunnel, are less accurate than this. */
export const MAX_ACCURACY_M = 100;
/** Within this distance of a stop, the rider may be at one of its entrances. */
export const STOP_AREA_RADIUS_M = 300;

/** A little above the Airport Express's top speed. */
const MAX_SPEED_M_PER_MS = 0.04;
const MIN_ADVANCE_M = 100;
const JITTER_M = 40;

export function createProgress(ride: Ride, nowMs: number): Progress {
  const confirmedAtMs = Math.max(nowMs, ride.boardingTimeMs ?? nowMs);
  return { alongM: 0, confirmedAtMs, lastFixMs: null, candidates: [] };
}

/** Continues the candidate that has advanced furthest and can reach `alongM`, or starts one. */
function continueCandidate(progress: Progress, fix: PositionFix, alongM: number): Candidate {
  const toleranceM = JITTER_M + fix.accuracyM;
  const reachM = (fix.timeMs - (progress.lastFixMs ?? fix.timeMs)) * MAX_SPEED_M_PER_MS;
  const [previous] = progress.candidates
    .filter((candidate) => alongM >= candidate.alongM - toleranceM)
    .filter((candidate) => alongM <= candidate.alongM + reachM + toleranceM)
    .sort((first, second) => getAdvanceM(second) - getAdvanceM(first));
  return previous
    ? { startAlongM: previous.startAlongM, alongM: Math.max(alongM, previous.alongM) }
    : { startAlongM: alongM, alongM };
}

function getAdvanceM({ startAlongM, alongM }: Candidate): number {
  return alongM - startAlongM;
}

/** Before boarding, an earlier leg of the journey can run along a later part of this ride. */
function getMaxStartAlongM({ boardingTimeMs }: Ride, progress: Progress, nowMs: number): number {
  if (boardingTimeMs === null || progress.alongM > 0) {
    return Infinity;
  }
  const sinceBoardingMs = Math.max(nowMs - progress.confirmedAtMs, 0);
  return STOP_AREA_RADIUS_M + sinceBoardingMs * MAX_SPEED_M_PER_MS;
}

/** The earliest candidate that is advancing decides, so that doubt never skips a part of the ride. */
function findConfirmedCandidate(
  ride: Ride,
  progress: Progress,
  fix: PositionFix,
  candidates: Candidate[],
): Candidate | null {
  const maxStartAlongM = getMaxStartAlongM(ride, progress, fix.timeMs);
  const minAdvanceM = Math.min(MIN_ADVANCE_M + fix.accuracyM, getLengthM(ride) / 2);
  const leader = candidates.find(
    (candidate) =>
      getAdvanceM(candidate) >= minAdvanceM / 2 && candidate.startAlongM <= maxStartAlongM,
  );
  if (!leader) {
    return null;
  }
  // Skipping ahead takes twice the evidence: the end of a loop often winds around its start.
  const isSkipping = leader.startAlongM > progress.alongM + STOP_AREA_RADIUS_M;
  return getAdvanceM(leader) >= (isSkipping ? 2 : 1) * minAdvanceM ? leader : null;
}

export function applyFix(ride: Ride, progress: Progress, fix: PositionFix): Progress {
  if (fix.accuracyM > MAX_ACCURACY_M || fix.timeMs <= (progress.lastFixMs ?? -Infinity)) {
    return progress;
  }
  const candidates = findPassesAlongM(ride, fix)
    .filter((alongM) => alongM >= progress.alongM - JITTER_M - fix.accuracyM)
    .map((alongM) => continueCandidate(progress, fix, alongM));
  const confirmed = findConfirmedCandidate(ride, progress, fix, candidates);

  if (confirmed) {
    return {
      alongM: Math.max(progress.alongM, confirmed.alongM),
      confirmedAtMs: fix.timeMs,
      lastFixMs: fix.timeMs,
      // The others must advance on their own before they can take over.
      candidates: candidates.map((candidate) =>
        candidate === confirmed ? candidate : { ...candidate, startAlongM: candidate.alongM },
      ),
    };
  }
  const isWaiting =
    progress.alongM === 0 && getDistanceM(fix, ride.points[0]) <= STOP_AREA_RADIUS_M;
  const confirmedAtMs = Math.max(progress.confirmedAtMs, isWaiting ? fix.timeMs : 0);
  return { ...progress, confirmedAtMs, lastFixMs: fix.timeMs, candidates };
}
