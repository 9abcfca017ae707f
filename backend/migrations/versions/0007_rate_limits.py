"""Create the rate limit counters."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    # An unlogged table keeps the hashes of client addresses out of the write-ahead log.
    op.create_table(
        "rate_limit_counter",
        sa.Column("key_hash", sa.LargeBinary, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        prefixes=["UNLOGGED"],
    )
