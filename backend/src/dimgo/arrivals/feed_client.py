"""Cached, coalesced and concurrency-limited requests to one operator's feed."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from email.utils import parsedate_to_datetime
from typing import Any, Generic, TypeVar

import httpx
import structlog
from async_lru import alru_cache
from pydantic import BaseModel, ValidationError

from dimgo.arrivals.backoff import Backoff
from dimgo.retry_after import read_retry_after_seconds
from dimgo.time_zone import HONG_KONG_TIME

CACHE_SECONDS = 15
CACHE_SIZE = 4096
MAX_CONCURRENT_REQUESTS = 12
# Excludes the wait for a request slot, which is no fault of the feed. The caller bounds that wait.
REQUEST_TIMEOUT_SECONDS = 3.0

Body = TypeVar("Body", bound=BaseModel)
Fields = tuple[tuple[str, str], ...]

logger = structlog.get_logger()


class FeedUnavailableError(Exception):
    """The feed gave no usable reply. The cause has been logged."""


@dataclass(frozen=True)
class Reply(Generic[Body]):
    body: Body
    # By the feed's clock, which the times in `body` also follow.
    sent_at: datetime


class FeedClient:
    def __init__(self, http_client: httpx.AsyncClient, base_url: str) -> None:
        self._http_client = http_client
        self._base_url = base_url.rstrip("/")
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._backoff = Backoff()
        # A failure is cached too, as None, so that riders' polling does not become retries.
        self._load_cached = alru_cache(maxsize=CACHE_SIZE, ttl=CACHE_SECONDS)(self._load_reply)

    async def get(self, schema: type[Body], path: str, **query: str) -> Reply[Body]:
        return await self._fetch_reply(schema, "GET", path, tuple(query.items()))

    async def post(self, schema: type[Body], path: str, **json_fields: str) -> Reply[Body]:
        return await self._fetch_reply(schema, "POST", path, tuple(json_fields.items()))

    async def _fetch_reply(
        self, schema: type[Body], method: str, path: str, fields: Fields
    ) -> Reply[Body]:
        reply = await self._load_cached(schema, method, self._base_url + path, fields)
        if reply is None:
            raise FeedUnavailableError(f"{method} {self._base_url}{path} failed")
        return reply

    async def _load_reply(
        self, schema: type[BaseModel], method: str, url: str, fields: Fields
    ) -> Reply[Any] | None:
        try:
            async with self._semaphore, asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                if self._backoff.is_paused:
                    return None
                response = await self._send_request(method, url, dict(fields))
            body = schema.model_validate_json(response.content.decode("utf-8-sig", "replace"))
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            self._record_error(error)
            logger.warning(
                "arrival_feed_failed", feed=self._base_url, cause=_describe_failure(error)
            )
            return None
        self._backoff.record_success()
        return Reply(body, _get_sent_at(response))

    async def _send_request(self, method: str, url: str, fields: dict[str, str]) -> httpx.Response:
        if method == "POST":
            response = await self._http_client.post(url, json=fields)
        else:
            response = await self._http_client.get(url, params=fields)
        return response.raise_for_status()

    def _record_error(self, error: Exception) -> None:
        if isinstance(error, TimeoutError | httpx.TransportError):
            self._backoff.record_failure()
        elif isinstance(error, httpx.HTTPStatusError):
            status_code = error.response.status_code
            if status_code == httpx.codes.TOO_MANY_REQUESTS:
                self._backoff.start_pause(read_retry_after_seconds(error.response))
            elif error.response.is_server_error or status_code == httpx.codes.FORBIDDEN:
                self._backoff.record_failure()


def _describe_failure(error: Exception) -> str:
    """Name the failure without its URL, which would reveal a rider's stop in the log."""
    if isinstance(error, httpx.HTTPStatusError):
        return f"HTTP {error.response.status_code}"
    return type(error).__name__


def _get_sent_at(response: httpx.Response) -> datetime:
    try:
        return parsedate_to_datetime(response.headers.get("Date", "")).astimezone(HONG_KONG_TIME)
    except ValueError:
        return datetime.now(HONG_KONG_TIME)
