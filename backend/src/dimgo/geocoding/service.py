"""Ranks the entries that match a query."""

import math
import re
from collections.abc import Iterable, Iterator
from itertools import islice

from sqlmodel import Session, col, select

from dimgo.geocoding import candidates
from dimgo.geocoding.countries import HONG_KONG_CODE, get_country_name
from dimgo.geocoding.models import GeocodeEntry
from dimgo.geocoding.schemas import GeocodeQuery, SearchCentre
from dimgo.geometry import compute_haversine_m
from dimgo.search_key import make_search_key

# The bonus at the query's centre. It halves at each further PROXIMITY_HALF_DISTANCE_M.
PROXIMITY_BONUS = 6
PROXIMITY_HALF_DISTANCE_M = 3000


def find_search_centres(session: Session, query: GeocodeQuery) -> list[SearchCentre]:
    scores = _score_candidates(session, query)
    entries = session.exec(select(GeocodeEntry).where(col(GeocodeEntry.id).in_(scores)))
    ranked_entries = sorted(
        entries,
        key=lambda entry: (-scores[entry.id] - _compute_proximity_bonus(entry, query), entry.id),
    )
    distinct_entries = islice(_skip_repeated_labels(ranked_entries), query.limit)
    return [_build_search_centre(entry) for entry in distinct_entries]


def _score_candidates(session: Session, query: GeocodeQuery) -> candidates.Scores:
    query_text = re.sub(r"(?i)^hk\s", "Hong Kong ", query.q)
    key = make_search_key(query_text)
    if not key:
        return {}
    scores = candidates.match_prefix(session, key)
    if query.position:
        scores |= candidates.match_nearest_branches(session, query_text, *query.position)
    if len(scores) < query.limit:
        scores = candidates.match_qualified_name(session, query_text) | scores
    return scores or candidates.match_misspelling(session, query_text)


def _compute_proximity_bonus(entry: GeocodeEntry, query: GeocodeQuery) -> float:
    if query.position is None:
        return 0
    distance_m = float(compute_haversine_m(*query.position, entry.lat, entry.lon))
    return PROXIMITY_BONUS * math.pow(0.5, distance_m / PROXIMITY_HALF_DISTANCE_M)


def _skip_repeated_labels(entries: Iterable[GeocodeEntry]) -> Iterator[GeocodeEntry]:
    """A rider cannot choose between two results that read the same."""
    labels = set()
    for entry in entries:
        label = (make_search_key(entry.name_en), entry.context_en)
        if label not in labels:
            labels.add(label)
            yield entry


def _build_search_centre(entry: GeocodeEntry) -> SearchCentre:
    label_parts = [entry.name_en, entry.context_en]
    if entry.country_code == HONG_KONG_CODE:
        label_parts.append(get_country_name(HONG_KONG_CODE).en)
    label = ", ".join(dict.fromkeys(filter(None, label_parts)))
    return SearchCentre(label=label, **entry.model_dump(include=set(SearchCentre.model_fields)))
