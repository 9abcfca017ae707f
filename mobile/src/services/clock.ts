/** The current time, corrected by the server's clock once a reply has shown it. */

/** The HTTP Date header has one-second resolution and arrives late; smaller differences are noise. */
const MIN_OFFSET_MS = 5000;

let serverOffsetMs = 0;
const listeners = new Set<() => void>();

export function getNowMs(): number {
  return Date.now() + serverOffsetMs;
}

export function synchronizeClock(serverNowMs: number): void {
  const offsetMs = serverNowMs - Date.now();
  serverOffsetMs = Math.abs(offsetMs) >= MIN_OFFSET_MS ? offsetMs : 0;
  listeners.forEach((listener) => listener());
}

/** Calls `listener` after each synchronisation. Returns a function that stops. */
export function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
