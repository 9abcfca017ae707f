"""Reads the days on which each service runs, and the date of the release."""

from datetime import date
from pathlib import Path
from zipfile import ZipFile

import polars as pl

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.errors import SourceError
from dimgo.sources.source_bytes import describe_source
from dimgo.timetable.network import HOLIDAY

_WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


def read_day_masks(path: Path) -> dict[int, int]:
    """Return the day mask of each service id.

    A service id is itself a bit mask, and only its HOLIDAY bit says what runs on a holiday that
    `calendar_dates.txt` does not list.
    """
    member = "calendar.txt"
    table = read_csv_table(path, dict.fromkeys(("service_id", *_WEEKDAYS), int), member=member)
    day_masks = {}
    for service_id, *weekday_flags in table.iter_rows():
        weekday_mask = sum(bool(flag) << bit for bit, flag in enumerate(weekday_flags))
        if service_id % HOLIDAY != weekday_mask:
            cause = f"service_id {service_id} must be a bit mask of its weekdays {weekday_flags}"
            raise SourceError(describe_source(path, member), cause)
        day_masks[service_id] = weekday_mask | (service_id & HOLIDAY)
    return day_masks


def read_exception_dates(path: Path) -> set[date]:
    """Return the dates of `calendar_dates.txt`, which lists public holidays only."""
    member = "calendar_dates.txt"
    texts = read_csv_table(path, {"date": str}, member=member)["date"].unique(maintain_order=True)
    dates = texts.str.replace_all("-", "").str.strptime(pl.Date, "%Y%m%d", strict=False)
    if dates.has_nulls():
        cause = f"date must be YYYYMMDD, got {texts.filter(dates.is_null())[0]!r}"
        raise SourceError(describe_source(path, member), cause)
    return set(dates)


def read_release_date(path: Path) -> date:
    """Return the date of the archive's newest member. The feed has no `feed_info.txt`."""
    with ZipFile(path) as archive:
        return max(date(*member.date_time[:3]) for member in archive.infolist())
