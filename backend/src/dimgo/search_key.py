"""The search key that `docs/feed-format.md` defines. The app applies the same steps."""

import json
import re
import unicodedata
from pathlib import Path

# Written by scripts/generateCharacterFolding.ts.
CHARACTER_FOLDING: dict[str, str] = json.loads(
    Path(__file__).with_name("character_folding.json").read_text(encoding="utf-8")
)

_TRANSLATION_TABLE = str.maketrans(CHARACTER_FOLDING)
_COMBINING_DIACRITICS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"[^\W_]+")


def split_search_words(text: str) -> list[str]:
    """Return the folded runs of letters and digits in `text`."""
    if text.isascii():
        return _WORD.findall(text.lower())
    decomposed = unicodedata.normalize("NFD", unicodedata.normalize("NFKC", text).lower())
    composed = unicodedata.normalize("NFC", _COMBINING_DIACRITICS.sub("", decomposed))
    return _WORD.findall(composed.translate(_TRANSLATION_TABLE))


def make_search_key(text: str) -> str:
    return "".join(split_search_words(text))
