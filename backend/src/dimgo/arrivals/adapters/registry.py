"""The adapter and the address setting of each operator."""

from pydantic import HttpUrl

from dimgo.arrivals.adapters.citybus import read_citybus_stop
from dimgo.arrivals.adapters.kmb import read_kmb_route, read_kmb_stop
from dimgo.arrivals.adapters.light_rail import read_light_rail_stop
from dimgo.arrivals.adapters.minibus import read_minibus_stop
from dimgo.arrivals.adapters.mtr import read_mtr_station
from dimgo.arrivals.adapters.mtr_bus import read_mtr_bus_stop
from dimgo.arrivals.adapters.nlb import read_nlb_stop
from dimgo.arrivals.readings import Adapter
from dimgo.config import Settings

STOP_ADAPTERS: dict[str, Adapter] = {
    "KMB": read_kmb_stop,
    "CTB": read_citybus_stop,
    "NLB": read_nlb_stop,
    "GMB": read_minibus_stop,
    "MTR": read_mtr_station,
    "LRT": read_light_rail_stop,
    "MTRB": read_mtr_bus_stop,
}
ROUTE_ADAPTERS: dict[str, Adapter] = {**STOP_ADAPTERS, "KMB": read_kmb_route}


def get_feed_urls(settings: Settings) -> dict[str, str]:
    """Return the base URL of each operator that has one."""
    urls: dict[str, HttpUrl | None] = {
        "KMB": settings.kmb_eta_url,
        "CTB": settings.citybus_eta_url,
        "NLB": settings.nlb_eta_url,
        "GMB": settings.minibus_eta_url,
        "MTR": settings.mtr_eta_url,
        "LRT": settings.light_rail_eta_url,
        "MTRB": settings.mtr_bus_eta_url,
    }
    return {operator: str(url) for operator, url in urls.items() if url}
