"""Create the arrivals tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "stop_link",
        sa.Column("pattern_id", sa.String, primary_key=True),
        sa.Column("pattern_seq", sa.Integer, primary_key=True),
        sa.Column("operator", sa.String, primary_key=True),
        sa.Column("pattern_rank", sa.Integer, nullable=False),
        sa.Column("route_id", sa.String, nullable=False, index=True),
        sa.Column("direction", sa.Integer, nullable=False),
        sa.Column("stop_id", sa.String, nullable=False, index=True),
        sa.Column("seq", sa.Integer, nullable=False),
        sa.Column("destination_en", sa.String, nullable=False),
        sa.Column("destination_zh", sa.String, nullable=False),
        sa.Column("operator_route", sa.String, nullable=False),
        sa.Column("operator_variant", sa.String, nullable=False),
        sa.Column("operator_bound", sa.String, nullable=False),
        sa.Column("operator_stop_id", sa.String, nullable=False),
        sa.Column("operator_seq", sa.Integer, nullable=False),
        sa.Column("other_operator_seqs", sa.ARRAY(sa.Integer), nullable=False),
        sa.Column("onward_stops", JSONB, nullable=False),
    )
