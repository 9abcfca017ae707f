"""Names a rail route after its termini."""

from collections.abc import Sequence

from dimgo.text import BilingualText
from dimgo.timetable.network import Pattern


def build_long_name(patterns: Sequence[Pattern]) -> BilingualText:
    """Return a name such as "Admiralty – Lo Wu / Lok Ma Chau". `patterns[0]` is a main pattern."""
    main_pattern = patterns[0]
    destinations = dict.fromkeys(
        pattern.destination
        for pattern in patterns
        if pattern.direction == main_pattern.direction and pattern.kind != "shortWorking"
    )
    return BilingualText(
        en=f"{main_pattern.origin.en} – {' / '.join(name.en for name in destinations)}",
        zh=f"{main_pattern.origin.zh} – {' / '.join(name.zh for name in destinations)}",
    )
