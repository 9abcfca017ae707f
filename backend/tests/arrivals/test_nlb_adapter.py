"""NLB. Every reply here is synthetic."""

import pytest

from tests.arrivals.feed_stubs import make_link, make_time, read_board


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
