"""Picks the name to display from a source's mixture of Simplified and Traditional names."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from dimgo.search_key import CHARACTER_FOLDING, make_search_key

# The block of Big5, the Traditional encoding, that holds its frequently used characters.
_FREQUENT_BIG5_CODES = range(0xA440, 0xC67F)


def _is_frequent_in_traditional(character: str) -> bool:
    return int.from_bytes(character.encode("big5", errors="ignore")) in _FREQUENT_BIG5_CODES


def _build_traditional_forms() -> dict[str, list[str]]:
    """Map each character that only Simplified text uses to its Traditional forms."""
    forms = defaultdict(list)
    for traditional, simplified in CHARACTER_FOLDING.items():
        if _is_frequent_in_traditional(traditional) and not _is_frequent_in_traditional(simplified):
            forms[simplified].append(traditional)
    return dict(forms)


_TRADITIONAL_FORMS = _build_traditional_forms()


def choose_chinese_name(candidates: Sequence[str]) -> str:
    """Return, in Traditional characters, the name that `candidates` has in the most spellings."""
    spelling_counts = Counter(make_search_key(name) for name in candidates)
    name = max(
        candidates,
        key=lambda name: (
            spelling_counts[make_search_key(name)],
            any(character in CHARACTER_FOLDING for character in name),
        ),
        default="",
    )
    return _convert_to_traditional(name)


def _convert_to_traditional(name: str) -> str:
    """A name with an ambiguous character, such as 发 for 發 or 髮, is left as it is."""
    forms = [_TRADITIONAL_FORMS.get(character, [character]) for character in name]
    return "".join(form[0] for form in forms) if all(len(form) == 1 for form in forms) else name
