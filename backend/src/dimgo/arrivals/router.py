from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Annotated

import httpx
from fastapi import APIRouter, FastAPI, HTTPException, Query, Request, Response, status

from dimgo.arrivals.adapters.registry import create_link_readers
from dimgo.arrivals.links import BoardQuery, RouteQuery, StopQuery
from dimgo.arrivals.schemas import ArrivalPrediction, BoardParameters, ServiceAlert
from dimgo.arrivals.service import ArrivalsService, BoardJson, UnknownIdError
from dimgo.schemas import ErrorResponse

KEEPALIVE_SECONDS = 60


@asynccontextmanager
async def manage_service(app: FastAPI) -> AsyncIterator[None]:
    ssl_context = httpx.create_ssl_context()
    async with AsyncExitStack() as cleanup:

        def create_http_client() -> httpx.AsyncClient:
            http_client = httpx.AsyncClient(
                transport=app.state.feed_transport,
                verify=ssl_context,
                headers={"User-Agent": f"DimGo/{app.version}"},
                limits=httpx.Limits(keepalive_expiry=KEEPALIVE_SECONDS),
            )
            cleanup.push_async_callback(http_client.aclose)
            return http_client

        readers = create_link_readers(create_http_client, app.state.settings)
        app.state.arrivals_service = ArrivalsService(app.state.engine, readers)
        yield


async def get_board(request: Request, parameters: BoardParameters) -> BoardJson:
    stop_ids, route_id, direction = parameters.stop_ids, parameters.route_id, parameters.direction
    queries: list[BoardQuery]
    if stop_ids and route_id is None and direction is None:
        queries = [StopQuery(stop_id) for stop_id in dict.fromkeys(stop_ids)]
    elif route_id and direction and not stop_ids:
        queries = [RouteQuery(route_id, direction)]
    else:
        detail = "give either stopId, or both routeId and direction"
        raise HTTPException(status.HTTP_422_UNPROCESSABLE_CONTENT, detail)

    service: ArrivalsService = request.app.state.arrivals_service
    try:
        return await service.get_board_json(queries)
    except UnknownIdError as error:
        raise HTTPException(status.HTTP_404_NOT_FOUND, str(error)) from error


router = APIRouter(
    tags=["arrivals"],
    lifespan=manage_service,
    responses={status.HTTP_404_NOT_FOUND: {"model": ErrorResponse}},
)


@router.get("/arrivals", response_model=list[ArrivalPrediction])
async def get_arrivals(
    request: Request, parameters: Annotated[BoardParameters, Query()]
) -> Response:
    """The operators' predictions at up to 10 stops, or along one route direction, soonest first.

    An unknown `stopId` is skipped. The reply is a 404 only when every requested id is unknown.
    """
    board = await get_board(request, parameters)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(board.gzip_predictions, media_type="application/json", headers=headers)
    return Response(board.predictions, media_type="application/json")


@router.get("/alerts", response_model=list[ServiceAlert])
async def get_alerts(request: Request, parameters: Annotated[BoardParameters, Query()]) -> Response:
    """Suspensions and notices, from the same operator replies as `/arrivals`."""
    board = await get_board(request, parameters)
    return Response(board.alerts, media_type="application/json")
