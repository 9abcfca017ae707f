"""Migrates the database at `DATABASE_URL`, and loads the dev sample if it is empty."""

from sqlalchemy import Engine
from sqlmodel import Session

from dev.sample.loading import load_sample
from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database
from dimgo.exit_messages import exit_on_command_error
from dimgo.importing import has_imported_data
from dimgo.timetable.service import find_timetable_version


def prepare_database(engine: Engine) -> None:
    migrate_database(engine)
    with Session(engine) as session:
        is_empty = not has_imported_data(session)
        has_timetable = find_timetable_version(session) is not None
    if is_empty:
        print("The database is empty. Loading the dev sample…")
        load_sample(engine)
    elif not has_timetable:
        print("The database has places but no timetable. Run `npm run import:data`.")


if __name__ == "__main__":
    with exit_on_command_error():
        prepare_database(create_database_engine(Settings().database_url))
