import pytest

from dimgo.places.opening_hours import parse_weekly_intervals, split_opening_rules

HOUR, DAY = 60, 1440
MONDAY_DAYTIME = ((9 * HOUR, 17 * HOUR),)


def test_always_open_is_one_interval():
    assert parse_weekly_intervals("24/7") == ((0, 7 * DAY),)


def test_times_without_days_apply_daily():
    assert len(parse_weekly_intervals("10:00-14:00, 18:00-22:00")) == 14


def test_a_day_range_wraps_around_the_week():
    starts = [start // DAY for start, _ in parse_weekly_intervals("Sa-Mo 09:00-17:00")]
    assert starts == [0, 5, 6]


def test_sunday_night_continues_on_monday():
    assert parse_weekly_intervals("Su 22:00-02:00") == (
        (0, 2 * HOUR),
        (7 * DAY - 2 * HOUR, 7 * DAY),
    )


def test_a_later_rule_replaces_an_earlier_one():
    assert parse_weekly_intervals("Mo-Tu 09:00-17:00; Tu off") == MONDAY_DAYTIME


def test_a_rule_after_a_comma_adds_to_an_earlier_one():
    assert parse_weekly_intervals("Mo 09:00-12:00, Mo 12:00-17:00") == MONDAY_DAYTIME


@pytest.mark.parametrize(
    "opening_hours",
    [
        "Mo 09:00-17:00; PH 10:00-12:00",
        "PH,Mo 9:00 - 17:00",
        "Mo 09:00-17:00; Dec 25,26 closed",
        'Mo 09:00-17:00 open "Last entry; 16:30"',
    ],
)
def test_holidays_and_comments_leave_the_week_unchanged(opening_hours):
    assert parse_weekly_intervals(opening_hours) == MONDAY_DAYTIME


@pytest.mark.parametrize(
    "opening_hours",
    [
        "Apr-Oct Mo-Fr 06:30-21:00",
        "Mo 09:00-17:00; Apr 01-Oct 31 09:00-19:00",
        "sunrise-sunset",
        "Lunch 11:30am-2:30pm",
        "Mo 25:00-26:00",
        "Su off",
    ],
)
def test_does_not_guess_at_other_schedules(opening_hours):
    assert parse_weekly_intervals(opening_hours) is None


def test_a_semicolon_in_a_comment_does_not_end_the_rule():
    assert split_opening_rules('Mo off "a; b"; Tu off') == ['Mo off "a; b"', "Tu off"]
