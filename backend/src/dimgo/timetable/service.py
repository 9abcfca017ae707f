"""Reads the published feed."""

from sqlmodel import Session, select

from dimgo.timetable.models import PublishedFeed
from dimgo.timetable.schemas import TimetableVersion


def find_timetable_version(session: Session) -> TimetableVersion | None:
    """Return the description of the published feed, without reading its content."""
    columns = [getattr(PublishedFeed, name) for name in TimetableVersion.model_fields]
    row = session.exec(select(*columns)).first()
    return TimetableVersion.model_validate(row, from_attributes=True) if row else None


def find_published_feed(session: Session) -> PublishedFeed | None:
    return session.exec(select(PublishedFeed)).first()
