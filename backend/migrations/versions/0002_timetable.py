"""Create the timetable tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "published_feed",
        sa.Column("sha256", sa.String, primary_key=True),
        sa.Column("byte_size", sa.Integer, nullable=False),
        sa.Column("format_version", sa.Integer, nullable=False),
        sa.Column("feed_date", sa.Date, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("gzip_content", sa.LargeBinary, nullable=False),
    )
    op.create_table("published_stop", sa.Column("id", sa.String, primary_key=True))
    op.create_table(
        "published_route",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("route_id", sa.String, nullable=False),
    )
    op.create_table(
        "pole_code",
        sa.Column("kmb_stop_id", sa.String, primary_key=True),
        sa.Column("code", sa.String, nullable=False),
    )
