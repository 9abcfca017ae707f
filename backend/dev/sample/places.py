"""The sample's places in Hong Kong: well-known ones, invented cafés, and branches of chains."""

import math
from collections.abc import Iterator
from dataclasses import dataclass

from dev.sample.files import read_csv_rows, read_toml
from dev.sample.transit import SampleStop
from dimgo.text import BilingualText

# About 45 m.
BRANCH_DISTANCE_DEGREES = 0.0004


@dataclass(frozen=True)
class SamplePlace:
    name_en: str
    name_zh: str
    # An OpenStreetMap tag, such as "amenity=cafe".
    tag: str
    lat: float
    lon: float
    # "<house number> <street in Chinese> <street in English>"
    address: str = ""
    opening_hours: str = ""
    website: str = ""
    # Names from pictures.py, separated by spaces.
    pictures: str = ""


@dataclass(frozen=True)
class Chain:
    name: BilingualText
    tag: str
    near: str
    opening_hours: str = ""


def read_sample_places() -> dict[int, SamplePlace]:
    """Return the places by OpenStreetMap node id: `places.csv` from 1, then the branches."""
    places = [*read_csv_rows("places.csv", SamplePlace), *_list_branches()]
    return dict(enumerate(places, start=1))


def make_wikidata_id(node_id: int) -> str:
    """Return an id beyond those in use. It ties a place to its photos."""
    return f"Q{9_000_000_000 + node_id}"


def _list_branches() -> Iterator[SamplePlace]:
    stops = {stop.key: stop for stop in read_csv_rows("stops.csv", SampleStop)}
    chains = read_toml("chains.toml", dict[str, list[Chain]])["chains"]
    for index, chain in enumerate(chains):
        # Each chain has its own bearing from the stop, so that no two branches coincide.
        bearing = math.tau * index / len(chains)
        for key in chain.near.split():
            yield SamplePlace(
                *chain.name,
                tag=chain.tag,
                lat=round(stops[key].lat + BRANCH_DISTANCE_DEGREES * math.cos(bearing), 5),
                lon=round(stops[key].lon + BRANCH_DISTANCE_DEGREES * math.sin(bearing), 5),
                opening_hours=chain.opening_hours,
            )
