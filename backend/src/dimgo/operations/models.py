from datetime import datetime

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """The requests of one client to one scope within the current window."""

    __tablename__ = "rate_limit_counter"

    key_hash: bytes = Field(primary_key=True)
    request_count: int
    expires_at: datetime = Field(sa_type=DateTime(timezone=True), index=True)
