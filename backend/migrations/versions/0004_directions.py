"""Create the table of street graphs."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "street_region",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("revision", sa.Uuid, nullable=False),
        sa.Column("west", sa.Float, nullable=False),
        sa.Column("south", sa.Float, nullable=False),
        sa.Column("east", sa.Float, nullable=False),
        sa.Column("north", sa.Float, nullable=False),
        sa.Column("edges_npz", sa.LargeBinary, nullable=False),
        sa.Column("water_wkb", sa.LargeBinary, nullable=False),
        sa.Column("structures_wkb", sa.LargeBinary, nullable=False),
    )
