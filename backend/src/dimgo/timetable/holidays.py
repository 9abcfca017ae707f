"""Reads the government's calendar of public holidays."""

from datetime import date
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field

from dimgo.sources.json_file import read_json_file


def _parse_start_date(value: object) -> date:
    if not (isinstance(value, list) and value):
        raise ValueError(f'expected ["YYYYMMDD", …], got {value!r}')
    return date.fromisoformat(str(value[0]))


class _Event(BaseModel):
    dtstart: Annotated[date, BeforeValidator(_parse_start_date)]


class _Calendar(BaseModel):
    vevent: list[_Event] = Field(min_length=1)


class _CalendarFile(BaseModel):
    vcalendar: list[_Calendar] = Field(min_length=1)


def read_holidays(path: Path) -> set[date]:
    calendars = read_json_file(path, _CalendarFile).vcalendar
    return {event.dtstart for calendar in calendars for event in calendar.vevent}
