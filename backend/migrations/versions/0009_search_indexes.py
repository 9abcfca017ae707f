"""Index the places by B-trees, and the geocoding keys by their text alone."""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.execute(
        "CREATE INDEX ix_geocode_key_key ON geocode_key (key, weight DESC) INCLUDE (entry_id)"
    )
    op.drop_index("ix_place_position")
    op.drop_index("ix_place_category")
    op.execute(
        "CREATE INDEX ix_place_position ON place"
        " ((floor(lat) * 360 + floor(lon)), lat, lon) INCLUDE (id)"
    )
    op.execute(
        "CREATE INDEX ix_place_category ON place"
        " ((floor(lat) * 360 + floor(lon)), category, lat, lon) INCLUDE (id)"
    )
    # The planner has no statistics on a new index's expression until then.
    op.execute("ANALYZE place")
