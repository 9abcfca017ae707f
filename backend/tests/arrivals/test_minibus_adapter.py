"""Green minibuses. Every reply here is synthetic."""

from tests.arrivals.feed_stubs import make_link, read_board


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


def test_minibus_of_the_other_direction_is_omitted():
    board = read_minibus(route_seq=2, eta=[{"timestamp": "2027-01-13T10:03:00.000+08:00"}])

    assert board.predictions == []


def test_minibus_typhoon_notice_is_a_suspension():
    board = read_minibus(enabled=False, description_en="Hurricane Signal No. 10 is in force.")

    assert [alert.kind for alert in board.alerts] == ["suspension"]
