"""The commands that add a region and moderate comments."""

import re
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from sqlmodel import Session

from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database, open_migrated_database
from dimgo.directions.importer import import_streets
from dimgo.directions.models import HONG_KONG_REGION
from dimgo.importing import hold_import_lock
from dimgo.places.importer import WORLD_REGION, import_region_places
from dimgo.places.moderation import list_reported_reviews, set_comment_hidden
from dimgo.sources.files import locate_source_files

RESERVED_REGIONS = (HONG_KONG_REGION, WORLD_REGION)

commands = typer.Typer()


@commands.command("import-region")
def import_region(
    name: Annotated[
        str, typer.Argument(help="Such as macau. An earlier import of it is replaced.")
    ],
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help=".osm.pbf or .osm")],
) -> None:
    """Add the places, names and streets of an OpenStreetMap extract."""
    if name in RESERVED_REGIONS or not re.fullmatch(r"[a-z0-9-]{1,40}", name):
        raise typer.BadParameter(
            f"name must be lower-case letters, digits and hyphens, and none of {RESERVED_REGIONS}, "
            f"got {name!r}"
        )
    settings = Settings()
    engine = create_database_engine(settings.database_url)
    with hold_import_lock(engine), Session(engine) as session, session.begin():
        migrate_database(engine)
        import_streets(session, file, name)
        files = locate_source_files(settings.data_dir)
        place_count = import_region_places(session, files, name, file)
    typer.echo(f"Imported {place_count:,} places as {name}.")


@commands.command("list-reports")
def list_reports() -> None:
    """List the visible comments that riders have reported, the most reported first."""
    with Session(open_migrated_database(Settings())) as session:
        reviews = list_reported_reviews(session)
    for review in reviews:
        # repr() keeps a comment's control characters away from the terminal.
        typer.echo(
            f"{review.review_id}  reports: {review.report_count} ({review.reasons})  "
            f"{review.place_name!r}\n  {review.comment!r}"
        )
    if not reviews:
        typer.echo("No reported comments.")


@commands.command("hide-comment")
def hide_comment(review_id: UUID) -> None:
    """Hide a review's comment from other riders. Its stars still count."""
    _update_comment(review_id, is_hidden=True)
    typer.echo(f"Hid the comment of review {review_id}.")


@commands.command("show-comment")
def show_comment(review_id: UUID) -> None:
    """Make a review's comment visible, and dismiss its reports."""
    _update_comment(review_id, is_hidden=False)
    typer.echo(f"The comment of review {review_id} is visible.")


def _update_comment(review_id: UUID, *, is_hidden: bool) -> None:
    with Session(open_migrated_database(Settings())) as session:
        if not set_comment_hidden(session, review_id, is_hidden=is_hidden):
            raise typer.BadParameter(f"no review has id {review_id}")
