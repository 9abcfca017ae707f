"""Ranks the entries that match a query."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from operator import itemgetter
from typing import Any

from sqlalchemy import Row
from sqlmodel import Session, text

from dimgo.geocoding import candidates, misspellings
from dimgo.geocoding.countries import HONG_KONG_CODE, get_country_name
from dimgo.geocoding.schemas import GeocodeQuery, SearchCentre
from dimgo.geocoding.spellings import list_spellings
from dimgo.geometry import compute_haversine_m
from dimgo.search_key import make_search_key

# The bonus at the query's centre. It halves at each further PROXIMITY_HALF_DISTANCE_M.
PROXIMITY_BONUS = 6
PROXIMITY_HALF_DISTANCE_M = 3000

Entry = Row[Any]

_ENTRIES_QUERY = text("""
    SELECT id, lat, lon, name_en, name_zh, context_en, context_zh, kind, country_code, place_id
    FROM geocode_entry WHERE id = ANY(:ids) ORDER BY id
""")


def find_search_centres(session: Session, query: GeocodeQuery) -> list[SearchCentre]:
    scores = _score_candidates(session, query)
    if not scores:
        return []
    entries = session.connection().execute(_ENTRIES_QUERY, {"ids": list(scores)}).all()
    bonuses = _compute_proximity_bonuses(entries, *query.position) if query.position else {}
    ranked_entries = sorted(entries, key=lambda entry: -scores[entry.id] - bonuses.get(entry.id, 0))
    distinct_entries = islice(_skip_repeated_labels(ranked_entries), query.limit)
    return [_build_search_centre(entry) for entry in distinct_entries]


def _score_candidates(session: Session, query: GeocodeQuery) -> candidates.Scores:
    key = make_search_key(query.q)
    if not key:
        return {}
    spellings = list_spellings(query.q)
    scores = _merge_scores(candidates.match_prefix(session, spelling) for spelling in spellings)
    if query.position:
        scores |= candidates.match_nearest_branches(session, query.q, *query.position)
    if len(scores) < query.limit:
        qualified_scores = _merge_scores(
            candidates.match_qualified_name(session, spelling) for spelling in spellings
        )
        scores = qualified_scores | scores
    return (
        scores
        or candidates.match_street_address(session, spellings[-1])
        or misspellings.match_single_edit(session, key)
        or misspellings.match_similar_name(session, spellings[-1])
    )


def _merge_scores(score_maps: Iterable[candidates.Scores]) -> candidates.Scores:
    """Keep each entry's highest score."""
    pairs = (pair for scores in score_maps for pair in scores.items())
    return dict(sorted(pairs, key=itemgetter(1)))


def _compute_proximity_bonuses(
    entries: Sequence[Entry], lat: float, lon: float
) -> candidates.Scores:
    lats, lons = [entry.lat for entry in entries], [entry.lon for entry in entries]
    distances_m = compute_haversine_m(lat, lon, lats, lons)
    bonuses = PROXIMITY_BONUS * 0.5 ** (distances_m / PROXIMITY_HALF_DISTANCE_M)
    return {entry.id: bonus for entry, bonus in zip(entries, bonuses.tolist(), strict=True)}


def _skip_repeated_labels(entries: Iterable[Entry]) -> Iterator[Entry]:
    """A rider cannot choose between two results that read the same."""
    labels = set()
    for entry in entries:
        label = (make_search_key(entry.name_en), entry.context_en)
        if label not in labels:
            labels.add(label)
            yield entry


def _build_search_centre(entry: Entry) -> SearchCentre:
    label_parts = [entry.name_en, entry.context_en]
    if entry.country_code == HONG_KONG_CODE:
        label_parts.append(get_country_name(HONG_KONG_CODE).en)
    label = ", ".join(dict.fromkeys(filter(None, label_parts)))
    return SearchCentre.model_validate(entry._asdict() | {"label": label})
