"""Finds the places in a circle: a page of the nearest, or clusters of them all."""

import math
from typing import NamedTuple

from sqlmodel import Session, col, select, text

from dimgo.geometry import EARTH_RADIUS_M
from dimgo.places.circle import HAVERSINE_SQL, IN_BOUNDS_SQL, IN_CELLS_SQL, IN_CIRCLE_SQL, Circle
from dimgo.places.models import PlaceRow
from dimgo.places.parameters import PlaceClusterQuery, PlaceFilter, PlaceSearchQuery
from dimgo.places.presentation import build_place_fields, measure_distance_m
from dimgo.places.reviews import summarise_ratings
from dimgo.places.schemas import Place, PlaceCluster, PlacePin, PlaceSearchResult
from dimgo.places.search_text import list_keyword_patterns

MAX_CLUSTER_COUNT = 400
DEFAULT_CELLS_PER_RADIUS = 4
# If the matches were evenly spread, the small circle would hold this many times the page.
SMALL_CIRCLE_AREA_MARGIN = 2
MAX_SMALL_RADIUS_SHARE = 0.5


class MatchQuery(NamedTuple):
    """Selects the id, lat, lon and haversine of every place that passes a filter."""

    sql: str
    parameters: dict[str, object]


def search_places(session: Session, query: PlaceSearchQuery) -> PlaceSearchResult:
    total_count = count_places(session, query)
    place_ids = _find_page(session, query, total_count)
    rows = session.exec(select(PlaceRow).where(col(PlaceRow.id).in_(place_ids)))
    rows_by_id = {row.id: row for row in rows}
    ratings = summarise_ratings(session, place_ids)
    places = [
        Place(
            **build_place_fields(rows_by_id[place_id], ratings[place_id]),
            distance_m=measure_distance_m(rows_by_id[place_id], query.lat, query.lon),
        )
        for place_id in place_ids
    ]
    return PlaceSearchResult(total_count=total_count, places=places)


def count_places(session: Session, place_filter: PlaceFilter) -> int:
    matches = _build_match_query(place_filter, place_filter.radius_m)
    statement = text(f"SELECT count(*) FROM ({matches.sql}) AS matches")
    return int(session.connection().execute(statement, matches.parameters).scalar_one())


def find_nearest_place_ids(session: Session, query: PlaceSearchQuery, radius_m: float) -> list[str]:
    """Return the ids of the requested page, of the matches within `radius_m`."""
    matches = _build_match_query(query, radius_m)
    statement = text(f"{matches.sql} ORDER BY haversine, id LIMIT :limit OFFSET :offset")
    parameters = matches.parameters | {"limit": query.limit, "offset": query.offset}
    return list(session.connection().scalars(statement, parameters))


def _find_page(session: Session, query: PlaceSearchQuery, total_count: int) -> list[str]:
    """Among thousands of matches, a small circle usually holds the page, and is quicker to sort."""
    if query.offset >= total_count:
        return []
    page_share = (query.offset + query.limit) / total_count
    radius_m = query.radius_m * math.sqrt(page_share * SMALL_CIRCLE_AREA_MARGIN)
    while radius_m < query.radius_m * MAX_SMALL_RADIUS_SHARE:
        place_ids = find_nearest_place_ids(session, query, radius_m)
        if len(place_ids) == query.limit:
            return place_ids
        radius_m *= 2
    return find_nearest_place_ids(session, query, query.radius_m)


def cluster_places(session: Session, query: PlaceClusterQuery) -> list[PlaceCluster]:
    """Group the matches in the viewport by the cells of a grid; the largest cells come first."""
    matches = _build_match_query(query, query.radius_m)
    statement = text(f"""
        SELECT cell.lat, cell.lon, cell.count, place.id, name_en, name_zh, category
        FROM (
            SELECT avg(lat) AS lat, avg(lon) AS lon, count(*), min(id COLLATE "C") AS first_id
            FROM ({matches.sql}) AS matches
            WHERE lat BETWEEN :view_south AND :view_north AND lon BETWEEN :view_west AND :view_east
            GROUP BY
                round((lat - :lat) / :cell_height), round((lon - :lon) * :cos_lat / :cell_height)
            ORDER BY count DESC, first_id
            LIMIT {MAX_CLUSTER_COUNT}
        ) AS cell
        JOIN place ON place.id = cell.first_id COLLATE "default"
        ORDER BY cell.count DESC, place.id
    """)
    cell_size_m = query.cell_size_m or query.radius_m / DEFAULT_CELLS_PER_RADIUS
    parameters = matches.parameters | {
        "cell_height": math.degrees(cell_size_m / EARTH_RADIUS_M),
        "view_west": query.west,
        "view_south": query.south,
        "view_east": query.east,
        "view_north": query.north,
    }
    return [
        PlaceCluster(
            lat=cell["lat"],
            lon=cell["lon"],
            count=cell["count"],
            place=PlacePin.model_validate(cell) if cell["count"] == 1 else None,
        )
        for cell in session.connection().execute(statement, parameters).mappings()
    ]


def _build_match_query(place_filter: PlaceFilter, radius_m: float) -> MatchQuery:
    circle = Circle(place_filter.lat, place_filter.lon, radius_m)
    parameters = circle.build_parameters()
    # PostGIS underestimates how many rows a box over a dense city holds. Offered the spatial
    # index, the planner would test the keyword on all of them instead of using the trigram index.
    conditions = [IN_CELLS_SQL if place_filter.keyword else IN_BOUNDS_SQL, IN_CIRCLE_SQL]
    if place_filter.category:
        conditions.append("category = :category")
        parameters["category"] = place_filter.category.value
    if place_filter.keyword:
        alternatives = []
        for patterns in list_keyword_patterns(place_filter.keyword):
            named_patterns = {f"pattern_{len(parameters) + i}": p for i, p in enumerate(patterns)}
            alternatives.append(" AND ".join(f"search_text LIKE :{n}" for n in named_patterns))
            parameters |= named_patterns
        conditions.append(f"({' OR '.join(alternatives) or 'false'})")
    sql = f"""
        SELECT id, lat, lon, {HAVERSINE_SQL} AS haversine FROM place
        WHERE {" AND ".join(conditions)}
    """
    return MatchQuery(sql, parameters)
