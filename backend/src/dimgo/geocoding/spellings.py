"""Rewrites a query's abbreviations and everyday terms as the sources write them."""

import re

_REPLACEMENTS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in {
        r"^hk\s": "Hong Kong ",
        r"\brd\b": "Road",
        r"(?<=\w )st\b(?=\.?(,|$))": "Street",
        r"\bave\b": "Avenue",
        r"\bbldg\b": "Building",
        r"\bmt\b": "Mount",
        r"\bsaint\b": "St",
        r"\bcenter\b": "Centre",
        r"\bharbor\b": "Harbour",
        r"(?<=\w )(mtr|metro|subway)( station)?$": "Station",
        r"(?<=.)[地港][鐵铁]站?$": "站",
        r"(?<=\w )(border( crossing)?|checkpoint|port)$": "Control Point",
        r"(?<=.)(口岸|[關关]口)$": "管制站",
    }.items()
]


def list_spellings(query_text: str) -> list[str]:
    """Return `query_text`, then its rewritten form if that differs. Either may be the name."""
    rewritten_text = query_text
    for pattern, replacement in _REPLACEMENTS:
        rewritten_text = pattern.sub(replacement, rewritten_text)
    return list(dict.fromkeys([query_text, rewritten_text]))
