"""Loads the dev sample through the real importers."""

import random
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import Engine
from sqlmodel import Session

from dev.sample.gazetteers import write_gazetteers
from dev.sample.gtfs import write_gtfs
from dev.sample.operators import write_operator_lists
from dev.sample.osm import write_osm_extract
from dev.sample.places import read_sample_places
from dev.sample.rail import read_light_rail_stops, read_stations, write_rail_lists
from dev.sample.transit import list_served_stops, read_sample_patterns
from dimgo.importing import import_sample
from dimgo.places.reviews import save_review
from dimgo.places.schemas import ReviewInput
from dimgo.sources.files import SourceFiles, locate_source_files

SAMPLE_REVIEWS = [
    ReviewInput(rating=5, comment="Sample review: easy to find, and worth the trip."),
    ReviewInput(rating=4, comment="示範評論：鄰近車站，假日比較多人。"),
    ReviewInput(rating=3, comment="Sample review: crowded at lunchtime, so come early."),
    ReviewInput(rating=5, comment=None),
]


def load_sample(engine: Engine) -> None:
    """Import the sample into the empty database of `engine`, and review its pictured places."""
    with TemporaryDirectory() as directory:
        import_sample(engine, write_sample_files(Path(directory)), "dev")
    with Session(engine) as session:
        for node_id, place in read_sample_places().items():
            if place.pictures:
                _add_reviews(session, f"osm-n{node_id}")


def write_sample_files(data_directory: Path) -> SourceFiles:
    """Write the sample in the publishers' formats and the layout of `DATA_DIR`."""
    files = locate_source_files(data_directory)
    patterns, places = read_sample_patterns(), read_sample_places()
    positions = [(stop.lon, stop.lat) for stop in list_served_stops(patterns)]
    positions += [(stop.lon, stop.lat) for stop in read_stations() + read_light_rail_stops()]
    write_gtfs(files, patterns)
    write_operator_lists(files, patterns)
    write_rail_lists(files.mtr_directory)
    # XML under the name of the PBF file: GDAL identifies the format by its content.
    write_osm_extract(files.osm_extract, places, positions)
    write_gazetteers(files, places)
    return files


def _add_reviews(session: Session, place_id: str) -> None:
    review_count = random.Random(place_id).randint(1, len(SAMPLE_REVIEWS))
    for index, review in enumerate(SAMPLE_REVIEWS[:review_count]):
        save_review(session, place_id, f"sample-{index}", review)
