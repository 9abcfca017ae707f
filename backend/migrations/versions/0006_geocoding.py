"""Create the geocoding tables."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "geocode_entry",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("region", sa.String, nullable=False, index=True),
        sa.Column("kind", sa.String, nullable=False),
        sa.Column("prominence", sa.Integer, nullable=False),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lon", sa.Float, nullable=False),
        sa.Column("name_en", sa.String, nullable=False),
        sa.Column("name_zh", sa.String, nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.String), nullable=False),
        sa.Column("context_en", sa.String),
        sa.Column("context_zh", sa.String),
        sa.Column("context_keys", sa.String, nullable=False),
        sa.Column("country_code", sa.String),
        sa.Column("place_id", sa.String),
    )
    op.execute(
        "CREATE INDEX ix_geocode_entry_name_en ON geocode_entry USING gin (name_en gin_trgm_ops)"
        " WHERE prominence >= 45"
    )
    op.execute(
        "CREATE INDEX ix_geocode_entry_place_id ON geocode_entry (place_id)"
        " WHERE place_id IS NOT NULL"
    )
    op.create_table(
        "geocode_key",
        sa.Column("weight", sa.SmallInteger, primary_key=True),
        sa.Column("key", sa.String(collation="C"), primary_key=True),
        sa.Column("entry_id", sa.Integer, primary_key=True),
    )
