"""How the timetable's stops are addressed in the operators' feeds."""

from sqlalchemy import ARRAY, Integer
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Column, Field, SQLModel


class StopLink(SQLModel, table=True):
    """One boarding stop of one pattern, in one operator's feed."""

    __tablename__ = "stop_link"

    pattern_id: str = Field(primary_key=True)
    pattern_seq: int = Field(primary_key=True)
    operator: str = Field(primary_key=True)
    # The pattern's position in its route, with the main patterns first.
    pattern_rank: int

    # The visit: what a prediction is reported for. A direction's patterns share their visits.
    route_id: str = Field(index=True)
    direction: int
    stop_id: str = Field(index=True)
    seq: int
    destination_en: str
    destination_zh: str

    # A route number, a minibus route id or an MTR line code.
    operator_route: str
    # KMB's service type or NLB's route id.
    operator_variant: str
    # Empty where the feed has no direction, or where either direction means this visit.
    operator_bound: str
    operator_stop_id: str
    operator_seq: int
    # The other positions at which the operator's list calls at the same stop in the same bound.
    other_operator_seqs: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    # Rail only: each later stop's English name, Chinese name and aliases, by operator stop id.
    onward_stops: dict[str, list[str]] = Field(sa_column=Column(JSONB, nullable=False))
