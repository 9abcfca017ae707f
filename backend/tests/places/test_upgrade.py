"""A database that release 1.0.0 has filled, at revision 0008, is upgraded without an import."""

import pytest
from alembic import command
from alembic.config import Config
from sqlmodel import SQLModel

from dev.temporary_database import create_temporary_database
from dimgo.db import ALEMBIC_CONFIG_PATH, create_database_engine, migrate_database

INSTALLATION = {"X-Installation-Key": "author-0123456789abcdef"}


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        engine = create_database_engine(url)
        with engine.begin() as connection:
            connection.exec_driver_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
            command.upgrade(
                Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "0008"
            )
        engine.dispose()
        yield url


@pytest.fixture(autouse=True)
def fill_database(sources, client):
    place_id = sources.add_cafe("Harbour Beans")
    sources.run_import()
    review = client.put(
        f"/places/{place_id}/review", json={"rating": 4, "comment": "Quiet"}, headers=INSTALLATION
    ).json()
    client.post(f"/reviews/{review['id']}/reports", headers=INSTALLATION).raise_for_status()


def read_all_rows(engine):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for table in SQLModel.metadata.sorted_tables
        }


def test_the_upgrade_keeps_every_row(engine):
    expected_rows = read_all_rows(engine)
    migrate_database(engine)
    assert read_all_rows(engine) == expected_rows


def test_a_search_finds_the_reviewed_place_after_the_upgrade(engine, search):
    migrate_database(engine)
    [place] = search(category="cafe")["places"]
    assert (place["name"], place["rating"], place["tips"]) == ("Harbour Beans", 4, ["Quiet"])


def test_a_misspelling_is_geocoded_after_the_upgrade(engine, client):
    migrate_database(engine)
    [result] = client.get("/geocode", params={"q": "harbuor beans"}).json()
    assert result["nameEn"] == "Harbour Beans"
