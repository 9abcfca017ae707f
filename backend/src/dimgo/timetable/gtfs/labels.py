"""Words what tells a variant from the main pattern of its direction."""

import re
from collections.abc import Iterator, Mapping

from dimgo.text import BilingualText
from dimgo.timetable.names.route_names import remove_facility
from dimgo.timetable.network import Pattern, Stop

# A remark made of these words alone says only that the variant is not the main one.
_GENERIC_REMARK = re.compile(
    r"(?:\b(?:special|supplementary|additional|short|shortworking|working|services?|routes?"
    r"|departures?|trips?)\b|\W)*",
    re.IGNORECASE,
)
_SPECIAL_DEPARTURE = BilingualText("Special departure", "特別班次")
_FROM = BilingualText("From {}", "{}開出")
_TO = BilingualText("To {}", "往{}")
_VIA = BilingualText("Via {}", "經{}")
_OMITS = BilingualText("Omits {}", "不經{}")
_FIRST_DEPARTURE = BilingualText("First at {}", "首班{}")


def make_label(
    variant: Pattern,
    remark: BilingualText,
    main: Pattern,
    used_labels: list[BilingualText],
    stops: Mapping[str, Stop],
) -> BilingualText:
    """Return the shortest label for `variant` that differs from `used_labels` in both languages."""
    phrases = _describe_terminals(variant, main, stops)
    if not _GENERIC_REMARK.fullmatch(remark.en):
        phrases.append(remark)
    for detail in _list_details(variant, main, stops):
        if phrases and not _is_used(_join_phrases(phrases), used_labels):
            break
        phrases.append(detail)
    return _join_phrases(phrases)


def _describe_terminals(
    variant: Pattern, main: Pattern, stops: Mapping[str, Stop]
) -> list[BilingualText]:
    phrases = []
    if _find_stop_name(variant, 0, stops) != _find_stop_name(main, 0, stops):
        phrases.append(_name_terminal(_FROM, variant.origin, main.origin, variant, 0, stops))
    if variant.destination != main.destination:
        phrases.append(_fill_template(_TO, variant.destination))
    return phrases


def _name_terminal(
    template: BilingualText,
    name: BilingualText,
    main_name: BilingualText,
    variant: Pattern,
    position: int,
    stops: Mapping[str, Stop],
) -> BilingualText:
    return _fill_template(
        template, name if name != main_name else _find_stop_name(variant, position, stops)
    )


def _list_details(
    variant: Pattern, main: Pattern, stops: Mapping[str, Stop]
) -> Iterator[BilingualText]:
    """Yield further differences, the most useful first."""
    variant_names, main_names = (
        [_find_stop_name(pattern, position, stops) for position in range(len(pattern.stop_ids))]
        for pattern in (variant, main)
    )
    added_names = [name for name in variant_names[1:-1] if name not in main_names]
    omitted_names = [name for name in main_names[1:-1] if name not in variant_names]
    if added_names:
        yield _fill_template(_VIA, added_names[len(added_names) // 2])
    elif omitted_names:
        yield _fill_template(_OMITS, omitted_names[len(omitted_names) // 2])
    else:
        yield _SPECIAL_DEPARTURE
    minutes = min(window.first_seconds for window in variant.windows) // 60
    clock_time = f"{minutes // 60 % 24:02}:{minutes % 60:02}"
    yield _fill_template(_FIRST_DEPARTURE, BilingualText(clock_time, clock_time))


def _find_stop_name(pattern: Pattern, position: int, stops: Mapping[str, Stop]) -> BilingualText:
    """Return the stop's name up to its first comma."""
    name = stops[pattern.stop_ids[position]].name
    return remove_facility(BilingualText(*(re.split(r"[,，]", text)[0] for text in name)))


def _fill_template(template: BilingualText, value: BilingualText) -> BilingualText:
    return BilingualText(template.en.format(value.en), template.zh.format(value.zh))


def _join_phrases(phrases: list[BilingualText]) -> BilingualText:
    return BilingualText(
        " · ".join(phrase.en for phrase in phrases), "，".join(phrase.zh for phrase in phrases)
    )


def _is_used(label: BilingualText, used_labels: list[BilingualText]) -> bool:
    return any(label.en == used.en or label.zh == used.zh for used in used_labels)
