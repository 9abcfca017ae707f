"""The keys by which a record is geocoded, and their weights."""

import re
from collections.abc import Iterator
from functools import lru_cache

from dimgo.geocoding.addresses import StreetAddress, list_street_addresses
from dimgo.geocoding.countries import COUNTRY_ALIASES
from dimgo.geocoding.kinds import OUTLET_KINDS, LocationKind
from dimgo.places.records import LocationRecord
from dimgo.places.tokens import list_suffix_keys, split_tokens
from dimgo.search_key import make_search_key

MAX_WEIGHT = 99
# Longer keys and queries are cut to this length.
MAX_KEY_LENGTH = 40
SHORT_FORM_PENALTY = 2
ALIAS_PENALTY = 4
INNER_WORD_PENALTY = 16
# A city's other Latin names include nicknames and other languages' spellings.
CITY_ALIAS_PENALTY = 18
ABBREVIATION_PENALTY = 12
MIN_ABBREVIATED_PROMINENCE = 60
MIN_INITIAL_COUNT = 3
# An address weighs this plus a fifth of the prominence, so that a mall precedes its cinema.
MIN_ADDRESS_WEIGHT = 20

_ABBREVIATED_KINDS = (
    LocationKind.AIRPORT,
    LocationKind.HOSPITAL,
    LocationKind.UNIVERSITY,
    LocationKind.VENUE,
)
_MINOR_WORDS = ("the", "of", "and", "for")
_CHINESE_UNIVERSITY_KEY = re.compile("(.).+大学")
# Endings that thousands of names share, and that identify none.
_GENERIC_ENDING = re.compile(
    r".|road|street|path|building|house|court|mansion|centre|restaurant|school|kindergarten|"
    "limited|大厦|餐厅|中心|幼稚园|学校|有限公司"
)
_INNER_PARENTHESIS = re.compile("[(（][^()（）]*[)）](?=.)")
_TERRITORY_AFFIX = re.compile("^(hongkong|香港)|hongkong$")


def list_weighted_keys(record: LocationRecord) -> dict[str, int]:
    prominence = min(record.prominence, MAX_WEIGHT)
    weighted_keys = [(prominence - penalty, key) for penalty, key in _list_penalised_keys(record)]
    # `100 Nathan Road` finds the building there, not each of its shops.
    if record.kind not in OUTLET_KINDS:
        weighted_keys += [
            (MIN_ADDRESS_WEIGHT + prominence // 5, make_search_key(address.text))
            for address in _list_addresses(record)
        ]
    # In ascending order, so that a key's highest weight remains.
    return {key[:MAX_KEY_LENGTH]: max(weight, 0) for weight, key in sorted(weighted_keys) if key}


def build_context_keys(record: LocationRecord) -> str:
    """Return the keys that may accompany part of the name: area, street, kind and other words."""
    texts = [*record.context, *record.context_aliases, record.kind]
    texts += COUNTRY_ALIASES.get(record.country_code, [])
    texts += [address.street for address in _list_addresses(record)]
    keys = [key for text in texts for key in _list_context_keys(text)]
    if record.kind is not LocationKind.CITY:
        keys += [key[:MAX_KEY_LENGTH] for name in record.name for key in list_suffix_keys(name)]
    return "".join(f" {key}" for key in dict.fromkeys(keys))


def _list_penalised_keys(record: LocationRecord) -> Iterator[tuple[int, str]]:
    for name in filter(None, record.name):
        yield from _list_name_keys(name, 0)
    if record.kind is LocationKind.HOTEL and record.name.en and "Hotel" not in record.name.en:
        yield SHORT_FORM_PENALTY, f"{_make_short_key(record.name.en)}hotel"
    if record.kind in _ABBREVIATED_KINDS and record.prominence >= MIN_ABBREVIATED_PROMINENCE:
        yield from _list_abbreviation_keys(record)
    # Without the minimum, small towns abroad would outrank Hong Kong's own `St. Paul's`.
    if record.name.en.startswith("Saint ") and record.prominence >= MIN_ABBREVIATED_PROMINENCE:
        yield SHORT_FORM_PENALTY, make_search_key(record.name.en.replace("Saint", "St", 1))
    for alias in set(record.aliases).difference(record.name):
        if record.kind is not LocationKind.CITY:
            yield from _list_name_keys(alias, ALIAS_PENALTY)
        else:
            key = make_search_key(alias)
            yield CITY_ALIAS_PENALTY if key.isascii() else ALIAS_PENALTY, key


def _list_name_keys(name: str, penalty: int) -> Iterator[tuple[int, str]]:
    full_key, *inner_keys = list_suffix_keys(name) or [""]
    yield penalty, full_key
    if len(short_key := _make_short_key(name)) > 1:
        yield penalty + SHORT_FORM_PENALTY, short_key
    for key in inner_keys:
        if not _GENERIC_ENDING.fullmatch(key):
            yield penalty + INNER_WORD_PENALTY, key


def _make_short_key(name: str) -> str:
    """Drop what people omit from `The Peninsula Hong Kong`, `香港迪士尼樂園` and `華富(一)邨`."""
    short_name = _INNER_PARENTHESIS.sub("", name.lower().removeprefix("the "))
    return _TERRITORY_AFFIX.sub("", make_search_key(short_name))


def _list_abbreviation_keys(record: LocationRecord) -> Iterator[tuple[int, str]]:
    """The Chinese University of Hong Kong, 香港中文大學, is `CUHK` and `中大`."""
    words = [word for word in split_tokens(record.name.en) if word not in _MINOR_WORDS]
    if len(words) >= MIN_INITIAL_COUNT:
        initials = "".join(word[0] for word in words)
        # Two names can have the same initials. An alias such as `CU` shows whose are in use.
        extends_alias = any(initials.startswith(alias.lower()) for alias in record.aliases)
        yield ALIAS_PENALTY if extends_alias else ABBREVIATION_PENALTY, initials
    chinese_key = make_search_key(record.name.zh).removeprefix("香港")
    if match := _CHINESE_UNIVERSITY_KEY.fullmatch(chinese_key):
        yield ABBREVIATION_PENALTY, f"{match[1]}大"


@lru_cache(maxsize=4096)
def _list_context_keys(text: str) -> tuple[str, ...]:
    return tuple(key for part in re.split("[,，]", text) for key in list_suffix_keys(part))


def _list_addresses(record: LocationRecord) -> list[StreetAddress]:
    return [address for text in record.address for address in list_street_addresses(text)]
