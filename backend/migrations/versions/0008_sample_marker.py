"""Create the marker of a database that holds a sample."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table("sample_marker", sa.Column("name", sa.String, primary_key=True))
