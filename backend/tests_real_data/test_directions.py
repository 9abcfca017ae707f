"""Routes and water barriers on the imported streets."""

import pytest
import shapely
from sqlmodel import Session

from dimgo.config import Settings
from dimgo.db import create_database_engine
from dimgo.directions.mode_graph import ModeGraph
from dimgo.directions.routing import find_route
from dimgo.directions.street_map import load_street_map
from dimgo.directions.water import load_water_barriers
from dimgo.text import BilingualText
from dimgo.timetable.network import Stop

TSIM_SHA_TSUI, CENTRAL, MONG_KOK = (22.2976, 114.1722), (22.2819, 114.1582), (22.3193, 114.1694)
AP_LEI_CHAU, ABERDEEN = (22.24386, 114.15318), (22.24707, 114.15552)
OPPOSITE_BANKS = {
    "Aberdeen Channel": (AP_LEI_CHAU, ABERDEEN),
    "Shing Mun River": ((22.3850, 114.1945), (22.3830, 114.1985)),
    "Tuen Mun River": ((22.3895, 113.9695), (22.3895, 113.9735)),
    "Lam Tsuen River": ((22.4510, 114.1682), (22.4488, 114.1682)),
}


@pytest.fixture(scope="module")
def real_session():
    with Session(create_database_engine(Settings().database_url)) as session:
        yield session


@pytest.fixture(scope="module")
def graphs(real_session):
    streets = load_street_map(real_session)
    return {mode: ModeGraph(streets, mode) for mode in ("walk", "cycle")}


@pytest.fixture(scope="module")
def barriers(real_session):
    name = BilingualText("", "")
    stops = [Stop("", name, *start, "bus") for start, _ in OPPOSITE_BANKS.values()]
    return shapely.MultiLineString(load_water_barriers(real_session, stops).barriers)


@pytest.mark.parametrize("mode", ["walk", "cycle"])
def test_no_path_crosses_the_harbour(graphs, mode):
    assert find_route(graphs[mode], TSIM_SHA_TSUI, CENTRAL) is None


def test_walks_up_nathan_road(graphs):
    assert 2400 < find_route(graphs["walk"], TSIM_SHA_TSUI, MONG_KOK).distance_m < 2900


def test_walks_from_ap_lei_chau_to_aberdeen_by_the_bridge(graphs):
    assert 1300 < find_route(graphs["walk"], AP_LEI_CHAU, ABERDEEN).distance_m < 2000


@pytest.mark.parametrize(
    ("origin", "destination"),
    [((22.20861, 114.02848), (22.2105, 114.0320)), ((22.2847, 114.0378), (22.2870, 114.0430))],
    ids=["Cheung Chau", "Peng Chau"],
)
def test_walks_on_a_small_island(graphs, origin, destination):
    assert 400 < find_route(graphs["walk"], origin, destination).distance_m < 1000


@pytest.mark.parametrize("name", OPPOSITE_BANKS)
def test_a_barrier_separates_the_banks(barriers, name):
    assert barriers.intersects(shapely.LineString(OPPOSITE_BANKS[name]))
