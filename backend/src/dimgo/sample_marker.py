"""Records that the database holds a sample data set, which the next import deletes entirely.

An ordinary import keeps reviews, place ids and pole codes. A sample's are invented, and its ids
can equal real ones.
"""

from sqlmodel import Field, Session, SQLModel, delete, select


class SampleMarker(SQLModel, table=True):
    """The table has one row while the database holds a sample, and otherwise none."""

    __tablename__ = "sample_marker"

    name: str = Field(primary_key=True)


def has_sample(session: Session) -> bool:
    return session.exec(select(SampleMarker)).first() is not None


def delete_sample(session: Session) -> None:
    """Empty every table if the database holds a sample. The caller commits."""
    if has_sample(session):
        for table in reversed(SQLModel.metadata.sorted_tables):
            session.exec(delete(table))
