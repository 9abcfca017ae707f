"""Finds a page of the places in a circle, nearest first."""

import math

from sqlmodel import Session, text

from dimgo.places.circle import HAVERSINE_SQL
from dimgo.places.filters import build_place_condition
from dimgo.places.parameters import PlaceFilter, PlaceSearchQuery
from dimgo.places.presentation import build_place_fields, measure_distances_m
from dimgo.places.reviews import summarise_ratings
from dimgo.places.schemas import Place, PlaceSearchResult
from dimgo.places.stored_place import STORED_PLACE_COLUMNS, StoredPlace

# If the matches were evenly spread, the small circle would hold this many times the page.
SMALL_CIRCLE_AREA_MARGIN = 2
MAX_SMALL_RADIUS_SHARE = 0.5


def search_places(session: Session, query: PlaceSearchQuery) -> PlaceSearchResult:
    total_count = _count_places(session, query)
    if query.offset >= total_count:
        return PlaceSearchResult(total_count=total_count, places=[])
    page = _find_page(session, query, total_count)
    ratings = summarise_ratings(session, [place.id for place in page])
    distances_m = measure_distances_m(page, query.lat, query.lon)
    places = [
        Place(**build_place_fields(place, ratings[place.id]), distance_m=distance_m)
        for place, distance_m in zip(page, distances_m, strict=True)
    ]
    return PlaceSearchResult(total_count=total_count, places=places)


def find_nearest_places(
    session: Session, query: PlaceSearchQuery, radius_m: float
) -> list[StoredPlace]:
    """Return the requested page of the matches within `radius_m`."""
    condition = build_place_condition(query, radius_m)
    statement = text(f"""
        SELECT {STORED_PLACE_COLUMNS} FROM (
            SELECT id, {HAVERSINE_SQL} AS haversine FROM place WHERE {condition.sql}
            ORDER BY haversine, id LIMIT :limit OFFSET :offset
        ) AS page
        JOIN place USING (id) ORDER BY haversine, id
    """)
    parameters = condition.parameters | {"limit": query.limit, "offset": query.offset}
    return [StoredPlace(*row) for row in session.connection().execute(statement, parameters).all()]


def _count_places(session: Session, place_filter: PlaceFilter) -> int:
    condition = build_place_condition(place_filter, place_filter.radius_m)
    statement = text(f"SELECT count(*) FROM place WHERE {condition.sql}")
    return int(session.connection().execute(statement, condition.parameters).scalar_one())


def _find_page(session: Session, query: PlaceSearchQuery, total_count: int) -> list[StoredPlace]:
    """Among thousands of matches, a small circle usually holds the page, and is quicker to sort."""
    page_share = (query.offset + query.limit) / total_count
    radius_m = query.radius_m * math.sqrt(page_share * SMALL_CIRCLE_AREA_MARGIN)
    while radius_m < query.radius_m * MAX_SMALL_RADIUS_SHARE:
        page = find_nearest_places(session, query, radius_m)
        if len(page) == query.limit:
            return page
        radius_m *= 2
    return find_nearest_places(session, query, query.radius_m)
