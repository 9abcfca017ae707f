"""The clock of the dev entry, which can be shifted to any moment."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime

from dimgo.time_zone import HONG_KONG_TIME

Clock = Callable[[], datetime]


def create_clock(start_at: datetime | None = None) -> Clock:
    """Return a running clock in Hong Kong time that reads `start_at` now, or else the true time."""
    shift = start_at - datetime.now(UTC) if start_at else timedelta()
    return lambda: (datetime.now(HONG_KONG_TIME) + shift).replace(microsecond=0)


def format_http_date(time: datetime) -> str:
    return format_datetime(time.astimezone(UTC), usegmt=True)
