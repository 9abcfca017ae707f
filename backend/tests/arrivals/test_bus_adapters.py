"""KMB, Citybus and the merging of their rows. Every reply here is synthetic."""

import pytest

from dimgo.arrivals.adapters.registry import ROUTE_ADAPTERS
from tests.arrivals.feed_stubs import (
    list_times,
    make_citybus_row,
    make_kmb_row,
    make_link,
    make_time,
    read_board,
)

FINAL_BUS_DEPARTED = "The final bus has departed from this stop"


def read_kmb(*rows, **columns):
    return read_board([make_link("KMB", **columns)], {"data": rows})


def read_joint_route(kmb_rows, citybus_rows):
    return read_board(
        [make_link("KMB"), make_link("CTB")],
        lambda request: {"data": citybus_rows if "CTB" in request.url.path else kmb_rows},
    )


def read_two_service_types(*rows):
    special = make_link("KMB", operator_variant="2", pattern_rank=1)
    return read_board([special, make_link("KMB")], {"data": rows})


def test_shows_a_bus_once_when_kmb_repeats_it_under_several_service_types():
    board = read_two_service_types(
        make_kmb_row("10:05:00"), make_kmb_row("10:05:00"), make_kmb_row("10:05:00", service_type=2)
    )

    assert list_times(board) == ["10:05:00"]


def test_marks_a_scheduled_bus_as_scheduled_without_a_remark():
    board = read_kmb(make_kmb_row("10:05:00"), make_kmb_row("10:15:00", "Scheduled Bus"))

    assert [(row.source, row.remark_en) for row in board.predictions] == [
        ("realtime", None),
        ("scheduled", None),
    ]


def test_reports_the_last_bus_remark():
    [row] = read_kmb(make_kmb_row("10:05:00", "Final Bus", rmk_tc="最後班次")).predictions

    assert (row.is_last_departure, row.remark_en, row.remark_zh) == (True, "Final Bus", "最後班次")


def test_does_not_mark_a_last_bus_that_the_other_operators_bus_follows():
    board = read_joint_route(
        [make_kmb_row("10:05:00", "Final Bus")], [make_citybus_row("10:20:00")]
    )

    assert {(row.is_last_departure, row.remark_en) for row in board.predictions} == {(False, None)}


def test_does_not_mark_the_last_special_departure_while_the_main_pattern_runs():
    board = read_two_service_types(
        make_kmb_row("10:20:00"), make_kmb_row("10:05:00", "Final Bus", service_type=2)
    )

    assert [row.is_last_departure for row in board.predictions] == [False, False]


def test_recognises_the_usual_destination_when_only_its_english_name_matches():
    board = read_kmb(
        make_kmb_row("10:05:00", dest_en="SHATIN CENTRAL", dest_tc="沙田巿中心"),
        destination_en="Sha Tin Central",
        destination_zh="沙田市中心",
    )

    assert [row.destination_en for row in board.predictions] == ["Sha Tin Central"]


def test_keeps_the_timetables_wording_of_the_usual_destination():
    board = read_kmb(make_kmb_row("10:05:00", dest_en="EAST (BUS TERMINUS)", dest_tc="東(總站)"))

    assert [row.destination_en for row in board.predictions] == ["East"]


def test_shows_another_destination_in_title_case():
    board = read_kmb(make_kmb_row("10:05:00", dest_en="NORTH POINT", dest_tc="北角"))

    assert [row.destination_en for row in board.predictions] == ["North Point"]


def test_dates_a_prediction_by_the_operators_timestamp():
    [row] = read_kmb(make_kmb_row("10:05:00")).predictions

    assert row.fetched_at == make_time("09:59:20")


def test_omits_buses_that_terminate_from_the_other_direction():
    assert list_times(read_kmb(make_kmb_row("10:05:00", dir="I"))) == []


def test_does_not_offer_the_final_arrival_of_a_loop_as_a_departure():
    board = read_kmb(make_kmb_row("10:05:00", seq=30), operator_seq=1, other_operator_seqs=[30])

    assert list_times(board) == []


def test_accepts_a_seq_that_differs_from_the_stop_list():
    board = read_board([make_link("CTB")], {"data": [make_citybus_row("10:05:00", seq=6)]})

    assert list_times(board) == ["10:05:00"]


def test_selects_a_stop_from_the_whole_route_by_seq():
    rows = [make_kmb_row("10:02:00", seq=1), make_kmb_row("10:05:00", seq=2)]

    board = read_board([make_link("KMB")], {"data": rows}, adapters=ROUTE_ADAPTERS)

    assert list_times(board) == ["10:05:00"]


def test_drops_only_the_malformed_row():
    board = read_kmb(make_kmb_row("10:02:00", eta="soon"), None, make_kmb_row("10:05:00"))

    assert list_times(board) == ["10:05:00"]


def test_drops_times_long_past_from_a_stale_feed():
    assert list_times(read_kmb(make_kmb_row("09:40:00"), make_kmb_row("09:59:30"))) == ["09:59:30"]


def test_has_no_row_and_no_alert_for_the_other_operators_cycle():
    board = read_joint_route(
        [make_kmb_row("10:05:00")],
        [make_citybus_row("", "KMB Cycle"), make_citybus_row("10:12:00")],
    )

    assert (list_times(board), board.alerts) == (["10:05:00", "10:12:00"], [])


@pytest.mark.parametrize(
    ("remark", "expected_kinds"),
    [
        (FINAL_BUS_DEPARTED, ["serviceEnded"]),
        ("This route only operates on Sundays and Public Holidays", ["notRunningToday"]),
        ("Service suspended", ["suspension"]),
        ("Stop moved to the Typhoon Shelter", ["notice"]),
        ("Delays are expected while the Amber Rainstorm Signal is in force", ["notice"]),
        ("Stop moved because of cycle track works", ["notice"]),
        ("ETA service suspended", []),
        ("", []),
    ],
)
def test_classifies_the_remark_of_a_row_without_a_time(remark, expected_kinds):
    assert [alert.kind for alert in read_kmb(make_kmb_row(None, remark)).alerts] == expected_kinds


def test_does_not_end_a_route_when_only_its_special_departure_has_ended():
    board = read_two_service_types(
        make_kmb_row(None), make_kmb_row(None, FINAL_BUS_DEPARTED, service_type=2)
    )

    assert board.alerts == []


def test_does_not_end_a_joint_route_that_the_other_operator_still_runs():
    board = read_joint_route(
        [make_kmb_row(None, FINAL_BUS_DEPARTED)], [make_citybus_row("10:12:00")]
    )

    assert board.alerts == []
