"""Rewrites the sources' names as people write them."""

import html
import re
import unicodedata

from dimgo.text import BilingualText
from dimgo.timetable.names.vocabulary import (
    CHINESE_CORRECTIONS,
    ENGLISH_ABBREVIATIONS,
    ENGLISH_CORRECTIONS,
    LOWER_CASE_WORD,
    WORD_SPELLINGS,
)

_WORD = re.compile(r"[A-Za-z0-9]+(?:'[A-Za-z]+)?")
_MARKUP_OR_CONTROL = re.compile(r"</?[A-Za-z]+\s*/?>|[\x00-\x1f\u200b]")
_ABBREVIATION = re.compile(rf"\b({'|'.join(ENGLISH_ABBREVIATIONS)})\b\.?")
_DOTTED_ACRONYM = re.compile(r"\b(?:[A-Z]\.)+[A-Z]\b\.?")
# "ST" before a name is Saint.
_FINAL_STREET = re.compile(r"(?<=\w )ST\.?(?=\s*(?:[,)]|$))")
_LAMP_POST_PREFIX = re.compile(r"(LAMP POST [A-Z]{2}) (?=\d)")
_ORDINAL = re.compile(r"\d+(ST|ND|RD|TH)")
_NON_ASCII = r"[^\x00-\x7f]"
_CHINESE_PUNCTUATION = str.maketrans({"(": "（", ")": "）", ",": "，", "∕": "/", ";": "；"})
_ENGLISH_REWRITES = [
    # Spaces around parentheses and commas.
    (r"\s*\(\s*", " ("),
    (r"\s*\)", ")"),
    (r"\)(?=\w)", ") "),
    (r"(?:\s*,)+\s*", ", "),
    # A slash has spaces, except in an abbreviation such as G/F.
    (r"\s*/\s*", " / "),
    (r"\b(\w) / (\w)\b", r"\1/\2"),
    # A dash has spaces, except in a range of numbers or a compound word.
    (r"(?<=\d)\s*-\s*(?=\d)", "-"),
    (r"\s+-\s*|\s*-\s+|(?<=ROAD)-", " – "),
    (r"\b(NOS?|ST|MT)\.(?=\w)", r"\1. "),
    (r"\b(EAST|WEST|NORTH|SOUTH) BOUND\b", r"\1BOUND"),
    (r"\bD AGUILAR", "D'AGUILAR"),
    # A landmark that the source did not translate.
    (r", NEAR [\u3400-\u9fff]+(?=,|$)", ""),
]
_CHINESE_REWRITES = [
    (r"\s*([-/])\s*", r"\1"),
    (rf"(?<={_NON_ASCII}) | (?={_NON_ASCII})", ""),
    (rf"(?<={_NON_ASCII})-|-(?={_NON_ASCII})", "－"),
    (rf"(?<={_NON_ASCII})\.(?={_NON_ASCII})", "‧"),
    ("，+", "，"),
    ("，近+", "，近"),
]


def clean_name(name: BilingualText) -> BilingualText:
    """Clean a name of the timetable, which also has its own abbreviations and misspellings."""
    return BilingualText(clean_english(_correct_spelling(name.en)), clean_chinese(name.zh))


def normalise_text(text: str) -> str:
    """Return `text` in NFKC, without markup, with ASCII dashes and quotes and single spaces."""
    text = unicodedata.normalize("NFKC", html.unescape(_MARKUP_OR_CONTROL.sub(" ", text)))
    return " ".join(re.sub("[’‘`]", "'", re.sub("[–—─]", "-", text)).split())


def clean_english(text: str) -> str:
    text = _balance_parentheses(normalise_text(text))
    for pattern, replacement in _ENGLISH_REWRITES:
        text = re.sub(pattern, replacement, text, flags=re.IGNORECASE)
    text = text.strip(" ,–/")
    return _convert_to_title_case(text) if _is_mostly_upper_case(text) else text


def clean_chinese(text: str) -> str:
    text = _balance_parentheses(normalise_text(text)).translate(_CHINESE_PUNCTUATION)
    for pattern, replacement in _CHINESE_REWRITES:
        text = re.sub(pattern, replacement, text)
    return text.translate(CHINESE_CORRECTIONS).strip(" ，－/")


def _correct_spelling(text: str) -> str:
    """Correct and expand the upper-case words of `text`."""
    text = _WORD.sub(lambda match: ENGLISH_CORRECTIONS.get(match[0], match[0]), text)
    text = _ABBREVIATION.sub(lambda match: f"{ENGLISH_ABBREVIATIONS[match[1]]} ", text)
    text = _DOTTED_ACRONYM.sub(lambda match: _remove_periods(match[0]), text)
    return _LAMP_POST_PREFIX.sub(r"\1", _FINAL_STREET.sub("STREET", " ".join(text.split())))


def _remove_periods(acronym: str) -> str:
    """An unknown acronym keeps its periods, since title case would turn it into a word."""
    letters = acronym.replace(".", "")
    return f"{letters} " if letters in WORD_SPELLINGS else acronym


def _balance_parentheses(text: str) -> str:
    """Close each parenthesis that `text` leaves open, and drop each that closes nothing."""
    characters, depth = [], 0
    for character in text:
        if character == ")" and depth == 0:
            continue
        depth += (character == "(") - (character == ")")
        characters.append(character)
    return "".join(characters) + ")" * depth


def _is_mostly_upper_case(text: str) -> bool:
    return sum(map(str.isupper, text)) > sum(map(str.islower, text))


def _convert_to_title_case(text: str) -> str:
    text = _WORD.sub(lambda match: _convert_word(match[0]), text)
    return LOWER_CASE_WORD.sub(lambda match: match[0].lower(), text)


def _convert_word(word: str) -> str:
    if word in WORD_SPELLINGS:
        return WORD_SPELLINGS[word]
    if _ORDINAL.fullmatch(word):
        return word.lower()
    if not word.isupper() or any(map(str.isdigit, word)):
        return word
    is_elided_prefix = word[1:2] == "'" and len(word) > 3
    return word.title() if is_elided_prefix else word.capitalize()
