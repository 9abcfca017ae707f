"""Assembles the HTTP API."""

import gc

import httpx
from fastapi import FastAPI
from fastapi.routing import APIRoute

from dimgo.arrivals.router import router as arrivals_router
from dimgo.config import Settings
from dimgo.db import manage_database
from dimgo.directions.router import router as directions_router
from dimgo.geocoding.router import router as geocoding_router
from dimgo.operations.logs import configure_logging
from dimgo.operations.middleware import install_middleware
from dimgo.operations.router import router as operations_router
from dimgo.places.router import router as places_router
from dimgo.timetable.router import router as timetable_router


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_app(
    settings: Settings | None = None, feed_transport: httpx.AsyncBaseTransport | None = None
) -> FastAPI:
    """Return the API. `feed_transport` replaces the network under the operators' arrival feeds."""
    configure_logging()
    app = FastAPI(
        title="DimGo API",
        version="1.1.0",
        lifespan=manage_database,
        generate_unique_id_function=get_operation_id,
    )
    app.state.settings = settings or Settings()
    app.state.feed_transport = feed_transport
    install_middleware(app, app.state.settings)
    app.include_router(timetable_router)
    app.include_router(arrivals_router)
    app.include_router(places_router)
    app.include_router(geocoding_router)
    app.include_router(directions_router)
    app.include_router(operations_router)
    return app


def create_server_app() -> FastAPI:
    """The app of a production process."""
    app = create_app()
    # A full collection would otherwise scan every imported module, and stall all requests.
    gc.freeze()
    return app
