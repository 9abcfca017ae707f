"""Writes the timetable's tables. The caller commits."""

import gzip
import hashlib
from collections.abc import Mapping, Sequence
from datetime import UTC, date, datetime

from sqlmodel import Session, SQLModel, delete, func, insert, select

from dimgo.timetable.feed.writer import FORMAT_VERSION
from dimgo.timetable.models import PoleCode, PublishedFeed, PublishedRoute, PublishedStop
from dimgo.timetable.network import Network


def count_published_routes(session: Session) -> int:
    return session.exec(select(func.count()).select_from(PublishedRoute)).one()


def update_pole_codes(session: Session, listed_codes: Mapping[str, str]) -> dict[str, str]:
    """Store `listed_codes` over those of earlier imports, and return all, by KMB stop id."""
    codes = dict(session.exec(select(PoleCode.kmb_stop_id, PoleCode.code)).all()) | {**listed_codes}
    rows = [{"kmb_stop_id": stop_id, "code": code} for stop_id, code in codes.items()]
    _replace_rows(session, PoleCode, rows)
    return codes


def publish_feed(
    session: Session, network: Network, content: bytes, feed_date: date
) -> PublishedFeed:
    route_rows = [
        {"id": source_id, "route_id": route.id}
        for route in network.routes
        for source_id in (route.id, *route.variant_ids)
    ]
    _replace_rows(session, PublishedRoute, route_rows)
    _replace_rows(session, PublishedStop, [{"id": stop_id} for stop_id in network.stops])
    feed = PublishedFeed(
        sha256=hashlib.sha256(content).hexdigest(),
        byte_size=len(content),
        format_version=FORMAT_VERSION,
        feed_date=feed_date,
        imported_at=datetime.now(UTC),
        gzip_content=gzip.compress(content, mtime=0),
    )
    _replace_rows(session, PublishedFeed, [feed.model_dump()])
    return feed


def _replace_rows(
    session: Session, model: type[SQLModel], rows: Sequence[Mapping[str, object]]
) -> None:
    # DELETE, unlike TRUNCATE, lets requests read the old rows until the commit.
    session.exec(delete(model))
    if rows:
        session.exec(insert(model), params=rows)
