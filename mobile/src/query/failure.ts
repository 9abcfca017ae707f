import { getRefusalStatus } from '@/api/client';

/** `unreachable` covers no network, a timeout, a server error and an unreadable reply. */
export type RequestFailure = 'unreachable' | 'rateLimited' | 'refused';

export function classifyFailure(error: unknown): RequestFailure {
  const status = getRefusalStatus(error);
  if (status === undefined) {
    return 'unreachable';
  }
  return status === 429 ? 'rateLimited' : 'refused';
}

/** A query that waits for the network is paused, and has no error. */
export function getQueryFailure(query: {
  error: Error | null;
  isPaused: boolean;
}): RequestFailure | null {
  if (query.isPaused) {
    return 'unreachable';
  }
  return query.error && classifyFailure(query.error);
}
