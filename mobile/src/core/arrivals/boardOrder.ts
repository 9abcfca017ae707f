import sortBy from 'lodash/sortBy';

import type { StopService } from '../timetable/stopServices';
import { getArrivalBoard, type BoardContext } from './arrivalBoard';
import type { ArrivalBoard, BoardStatus } from './types';

export interface ServiceBoard {
  service: StopService;
  board: ArrivalBoard;
}

const STATUS_RANKS: Record<BoardStatus['kind'], number> = {
  running: 0,
  suspended: 1,
  startsLater: 2,
  ended: 3,
  notRunningToday: 4,
  dropOffOnly: 5,
};

/** Running routes first, each group in the order of `services`, so that rows rarely move. */
export function listBoardsByStatus(context: BoardContext, services: StopService[]): ServiceBoard[] {
  const boards = services.map((service) => ({ service, board: getArrivalBoard(context, service) }));
  return sortBy(boards, ({ board }) => STATUS_RANKS[board.status.kind]);
}

/** Running routes by their first arrival that a rider `walkMs` away can catch, then the others. */
export function listBoardsByTime(
  context: BoardContext,
  services: StopService[],
  walkMs = 0,
): ServiceBoard[] {
  return sortBy(
    listBoardsByStatus(context, services),
    ({ board }) =>
      board.arrivals.find(({ etaMs }) => etaMs >= context.nowMs + walkMs)?.etaMs ?? Infinity,
  );
}
