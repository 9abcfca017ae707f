"""The text that keyword search matches, and the patterns that match it."""

import re

from dimgo.geocoding.kinds import OUTLET_KINDS
from dimgo.places.chains import find_chain
from dimgo.places.records import LocationRecord
from dimgo.places.synonym_table import SPECIALITY_SYNONYMS, TYPE_SYNONYMS, WHOLE_WORD_SYNONYMS
from dimgo.places.tokens import list_suffix_keys
from dimgo.search_key import make_search_key

MAX_KEYWORD_WORD_COUNT = 6

_SYNONYMS_BY_KEY = {
    make_search_key(term): words.split()
    for term, words in (TYPE_SYNONYMS | SPECIALITY_SYNONYMS).items()
}
_SPECIALITIES_BY_CHINESE_KEY = {
    make_search_key(word): term
    for term, words in SPECIALITY_SYNONYMS.items()
    for word in words.split()
    if not word.isascii()
}


def build_search_text(record: LocationRecord) -> str:
    """Return every suffix key, each after a space: `% park%` matches Ocean Park but not Spark."""
    terms = [record.category or "", *record.descriptors, *_infer_specialities(record)]
    synonyms = [word for term in terms for word in _SYNONYMS_BY_KEY.get(make_search_key(term), [])]
    # The singular is a prefix of the plural, so both match.
    plurals = [f"{term}s" if term.isascii() else term for term in terms]
    texts = [*record.list_names(), *plurals, *synonyms]
    keys = [key for text in texts for key in list_suffix_keys(text)]
    if record.chain_id:
        keys.append(_make_chain_marker(record.chain_id))
    return "".join(f" {key}" for key in dict.fromkeys(keys))


def list_keyword_patterns(keyword: str) -> list[list[str]]:
    """Return alternatives, each a list of LIKE patterns that must all match.

    The keys hold only letters and digits, so a keyword cannot contribute a wildcard.
    """
    if chain := find_chain(keyword):
        return [[f"% {_make_chain_marker(chain.id)}%"]]
    word_keys = [key for word in re.split(r"[\s,，]", keyword) if (key := make_search_key(word))]
    if not word_keys:
        return []
    alternatives = [["".join(word_keys)]]
    if 1 < len(word_keys) <= MAX_KEYWORD_WORD_COUNT:
        alternatives.append(word_keys)
    synonym_keys = [WHOLE_WORD_SYNONYMS.get(key, key) for key in word_keys]
    if synonym_keys != word_keys and len(word_keys) <= MAX_KEYWORD_WORD_COUNT:
        alternatives.append(synonym_keys)
    return [[f"% {key}%" for key in keys] for keys in alternatives]


def _infer_specialities(record: LocationRecord) -> list[str]:
    """A licence has no cuisine, and often no English name."""
    if record.kind not in OUTLET_KINDS:
        return []
    name_key = make_search_key(record.name.zh)
    return [term for key, term in _SPECIALITIES_BY_CHINESE_KEY.items() if key in name_key]


def _make_chain_marker(chain_id: str) -> str:
    return f"#{chain_id}#"
