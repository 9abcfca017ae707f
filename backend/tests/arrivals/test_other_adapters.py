"""NLB, minibuses and MTR Bus. Every reply here is synthetic."""

import json

import pytest

from tests.arrivals.feed_stubs import list_times, make_link, make_time, read_board


def make_nlb_arrival(**fields):
    return {"estimatedArrivalTime": "2027-01-13 10:07:00", "departed": 1, "noGPS": "0"} | fields


@pytest.mark.parametrize(
    ("fields", "expected_source"),
    [({}, "realtime"), ({"departed": "0"}, "scheduled"), ({"noGPS": 1}, "scheduled")],
)
def test_nlb_bus_is_live_only_when_it_has_departed_and_is_tracked(fields, expected_source):
    board = read_board([make_link("NLB")], {"estimatedArrivals": [make_nlb_arrival(**fields)]})

    assert [(row.eta_at, row.source) for row in board.predictions] == [
        (make_time("10:07:00"), expected_source)
    ]


def test_nlb_message_is_plain_text_in_both_languages():
    messages = {"en": "<p>Roadworks &amp; diversion</p>", "zh": "<p>修路改道</p>"}

    board = read_board(
        [make_link("NLB")], lambda request: {"message": messages[request.url.params["language"]]}
    )

    assert [(alert.text_en, alert.text_zh) for alert in board.alerts] == [
        ("Roadworks & diversion", "修路改道")
    ]


def read_minibus(**fields):
    row = {"route_id": 7, "route_seq": 1, "stop_seq": 2, "enabled": True} | fields
    body = {"generated_timestamp": "2027-01-13T10:00:00.120+08:00", "data": [row]}
    return read_board([make_link("GMB", operator_bound="1")], body)


def test_minibus_that_has_not_left_is_scheduled():
    board = read_minibus(
        eta=[
            {"timestamp": "2027-01-13T10:03:00.000+08:00", "remarks_tc": None},
            {"timestamp": "2027-01-13T10:13:00.000+08:00", "remarks_tc": "未開出"},
        ]
    )

    assert [row.source for row in board.predictions] == ["realtime", "scheduled"]


def test_minibus_of_the_other_direction_is_left_out():
    board = read_minibus(route_seq=2, eta=[{"timestamp": "2027-01-13T10:03:00.000+08:00"}])

    assert board.predictions == []


def test_minibus_typhoon_notice_is_a_suspension():
    board = read_minibus(enabled=False, description_en="Hurricane Signal No. 10 is in force.")

    assert [alert.kind for alert in board.alerts] == ["suspension"]


def make_mtr_bus(arrival_seconds, departure_seconds, is_scheduled="0"):
    return {
        "arrivalTimeInSecond": arrival_seconds,
        "departureTimeInSecond": departure_seconds,
        "isScheduled": is_scheduled,
    }


def make_mtr_bus_reply(bus, status_time="2027/01/13 10:00", **stop_fields):
    stop = {"busStopId": "b", "isSuspended": "0", "bus": [bus]} | stop_fields
    return {"status": "0", "routeStatusTime": status_time, "busStop": [stop]}


def test_mtr_bus_at_its_first_stop_uses_the_departure_time():
    board = read_board([make_link("MTRB")], make_mtr_bus_reply(make_mtr_bus("108000", "240")))

    assert list_times(board) == ["10:04:00"]


def test_mtr_bus_flagged_as_scheduled_is_scheduled():
    board = read_board([make_link("MTRB")], make_mtr_bus_reply(make_mtr_bus("60", "70", "1")))

    assert [row.source for row in board.predictions] == ["scheduled"]


def test_mtr_bus_counts_from_the_replys_own_minute_when_a_cache_delayed_it():
    reply = make_mtr_bus_reply(make_mtr_bus("301", "310"), status_time="2027/01/13 09:57")

    assert list_times(read_board([make_link("MTRB")], reply)) == ["10:03:00"]


def test_mtr_bus_stop_that_is_suspended_has_the_notice_and_no_times():
    def respond(request):
        remark = {"en": "Stop closed", "zh": "車站關閉"}[json.loads(request.content)["language"]]
        return make_mtr_bus_reply(make_mtr_bus("60", "70"), isSuspended="1", busStopRemark=remark)

    board = read_board([make_link("MTRB")], respond)

    assert board.predictions == []
    assert [(alert.kind, alert.text_zh) for alert in board.alerts] == [("suspension", "車站關閉")]
