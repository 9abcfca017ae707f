"""Converts a search's circle, category and keyword to an SQL condition on `place`."""

from typing import NamedTuple

from dimgo.places.circle import IN_BOUNDS_SQL, IN_CELLS_SQL, IN_CIRCLE_SQL, Circle
from dimgo.places.parameters import PlaceFilter
from dimgo.places.search_text import list_keyword_patterns


class Condition(NamedTuple):
    sql: str
    parameters: dict[str, object]


def build_place_condition(place_filter: PlaceFilter, radius_m: float) -> Condition:
    """`radius_m` replaces the filter's own radius."""
    terms = [IN_CELLS_SQL, IN_CIRCLE_SQL]
    parameters = Circle(place_filter.lat, place_filter.lon, radius_m).build_parameters()
    if place_filter.category:
        terms.append("category = :category")
        parameters["category"] = place_filter.category.value
    if place_filter.keyword:
        # The planner underestimates the row count of a dense city's bounds. Given IN_BOUNDS_SQL,
        # it would test the keyword on all those rows instead of using the trigram index.
        keyword_condition = _build_keyword_condition(place_filter.keyword)
        terms.append(keyword_condition.sql)
        parameters |= keyword_condition.parameters
    else:
        terms.append(IN_BOUNDS_SQL)
    return Condition(" AND ".join(terms), parameters)


def _build_keyword_condition(keyword: str) -> Condition:
    alternatives = []
    parameters: dict[str, object] = {}
    for patterns in list_keyword_patterns(keyword):
        patterns_by_name = {
            f"pattern_{index}": pattern
            for index, pattern in enumerate(patterns, start=len(parameters))
        }
        alternatives.append(" AND ".join(f"search_text LIKE :{name}" for name in patterns_by_name))
        parameters |= patterns_by_name
    return Condition(f"({' OR '.join(alternatives) or 'false'})", parameters)
