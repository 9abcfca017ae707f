"""The first import of real data, into a database that holds the dev sample."""

import pytest
from sqlmodel import Session, func, select

from dev.prepare_database import prepare_database
from dev.sample.loading import load_sample, write_sample_files
from dev.temporary_database import create_temporary_database
from dimgo.db import create_database_engine
from dimgo.directions.importer import import_streets
from dimgo.places.models import PlaceRow, PlaceSource, ReviewRow, StreetPicture
from dimgo.sources.errors import SourceError
from dimgo.timetable.models import PoleCode
from dimgo.worker import is_import_due
from tests.sample_import import import_directory


def count_rows(engine, model, *conditions):
    with Session(engine) as session:
        return session.exec(select(func.count()).select_from(model).where(*conditions)).one()


@pytest.fixture(scope="module")
def replaced_engine(database_url, tmp_path_factory):
    """The new data has the sample's place ids, but no street picture and not its extra rows."""
    data_directory = tmp_path_factory.mktemp("data")
    write_sample_files(data_directory).street_pictures.unlink()
    with create_temporary_database() as url:
        engine = create_database_engine(url)
        load_sample(engine)
        with Session(engine) as session, session.begin():
            session.add(PoleCode(kmb_stop_id="SAMPLE", code="ZZ999"))
            session.add(PlaceSource(source_id="sample", place_id="osm-n1"))
        import_directory(engine, data_directory)
        yield engine
        engine.dispose()


@pytest.mark.parametrize(
    ("model", "conditions"),
    [
        (ReviewRow, []),
        (StreetPicture, []),
        (PoleCode, [PoleCode.code == "ZZ999"]),
        (PlaceSource, [PlaceSource.source_id == "sample"]),
    ],
)
def test_an_import_deletes_the_rows_of_the_sample(replaced_engine, model, conditions):
    assert count_rows(replaced_engine, model, *conditions) == 0


def test_no_import_is_due_after_the_sample_is_replaced(replaced_engine):
    assert not is_import_due(replaced_engine)


def test_an_import_is_due_while_the_sample_is_loaded(sample_engine):
    assert is_import_due(sample_engine)


def test_a_failed_timetable_keeps_the_whole_sample(sample_engine, tmp_path):
    review_count = count_rows(sample_engine, ReviewRow)
    files = write_sample_files(tmp_path)
    files.holidays.write_text("{")
    with pytest.raises(SourceError, match=r"holidays\.json"):
        import_directory(sample_engine, tmp_path)
    assert count_rows(sample_engine, ReviewRow) == review_count > 0


def test_the_sample_is_not_loaded_over_imported_geography(engine, tmp_path):
    with Session(engine) as session, session.begin():
        import_streets(session, write_sample_files(tmp_path).osm_extract)
    prepare_database(engine)
    assert count_rows(engine, PlaceRow) == 0
