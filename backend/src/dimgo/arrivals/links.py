"""Looks up the links of a stop or a route direction."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Engine
from sqlmodel import Session, select

from dimgo.arrivals.models import StopLink
from dimgo.timetable.models import PublishedRoute, PublishedStop


@dataclass(frozen=True)
class StopQuery:
    stop_id: str

    def __str__(self) -> str:
        return f"stopId {self.stop_id!r}"


@dataclass(frozen=True)
class RouteQuery:
    route_id: str
    direction: int

    def __str__(self) -> str:
        return f"routeId {self.route_id!r}"


BoardQuery = StopQuery | RouteQuery


def select_links(engine: Engine, query: BoardQuery) -> Sequence[StopLink] | None:
    """Return None when the timetable has no stop or route with the id of `query`."""
    with Session(engine) as session:
        if isinstance(query, StopQuery):
            if session.get(PublishedStop, query.stop_id) is None:
                return None
            statement = select(StopLink).where(StopLink.stop_id == query.stop_id)
        else:
            route = session.get(PublishedRoute, query.route_id)
            if route is None:
                return None
            statement = select(StopLink).where(
                StopLink.route_id == route.route_id, StopLink.direction == query.direction
            )
        return session.exec(statement).all()
