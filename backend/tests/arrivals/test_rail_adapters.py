"""MTR and Light Rail. Every reply here is synthetic."""

import pytest

from dimgo.arrivals.feed_client import FeedUnavailableError
from tests.arrivals.feed_stubs import list_times, make_link, read_board

EAST_RAIL_LINKS = [
    make_link(
        "MTR", operator_route="EAL", operator_stop_id="UNI", operator_bound="UP", onward_stops=stops
    )
    for stops in (
        {"SHS": ["Sheung Shui", "上水"], "LOW": ["Lo Wu", "羅湖"]},
        {"SHS": ["Sheung Shui", "上水"], "LMC": ["Lok Ma Chau", "落馬洲"]},
    )
]


def make_train(terminus, clock_time, **fields):
    return {
        "dest": terminus,
        "plat": "1",
        "time": f"2027-01-13 {clock_time}",
        "valid": "Y",
    } | fields


def read_east_rail(isdelay="N", **station_fields):
    station = {"curr_time": "2027-01-13 10:00:00"} | station_fields
    body = {"status": 1, "isdelay": isdelay, "data": {"EAL-UNI": station}}
    return read_board(EAST_RAIL_LINKS, body)


def test_shows_each_east_rail_train_once_with_its_own_terminus():
    trains = [
        make_train("LOW", "10:02:00"),
        make_train("SHS", "10:04:00"),
        make_train("LMC", "10:06:00"),
    ]

    termini = [row.destination_en for row in read_east_rail(UP=trains).predictions]

    assert termini == ["Lo Wu", "Sheung Shui", "Lok Ma Chau"]


def test_reports_the_platform():
    [row] = read_east_rail(UP=[make_train("LOW", "10:02:00", plat="1/3")]).predictions

    assert row.platform == "1/3"


def test_omits_a_train_that_terminates_at_the_station():
    assert read_east_rail(UP=[make_train("UNI", "10:02:00")]).predictions == []


def test_reports_a_delay_once_and_keeps_the_trains():
    board = read_east_rail(isdelay="Y", UP=[make_train("LOW", "10:02:00")])

    assert ([alert.kind for alert in board.alerts], list_times(board)) == (["delay"], ["10:02:00"])


def test_does_not_report_missing_data_as_a_delay():
    assert read_east_rail(isdelay="Y", curr_time="-").alerts == []


def test_reports_a_suspended_station_with_the_operators_page():
    body = {"status": 0, "message": "UNI station is suspended", "url": "https://example.com/alert"}

    [alert] = read_board(EAST_RAIL_LINKS, body).alerts

    assert (alert.kind, alert.url) == ("suspension", "https://example.com/alert")


def test_omits_an_alert_url_that_is_not_a_web_page():
    body = {"status": 0, "message": "Special arrangements", "url": "tel:123"}

    assert [alert.url for alert in read_board(EAST_RAIL_LINKS, body).alerts] == [None]


def test_does_not_present_an_api_error_as_an_alert():
    body = {"status": 0, "message": "No content", "error": {"errorCode": "NT-204"}}

    with pytest.raises(FeedUnavailableError):
        read_board(EAST_RAIL_LINKS, body)


def read_light_rail(bound="1", platform_fields=None, **train_fields):
    train = {"route_no": "7", "dest_en": "Tin Yat", "time_en": "3 mins", "stop": 0} | train_fields
    platform = {"platform_id": 2, "route_list": [train]} | (platform_fields or {})
    body = {"status": 1, "system_time": "2027-01-13 10:00:00", "platform_list": [platform]}
    link = make_link("LRT", operator_bound=bound, onward_stops={"550": ["Tin Yat", "天逸"]})
    return read_board([link], body)


@pytest.mark.parametrize(
    ("text", "expected_times"),
    [
        ("3 mins", ["10:03:00"]),
        ("1 min", ["10:01:00"]),
        ("Arriving", ["10:00:00"]),
        ("-", ["10:00:00"]),
        ("later", []),
    ],
)
def test_light_rail_adds_the_wait_to_the_system_time(text, expected_times):
    assert list_times(read_light_rail(time_en=text)) == expected_times


def test_light_rail_omits_a_train_to_the_other_terminus():
    assert read_light_rail(dest_en="Yau Oi").predictions == []


def test_light_rail_circle_accepts_any_destination():
    assert len(read_light_rail(bound="", dest_en="TSW Circular").predictions) == 1


def test_light_rail_omits_a_stopped_service():
    assert read_light_rail(stop=1).predictions == []


def test_light_rail_special_departure_uses_its_public_number():
    assert len(read_light_rail(route_no="SPR", special=1, additionalInfo1="7").predictions) == 1


def test_light_rail_reports_the_end_of_service():
    board = read_light_rail(platform_fields={"end_service_status": 1})

    assert [alert.kind for alert in board.alerts] == ["serviceEnded"]
