"""Stands in for the seven operators' feeds, with whatever timetable the database holds."""

import asyncio
import json
from collections.abc import Collection
from datetime import datetime

import httpx
from async_lru import alru_cache
from sqlalchemy import Engine

from dev.clock import Clock, format_http_date
from dev.fake_feeds import replies
from dev.fake_feeds.simulation import Forecast, forecast_link
from dev.fake_feeds.snapshot import load_snapshot, select_feed_sha256

IMPORT_CHECK_SECONDS = 10

# The values of the `*_eta_url` settings. No request leaves the process.
FAKE_FEED_URLS = {
    f"{name}_eta_url": f"https://feeds.invalid/{name}"
    for name in (
        "kmb",
        "citybus",
        "citybus_batch",
        "nlb",
        "minibus",
        "mtr",
        "light_rail",
        "mtr_bus",
    )
}


class FakeFeedTransport(httpx.AsyncBaseTransport):
    def __init__(
        self, engine: Engine, clock: Clock, disrupted_route_ids: Collection[str] = ()
    ) -> None:
        self._engine = engine
        self._clock = clock
        self._disrupted_route_ids = disrupted_route_ids
        self._snapshot = load_snapshot(engine)
        self._refresh_snapshot = alru_cache(ttl=IMPORT_CHECK_SECONDS)(
            self._reload_outdated_snapshot
        )

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        await asyncio.shield(self._refresh_snapshot())
        now = self._clock()
        body = self._write_reply(request, now)
        status_code = httpx.codes.NOT_FOUND if body is None else httpx.codes.OK
        return httpx.Response(status_code, json=body, headers={"Date": format_http_date(now)})

    async def _reload_outdated_snapshot(self) -> None:
        if await asyncio.to_thread(select_feed_sha256, self._engine) != self._snapshot.sha256:
            self._snapshot = await asyncio.to_thread(load_snapshot, self._engine)

    def _write_reply(self, request: httpx.Request, now: datetime) -> replies.Json | None:
        def forecast_links(operator: str, **columns: str) -> list[Forecast]:
            schedule, disrupted_ids = self._snapshot.schedule, self._disrupted_route_ids
            return [
                forecast_link(schedule, link, now, is_disrupted=link.route_id in disrupted_ids)
                for link in self._snapshot.find_links(operator, **columns)
            ]

        query = request.url.params
        match request.url.path.strip("/").split("/"):
            case ["kmb", "stop-eta", stop_id]:
                return replies.write_bus_reply(forecast_links("KMB", operator_stop_id=stop_id), now)
            case ["kmb", "route-eta", route, service_type]:
                forecasts = forecast_links(
                    "KMB", operator_route=route, operator_variant=service_type
                )
                return replies.write_bus_reply(forecasts, now)
            case ["citybus", "eta", "CTB", stop_id, route]:
                forecasts = forecast_links("CTB", operator_stop_id=stop_id, operator_route=route)
                return replies.write_bus_reply(forecasts, now)
            case ["citybus_batch", "stop-eta", "CTB", stop_id]:
                return replies.write_batch_reply(
                    forecast_links("CTB", operator_stop_id=stop_id), now
                )
            case ["nlb", "stop.php"]:
                route_id, stop_id = query["routeId"], query["stopId"]
                forecasts = forecast_links(
                    "NLB", operator_variant=route_id, operator_stop_id=stop_id
                )
                return replies.write_nlb_reply(forecasts, now, is_chinese=query["language"] == "zh")
            case ["minibus", "eta", "stop", stop_id]:
                return replies.write_minibus_reply(
                    forecast_links("GMB", operator_stop_id=stop_id), now
                )
            case ["mtr", "getSchedule.php"]:
                line, station = query["line"], query["sta"]
                forecasts = forecast_links("MTR", operator_route=line, operator_stop_id=station)
                return replies.write_mtr_reply(forecasts, now, key=f"{line}-{station}")
            case ["light_rail", "getSchedule"]:
                forecasts = forecast_links("LRT", operator_stop_id=query["station_id"])
                return replies.write_light_rail_reply(forecasts, now)
            case ["mtr_bus", "getSchedule"]:
                fields = json.loads(request.content)
                forecasts = forecast_links("MTRB", operator_route=fields["routeName"])
                is_chinese = fields["language"] == "zh"
                return replies.write_mtr_bus_reply(forecasts, now, is_chinese=is_chinese)
        return None
