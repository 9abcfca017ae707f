"""The tables that one timetable import replaces together."""

from datetime import date, datetime

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel


class PublishedFeed(SQLModel, table=True):
    """The feed that the API serves. The table has at most one row."""

    __tablename__ = "published_feed"

    # `sha256` and `byte_size` describe the uncompressed file.
    sha256: str = Field(primary_key=True)
    byte_size: int
    format_version: int
    feed_date: date
    imported_at: datetime = Field(sa_type=DateTime(timezone=True))
    gzip_content: bytes


class PublishedStop(SQLModel, table=True):
    __tablename__ = "published_stop"

    id: str = Field(primary_key=True)


class PublishedRoute(SQLModel, table=True):
    """One row for each route id and each variant id. `route_id` is the route it resolves to."""

    __tablename__ = "published_route"

    id: str = Field(primary_key=True)
    route_id: str


class PoleCode(SQLModel, table=True):
    """The last known pole code of a KMB stop. Rows outlive imports: KMB no longer lists codes."""

    __tablename__ = "pole_code"

    kmb_stop_id: str = Field(primary_key=True)
    code: str
