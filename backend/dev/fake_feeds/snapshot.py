"""What the fake feeds need of one import, held in memory."""

from collections import defaultdict
from collections.abc import Iterable
from typing import cast

from sqlalchemy import Engine
from sqlmodel import Session, select

from dev.fake_feeds.schedule import Schedule
from dimgo.arrivals.models import StopLink
from dimgo.timetable.models import PublishedFeed


class Snapshot:
    def __init__(self, feed: PublishedFeed, links: Iterable[StopLink]) -> None:
        self.sha256 = feed.sha256
        self.schedule = Schedule(feed.gzip_content)
        self._links_by_stop = defaultdict(list)
        self._links_by_route = defaultdict(list)
        for link in links:
            self._links_by_stop[link.operator, link.operator_stop_id].append(link)
            self._links_by_route[link.operator, link.operator_route].append(link)

    def find_links(self, operator: str, **columns: str) -> list[StopLink]:
        """`columns` are values of `StopLink`, among them `operator_stop_id` or `operator_route`."""
        if "operator_stop_id" in columns:
            links = self._links_by_stop[operator, columns["operator_stop_id"]]
        else:
            links = self._links_by_route[operator, columns["operator_route"]]
        return [
            link
            for link in links
            if all(getattr(link, name) == value for name, value in columns.items())
        ]


def select_feed_sha256(engine: Engine) -> str:
    with Session(engine) as session:
        return session.exec(select(PublishedFeed.sha256)).one()


def load_snapshot(engine: Engine) -> Snapshot:
    with Session(engine) as session:
        # Plain rows have the model's attributes, and load several times faster than its instances.
        links = cast(Iterable[StopLink], session.connection().execute(select(StopLink)))
        return Snapshot(session.exec(select(PublishedFeed)).one(), links)
