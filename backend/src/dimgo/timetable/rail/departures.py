"""Turns headways by period into departure windows."""

from collections.abc import Iterator
from itertools import pairwise

from dimgo.timetable.network import (
    HOLIDAY,
    MONDAY_TO_FRIDAY,
    SATURDAY,
    SINGLE_DEPARTURE_HEADWAY_SECONDS,
    SUNDAY,
    DepartureWindow,
)
from dimgo.timetable.rail.facts import HeadwayMinutes, PeriodName, Periods, ServiceSpan

EVERY_DAY = MONDAY_TO_FRIDAY | SATURDAY | SUNDAY | HOLIDAY
SERVICE_DAY_END_SECONDS = 26 * 3600


def build_single_departure(seconds: int) -> DepartureWindow:
    return DepartureWindow(EVERY_DAY, seconds, SINGLE_DEPARTURE_HEADWAY_SECONDS, departure_count=1)


def build_departure_windows(
    periods: Periods,
    headways: HeadwayMinutes,
    span: ServiceSpan | None,
    main_headways: HeadwayMinutes | None = None,
    shift_seconds: int = 0,
) -> list[DepartureWindow]:
    """Return a service's departures: both ends of `span`, and regular ones between them.

    A service that shares track with a main service passes that service's `main_headways`, and runs
    midway between its trains. `shift_seconds` is how much later than a main train it must depart
    to reach the shared track at the same time.
    """
    windows = [build_single_departure(seconds) for seconds in span or ()]
    for day_mask, start, end, period in _iterate_periods(periods):
        if period not in headways:
            continue
        headway = round(headways[period] * 60)
        main_headway = round((main_headways or headways)[period] * 60)
        phase = main_headway // 2 if main_headways else 0
        # Stopping half a headway early keeps the last train clear of the next period's first.
        grid = range(start + phase, end - main_headway // 2 + 1, headway)
        times = [seconds + shift_seconds for seconds in grid]
        if span:
            margin = headway // 2
            times = [time for time in times if span[0] + margin <= time <= span[1] - margin]
        if times:
            windows.append(DepartureWindow(day_mask, times[0], headway, len(times)))
    return windows


def _iterate_periods(periods: Periods) -> Iterator[tuple[int, int, int, PeriodName]]:
    """Yield the day mask, start, end and name of every period."""
    for day_mask, starts in (
        (MONDAY_TO_FRIDAY, periods.weekday),
        (SATURDAY, periods.saturday),
        (SUNDAY | HOLIDAY, periods.sunday_and_holiday),
    ):
        boundaries = [*(start for start, _ in starts), SERVICE_DAY_END_SECONDS]
        for (start, end), (_, period) in zip(pairwise(boundaries), starts, strict=True):
            yield day_mask, start, end, period
