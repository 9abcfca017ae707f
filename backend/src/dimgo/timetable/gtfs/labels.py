"""Describes what tells a variant from the main pattern of its direction."""

import re
from collections.abc import Iterator, Mapping

from dimgo.text import BilingualText
from dimgo.timetable.names.remarks import NO_REMARK
from dimgo.timetable.names.stop_names import shorten_stop_name
from dimgo.timetable.network import Pattern, Stop

_SPECIAL_DEPARTURE = BilingualText("Special departure", "特別班次")
_FROM = BilingualText("From {}", "{}開出")
_TO = BilingualText("To {}", "往{}")
_VIA = BilingualText("Via {}", "經{}")
_OMITS = BilingualText("Omits {}", "不經{}")
_FIRST_DEPARTURE = BilingualText("First at {}", "首班{}")

_ORIGIN_REMARK = re.compile(r"\b(?:from|boarding at|terminus at)\b", re.IGNORECASE)
_DESTINATION_REMARK = re.compile(r"\b(?:terminates|extend)\b", re.IGNORECASE)


def make_label(
    variant: Pattern,
    remark: BilingualText,
    main: Pattern,
    used_labels: list[BilingualText],
    stops: Mapping[str, Stop],
) -> BilingualText:
    """Return the shortest label for `variant` that differs from `used_labels` in both languages."""
    variant_names, main_names = _list_stop_names(variant, stops), _list_stop_names(main, stops)
    terminal_names = (variant.origin.en, variant.destination.en)
    if remark.en.removeprefix("To ") in terminal_names:
        remark = NO_REMARK
    phrases = []
    if variant_names[0] != main_names[0] and not _ORIGIN_REMARK.search(remark.en):
        origin = variant.origin if variant.origin != main.origin else variant_names[0]
        phrases.append(_fill_template(_FROM, origin))
    if _has_other_destination(variant, main) and not _DESTINATION_REMARK.search(remark.en):
        phrases.append(_fill_template(_TO, variant.destination))
    if remark != NO_REMARK:
        phrases.insert(0 if remark.en.startswith("From ") else len(phrases), remark)
    for detail in _list_details(variant, variant_names, main_names):
        if phrases and not _is_used(_join_phrases(phrases), used_labels):
            break
        phrases.append(detail)
    return _join_phrases(phrases)


def _has_other_destination(variant: Pattern, main: Pattern) -> bool:
    """The source can name one terminus in two ways. A circle's destination is not its last stop."""
    is_circular = variant.stop_ids[0] == variant.stop_ids[-1]
    has_other_end = is_circular or variant.stop_ids[-1] != main.stop_ids[-1]
    return has_other_end and variant.destination != main.destination


def _list_details(
    variant: Pattern, variant_names: list[BilingualText], main_names: list[BilingualText]
) -> Iterator[BilingualText]:
    """Yield further differences, the most useful first."""
    added_names = [name for name in variant_names[1:-1] if name not in main_names]
    omitted_names = [name for name in main_names[1:-1] if name not in variant_names]
    if variant_names[-1] not in (main_names[-1], variant.destination):
        yield _fill_template(_TO, variant_names[-1])
    if added_names:
        yield _fill_template(_VIA, added_names[len(added_names) // 2])
    elif omitted_names:
        yield _fill_template(_OMITS, omitted_names[len(omitted_names) // 2])
    else:
        yield _SPECIAL_DEPARTURE
    minutes = min(window.first_seconds for window in variant.windows) // 60
    clock_time = f"{minutes // 60 % 24:02}:{minutes % 60:02}"
    yield _fill_template(_FIRST_DEPARTURE, BilingualText(clock_time, clock_time))


def _list_stop_names(pattern: Pattern, stops: Mapping[str, Stop]) -> list[BilingualText]:
    return [shorten_stop_name(stops[stop_id].name) for stop_id in pattern.stop_ids]


def _fill_template(template: BilingualText, value: BilingualText) -> BilingualText:
    return BilingualText(template.en.format(value.en), template.zh.format(value.zh))


def _join_phrases(phrases: list[BilingualText]) -> BilingualText:
    return BilingualText(
        " · ".join(phrase.en for phrase in phrases), "，".join(phrase.zh for phrase in phrases)
    )


def _is_used(label: BilingualText, used_labels: list[BilingualText]) -> bool:
    return any(label.en == used.en or label.zh == used.zh for used in used_labels)
