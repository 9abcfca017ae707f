"""Rewrites the parentheses that end a route's name as one phrase for a variant's label."""

import re
from collections.abc import Sequence

from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_name

NO_REMARK = BilingualText("", "")

# A phrase of these words says only that the variant is circular, or is not the main one.
_GENERIC_ENGLISH = re.compile(
    r"(?:\b(?:circular|normal|special|supplementary|additional|short|shortworking|working"
    r"|services?|routes?|departures?|trips?)\b|[\W\d])*",
    re.IGNORECASE,
)
_GENERIC_CHINESE = re.compile(r"(?:循環|正常|特別|額外|輔助|附加|短程|服務|班次|路?線|[\W\d])*")
_FARE_NOTICE = re.compile(r"\$|\bFARE\b", re.IGNORECASE)

# Each operator has its own wording. These apply in order to a title-cased phrase.
_ENGLISH_REWRITES = [
    (r"\b(?:Special|Supplementary|Additional|Short-Working) ", ""),
    (r"\b(?:Only Omit|Omit(?:ting)?|Not via)\b", "Omits"),
    (r"\bTerminat(?:ed?|ing)\b", "Terminates"),
    (r"^(?:Depart(?:ures?)?|Services?|Route) (?=via|from|To |On |Omits|Term|Detour)", ""),
    (r"^Detour\b", "Via"),
    (r"(?: (?:Departures?|Services?|Routes?|Trips?|Schedule))+(?: \d)?$", " Departures"),
    (r"\bBusy(?: Hour)?\b", "Peak"),
    (r"^Peak$", "Peak Hours"),
    (r"\b(Day|Hour|Sunday|Holiday)s(?=.* Departures$)", r"\1"),
    (r"\bNight Time\b", "Night"),
    (r"\bPh$", "Public Holidays"),
    (r"\b(\d\d)(\d\d)-(\d\d)(\d\d)\b", r"\1:\2–\3:\4"),
    (r" (?:Stop )?in (.+) Bound$", r" towards \1"),
    (r" On Journey To ", " towards "),
    (r" On Return Journey$", " on the return journey"),
]
_CHINESE_REWRITES = [
    (r"^特別班次(?=.)|特別|額外|短程", ""),
    (r"^[途繞]經", "經"),
    (r"^至", "往"),
    (r"^由(.+?)(?:開出)?$", r"\1開出"),
    (r"^((?:不?經|以).+)班次$", r"\1"),
    (r"(?:班次\d|服務|服務路線)$", "班次"),
    (r"(\d\d)(\d\d)-(\d\d)(\d\d)", r"\1:\2–\3:\4"),
]
_COMMON_WORD = re.compile(
    r"\b(?:Departures?|Express|Late|Night|Morning|Evening|Overnight|Hours?|Days?|Seasons?|Only"
    r"|Bound|Stop|Omits|Terminates|Terminus(?= at)|To(?! Kwa)|Directions|First$|Public Holidays?"
    r"|(?<=AM |PM |ng )Peak|Peak(?= Hour))\b"
)


def clean_remark(remark: BilingualText) -> BilingualText:
    """Return NO_REMARK when `remark` is generic in either language, or is a fare notice."""
    remark = clean_name(BilingualText(*(re.sub(r"[()]", ",", text) for text in remark)))
    english = _rewrite_phrases(remark.en.split(", "), _GENERIC_ENGLISH, _ENGLISH_REWRITES)
    chinese = _rewrite_phrases(remark.zh.split("，"), _GENERIC_CHINESE, _CHINESE_REWRITES)
    if not english or not chinese or _FARE_NOTICE.search(remark.en):
        return NO_REMARK
    return BilingualText(_convert_to_sentence_case(", ".join(english)), "，".join(chinese))


def _rewrite_phrases(
    phrases: list[str], generic_phrase: re.Pattern[str], rewrites: Sequence[tuple[str, str]]
) -> list[str]:
    """Return the distinct `phrases` that are not generic, after `rewrites`."""
    phrases = [phrase for phrase in phrases if not generic_phrase.fullmatch(phrase)]
    for pattern, replacement in rewrites:
        phrases = [re.sub(pattern, replacement, phrase, flags=re.IGNORECASE) for phrase in phrases]
    return list({phrase.casefold(): phrase for phrase in phrases}.values())


def _convert_to_sentence_case(phrase: str) -> str:
    phrase = _COMMON_WORD.sub(lambda match: match[0].lower(), phrase).replace(", Via ", ", via ")
    return phrase[:1].upper() + phrase[1:]
