"""HTTP requests to the publishers, with retries."""

import json
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import httpx
from tenacity import RetryCallState, retry, retry_if_exception, stop_after_attempt, wait_exponential

from dimgo.retry_after import read_retry_after_seconds

MAX_CONCURRENT_REQUEST_COUNT = 8
MAX_RETRY_DELAY_SECONDS = 300

_TRANSIENT_STATUS_CODES = {403, 429, 500, 502, 503, 504}


def create_download_client(contact: str) -> httpx.Client:
    user_agent = f"DimGo/1.0 (Hong Kong Transit Guide importer) {contact}".strip()
    return httpx.Client(headers={"User-Agent": user_agent}, follow_redirects=True, timeout=90)


def _is_transient(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.status_code in _TRANSIENT_STATUS_CODES
    return isinstance(error, httpx.TransportError)


def _compute_retry_delay(state: RetryCallState) -> float:
    """Back off exponentially, and for no less than `Retry-After`, as Wikidata requires."""
    error = state.outcome.exception() if state.outcome else None
    requested_seconds = (
        read_retry_after_seconds(error.response) if isinstance(error, httpx.HTTPStatusError) else 0
    )
    return min(max(wait_exponential()(state), requested_seconds), MAX_RETRY_DELAY_SECONDS)


_retry_transient_errors = retry(
    retry=retry_if_exception(_is_transient),
    stop=stop_after_attempt(4),
    wait=_compute_retry_delay,
    reraise=True,
)


@dataclass(frozen=True)
class Fetcher:
    """Makes the requests of one download, and reports its completed and total amounts."""

    client: httpx.Client
    on_progress: Callable[[int, int | None], None]

    @_retry_transient_errors
    def save_file(self, url: str, path: Path) -> None:
        with self.client.stream("GET", url) as response, path.open("wb") as file:
            response.raise_for_status()
            byte_count = int(response.headers.get("Content-Length", 0)) or None
            for chunk in response.iter_bytes():
                file.write(chunk)
                self.on_progress(response.num_bytes_downloaded, byte_count)

    @_retry_transient_errors
    def fetch_json(self, url: str) -> Any:
        return json.loads(self.client.get(url).raise_for_status().content)

    def fetch_all_json(self, urls: Sequence[str]) -> list[Any]:
        """Return the replies in the order of `urls`. The first failure cancels the rest."""
        replies: list[Any] = []
        with ThreadPoolExecutor(MAX_CONCURRENT_REQUEST_COUNT) as executor:
            for reply in executor.map(self.fetch_json, urls):
                replies.append(reply)
                self.on_progress(len(replies), len(urls))
        return replies
