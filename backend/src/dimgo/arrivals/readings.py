"""What an adapter reads from its feed for one link, in terms that all operators share."""

import re
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime

from dimgo.arrivals.feed_client import FeedClient
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.schemas import AlertKind
from dimgo.text import BilingualText


@dataclass(frozen=True)
class Departure:
    eta_at: datetime
    generated_at: datetime
    is_scheduled: bool = False
    # None stands for the pattern's destination.
    destination: BilingualText | None = None
    platform: str | None = None
    remark: BilingualText | None = None


@dataclass(frozen=True)
class Notice:
    kind: AlertKind
    text: BilingualText
    generated_at: datetime
    url: str | None = None


@dataclass(frozen=True)
class Reading:
    sent_at: datetime
    departures: Sequence[Departure] = ()
    notice: Notice | None = None


# Raises `FeedUnavailableError` when the feed gives no usable reply.
Adapter = Callable[[FeedClient, StopLink], Awaitable[Reading]]

# Such as "KMB Cycle": the joint route's other operator runs this departure.
CYCLE_PATTERN = r"^\w+ Cycle$"

# The feeds explain a missing vehicle only in free text. The first matching rule decides, and None
# means that the text is about the feed itself, so the timetable still applies.
_NOTICE_RULES: list[tuple[str, AlertKind | None]] = [
    (CYCLE_PATTERN, None),
    (r"\bstorm signal|hurricane signal|typhoon(?! shelter)", "suspension"),
    (
        r"(\beta\b|arrival time|time of arrival).*(suspended|disabled|not available|unavailable)",
        None,
    ),
    (r"(final|last) (bus|departure|train|trip).*(departed|left)", "serviceEnded"),
    (r"only operates|operates only|no service (today|on)", "notRunningToday"),
    (r"suspend|suspension", "suspension"),
]


def classify_notice(
    text: BilingualText | None, generated_at: datetime, url: str | None = None
) -> Notice | None:
    """Return what `text` means for riders, or None when it says nothing about the service."""
    if text is None:
        return None
    for pattern, kind in _NOTICE_RULES:
        if re.search(pattern, text.en, re.IGNORECASE):
            return Notice(kind, text, generated_at, url) if kind else None
    return Notice("notice", text, generated_at, url)


def is_last_departure(remark: BilingualText | None) -> bool:
    pattern = r"\b(final|last) (bus|departure|train|trip)\b"
    return remark is not None and re.search(pattern, remark.en, re.IGNORECASE) is not None
