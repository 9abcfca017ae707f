"""The adapters against replies recorded from the real feeds, which are not in the repository."""

import json
import os
from datetime import datetime
from pathlib import Path

import pytest
from sqlmodel import Session, select

from dimgo.arrivals.adapters.registry import ROUTE_ADAPTERS
from dimgo.arrivals.feed_client import FeedUnavailableError
from dimgo.arrivals.models import StopLink
from dimgo.config import Settings
from dimgo.db import create_database_engine
from tests.arrivals.feed_stubs import list_times, make_link, read_board

SAMPLE_DIRECTORY = Path(os.environ["DATA_DIR"]).parent / "upstream" / "samples"

pytestmark = pytest.mark.skipif(
    not SAMPLE_DIRECTORY.exists(), reason=f"{SAMPLE_DIRECTORY} does not exist"
)


def load_reply(name):
    return json.loads((SAMPLE_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))


def parse_local_time(text):
    return datetime.fromisoformat(f"{text.replace('/', '-')}+08:00")


def read_timestamped_reply(reply, *links, **options):
    return read_board(links, reply, datetime.fromisoformat(reply["generated_timestamp"]), **options)


@pytest.mark.parametrize(
    "name",
    [
        *(f"kmb/eta_{name}" for name in ("1A", "106_joint", "606_terminus_null", "S1_joint_lwb")),
        "kmb/route_eta_1A",
        *(f"citybus/eta_{name}" for name in ("106_joint", "11_circular", "14_both_directions")),
        *(f"citybus/eta_{name}" for name in ("14_inbound", "A21", "S1_lwb_cycle")),
    ],
)
def test_every_timed_bus_row_becomes_one_prediction(name):
    reply = load_reply(name)
    now = datetime.fromisoformat(reply["generated_timestamp"])
    timed_rows = [row for row in reply["data"] if row["eta"]]
    links = [
        make_link(
            row["co"],
            operator_route=row["route"],
            operator_variant=str(row.get("service_type", "")),
            operator_bound=row["dir"],
            operator_seq=row["seq"],
            stop_id=f"{row['dir']}{row['seq']}",
        )
        for row in timed_rows
    ]
    expected = {
        (f"{row['dir']}{row['seq']}", eta_at, row["rmk_en"] == "Scheduled Bus")
        for row in timed_rows
        if (now - (eta_at := datetime.fromisoformat(row["eta"]))).total_seconds() <= 90
    }

    board = read_timestamped_reply(reply, *links, adapters=ROUTE_ADAPTERS)

    actual = [(row.stop_id, row.eta_at, row.source == "scheduled") for row in board.predictions]
    assert expected
    assert sorted(actual) == sorted(expected)


def test_kmb_repeats_under_service_types_collapse():
    links = [
        make_link("KMB", operator_route="40", operator_variant=service_type, operator_seq=3)
        for service_type in "12"
    ]

    board = read_timestamped_reply(load_reply("kmb/stop_eta_official_example"), *links)

    assert list_times(board) == ["12:33:19", "12:53:19"]


def test_kmb_terminus_does_not_show_terminating_buses():
    link = make_link("KMB", operator_route="606", operator_seq=1)

    assert read_timestamped_reply(load_reply("kmb/eta_606_terminus_null"), link) == ([], [])


def test_citybus_cycle_rows_leave_no_row_and_no_alert():
    link = make_link("CTB", operator_route="606", operator_bound="I", operator_seq=1)

    assert read_timestamped_reply(load_reply("citybus/eta_606_kmb_cycle"), link) == ([], [])


def test_citybus_stop_is_found_although_its_seq_differs_from_the_list():
    link = make_link("CTB", operator_route="14", operator_seq=28)

    board = read_timestamped_reply(load_reply("citybus/eta_14_both_directions"), link)

    assert list_times(board) == ["20:12:32", "20:32:03"]


def test_minibus_row_has_a_live_and_a_scheduled_time():
    row = load_reply("gmb/eta_stop_row_excerpt")
    reply = {"generated_timestamp": "2026-11-22T22:03:22+08:00", "data": [row]}
    link = make_link("GMB", operator_route="2009246", operator_bound="2", operator_seq=22)

    sources = [row.source for row in read_timestamped_reply(reply, link).predictions]

    assert sources == ["realtime", "scheduled"]


def test_minibus_typhoon_notice_is_a_suspension():
    reply = load_reply("gmb/eta_disabled_typhoon")
    # It was recorded from the request for one route, whose rows omit the route's id.
    reply["data"][0]["route_id"] = 7

    board = read_timestamped_reply(reply, make_link("GMB", operator_bound="1"))

    assert [alert.kind for alert in board.alerts] == ["suspension"]


def test_mtr_bus_suspended_stop_has_the_notice_and_no_times():
    reply = load_reply("mtr_bus/K18_en_suspended_stop")
    link = make_link("MTRB", operator_stop_id="K18-U020")

    board = read_board([link], reply, parse_local_time(reply["routeStatusTime"]))

    assert (board.predictions, [alert.kind for alert in board.alerts]) == ([], ["suspension"])


def test_mtr_bus_first_stop_has_scheduled_departures():
    reply = load_reply("mtr_bus/K65_zh")
    link = make_link("MTRB", operator_stop_id="K65-D010")

    board = read_board([link], reply, parse_local_time(reply["routeStatusTime"]))

    assert list_times(board) == ["22:45:13", "22:59:13", "23:14:13"]
    assert {row.source for row in board.predictions} == {"scheduled"}


def test_mtr_bus_route_without_service_hides_no_scheduled_time():
    reply = load_reply("mtr_bus/K65A_zh_no_service")

    board = read_board([make_link("MTRB")], reply, parse_local_time(reply["routeStatusTime"]))

    assert board.predictions == []
    assert {alert.kind for alert in board.alerts} <= {"notice"}


def test_mtr_error_reply_is_a_failure():
    with pytest.raises(FeedUnavailableError):
        read_board([make_link("MTR")], load_reply("mtr_next_train/error_nt_204"))


def test_every_recorded_train_that_riders_can_board_is_reported():
    with Session(create_database_engine(Settings().database_url)) as session:
        mtr_links = session.exec(select(StopLink).filter_by(operator="MTR")).all()
    unreported = []
    for key, reply in load_reply("mtr_next_train/network_2026_10_02").items():
        links = [
            link for link in mtr_links if f"{link.operator_route}-{link.operator_stop_id}" == key
        ]
        board = read_board(links, reply, parse_local_time(reply["curr_time"]))
        reported = {(row.direction, row.eta_at) for row in board.predictions}
        unreported += [
            (key, bound)
            for direction, bound in ((1, "UP"), (2, "DOWN"))
            for train in reply["data"][key].get(bound, [])
            if (direction, parse_local_time(train["time"])) not in reported
        ]

    # Nobody may board the Airport Express towards town at these two stations.
    assert set(unreported) == {("AEL-KOW", "DOWN"), ("AEL-TSY", "DOWN")}
