"""Writes the dev sample's feed for the app's tests: `python -m dev.write_sample_feed FILE`."""

import gzip
from pathlib import Path

import typer
from sqlmodel import Session, select

from dev.sample.loading import load_sample
from dev.temporary_database import create_temporary_database
from dimgo.db import create_database_engine
from dimgo.exit_messages import exit_on_command_error
from dimgo.timetable.models import PublishedFeed


@exit_on_command_error()
def write_sample_feed(output_file: Path) -> None:
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        load_sample(engine)
        with Session(engine) as session:
            gzip_content = session.exec(select(PublishedFeed.gzip_content)).one()
        engine.dispose()
    output_file.parent.mkdir(parents=True, exist_ok=True)
    output_file.write_bytes(gzip.decompress(gzip_content))


if __name__ == "__main__":
    typer.run(write_sample_feed)
