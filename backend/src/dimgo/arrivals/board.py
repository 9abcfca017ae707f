"""Merges the readings of a stop's or a route's links into what riders see."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Departure, Notice, Reading, is_last_departure
from dimgo.arrivals.schemas import AlertKind, ArrivalPrediction, ServiceAlert

# A vehicle that has just left is reported, as "Departed". An older time comes from a stale feed.
MAX_TIME_SINCE_DEPARTURE = timedelta(seconds=90)


class Board(NamedTuple):
    predictions: list[ArrivalPrediction]
    alerts: list[ServiceAlert]


class LinkReading(NamedTuple):
    link: StopLink
    # None when the link's feed gave no reply.
    reading: Reading | None


def build_board(link_readings: Iterable[LinkReading]) -> Board:
    visits = defaultdict(list)
    for item in sorted(link_readings, key=lambda item: item.link.pattern_rank):
        link = item.link
        visits[link.route_id, link.direction, link.stop_id, link.seq].append(item)

    board = Board([], [])
    for visit in visits.values():
        predictions = _merge_departures(visit)
        board.predictions.extend(predictions)
        board.alerts.extend(_merge_notices(visit, has_predictions=bool(predictions)))
    return board


def _merge_departures(visit: Sequence[LinkReading]) -> list[ArrivalPrediction]:
    """A feed repeats one vehicle under every variant that calls at the stop; keep the first."""
    vehicles: dict[tuple[str, datetime], tuple[StopLink, Departure]] = {}
    for link, reading in visit:
        if reading is None:
            continue
        for departure in reading.departures:
            if reading.sent_at - departure.eta_at <= MAX_TIME_SINCE_DEPARTURE:
                vehicles.setdefault((link.operator, departure.eta_at), (link, departure))
    latest_eta_at = max((eta_at for _, eta_at in vehicles), default=None)
    return [
        _build_prediction(link, departure, is_latest=departure.eta_at == latest_eta_at)
        for link, departure in vehicles.values()
    ]


def _merge_notices(visit: Sequence[LinkReading], *, has_predictions: bool) -> list[ServiceAlert]:
    # Only each operator's first pattern counts, since a special departure's service ends early.
    main_readings: dict[str, LinkReading] = {}
    for item in visit:
        main_readings.setdefault(item.link.operator, item)
    # A joint route may still be run by the operator whose feed did not reply.
    may_run = has_predictions or any(reading is None for _, reading in main_readings.values())

    alerts = []
    for link, reading in main_readings.values():
        notice = reading.notice if reading else None
        if notice and (kind := _resolve_kind(notice.kind, may_run=may_run)):
            alerts.append(_build_alert(link, notice, kind))
    return alerts


def _resolve_kind(kind: AlertKind, *, may_run: bool) -> AlertKind | None:
    """An alert that hides the timetable applies only when no vehicle may come."""
    if may_run and kind in ("serviceEnded", "notRunningToday"):
        return None
    return "notice" if may_run and kind == "suspension" else kind


def _build_prediction(
    link: StopLink, departure: Departure, *, is_latest: bool
) -> ArrivalPrediction:
    destination_en, destination_zh = departure.destination or (
        link.destination_en,
        link.destination_zh,
    )
    # An operator marks the last vehicle of its own service, which another operator or variant
    # can follow.
    is_marked_last = is_last_departure(departure.remark)
    remark = None if is_marked_last and not is_latest else departure.remark
    remark_en, remark_zh = remark or (None, None)
    return ArrivalPrediction(
        route_id=link.route_id,
        stop_id=link.stop_id,
        direction=link.direction,
        seq=link.seq,
        eta_at=departure.eta_at,
        source="scheduled" if departure.is_scheduled else "realtime",
        fetched_at=departure.generated_at,
        destination_en=destination_en,
        destination_zh=destination_zh,
        platform=departure.platform,
        remark_en=remark_en,
        remark_zh=remark_zh,
        is_last_departure=is_marked_last and is_latest,
    )


def _build_alert(link: StopLink, notice: Notice, kind: AlertKind) -> ServiceAlert:
    return ServiceAlert(
        kind=kind,
        route_id=link.route_id,
        direction=link.direction,
        stop_id=link.stop_id,
        seq=link.seq,
        text_en=notice.text.en,
        text_zh=notice.text.zh,
        url=notice.url,
        fetched_at=notice.generated_at,
    )
