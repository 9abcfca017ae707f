"""Builds one route from its variants."""

from collections.abc import Mapping, Sequence

from dimgo.text import BilingualText
from dimgo.timetable.gtfs.directions import assign_directions
from dimgo.timetable.gtfs.labels import make_label
from dimgo.timetable.gtfs.source_routes import SourceRoute
from dimgo.timetable.names.line_names import find_line_name
from dimgo.timetable.names.route_names import remove_facility, shorten_terminals
from dimgo.timetable.names.stop_names import shorten_stop_name
from dimgo.timetable.network import Pattern, Route, Stop


def build_route(variants: Sequence[SourceRoute], stops: Mapping[str, Stop]) -> Route:
    """Build the route whose main variant is the first of `variants`."""
    main = variants[0]
    for variant in variants:
        variant.name = variant.name._replace(
            origin=_translate_terminal(variant.name.origin, variant, stops),
            destination=_translate_terminal(variant.name.destination, variant, stops),
        )
        _assign_terminals(variant)
    assign_directions(variants, stops)
    origin, destination = remove_facility(main.name.origin), remove_facility(main.name.destination)
    line_name = find_line_name(main.id, main.agency_ids[0])
    regions = [variant.minibus_route.region for variant in variants if variant.minibus_route]
    return Route(
        id=main.id,
        agency_ids=list(dict.fromkeys(id for variant in variants for id in variant.agency_ids)),
        short_name=main.number,
        long_name=BilingualText(
            f"{origin.en} – {destination.en}", f"{origin.zh} – {destination.zh}"
        ),
        mode=main.mode,
        patterns=[
            pattern
            for direction in (1, 2)
            for pattern in _label_patterns(variants, direction, stops)
        ],
        line_name=line_name.name if line_name else None,
        region=regions[0] if regions else None,
        is_circular=main.is_circular,
        variant_ids=[variant.id for variant in variants[1:]],
        aliases=list(line_name.aliases) if line_name else [],
    )


def _translate_terminal(
    name: BilingualText, variant: SourceRoute, stops: Mapping[str, Stop]
) -> BilingualText:
    """Replace a `name` whose English is in Chinese by that of the stop that it refers to."""
    if name.en[:1].isascii():
        return name
    stop_ids = variant.patterns[0].stop_ids
    stop_names = (shorten_stop_name(stops[stop_id].name) for stop_id in stop_ids)
    return next((stop_name for stop_name in stop_names if stop_name.zh.startswith(name.zh)), name)


def _assign_terminals(variant: SourceRoute) -> None:
    """The source names a route by its bound 1. A circular route's destination is its far end."""
    origin, destination = shorten_terminals(variant.name.origin, variant.name.destination)
    for pattern in variant.patterns:
        is_outbound = pattern.direction == 1
        pattern.origin = origin if is_outbound else destination
        pattern.destination = destination if is_outbound else origin


def _label_patterns(
    variants: Sequence[SourceRoute], direction: int, stops: Mapping[str, Stop]
) -> list[Pattern]:
    """Return the patterns of `direction`: the main one, then the labelled others."""
    patterns: list[Pattern] = []
    for variant in variants:
        for pattern in variant.patterns:
            if pattern.direction != direction:
                continue
            if patterns:
                used_labels = [other.label for other in patterns if other.label]
                pattern.kind = "variant"
                pattern.label = make_label(
                    pattern, variant.name.remark, patterns[0], used_labels, stops
                )
            patterns.append(pattern)
    return patterns
