"""Assembles the operators' route and stop lists, most of which take a request for each route."""

import json
from pathlib import Path
from typing import Any

from dimgo.sources.downloads.http import Fetcher

MTR_FILE_NAMES = (
    "mtr_lines_and_stations.csv",
    "mtr_lines_fares.csv",
    "airport_express_fares.csv",
    "light_rail_routes_and_stops.csv",
    "light_rail_fares.csv",
    "mtr_bus_stops.csv",
)


def download_kmb_lists(fetcher: Fetcher, url: str, directory: Path) -> None:
    stops, route_stops = fetcher.fetch_all_json([f"{url}/stop", f"{url}/route-stop"])
    _write_records(directory / "stops.json", stops["data"])
    _write_records(directory / "route_stops.json", route_stops["data"])


def download_citybus_lists(fetcher: Fetcher, url: str, directory: Path) -> None:
    route_stop_urls = [
        f"{url}/route-stop/CTB/{route['route']}/{direction}"
        for route in fetcher.fetch_json(f"{url}/route/CTB")["data"]
        for direction in ("inbound", "outbound")
    ]
    route_stops = [
        row for reply in fetcher.fetch_all_json(route_stop_urls) for row in reply["data"]
    ]
    stop_ids = sorted({row["stop"] for row in route_stops})
    replies = fetcher.fetch_all_json([f"{url}/stop/{stop_id}" for stop_id in stop_ids])
    _write_records(directory / "stops.json", [reply["data"] for reply in replies if reply["data"]])
    _write_records(directory / "route_stops.json", route_stops)


def download_nlb_lists(fetcher: Fetcher, url: str, directory: Path) -> None:
    routes = fetcher.fetch_json(f"{url}/route.php?action=list")["routes"]
    route_ids = [route["routeId"] for route in routes]
    replies = fetcher.fetch_all_json(
        [f"{url}/stop.php?action=list&routeId={route_id}" for route_id in route_ids]
    )
    route_stops = [
        {"routeId": route_id, "stops": reply.get("stops", [])}
        for route_id, reply in zip(route_ids, replies, strict=True)
    ]
    _write_records(directory / "routes.json", routes)
    _write_records(directory / "route_stops.json", route_stops)


def download_minibus_routes(fetcher: Fetcher, url: str, directory: Path) -> None:
    codes_by_region = fetcher.fetch_json(f"{url}/route")["data"]["routes"]
    replies = fetcher.fetch_all_json(
        [
            f"{url}/route/{region}/{code}"
            for region, codes in codes_by_region.items()
            for code in codes
        ]
    )
    _write_records(directory / "routes.json", [row for reply in replies for row in reply["data"]])


def download_mtr_tables(fetcher: Fetcher, url: str, directory: Path) -> None:
    for file_name in MTR_FILE_NAMES:
        fetcher.save_file(f"{url}/{file_name}", directory / file_name)


def _write_records(path: Path, records: Any) -> None:
    if not (isinstance(records, list) and records):
        raise ValueError(f"the reply for {path.name} has no records")
    path.write_text(json.dumps(records, ensure_ascii=False), encoding="utf-8")
