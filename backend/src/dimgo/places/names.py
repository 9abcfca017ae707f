"""Sorts the sources' names by script, and makes them readable."""

import re

from dimgo.places.records import NO_TEXT
from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_english

MAX_ABBREVIATION_LENGTH = 4

HAN_RANGES = "\u3400-\u9fff\U00020000-\U0003ffff"
HAN_CHARACTER = re.compile(f"[{HAN_RANGES}]")

_CHINESE_THEN_ENGLISH = re.compile(rf"(.*[{HAN_RANGES}][)）]?)\s+([^{HAN_RANGES}]{{4,}})")
_ENGLISH_THEN_CHINESE = re.compile(rf"([A-Za-z][^{HAN_RANGES}]{{3,}}?)\s+[{HAN_RANGES}]+")
_AFTER_ACCENTED_CAPITAL = re.compile(r"(?<=[A-Za-z])[À-Þ][A-Za-z]*|(?<=[À-Þ])[A-Z]")
# Words without a vowel, other than Cantonese syllables and abbreviations that are written as words.
_ABBREVIATION = re.compile(
    r"\b(?!(Ng|Tsz|Sz|St|Mrs?|Ms|Dr|Mt|Ltd|Rd|Bldg|Blk|Ctr)\b)"
    r"([B-DF-HJ-NP-TV-XZ][b-df-hj-np-tv-xz]+|Hk\w+|Aeon|[LU]g(?=\d?/F))\b"
)
_UNSPACED_COMMA = re.compile(r"(?<=[A-Za-z]),(?=\S)")
_COMPANY_SUFFIX = re.compile(r"(?i)(,? (co\.?|company))?,? (limited|ltd\.?)$|有限公司$")
_FULL_WIDTH_ALPHANUMERICS = str.maketrans(
    {code: code - 0xFEE0 for code in range(0xFF10, 0xFF5B) if chr(code).isalnum()}
)


def split_by_script(text: str) -> BilingualText:
    """Split the form `彌敦道 Nathan Road`. Other text goes to the side of its script.

    `AEON 黃埔店` gives an English name but stays whole, since its Chinese may be only a branch.
    """
    if match := _ENGLISH_THEN_CHINESE.fullmatch(text):
        return BilingualText(match[1], text)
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
    """A source may name the company, which riders do not."""
    return BilingualText(*(_COMPANY_SUFFIX.sub("", text) for text in name))


def strip_title_qualifier(title: str) -> str:
    """Drop what disambiguates a Wikipedia title: `Black Hill, Hong Kong`, `The Men (statue)`."""
    return re.sub(r" \([^()]*\)$|, [^,]+$", "", title)
