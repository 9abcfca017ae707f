"""Create the places tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_place_tables()
    create_review_tables()
    create_street_picture_table()


def create_place_tables() -> None:
    # These let one index combine a position with a category, or with trigrams.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "place",
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lon", sa.Float, nullable=False),
        sa.Column("category", sa.String, nullable=False),
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("search_text", sa.String, nullable=False),
        sa.Column("region", sa.String, nullable=False, index=True),
        sa.Column("name_en", sa.String, nullable=False),
        sa.Column("name_zh", sa.String, nullable=False),
        sa.Column("address_en", sa.String),
        sa.Column("address_zh", sa.String),
        sa.Column("website", sa.String),
        sa.Column("phone", sa.String),
        sa.Column("opening_hours", sa.String),
        sa.Column("time_zone", sa.String),
        sa.Column("photos", JSONB, nullable=False),
    )
    op.execute("CREATE INDEX ix_place_position ON place USING gist (st_point(lon, lat))")
    op.execute("CREATE INDEX ix_place_category ON place USING gist (category, st_point(lon, lat))")
    op.execute(
        "CREATE INDEX ix_place_search_text ON place"
        " USING gin ((floor(lat) * 360 + floor(lon)), search_text gin_trgm_ops)"
    )
    op.create_table(
        "place_source",
        sa.Column("source_id", sa.String, primary_key=True),
        sa.Column("place_id", sa.String, nullable=False),
    )


def create_review_tables() -> None:
    op.create_table(
        "review",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("place_id", sa.String, nullable=False),
        sa.Column("installation_hash", sa.String, nullable=False),
        sa.Column("rating", sa.Integer, nullable=False),
        sa.Column("comment", sa.String),
        sa.Column("is_hidden", sa.Boolean, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("place_id", "installation_hash"),
    )
    op.create_table(
        "review_report",
        sa.Column(
            "review_id", sa.Uuid, sa.ForeignKey("review.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("installation_hash", sa.String, primary_key=True),
        sa.Column("reason", sa.String, nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
    )


def create_street_picture_table() -> None:
    op.create_table(
        "street_picture",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lon", sa.Float, nullable=False),
        sa.Column("url", sa.String, nullable=False),
        sa.Column("is_panorama", sa.Boolean, nullable=False),
        sa.Column("azimuth", sa.Float),
        sa.Column("credit", sa.String),
        sa.Column("captured_at", sa.DateTime(timezone=True)),
    )
    op.execute(
        "CREATE INDEX ix_street_picture_position ON street_picture USING gist (st_point(lon, lat))"
    )
