"""Vehicles that run the published timetable, each a little late."""

import sys
import zlib
from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from dev.fake_feeds.schedule import SECONDS_PER_DAY, Schedule, ScheduledPattern
from dimgo.arrivals.models import StopLink

HORIZON_SECONDS = 3600
# A departure that no other follows for this long is the last of its day.
SERVICE_GAP_SECONDS = 3 * 3600
MAX_DELAY_SECONDS = 150
FULL_DELAY_AFTER_SECONDS = 600
MAX_VEHICLE_COUNT = 4


class Vehicle(NamedTuple):
    eta_at: datetime
    has_started: bool
    is_last: bool
    # The two operators of a joint route run alternate departures.
    is_run_by_other_operator: bool
    terminus_stop_id: str


class Forecast(NamedTuple):
    """What a feed knows about one link."""

    link: StopLink
    vehicles: list[Vehicle]
    has_service_ended: bool
    is_disrupted: bool


def forecast_link(
    schedule: Schedule, link: StopLink, now: datetime, *, is_disrupted: bool
) -> Forecast:
    vehicles = sorted(
        vehicle
        for pattern in schedule.find_patterns(link)
        for vehicle in _simulate_pattern(schedule, pattern, link, now)
    )
    upcoming = [vehicle for vehicle in vehicles if vehicle.eta_at >= now]
    has_service_ended = any(vehicle.is_last and vehicle.eta_at < now for vehicle in vehicles)
    return Forecast(link, upcoming[:MAX_VEHICLE_COUNT], has_service_ended, is_disrupted)


def _simulate_pattern(
    schedule: Schedule, pattern: ScheduledPattern, link: StopLink, now: datetime
) -> Iterator[Vehicle]:
    """Yield the vehicles that are due at the link's stop around `now`, and the day's last one."""
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    now_seconds = (now - midnight).seconds
    offset_seconds = schedule.get_offset_seconds(pattern, link.pattern_seq)
    terminus_stop_id = schedule.get_stop_ids(pattern)[-1]
    departures = schedule.list_departure_seconds(pattern, now.date())
    for index, (departure, next_departure) in enumerate(pairwise([*departures, sys.maxsize])):
        is_last = pattern.is_main and next_departure - departure > SERVICE_GAP_SECONDS
        max_age_seconds = SERVICE_GAP_SECONDS if is_last else MAX_DELAY_SECONDS
        if -max_age_seconds <= departure + offset_seconds - now_seconds <= HORIZON_SECONDS:
            delay_seconds = _compute_delay_seconds(link, departure, offset_seconds)
            yield Vehicle(
                eta_at=midnight + timedelta(seconds=departure + offset_seconds + delay_seconds),
                has_started=departure <= now_seconds,
                is_last=is_last,
                is_run_by_other_operator=pattern.is_joint
                and (index % 2 == 0) == (link.operator == "CTB"),
                terminus_stop_id=terminus_stop_id,
            )


def _compute_delay_seconds(link: StopLink, departure_seconds: int, offset_seconds: int) -> int:
    """A trip keeps its delay from one request to the next, so that countdowns move steadily."""
    if link.operator in ("MTR", "LRT"):
        return 0
    trip_key = f"{link.route_id} {departure_seconds % SECONDS_PER_DAY}"
    full_delay_seconds = zlib.crc32(trip_key.encode()) % MAX_DELAY_SECONDS
    return round(full_delay_seconds * min(offset_seconds / FULL_DELAY_AFTER_SECONDS, 1))
