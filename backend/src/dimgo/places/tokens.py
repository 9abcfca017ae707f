"""Turns a name into the keys that the search and geocoding indexes hold."""

import re

from dimgo.places.names import HAN_RANGES
from dimgo.search_key import split_search_words

_TOKEN = re.compile(f"[{HAN_RANGES}]|[^{HAN_RANGES}]+")


def split_tokens(text: str) -> list[str]:
    """Return the folded words of `text`. Chinese has no spaces, so each character is a token."""
    words = split_search_words(text.replace("'", "").replace("’", ""))
    if text.isascii():
        return words
    return [token for word in words for token in _TOKEN.findall(word)]


def list_suffix_keys(text: str) -> list[str]:
    """Return the search key of `text` from each token on, so that a prefix search finds any word.

    `Ocean Park` gives `oceanpark` and `park`.
    """
    tokens = split_tokens(text)
    return ["".join(tokens[start:]) for start in range(len(tokens))]
