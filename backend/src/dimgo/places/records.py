"""What every source is converted to. A record with a category is also a place."""

from dataclasses import dataclass, field

from dimgo.geocoding.kinds import LocationKind
from dimgo.places.categories import PlaceCategory
from dimgo.text import BilingualText

NO_TEXT = BilingualText("", "")


@dataclass(slots=True)
class LocationRecord:
    """Missing text is an empty string, in either language."""

    # "<source>-<id in the source>". The first is the id of a place that is new to the database.
    source_ids: list[str]
    name: BilingualText
    lat: float
    lon: float
    kind: LocationKind
    # 1 to 99: how likely the location is meant among others of its name. See docs/places.md.
    prominence: int
    category: PlaceCategory | None = None
    # The radius of an area, by which another source's point for it may be off.
    extent_m: float = 0
    aliases: list[str] = field(default_factory=list)
    # Words that describe a place without naming it, such as its cuisine.
    descriptors: list[str] = field(default_factory=list)
    address: BilingualText = NO_TEXT
    website: str = ""
    phone: str = ""
    opening_hours: str = ""
    wikidata_id: str = ""
    # Wikimedia Commons file names.
    photo_files: list[str] = field(default_factory=list)
    chain_id: str = ""
    context: BilingualText = NO_TEXT
    # Enclosing areas that a query may name although `context` does not.
    context_aliases: list[str] = field(default_factory=list)
    country_code: str = ""
    time_zone: str = ""

    def list_names(self) -> list[str]:
        return [name for name in (*self.name, *self.aliases) if name]


def fill_missing_language(text: BilingualText) -> BilingualText:
    return BilingualText(text.en or text.zh, text.zh or text.en)
