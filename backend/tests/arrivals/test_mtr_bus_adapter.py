"""MTR Bus. Every reply here is synthetic."""

import json

from tests.arrivals.feed_stubs import list_times, make_link, read_board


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
    def handle_request(request):
        remark = {"en": "Stop closed", "zh": "車站關閉"}[json.loads(request.content)["language"]]
        return make_mtr_bus_reply(make_mtr_bus("60", "70"), isSuspended="1", busStopRemark=remark)

    board = read_board([make_link("MTRB")], handle_request)

    assert board.predictions == []
    assert [(alert.kind, alert.text_zh) for alert in board.alerts] == [("suspension", "車站關閉")]
