"""Groups every match of a search by the cells of a grid, for the map."""

import math

from sqlmodel import Session, text

from dimgo.geometry import EARTH_RADIUS_M
from dimgo.places.filters import build_place_condition
from dimgo.places.parameters import PlaceClusterQuery
from dimgo.places.schemas import PlaceCluster, PlacePin

MAX_CLUSTER_COUNT = 400
DEFAULT_CELLS_PER_RADIUS = 4


def cluster_places(session: Session, query: PlaceClusterQuery) -> list[PlaceCluster]:
    """Return the cells that have matches in the viewport, the largest count first."""
    condition = build_place_condition(query, query.radius_m)
    statement = text(f"""
        SELECT cell.lat, cell.lon, cell.count, place.id, name_en, name_zh, category
        FROM (
            SELECT avg(lat) AS lat, avg(lon) AS lon, count(*), min(id COLLATE "C") AS first_id
            FROM place
            WHERE {condition.sql}
                AND lat BETWEEN :view_south AND :view_north
                AND lon BETWEEN :view_west AND :view_east
            GROUP BY
                round((lat - :lat) / :cell_height), round((lon - :lon) * :cos_lat / :cell_height)
            ORDER BY count DESC, first_id
            LIMIT {MAX_CLUSTER_COUNT}
        ) AS cell
        JOIN place ON place.id = cell.first_id COLLATE "default"
        ORDER BY cell.count DESC, place.id
    """)
    cell_size_m = query.cell_size_m or query.radius_m / DEFAULT_CELLS_PER_RADIUS
    parameters = condition.parameters | {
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
