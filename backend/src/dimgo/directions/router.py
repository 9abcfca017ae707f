from typing import Annotated, Literal

from fastapi import APIRouter, HTTPException, Query

from dimgo.directions.schemas import StreetRoute
from dimgo.schemas import ErrorResponse

router = APIRouter(tags=["directions"])


@router.get("/route", responses={404: {"model": ErrorResponse}})
def get_street_route(
    mode: Literal["walk", "cycle"],
    origin: Annotated[str, Query(alias="from")],
    destination: Annotated[str, Query(alias="to")],
) -> StreetRoute:
    raise HTTPException(404, "no street graph has been imported")
