from uuid import uuid4

import pytest
from sqlmodel import text
from typer.testing import CliRunner

from dimgo.cli import cli
from dimgo.db import open_migrated_database

DATABASE_COMMANDS = [
    ["serve"],
    ["migrate"],
    ["import-data"],
    ["import-region", "macau", __file__],
    ["export-feed", "feed.sqlite"],
    ["list-reports"],
    ["hide-comment", str(uuid4())],
]


def read_error(arguments, **environment):
    result = CliRunner().invoke(cli, arguments, env=environment, catch_exceptions=False)
    assert result.exit_code == 1
    return result.stderr


@pytest.fixture
def set_revision(engine):
    def update_revision(revision):
        with engine.begin() as connection:
            connection.execute(text("UPDATE alembic_version SET version_num = :r"), {"r": revision})

    with engine.connect() as connection:
        head_revision = connection.scalar(text("SELECT version_num FROM alembic_version"))
    yield update_revision
    update_revision(head_revision)


@pytest.mark.parametrize("arguments", DATABASE_COMMANDS)
def test_says_that_the_database_url_is_missing(arguments):
    assert "DATABASE_URL is not set" in read_error(arguments, DATABASE_URL=None)


@pytest.mark.parametrize("arguments", DATABASE_COMMANDS)
def test_says_that_postgresql_is_down(arguments, tmp_path):
    message = read_error(arguments, DATABASE_URL=f"postgresql:///dimgo?host={tmp_path}")
    assert "PostgreSQL is not available at DATABASE_URL" in message


def test_names_an_invalid_setting_without_its_value():
    message = read_error(["migrate"], DATABASE_URL="mysql://dimgo:secret@db/dimgo")
    assert "DATABASE_URL is invalid" in message
    assert "secret" not in message


def test_does_not_serve_before_a_pending_migration(database_url, set_revision):
    set_revision("0001")
    assert "Run `npm run dimgo -- migrate`" in read_error(["serve"], DATABASE_URL=database_url)


def test_accepts_the_schema_of_a_later_release(settings, set_revision):
    set_revision("9999")
    engine = open_migrated_database(settings)
    with engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM place")) == 0
    engine.dispose()
