"""The ways in which a query finds entries. Each returns a score by entry id."""

from sqlalchemy import TextClause
from sqlmodel import Session, col, select, text

from dimgo.geocoding.addresses import list_street_addresses
from dimgo.geocoding.keys import MAX_KEY_LENGTH, MAX_WEIGHT
from dimgo.geocoding.models import GeocodeEntry
from dimgo.places.chains import find_chain
from dimgo.places.parameters import PlaceSearchQuery
from dimgo.places.search import find_nearest_places
from dimgo.places.tokens import split_tokens
from dimgo.search_key import make_search_key

Scores = dict[int, float]

MAX_CANDIDATE_COUNT = 60
MAX_KEYS_PER_WEIGHT = 20
EXACT_MATCH_BONUS = 16
# In proportion to the share of the key that the query covers.
COVERAGE_BONUS = 8
MAX_QUALIFIED_TOKEN_COUNT = 12
MAX_QUALIFIED_KEY_COUNT = 3000
MIN_LATIN_NAME_LENGTH = 3
MIN_CHINESE_NAME_LENGTH = 2
QUALIFIED_EXACT_BONUS = 6
BRANCH_RADIUS_M = 7000

# The score of a `geocode_key` row that starts with `prefix`.
KEY_SCORE_SQL = f"""
    weight + {EXACT_MATCH_BONUS} * CAST(key = prefix AS int)
    + CAST({COVERAGE_BONUS} * length(prefix) AS float) / length(key)
"""

# `unnest` hides the key from the planner. For a key that its statistics lack, it would read every
# match from ix_geocode_key_key once for each weight.
_PREFIX_QUERY = text(f"""
    SELECT entry_id, max({KEY_SCORE_SQL}) AS score
    FROM unnest(ARRAY[CAST(:key AS text)]) AS prefix,
    generate_series(0, {MAX_WEIGHT}) AS weights (value), LATERAL (
        SELECT * FROM geocode_key
        WHERE weight = value AND key >= prefix AND key < prefix || chr(1114111)
        ORDER BY key LIMIT {MAX_KEYS_PER_WEIGHT}
    ) AS matches
    GROUP BY entry_id ORDER BY score DESC, entry_id LIMIT {MAX_CANDIDATE_COUNT}
""")

# The test on `min(key)` skips the scan of each weight for a name that starts no key.
_QUALIFIED_QUERY = text(f"""
    SELECT entry_id, max(weight + {QUALIFIED_EXACT_BONUS} * CAST(key = name AS int)) AS score
    FROM unnest(CAST(:names AS text[]), CAST(:qualifiers AS text[])) AS splits (name, qualifier),
    LATERAL (
        SELECT keys.* FROM generate_series({MAX_WEIGHT}, 0, -1) AS weights (value), LATERAL (
            SELECT * FROM geocode_key
            WHERE weight = value AND key >= name AND key < name || chr(1114111) OFFSET 0
        ) AS keys
        LIMIT :keys_per_split
    ) AS matches
    WHERE (SELECT min(key) FROM geocode_key WHERE key >= name) < name || chr(1114111)
        AND strpos((SELECT context_keys FROM geocode_entry WHERE id = entry_id), qualifier) > 0
    GROUP BY entry_id ORDER BY score DESC, entry_id LIMIT {MAX_CANDIDATE_COUNT}
""")

_EXACT_QUERY = text(f"""
    SELECT entry_id, weight FROM geocode_key WHERE key = :key
    ORDER BY weight DESC, entry_id LIMIT {MAX_CANDIDATE_COUNT}
""")


def fetch_scores(session: Session, statement: TextClause, **parameters: object) -> Scores:
    return dict(session.connection().execute(statement, parameters).tuples().all())


def match_prefix(session: Session, query_text: str) -> Scores:
    """Match the start of a name, of an alias or of any word of a name."""
    return fetch_scores(session, _PREFIX_QUERY, key=_make_query_key(query_text))


def match_qualified_name(session: Session, query_text: str) -> Scores:
    """Match part of a name and a qualifier, in either order: `paris france`, `中環星巴克`."""
    tokens = split_tokens(query_text)[:MAX_QUALIFIED_TOKEN_COUNT]
    halves = [("".join(tokens[:index]), "".join(tokens[index:])) for index in range(1, len(tokens))]
    splits = [
        (name, qualifier)
        for head, tail in halves
        for name, qualifier in ((head, tail), (tail, head))
        if len(name) >= (MIN_LATIN_NAME_LENGTH if name.isascii() else MIN_CHINESE_NAME_LENGTH)
    ]
    if not splits:
        return {}
    return fetch_scores(
        session,
        _QUALIFIED_QUERY,
        names=[name for name, _ in splits],
        qualifiers=[f" {qualifier}" for _, qualifier in splits],
        keys_per_split=MAX_QUALIFIED_KEY_COUNT // len(splits),
    )


def match_street_address(session: Session, query_text: str) -> Scores:
    """Match the building at an address within a longer text, or else its street."""
    for address in list_street_addresses(query_text):
        if street_scores := _match_exact_key(session, address.street):
            return _match_exact_key(session, address.text) or street_scores
    return {}


def match_nearest_branches(session: Session, query_text: str, lat: float, lon: float) -> Scores:
    """A chain has more branches of one weight than `match_prefix` reads."""
    if find_chain(query_text) is None:
        return {}
    query = PlaceSearchQuery(lat=lat, lon=lon, radius_m=BRANCH_RADIUS_M, keyword=query_text)
    place_ids = [place.id for place in find_nearest_places(session, query, query.radius_m)]
    entry_ids = session.exec(
        select(GeocodeEntry.id).where(col(GeocodeEntry.place_id).in_(place_ids))
    )
    return dict.fromkeys(entry_ids, MAX_WEIGHT)


def _match_exact_key(session: Session, query_text: str) -> Scores:
    return fetch_scores(session, _EXACT_QUERY, key=_make_query_key(query_text))


def _make_query_key(query_text: str) -> str:
    return make_search_key(query_text)[:MAX_KEY_LENGTH]
