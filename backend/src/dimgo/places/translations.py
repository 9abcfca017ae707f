"""Completes the names that a source has in one language only."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from dimgo.places.records import LocationRecord
from dimgo.search_key import make_search_key
from dimgo.text import BilingualText

MIN_AGREEING_BRANCH_COUNT = 3


def fill_missing_translations(records: Iterable[LocationRecord]) -> None:
    """Give a one-language name the translation that other branches of that name agree on."""
    records = list(records)
    translations: dict[str, Counter[BilingualText]] = defaultdict(Counter)
    for record in records:
        if all(record.name):
            for name in record.name:
                translations[make_search_key(name)][record.name] += 1
    for record in records:
        counts = translations.get(make_search_key("".join(record.name)))
        if counts and not all(record.name):
            translation, count = counts.most_common(1)[0]
            if count >= MIN_AGREEING_BRANCH_COUNT and count * 2 > counts.total():
                record.name = translation
