from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing, suppress
from typing import Annotated

from fastapi import APIRouter, FastAPI, HTTPException, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import DBAPIError

from dimgo.directions.mode_graph import TravelMode
from dimgo.directions.regions import find_regions
from dimgo.directions.route_process import RouteProcess
from dimgo.directions.schemas import LatLon, LatLonText, StreetRoute, parse_lat_lon
from dimgo.schemas import ErrorResponse

HONG_KONG_CENTRE = LatLon(22.3, 114.17)


@asynccontextmanager
async def manage_route_process(app: FastAPI) -> AsyncIterator[None]:
    with closing(RouteProcess(app.state.settings.database_url)) as route_process:
        app.state.route_process = route_process
        # The API also starts while the database is down; the first request then loads the graph.
        with suppress(DBAPIError):
            for region in find_regions(app.state.engine, [HONG_KONG_CENTRE]):
                route_process.preload_region(region)
        yield


router = APIRouter(tags=["directions"], lifespan=manage_route_process)


@router.get("/route", responses={404: {"model": ErrorResponse}})
async def get_street_route(
    request: Request,
    response: Response,
    mode: TravelMode,
    origin: Annotated[LatLonText, Query(alias="from", description="lat,lon")],
    destination: Annotated[LatLonText, Query(alias="to", description="lat,lon")],
) -> StreetRoute:
    """Return the best walking or cycling route. A ferry is never part of it."""
    points = [parse_lat_lon(origin), parse_lat_lon(destination)]
    route_process: RouteProcess = request.app.state.route_process
    regions = await run_in_threadpool(find_regions, request.app.state.engine, points)
    if not regions:
        raise HTTPException(404, "no imported street map covers both from and to")
    for region in regions:
        if route := await route_process.find_route(region, mode, *points):
            response.headers["Cache-Control"] = "private, max-age=3600"
            return route
    raise HTTPException(404, f"no {mode} path connects from and to")
