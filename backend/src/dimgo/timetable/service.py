"""Reads the published feed."""

from sqlmodel import Session, select

from dimgo.timetable.models import PublishedFeed
from dimgo.timetable.schemas import TimetableVersion


def find_timetable_version(session: Session) -> TimetableVersion | None:
    """Return the description of the published feed, without reading its content."""
    columns = [getattr(PublishedFeed, name) for name in TimetableVersion.model_fields]
    row = session.exec(select(*columns)).first()
    return TimetableVersion.model_validate(row, from_attributes=True) if row else None


class FeedCache:
    """Keeps the last feed that was read, so that a download need not query for its content."""

    def __init__(self) -> None:
        self._feed: PublishedFeed | None = None

    def find_feed(self, session: Session, sha256: str) -> PublishedFeed | None:
        """Return the feed with `sha256`, or a newer one if an import has just replaced it."""
        feed = self._feed
        if feed is None or feed.sha256 != sha256:
            row = find_published_feed(session)
            feed = self._feed = PublishedFeed.model_validate(row) if row else None
        return feed


def find_published_feed(session: Session) -> PublishedFeed | None:
    return session.exec(select(PublishedFeed)).first()
