"""The commands that import data and export the feed."""

import gzip
import shutil
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress, TaskID, TimeElapsedColumn
from sqlmodel import Session

from dimgo.config import Settings
from dimgo.db import create_database_engine, open_migrated_database
from dimgo.errors import CommandError
from dimgo.importing import ImportPart, ImportResult, update_data
from dimgo.sources.files import locate_source_files
from dimgo.timetable.importer import TimetableImport
from dimgo.timetable.service import find_published_feed

APP_DIRECTORY = Path(__file__).parents[3] / "mobile"
MAP_ASSET_PATH = APP_DIRECTORY / "assets" / "map" / "hong-kong.pmtiles"
EXAMPLE_ROW_COUNT = 5

commands = typer.Typer()


@commands.command("import-data")
def import_data(
    only: Annotated[ImportPart | None, typer.Option(help="Import this part alone.")] = None,
    refresh: Annotated[bool, typer.Option(help="Download the existing files again.")] = False,
) -> None:
    """Download the missing open-data files into DATA_DIR, and import them."""
    settings = Settings()
    result = _update_with_progress_bars(settings, only, refresh)
    for warning in result.download_warnings:
        typer.echo(f"Warning: {warning}", err=True)
    if result.place_count is not None:
        typer.echo(f"Imported {result.place_count:,} places.")
        _install_map_archive(locate_source_files(settings.data_dir).map_archive)
    if result.timetable:
        _print_timetable_summary(result.timetable)


@commands.command("export-feed")
def export_feed(file: Path) -> None:
    """Write the published feed to FILE, as the SQLite file that a phone opens."""
    with Session(open_migrated_database(Settings())) as session:
        feed = find_published_feed(session)
    if feed is None:
        raise CommandError("no timetable has been imported. Run `npm run import:data`.")
    file.parent.mkdir(parents=True, exist_ok=True)
    file.write_bytes(gzip.decompress(feed.gzip_content))


def _update_with_progress_bars(
    settings: Settings, only: ImportPart | None, refresh: bool
) -> ImportResult:
    engine = create_database_engine(settings.database_url)
    columns = (*Progress.get_default_columns()[:-1], TimeElapsedColumn())
    task_ids: dict[str, TaskID] = {}
    with Progress(*columns, console=Console(stderr=True)) as progress:

        def show_progress(task_name: str, completed: int, total: int | None) -> None:
            if task_name not in task_ids:
                task_ids[task_name] = progress.add_task(task_name)
            progress.update(task_ids[task_name], completed=completed, total=total)

        return update_data(engine, settings, only=only, refresh=refresh, on_progress=show_progress)


def _install_map_archive(archive_path: Path) -> None:
    """Copy the archive into the app, where the checkout has both."""
    if archive_path.exists() and APP_DIRECTORY.is_dir():
        MAP_ASSET_PATH.parent.mkdir(parents=True, exist_ok=True)
        partial_path = MAP_ASSET_PATH.with_suffix(".partial.pmtiles")
        shutil.copyfile(archive_path, partial_path).replace(MAP_ASSET_PATH)
        typer.echo(f"Installed the map archive as {MAP_ASSET_PATH}.")


def _print_timetable_summary(timetable: TimetableImport) -> None:
    feed, report = timetable.feed, timetable.report
    typer.echo(
        f"Published the timetable of {feed.feed_date}: {timetable.route_count:,} routes, "
        f"{timetable.stop_count:,} stops, {len(feed.gzip_content):,} bytes compressed."
    )
    shares = (f"{operator} {share:.1%}" for operator, share in timetable.match_shares.items())
    typer.echo(f"Stops matched to an arrival feed: {', '.join(shares)}.")
    typer.echo(f"Rejected rows: {report.count_rejected_rows()}.")
    for (action, source, reason), row_ids in sorted(report.row_ids.items()):
        examples = ", ".join(row_ids[:EXAMPLE_ROW_COUNT])
        typer.echo(f"  {source}: {len(row_ids)} {action}: {reason} ({examples})")
