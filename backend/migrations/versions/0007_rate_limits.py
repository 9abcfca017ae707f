"""Create the rate_limits tables."""

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    pass
