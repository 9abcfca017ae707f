import json
from datetime import date

import pytest

from dimgo.sources.errors import SourceError
from dimgo.timetable.gtfs.calendar import read_exception_dates
from dimgo.timetable.holidays import read_holidays
from tests.timetable.gtfs_builder import write_gtfs


def write_calendar(directory, *days):
    events = [{"dtstart": [day, {"value": "DATE"}]} for day in days]
    path = directory / "holidays.json"
    path.write_text(json.dumps({"vcalendar": [{"vevent": events}]}), encoding="utf-8-sig")
    return path


def test_reads_the_dates_of_the_government_calendar(tmp_path):
    assert read_holidays(write_calendar(tmp_path, "20270208")) == {date(2027, 2, 8)}


@pytest.mark.parametrize("days", [[], ["8 February"]])
def test_fails_on_an_empty_or_malformed_calendar(tmp_path, days):
    with pytest.raises(SourceError, match=r"holidays\.json: at vcalendar\.0\.vevent"):
        read_holidays(write_calendar(tmp_path, *days))


def test_reads_the_holidays_that_the_gtfs_lists(tmp_path):
    files = write_gtfs(tmp_path, [], lambda t: t["calendar_dates"].append([287, "20261226", 2]))
    assert read_exception_dates(files.gtfs_en) == {date(2026, 12, 26)}
