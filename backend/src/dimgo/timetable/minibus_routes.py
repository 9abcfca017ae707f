"""Reads the green minibus route list, which has the regions that the GTFS lacks."""

from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from dimgo.sources.json_file import read_json_file


class MinibusRoute(BaseModel):
    route_id: int
    region: Literal["HKI", "KLN", "NT"]


def read_minibus_routes(directory: Path) -> dict[str, MinibusRoute]:
    """Return the routes by GTFS route id. The list is optional."""
    path = directory / "routes.json"
    routes = read_json_file(path, list[MinibusRoute]) if path.exists() else []
    return {str(route.route_id): route for route in routes}
