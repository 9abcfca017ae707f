from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from dimgo.places.circle import CELL_SQL


class PlaceRow(SQLModel, table=True):
    __tablename__ = "place"
    __table_args__ = (
        # A count or a clustering reads only one of these two indexes, and not the table.
        Index("ix_place_position", text(CELL_SQL), "lat", "lon", postgresql_include=["id"]),
        Index(
            "ix_place_category", text(CELL_SQL), "category", "lat", "lon", postgresql_include=["id"]
        ),
        Index(
            "ix_place_search_text",
            text(CELL_SQL),
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    # PostgreSQL reads a row from the left, so the columns that a search filters on come first.
    lat: float
    lon: float
    category: str
    id: str = Field(primary_key=True)
    # Each key is preceded by a space. See `build_search_text`.
    search_text: str
    region: str = Field(index=True)
    name_en: str
    name_zh: str
    address_en: str | None
    address_zh: str | None
    website: str | None
    phone: str | None
    opening_hours: str | None
    time_zone: str | None
    # A list of `schemas.Photo`.
    photos: list[dict[str, Any]] = Field(sa_type=JSONB)


class PlaceSource(SQLModel, table=True):
    """The place that a source's record last belonged to. Imports never delete these rows."""

    __tablename__ = "place_source"

    source_id: str = Field(primary_key=True)
    place_id: str


class ReviewRow(SQLModel, table=True):
    __tablename__ = "review"
    __table_args__ = (UniqueConstraint("place_id", "installation_hash"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # No foreign key: a review outlives an import that lacks its place.
    place_id: str
    installation_hash: str
    rating: int
    comment: str | None
    is_hidden: bool = False
    updated_at: datetime = Field(sa_type=DateTime(timezone=True))


class ReviewReport(SQLModel, table=True):
    __tablename__ = "review_report"

    review_id: UUID = Field(primary_key=True, foreign_key="review.id", ondelete="CASCADE")
    installation_hash: str = Field(primary_key=True)
    reason: str
    reported_at: datetime = Field(sa_type=DateTime(timezone=True))


class StreetPicture(SQLModel, table=True):
    __tablename__ = "street_picture"
    __table_args__ = (
        Index("ix_street_picture_position", text("st_point(lon, lat)"), postgresql_using="gist"),
    )

    id: str = Field(primary_key=True)
    lat: float
    lon: float
    url: str
    is_panorama: bool
    # The compass bearing of the picture's centre, in degrees.
    azimuth: float | None
    credit: str | None
    captured_at: datetime | None = Field(sa_type=DateTime(timezone=True))
