"""Rewrites the parentheses that end a route's name as one phrase for a variant's label."""

import re

from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_chinese, clean_english

NO_REMARK = BilingualText("", "")

# A phrase of these words says only that the variant is circular, or is not the main one.
_GENERIC_ENGLISH = re.compile(
    r"(?:\b(?:circular|normal|special|sepcial|supplementary|additional|short|shortworking|working"
    r"|services?|routes?|departures?|trips?)\b|[\W\d])*",
    re.IGNORECASE,
)
_GENERIC_CHINESE = re.compile(
    r"(?:循環|正常|特[別别]|額外|輔助|附加|短程|服務|班次|路?[線綫]|[\W\d])*"
)
_FARE_NOTICE = re.compile(r"\$|\bFARE\b", re.IGNORECASE)
_COMMON_NOUN = re.compile(
    r"\b(?:Departures?|Services?(?! Road)|Route(?! Twisk)|Special|Supplementary|Additional|Short"
    r"|Working|Express|Busy|Late|Night|Morning|Evening|Overnight|Hours?|Days?|Seasons?|Only|Trips?"
    r"|Schedule|Bound|Stop|Omits|Terminates|Terminus(?= at)|To(?! Kwa)|Directions"
    r"|Public Holidays?|(?<=AM |PM |ng )Peak|Peak(?= Hour))\b"
)


def clean_remark(remark: BilingualText) -> BilingualText:
    """Return NO_REMARK when `remark` is generic in either language, or is a fare notice."""
    english = _list_phrases(remark.en, _GENERIC_ENGLISH)
    chinese = _list_phrases(remark.zh, _GENERIC_CHINESE)
    if not english or not chinese or _FARE_NOTICE.search(remark.en):
        return NO_REMARK
    return BilingualText(
        _convert_to_sentence_case(clean_english(", ".join(english))),
        clean_chinese(",".join(chinese)),
    )


def _list_phrases(text: str, generic_phrase: re.Pattern[str]) -> list[str]:
    return [phrase for phrase in re.split(r"[(),]", text) if not generic_phrase.fullmatch(phrase)]


def _convert_to_sentence_case(phrase: str) -> str:
    phrase = re.sub(r"\b(Omit|Terminate)d?\b", r"\1s", phrase)
    phrase = re.sub(
        r"^(?:Special )?(?:Departures?|Services?|Route) (?=via|from|Omits|Term)", "", phrase
    )
    phrase = _COMMON_NOUN.sub(lambda match: match[0].lower(), phrase)
    return phrase[:1].upper() + phrase[1:]
