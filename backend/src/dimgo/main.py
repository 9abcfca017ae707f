"""Assembles the HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI
from fastapi.routing import APIRoute

from dimgo.arrivals.router import router as arrivals_router
from dimgo.config import Settings
from dimgo.db import create_database_engine
from dimgo.directions.router import router as directions_router
from dimgo.geocoding.router import router as geocoding_router
from dimgo.places.router import router as places_router
from dimgo.timetable.router import router as timetable_router


def get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
    app.state.engine = create_database_engine(str(app.state.settings.database_url))
    yield
    app.state.engine.dispose()


def create_app(
    settings: Settings | None = None, feed_transport: httpx.AsyncBaseTransport | None = None
) -> FastAPI:
    """Return the API. `feed_transport` replaces the network under the operators' arrival feeds."""
    app = FastAPI(
        title="DimGo API",
        version="1.0.0",
        lifespan=manage_engine,
        generate_unique_id_function=get_operation_id,
    )
    app.state.settings = settings or Settings()
    app.state.feed_transport = feed_transport
    app.include_router(timetable_router)
    app.include_router(arrivals_router)
    app.include_router(places_router)
    app.include_router(geocoding_router)
    app.include_router(directions_router)
    return app
