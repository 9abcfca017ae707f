"""Sorts the sources' names by script, and turns them into index keys."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable

from dimgo.places.records import NO_TEXT, LocationRecord
from dimgo.search_key import make_search_key, split_search_words
from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_english

MAX_ABBREVIATION_LENGTH = 4
MIN_AGREEING_BRANCH_COUNT = 3

HAN_RANGES = "\u3400-\u9fff\U00020000-\U0003ffff"
HAN_CHARACTER = re.compile(f"[{HAN_RANGES}]")

_CHINESE_THEN_ENGLISH = re.compile(rf"(.*[{HAN_RANGES}][)）]?)\s+([^{HAN_RANGES}]{{4,}})")
_AFTER_ACCENTED_CAPITAL = re.compile(r"(?<=[A-Za-z])[À-Þ][A-Za-z]*|(?<=[À-Þ])[A-Z]")
# Words without a vowel, other than the surname Ng and abbreviations that are written as words.
_ABBREVIATION = re.compile(
    r"\b(?!(Ng|St|Mrs?|Ms|Dr|Mt|Ltd|Rd|Bldg|Blk|Ctr)\b)"
    r"([B-DF-HJ-NP-TV-XZ][b-df-hj-np-tv-xz]+|Hk\w+|Aeon|[LU]g(?=\d?/F))\b"
)
_UNSPACED_COMMA = re.compile(r"(?<=[A-Za-z]),(?=\S)")
_COMPANY_SUFFIX = re.compile(r"(?i)(,? (co\.?|company))?,? (limited|ltd\.?)$|有限公司$")
_TOKEN = re.compile(f"[{HAN_RANGES}]|[^{HAN_RANGES}]+")
_FULL_WIDTH_ALPHANUMERICS = str.maketrans(
    {code: code - 0xFEE0 for code in range(0xFF10, 0xFF5B) if chr(code).isalnum()}
)


def split_by_script(text: str) -> BilingualText:
    """Split the form `彌敦道 Nathan Road`. Other text goes to the side of its script."""
    if match := _CHINESE_THEN_ENGLISH.fullmatch(text):
        return BilingualText(match[2], match[1])
    return BilingualText("", text) if HAN_CHARACTER.search(text) else BilingualText(text, "")


def normalise_bilingual_text(en: str, zh: str) -> BilingualText:
    """Return readable text. Sources repeat one language in the other's field; that is dropped."""
    if not (en or zh):
        return NO_TEXT
    en, zh = (" ".join(text.translate(_FULL_WIDTH_ALPHANUMERICS).split()) for text in (en, zh))
    if HAN_CHARACTER.search(en):
        en, zh = split_by_script(en).en, zh if zh and zh != en else split_by_script(en).zh
    elif not HAN_CHARACTER.search(zh):
        en, zh = en or zh, ""
    return BilingualText(_fix_capitals(_UNSPACED_COMMA.sub(", ", en)), zh)


def _fix_capitals(text: str) -> str:
    """A short name in capitals, such as `PMQ`, is an abbreviation and stays."""
    if len(text) <= MAX_ABBREVIATION_LENGTH or not text.isupper():
        return text
    cleaned = clean_english(text).replace(" / ", "/")
    cleaned = _AFTER_ACCENTED_CAPITAL.sub(lambda match: match[0].lower(), cleaned)
    return _ABBREVIATION.sub(lambda match: match[0].upper(), cleaned)


def strip_company_suffix(name: BilingualText) -> BilingualText:
    """Licences name the company, which the shop sign does not."""
    return BilingualText(*(_COMPANY_SUFFIX.sub("", text) for text in name))


def strip_title_qualifier(title: str) -> str:
    """Drop what disambiguates a Wikipedia title: `Black Hill, Hong Kong`, `The Men (statue)`."""
    return re.sub(r" \([^()]*\)$|, [^,]+$", "", title)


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
