from datetime import UTC, datetime, timedelta
from email.utils import format_datetime

import httpx
import pytest

from dimgo.retry_after import read_retry_after_seconds


def read_delay(value):
    return read_retry_after_seconds(httpx.Response(429, headers={"Retry-After": value}))


def test_reads_a_number_of_seconds():
    assert read_delay("30") == 30


def test_reads_a_date():
    retry_at = datetime.now(UTC) + timedelta(hours=1)
    assert read_delay(format_datetime(retry_at, usegmt=True)) == pytest.approx(3600, abs=60)


@pytest.mark.parametrize("value", ["", "-5", "soon", "Wed, 21 Oct 2015 07:28:00 GMT"])
def test_ignores_an_invalid_or_past_value(value):
    assert read_delay(value) == 0
