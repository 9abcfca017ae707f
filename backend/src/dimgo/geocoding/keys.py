"""The keys by which a record is geocoded, and their weights."""

import re
from functools import lru_cache

from dimgo.geocoding.kinds import LocationKind
from dimgo.places.names import list_suffix_keys
from dimgo.places.records import LocationRecord
from dimgo.search_key import make_search_key

MAX_WEIGHT = 99
# Longer keys and queries are cut to this length.
MAX_KEY_LENGTH = 40
ALIAS_PENALTY = 4
INNER_WORD_PENALTY = 16
ADDRESS_WEIGHT = 30

# Endings that thousands of names share, and that identify none.
_GENERIC_ENDINGS = frozenset(
    map(
        make_search_key,
        ["road", "street", "path", "building", "house", "court", "mansion", "centre", "restaurant", "school", "kindergarten", "limited", "大廈", "餐廳", "中心", "幼稚園", "學校", "有限公司"],
    )
)
_STREET_ADDRESS_EN = re.compile(r"\b\d+[A-Z]? [A-Za-z' ]+? (Road|Street|Avenue|Lane)\b[^,]*")


def list_weighted_keys(record: LocationRecord) -> dict[str, int]:
    prominence = min(record.prominence, MAX_WEIGHT)
    weighted_keys: list[tuple[int, str]] = []
    for name in record.name:
        full_key, *inner_keys = list_suffix_keys(name) or [""]
        weighted_keys += [(prominence, full_key), (prominence, full_key.removeprefix("the"))]
        weighted_keys += [
            (prominence - INNER_WORD_PENALTY, key)
            for key in inner_keys
            if len(key) > 1 and key not in _GENERIC_ENDINGS
        ]
    weighted_keys += [(prominence - ALIAS_PENALTY, make_search_key(a)) for a in record.aliases]
    weighted_keys += [(ADDRESS_WEIGHT, key) for key in _list_address_keys(record)]
    # In ascending order, so that a key's highest weight remains.
    return {key[:MAX_KEY_LENGTH]: max(weight, 0) for weight, key in sorted(weighted_keys) if key}


def build_context_keys(record: LocationRecord) -> str:
    texts = [*record.context, *record.context_aliases]
    keys = [key for text in texts for key in _list_cached_suffix_keys(text)]
    return "".join(f" {key}" for key in dict.fromkeys(keys))


@lru_cache(maxsize=4096)
def _list_cached_suffix_keys(text: str) -> tuple[str, ...]:
    return tuple(key for part in re.split("[,，]", text) for key in list_suffix_keys(part))


def _list_address_keys(record: LocationRecord) -> list[str]:
    """`100 Nathan Road` finds the building there, not each of its tenants."""
    if record.kind in (LocationKind.RESTAURANT, LocationKind.SHOP):
        return []
    match = _STREET_ADDRESS_EN.search(record.address.en)
    addresses = [match[0] if match else "", record.address.zh if "號" in record.address.zh else ""]
    return [make_search_key(address) for address in addresses]
