"""Vehicles that run the published timetable, each a little early or late."""

import random
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from dev.fake_feeds.schedule import Schedule, ScheduledPattern
from dimgo.arrivals.models import StopLink

HORIZON = timedelta(hours=1)
# A departure that no other follows for this long is the last of its day.
SERVICE_GAP = timedelta(hours=3)
FULL_DELAY_AFTER = timedelta(minutes=10)
DELAY_RANGE_SECONDS = (-20, 150)
MAX_VEHICLE_COUNT = 4


class Vehicle(NamedTuple):
    eta_at: datetime
    has_started: bool
    is_last: bool
    # The two operators of a joint route take turns.
    is_partner_turn: bool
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
    upcoming = [vehicle for vehicle in vehicles if now <= vehicle.eta_at <= now + HORIZON]
    has_service_ended = any(vehicle.is_last and vehicle.eta_at < now for vehicle in vehicles)
    return Forecast(link, upcoming[:MAX_VEHICLE_COUNT], has_service_ended, is_disrupted)


def _simulate_pattern(
    schedule: Schedule, pattern: ScheduledPattern, link: StopLink, now: datetime
) -> list[Vehicle]:
    """Return the vehicles that pass the link's stop within `SERVICE_GAP` before or after `now`."""
    offset = schedule.get_offset(pattern, link.pattern_seq)
    terminus_stop_id = schedule.get_stop_ids(pattern)[-1]
    departures = [*schedule.list_departures(pattern, now.date()), now + timedelta(days=3)]
    return [
        Vehicle(
            eta_at=departure + offset + _draw_delay(link, departure, offset),
            has_started=departure <= now,
            is_last=pattern.is_main and next_departure - departure > SERVICE_GAP,
            is_partner_turn=pattern.is_joint and (index % 2 == 0) == (link.operator == "CTB"),
            terminus_stop_id=terminus_stop_id,
        )
        for index, (departure, next_departure) in enumerate(pairwise(departures))
        if -SERVICE_GAP < departure + offset - now <= HORIZON
    ]


def _draw_delay(link: StopLink, departure: datetime, offset: timedelta) -> timedelta:
    """A trip keeps its delay from one request to the next, so that countdowns move steadily."""
    if link.operator in ("MTR", "LRT"):
        return timedelta()
    seconds = random.Random(f"{link.route_id} {departure}").uniform(*DELAY_RANGE_SECONDS)
    return timedelta(seconds=round(seconds * min(offset / FULL_DELAY_AFTER, 1)))
