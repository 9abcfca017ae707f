"""Rewrites the sources' names as people write them."""

import html
import re
import unicodedata

from dimgo.text import BilingualText
from dimgo.timetable.names.vocabulary import (
    CHINESE_CORRECTIONS,
    ENGLISH_CORRECTIONS,
    LOWER_CASE_WORD,
    WORD_SPELLINGS,
)

_WORD = re.compile(r"[A-Za-z0-9]+(?:'[A-Za-z]+)?")
_MARKUP_OR_CONTROL = re.compile(r"</?[A-Za-z]+\s*/?>|[\x00-\x1f\u200b]")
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


def clean_name(name: BilingualText) -> BilingualText:
    return BilingualText(clean_english(name.en), clean_chinese(name.zh))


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
    text = re.sub(rf"(?<={_NON_ASCII}) | (?={_NON_ASCII})", "", text)
    text = re.sub(r"\s*/\s*", "/", text)
    text = re.sub(rf"(?<={_NON_ASCII})-|-(?={_NON_ASCII})", "－", text)
    for source_spelling, spelling in CHINESE_CORRECTIONS.items():
        text = text.replace(source_spelling, spelling)
    return re.sub("，+", "，", text).strip(" ，－/")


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
    word = ENGLISH_CORRECTIONS.get(word, word)
    if word in WORD_SPELLINGS:
        return WORD_SPELLINGS[word]
    if _ORDINAL.fullmatch(word):
        return word.lower()
    if not word.isupper() or any(map(str.isdigit, word)):
        return word
    is_elided_prefix = word[1:2] == "'" and len(word) > 3
    return word.title() if is_elided_prefix else word.capitalize()
