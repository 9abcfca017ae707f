"""Migrates the database at `DATABASE_URL`, and loads the dev sample if it has no timetable."""

from sqlalchemy import Engine
from sqlmodel import Session, select

from dev.sample.loading import load_sample
from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database
from dimgo.timetable.models import PublishedFeed


def prepare_database(engine: Engine) -> None:
    migrate_database(engine)
    with Session(engine) as session:
        has_timetable = session.exec(select(PublishedFeed.sha256)).first() is not None
    if not has_timetable:
        print("The database has no timetable. Loading the dev sample…")
        load_sample(engine)


if __name__ == "__main__":
    prepare_database(create_database_engine(str(Settings().database_url)))
