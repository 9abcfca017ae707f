"""Runs the importers in order, one import at a time."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum

from sqlalchemy import Engine
from sqlmodel import Session, func, select

from dimgo.config import Settings
from dimgo.db import migrate_database
from dimgo.directions.importer import import_streets
from dimgo.directions.models import HONG_KONG_REGION, StreetRegion
from dimgo.errors import CommandError
from dimgo.places.importer import import_places
from dimgo.progress import ProgressCallback, ignore_progress
from dimgo.sample_marker import SampleMarker, delete_sample
from dimgo.sources.downloads.catalogue import list_geography_downloads, list_timetable_downloads
from dimgo.sources.downloads.downloader import download_sources
from dimgo.sources.files import SourceFiles, locate_source_files
from dimgo.timetable.importer import TimetableImport, import_timetable
from dimgo.timetable.limits import NO_MINIMUM_COUNTS, ImportLimits

# Any number that no other user of the database takes as an advisory lock.
IMPORT_LOCK_KEY = int.from_bytes(b"dimgo")

DEFAULT_LIMITS = ImportLimits()


class ImportPart(StrEnum):
    GEOGRAPHY = "geography"
    TIMETABLE = "timetable"


class ImportStateError(CommandError):
    """The state of the database does not allow this import now."""


@dataclass
class ImportResult:
    """The fields of a part that was not imported are None."""

    place_count: int | None = None
    timetable: TimetableImport | None = None
    download_warnings: list[str] = field(default_factory=list)


def import_sample(engine: Engine, files: SourceFiles, name: str) -> None:
    """Import `files` into a migrated, empty database, as data that the next import deletes."""
    with hold_import_lock(engine), Session(engine) as session, session.begin():
        if has_imported_data(session):
            raise ImportStateError("a sample can be imported only into an empty database")
        _import_parts(session, files, NO_MINIMUM_COUNTS, set(ImportPart), ignore_progress)
        session.add(SampleMarker(name=name))


def has_imported_data(session: Session) -> bool:
    """Every first import includes streets."""
    return session.exec(select(StreetRegion.name)).first() is not None


def update_data(
    engine: Engine,
    settings: Settings,
    *,
    only: ImportPart | None = None,
    refresh: bool = False,
    limits: ImportLimits = DEFAULT_LIMITS,
    on_progress: ProgressCallback = ignore_progress,
) -> ImportResult:
    """Migrate, download the missing files of `DATA_DIR` (all with `refresh`), and import them."""
    parts = {only} if only else set(ImportPart)
    files = locate_source_files(settings.data_dir)
    downloads = []
    if ImportPart.TIMETABLE in parts:
        downloads += list_timetable_downloads(files, settings)
    if ImportPart.GEOGRAPHY in parts:
        downloads += list_geography_downloads(files, settings)
    with hold_import_lock(engine):
        migrate_database(engine)
        warnings = download_sources(downloads, settings, refresh=refresh, on_progress=on_progress)
        with Session(engine) as session, session.begin():
            result = _import_parts(session, files, limits, parts, on_progress)
    result.download_warnings = warnings
    return result


@contextmanager
def hold_import_lock(engine: Engine) -> Iterator[None]:
    """PostgreSQL releases the lock when the transaction ends, also if the process is killed."""
    with engine.begin() as connection:
        if not connection.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_KEY))):
            raise ImportStateError("another import is running on this database")
        yield


def _import_parts(
    session: Session,
    files: SourceFiles,
    limits: ImportLimits,
    parts: set[ImportPart],
    on_progress: ProgressCallback,
) -> ImportResult:
    """The parts share the transaction of `session`, so that a request sees all of them or none."""
    delete_sample(session)
    result = ImportResult()
    if ImportPart.GEOGRAPHY in parts:
        on_progress("Streets and places", 0, 2)
        import_streets(session, files.osm_extract)
        on_progress("Streets and places", 1, 2)
        result.place_count = import_places(session, files, limits.min_place_count)
        on_progress("Streets and places", 2, 2)
    if ImportPart.TIMETABLE in parts:
        _require_streets(session)
        result.timetable = import_timetable(session, files, limits, on_progress)
    return result


def _require_streets(session: Session) -> None:
    region = session.exec(select(StreetRegion.name).where(StreetRegion.name == HONG_KONG_REGION))
    if region.first() is None:
        raise ImportStateError("the timetable's transfers need the streets: import geography first")
