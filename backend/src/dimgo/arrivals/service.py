"""Builds the board of a stop or a route from the operators' feeds."""

import asyncio
from collections.abc import Mapping, Sequence

from async_lru import alru_cache
from sqlalchemy import Engine

from dimgo.arrivals.adapters.registry import ROUTE_ADAPTERS, STOP_ADAPTERS
from dimgo.arrivals.board import Board, LinkReading, build_board
from dimgo.arrivals.feed_client import FeedClient, FeedUnavailableError
from dimgo.arrivals.links import BoardQuery, RouteQuery, select_links
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Adapter

# The app gives up after 8 s. Longer than one request's timeout, because an adapter can need two.
DEADLINE_SECONDS = 3.5
# Spares a busy stop the merge on every request, and lets /alerts share the board of /arrivals.
BOARD_CACHE_SECONDS = 3
# How long a new import can go unnoticed.
LINK_CACHE_SECONDS = 120
CACHE_SIZE = 2048


class ArrivalsService:
    def __init__(self, engine: Engine, feeds: Mapping[str, FeedClient]) -> None:
        self._engine = engine
        self._feeds = feeds
        self._get_links = alru_cache(CACHE_SIZE, ttl=LINK_CACHE_SECONDS)(self._load_links)
        self._get_board = alru_cache(CACHE_SIZE, ttl=BOARD_CACHE_SECONDS)(self._load_board)

    async def get_boards(self, queries: Sequence[BoardQuery]) -> list[Board]:
        """Return the board of each query. Raises `UnknownIdError`."""
        return await asyncio.gather(*(self._get_board(query) for query in queries))

    async def _load_links(self, query: BoardQuery) -> Sequence[StopLink]:
        return await asyncio.to_thread(select_links, self._engine, query)

    async def _load_board(self, query: BoardQuery) -> Board:
        adapters = ROUTE_ADAPTERS if isinstance(query, RouteQuery) else STOP_ADAPTERS
        links = await self._get_links(query)
        readings = (self._read_link(adapters[link.operator], link) for link in links)
        return build_board(await asyncio.gather(*readings))

    async def _read_link(self, adapter: Adapter, link: StopLink) -> LinkReading:
        feed = self._feeds.get(link.operator)
        if feed is None:
            return LinkReading(link, None)
        try:
            async with asyncio.timeout(DEADLINE_SECONDS):
                return LinkReading(link, await adapter(feed, link))
        except (FeedUnavailableError, TimeoutError):
            return LinkReading(link, None)
