"""Reads the weekly subset of OpenStreetMap's `opening_hours` syntax."""

import re
from functools import lru_cache

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
WEEKDAYS = ["mo", "tu", "we", "th", "fr", "sa", "su"]

Interval = tuple[int, int]

_DAY = "(?:mo|tu|we|th|fr|sa|su|ph|sh)"
_TIME_RANGE = r"(\d\d?):([0-5]\d)-(\d\d?):([0-5]\d)"
_RULE = re.compile(
    rf"(?P<days>{_DAY}(?:[-,]{_DAY})*)?:?"
    rf"(?P<times>24/7|off|closed|{_TIME_RANGE}(?:,{_TIME_RANGE})*)"
)
# A comma between a time and a day starts a rule that adds to the earlier rules.
_ADDITIONAL_RULE_SEPARATOR = re.compile(rf"(?:(?<=\d)|(?<=off)),(?={_DAY})")
# Rules for single dates and holidays, which a regular week does not have.
_EXCEPTION_RULE = re.compile(
    r"(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\d\d(?!-[a-z])|easter|[ps]h(?!,)"
)
_COMMENT = '"[^"]*"'


def split_opening_rules(opening_hours: str) -> list[str]:
    rules = re.findall(f"(?:{_COMMENT}|[^;])+", opening_hours)
    return [rule.strip() for rule in rules if rule.strip()]


@lru_cache(maxsize=4096)
def parse_weekly_intervals(opening_hours: str) -> tuple[Interval, ...] | None:
    """Return the open intervals of a week without holidays, in minutes since Monday 00:00.

    Return None for seasons, free text and anything else that one week cannot represent.
    """
    intervals_by_day: dict[int, list[Interval]] = {}
    text = re.sub(rf"{_COMMENT}|(?<=\d) open\b|\s", "", opening_hours.lower().replace("–", "-"))
    for rule in split_opening_rules(text):
        if _EXCEPTION_RULE.match(rule):
            continue
        for index, part in enumerate(_ADDITIONAL_RULE_SEPARATOR.split(rule)):
            match = _RULE.fullmatch(part)
            intervals = _parse_times(match["times"]) if match else None
            if match is None or intervals is None:
                return None
            for day in _parse_days(match["days"] or "mo-su"):
                earlier_intervals = intervals_by_day.get(day, []) if index and intervals else []
                intervals_by_day[day] = earlier_intervals + intervals
    return _join_days(intervals_by_day) or None


def _parse_days(selector: str) -> list[int]:
    days: list[int] = []
    for day_range in selector.split(","):
        first, last = day_range[:2], day_range[-2:]
        if first in WEEKDAYS and last in WEEKDAYS:
            first_day = WEEKDAYS.index(first)
            day_count = (WEEKDAYS.index(last) - first_day) % 7 + 1
            days += [(first_day + offset) % 7 for offset in range(day_count)]
    return days


def _parse_times(times: str) -> list[Interval] | None:
    if times == "24/7":
        return [(0, MINUTES_PER_DAY)]
    intervals = []
    for start_hour, start_minute, end_hour, end_minute in re.findall(_TIME_RANGE, times):
        start = int(start_hour) * 60 + int(start_minute)
        end = int(end_hour) * 60 + int(end_minute)
        if start >= MINUTES_PER_DAY or end > 2 * MINUTES_PER_DAY:
            return None
        intervals.append((start, end if end > start else end + MINUTES_PER_DAY))
    return intervals


def _join_days(intervals_by_day: dict[int, list[Interval]]) -> tuple[Interval, ...]:
    week: list[Interval] = []
    for day, intervals in intervals_by_day.items():
        for start, end in intervals:
            start, end = start + day * MINUTES_PER_DAY, end + day * MINUTES_PER_DAY
            week.append((start, min(end, MINUTES_PER_WEEK)))
            if end > MINUTES_PER_WEEK:
                week.append((0, end - MINUTES_PER_WEEK))

    joined: list[Interval] = []
    for start, end in sorted(week):
        if joined and start <= joined[-1][1]:
            joined[-1] = (joined[-1][0], max(end, joined[-1][1]))
        else:
            joined.append((start, end))
    return tuple(joined)
