from datetime import UTC, datetime
from email.utils import parsedate_to_datetime

import httpx


def read_retry_after_seconds(response: httpx.Response) -> float:
    """Return the delay of `Retry-After`, which is seconds or a date, or 0 without a valid one."""
    value = response.headers.get("Retry-After", "")
    if value.isdecimal():
        return int(value)
    try:
        retry_at = parsedate_to_datetime(value).replace(tzinfo=UTC)
    except ValueError:
        return 0
    return max((retry_at - datetime.now(UTC)).total_seconds(), 0)
