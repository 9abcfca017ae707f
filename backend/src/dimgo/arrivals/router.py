from typing import Annotated, Any

from fastapi import APIRouter, Query

from dimgo.arrivals.schemas import ArrivalPrediction, ServiceAlert
from dimgo.schemas import ErrorResponse

router = APIRouter(tags=["arrivals"])

RESPONSES: dict[int | str, dict[str, Any]] = {404: {"model": ErrorResponse}}
StopIds = Annotated[list[str] | None, Query(alias="stopId", max_length=10)]
RouteId = Annotated[str | None, Query(alias="routeId")]
Direction = Annotated[int | None, Query(ge=1, le=2)]


@router.get("/arrivals", responses=RESPONSES)
async def get_arrivals(
    stop_ids: StopIds = None, route_id: RouteId = None, direction: Direction = None
) -> list[ArrivalPrediction]:
    return []


@router.get("/alerts", responses=RESPONSES)
async def get_alerts(
    stop_ids: StopIds = None, route_id: RouteId = None, direction: Direction = None
) -> list[ServiceAlert]:
    return []
