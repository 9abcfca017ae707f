from typing import Annotated

from fastapi import APIRouter, Query, Response

from dimgo.db import SessionDependency
from dimgo.geocoding.schemas import GeocodeQuery, SearchCentre
from dimgo.geocoding.service import find_search_centres

router = APIRouter(tags=["geocoding"])


@router.get("/geocode")
def geocode_text(
    query: Annotated[GeocodeQuery, Query()], session: SessionDependency, response: Response
) -> list[SearchCentre]:
    """Hong Kong's locations and the world's cities and landmarks, best first."""
    response.headers["Cache-Control"] = "private, max-age=3600"
    return find_search_centres(session, query)
