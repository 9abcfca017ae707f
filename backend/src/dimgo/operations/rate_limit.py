"""A fixed-window rate limit per client address. PostgreSQL counts, so replicas share the limit."""

import hashlib
import ipaddress
import math
from dataclasses import dataclass
from datetime import timedelta

from fastapi import HTTPException, Request
from sqlalchemy import Connection, Engine, case, delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from dimgo.db import SessionDependency
from dimgo.operations.models import RateLimitCounter

# One subscriber controls a whole IPv6 network of this size.
IPV6_CLIENT_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    """A dependency that allows `max_request_count` requests per client, `scope` and `window`."""

    scope: str
    max_request_count: int
    window: timedelta

    def __call__(self, request: Request, session: SessionDependency) -> None:
        client = identify_client(request.client.host if request.client else "")
        key_hash = hashlib.sha256(f"{self.scope} {client}".encode()).digest()
        request_count, remaining = count_request(session.connection(), key_hash, self.window)
        session.commit()
        if request_count > self.max_request_count:
            retry_seconds = math.ceil(remaining.total_seconds())
            raise HTTPException(
                429,
                f"more than {self.max_request_count} requests; retry in {retry_seconds} seconds",
                headers={"Retry-After": str(retry_seconds)},
            )


def identify_client(host: str) -> str:
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def count_request(
    connection: Connection, key_hash: bytes, window: timedelta
) -> tuple[int, timedelta]:
    """Return the request count of the key's window, this request included, and its time left."""
    request_count, expires_at = (
        col(RateLimitCounter.request_count),
        col(RateLimitCounter.expires_at),
    )
    is_expired = expires_at <= func.now()
    new_expiry = func.now() + window
    row = connection.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, request_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "request_count": case((is_expired, 1), else_=request_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=expires_at),
            },
        )
        .returning(request_count, expires_at - func.now())
    ).one()
    return row[0], row[1]


def delete_expired_counters(engine: Engine) -> None:
    is_expired = col(RateLimitCounter.expires_at) <= func.now()
    with engine.begin() as connection:
        connection.execute(delete(RateLimitCounter).where(is_expired))
