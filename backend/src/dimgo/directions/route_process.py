"""Runs route searches in a child process.

SciPy holds the interpreter lock during a search, so a thread would stall all other requests.
"""

import asyncio
import multiprocessing
import os
import signal
import threading
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from functools import lru_cache
from typing import get_args
from uuid import UUID

from sqlmodel import Session

from dimgo.db import create_database_engine
from dimgo.directions.mode_graph import ModeGraph, TravelMode
from dimgo.directions.regions import RegionRevision
from dimgo.directions.routing import find_route
from dimgo.directions.schemas import LatLon, StreetRoute
from dimgo.directions.street_map import load_street_map

MAX_CACHED_REGION_COUNT = 3

ModeGraphs = dict[TravelMode, ModeGraph]


class RouteProcess:
    """The child starts with the first call, and holds the graphs of the recently used regions."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.executor = create_executor()

    def preload_region(self, region: RegionRevision) -> None:
        self.executor.submit(preload_graphs, self.database_url, region)

    async def find_route(
        self, region: RegionRevision, mode: TravelMode, origin: LatLon, destination: LatLon
    ) -> StreetRoute | None:
        arguments = (self.database_url, region, mode, origin, destination)
        executor = self.executor
        try:
            return await asyncio.wrap_future(executor.submit(find_region_route, *arguments))
        except BrokenProcessPool:
            # The system killed the child. Concurrent requests share one replacement.
            if self.executor is executor:
                self.executor = create_executor()
            return await asyncio.wrap_future(self.executor.submit(find_region_route, *arguments))

    def close(self) -> None:
        self.executor.shutdown(cancel_futures=True)


def create_executor() -> ProcessPoolExecutor:
    return ProcessPoolExecutor(1, multiprocessing.get_context("spawn"), initialise_child_process)


def initialise_child_process() -> None:
    """Leave Ctrl-C to the parent, and exit if the parent dies without calling `close`."""

    def exit_after_parent() -> None:
        if parent := multiprocessing.parent_process():
            parent.join()
        os._exit(0)

    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=exit_after_parent, daemon=True).start()


@lru_cache(MAX_CACHED_REGION_COUNT)
def get_region_cache(region_name: str) -> dict[UUID, ModeGraphs]:
    """Return the region's graphs by revision. It holds at most one revision."""
    return {}


def load_graphs(database_url: str, region: RegionRevision) -> ModeGraphs:
    cache = get_region_cache(region.name)
    if region.revision not in cache:
        cache.clear()
        engine = create_database_engine(database_url)
        with Session(engine) as session:
            streets = load_street_map(session, region.name)
        engine.dispose()
        cache[region.revision] = {mode: ModeGraph(streets, mode) for mode in get_args(TravelMode)}
    return cache[region.revision]


def preload_graphs(database_url: str, region: RegionRevision) -> None:
    """Unlike `load_graphs`, sends no result to the parent."""
    load_graphs(database_url, region)


def find_region_route(
    database_url: str, region: RegionRevision, mode: TravelMode, origin: LatLon, destination: LatLon
) -> StreetRoute | None:
    return find_route(load_graphs(database_url, region)[mode], origin, destination)
