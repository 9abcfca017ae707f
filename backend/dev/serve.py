"""The dev entry: the API with fake operator feeds, on the dev sample unless data is imported."""

from collections.abc import Awaitable, Callable, Collection
from datetime import datetime
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import Engine

from dev.clock import Clock, create_clock, format_http_date
from dev.fake_feeds.transport import FAKE_FEED_URLS, FakeFeedTransport
from dev.picture_server import PictureUrlMiddleware
from dev.picture_server import router as picture_router
from dev.prepare_database import prepare_database
from dimgo.config import Settings
from dimgo.db import create_database_engine
from dimgo.exit_messages import exit_on_command_error
from dimgo.main import create_app


def create_dev_app(
    engine: Engine, clock: Clock, disrupted_route_ids: Collection[str] = ()
) -> FastAPI:
    database_url = engine.url.render_as_string(hide_password=False)
    settings = Settings.model_validate({"database_url": database_url, **FAKE_FEED_URLS})
    app = create_app(settings, FakeFeedTransport(engine, clock, disrupted_route_ids))
    app.include_router(picture_router)
    app.add_middleware(PictureUrlMiddleware)

    @app.middleware("http")
    async def add_date_header(
        request: Request, call_next: Callable[[Request], Awaitable[Response]]
    ) -> Response:
        response = await call_next(request)
        response.headers["Date"] = format_http_date(clock())
        return response

    # The browser preview is on another origin; a phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "ETag", "Retry-After"],
    )
    return app


@exit_on_command_error()
def serve_dev_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    now: Annotated[
        datetime | None,
        typer.Option(
            formats=["%Y-%m-%dT%H:%M%z", "%Y-%m-%dT%H:%M:%S%z"],
            help="Start the clock of the fake feeds and of the Date header at this moment.",
        ),
    ] = None,
    disrupt: Annotated[
        list[str] | None,
        typer.Option(help="A route id to report as suspended, or an MTR line as delayed."),
    ] = None,
) -> None:
    engine = create_database_engine(Settings().database_url)
    prepare_database(engine)
    app = create_dev_app(engine, create_clock(now), disrupt or ())
    uvicorn.run(app, host=host, port=port, date_header=False, access_log=False)


if __name__ == "__main__":
    typer.run(serve_dev_api)
