"""Pauses the requests to a feed that is overloaded or down."""

import time
from collections.abc import Callable

# One bad URL can answer 500 while the feed is healthy, so a pause takes several failures in a row.
FAILURE_COUNT_THRESHOLD = 5
FIRST_PAUSE_SECONDS = 5
MAX_PAUSE_SECONDS = 120


class Backoff:
    """Each pause is twice as long as the last, until a request succeeds."""

    def __init__(self, get_seconds: Callable[[], float] = time.monotonic) -> None:
        self._get_seconds = get_seconds
        self._failure_count = 0
        self._pause_seconds: float = FIRST_PAUSE_SECONDS
        self._resume_at = 0.0

    @property
    def is_paused(self) -> bool:
        return self._get_seconds() < self._resume_at

    def record_success(self) -> None:
        self._failure_count = 0
        self._pause_seconds = FIRST_PAUSE_SECONDS

    def record_failure(self) -> None:
        self._failure_count += 1
        if self._failure_count >= FAILURE_COUNT_THRESHOLD:
            self.start_pause()

    def start_pause(self, min_seconds: float = 0) -> None:
        # Requests that were in flight together fail together, and count as one failure.
        if self.is_paused:
            return
        seconds = min(max(self._pause_seconds, min_seconds), MAX_PAUSE_SECONDS)
        self._resume_at = self._get_seconds() + seconds
        self._pause_seconds = 2 * seconds
