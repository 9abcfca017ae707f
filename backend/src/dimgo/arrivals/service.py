"""Builds the boards of stops or a route from the operators' feeds."""

import asyncio
import gzip
from collections.abc import Sequence
from typing import NamedTuple

from async_lru import alru_cache
from pydantic import TypeAdapter
from sqlalchemy import Engine

from dimgo.arrivals.adapters.registry import LinkReader, LinkReaders
from dimgo.arrivals.board import Board, LinkReading, build_board
from dimgo.arrivals.feed_client import FeedUnavailableError
from dimgo.arrivals.links import BoardQuery, RouteQuery, select_links
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.schemas import ArrivalPrediction, ServiceAlert

# The app's timeout is 8 s. Longer than one request's timeout, because an adapter can need two.
DEADLINE_SECONDS = 3.5
# These two caches avoid a merge, a serialisation and a compression per request.
BOARD_CACHE_SECONDS = 4
JSON_CACHE_SECONDS = 1
# The maximum delay before a new import takes effect.
LINK_CACHE_SECONDS = 120
CACHE_SIZE = 2048

_PREDICTIONS = TypeAdapter(list[ArrivalPrediction])
_ALERTS = TypeAdapter(list[ServiceAlert])


class UnknownIdError(LookupError):
    """The timetable has none of the requested ids."""


class BoardJson(NamedTuple):
    predictions: bytes
    gzip_predictions: bytes
    alerts: bytes


class ArrivalsService:
    def __init__(self, engine: Engine, readers: LinkReaders) -> None:
        self._engine = engine
        self._readers = readers
        self._get_links = alru_cache(CACHE_SIZE, ttl=LINK_CACHE_SECONDS)(self._load_links)
        self._get_board = alru_cache(CACHE_SIZE, ttl=BOARD_CACHE_SECONDS)(self._load_board)
        self._get_json = alru_cache(CACHE_SIZE, ttl=JSON_CACHE_SECONDS)(self._render_json)

    async def get_board_json(self, queries: Sequence[BoardQuery]) -> BoardJson:
        """Return the merged boards of `queries`, soonest first.

        An unknown id is skipped, because an app's timetable can be older than the server's.
        Raises `UnknownIdError` when every id is unknown.
        """
        return await self._get_json(*queries)

    async def _render_json(self, *queries: BoardQuery) -> BoardJson:
        results = await asyncio.gather(*map(self._get_board, queries))
        boards = [board for board in results if board is not None]
        if not boards:
            raise UnknownIdError("; ".join(f"{query} is not in the timetable" for query in queries))
        predictions = [prediction for board in boards for prediction in board.predictions]
        predictions.sort(key=lambda prediction: prediction.eta_at)
        alerts = [alert for board in boards for alert in board.alerts]
        predictions_json = _PREDICTIONS.dump_json(predictions, by_alias=True)
        return BoardJson(
            predictions=predictions_json,
            gzip_predictions=gzip.compress(predictions_json, compresslevel=4),
            alerts=_ALERTS.dump_json(alerts, by_alias=True),
        )

    async def _load_board(self, query: BoardQuery) -> Board | None:
        links = await self._get_links(query)
        if links is None:
            return None
        is_route = isinstance(query, RouteQuery)
        readers = self._readers.for_route if is_route else self._readers.for_stop
        readings = (_read_link(readers.get(link.operator), link) for link in links)
        return build_board(await asyncio.gather(*readings))

    async def _load_links(self, query: BoardQuery) -> Sequence[StopLink] | None:
        return await asyncio.to_thread(select_links, self._engine, query)


async def _read_link(reader: LinkReader | None, link: StopLink) -> LinkReading:
    if reader is None:
        return LinkReading(link, None)
    try:
        async with asyncio.timeout(DEADLINE_SECONDS):
            return LinkReading(link, await reader(link))
    except (FeedUnavailableError, TimeoutError):
        return LinkReading(link, None)
