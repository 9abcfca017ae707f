"""Finds entries for a query that matches nothing as it is spelt."""

from string import ascii_lowercase

from sqlmodel import Session, text

from dimgo.geocoding.candidates import KEY_SCORE_SQL, MAX_CANDIDATE_COUNT, Scores, fetch_scores
from dimgo.geocoding.keys import MAX_KEY_LENGTH
from dimgo.geocoding.models import MIN_FUZZY_PROMINENCE

# Nearly every shorter key is one edit away from the start of some name.
MIN_EDITED_KEY_LENGTH = 5
MAX_KEYS_PER_EDIT = 20
MIN_FUZZY_QUERY_LENGTH = 4
MIN_SIMILARITY = 0.4
# The query length at which the required similarity is 0.5.
HALF_SIMILARITY_LENGTH = 20

_EDITS_QUERY = text(f"""
    SELECT entry_id, max({KEY_SCORE_SQL}) AS score
    FROM unnest(string_to_array(:prefixes, ' ')) AS prefix, LATERAL (
        SELECT * FROM geocode_key WHERE key >= prefix AND key < prefix || chr(1114111)
        ORDER BY key, weight DESC LIMIT {MAX_KEYS_PER_EDIT}
    ) AS matches
    GROUP BY entry_id ORDER BY score DESC, entry_id LIMIT {MAX_CANDIDATE_COUNT}
""")

_SET_SIMILARITY_THRESHOLD = text(
    "SELECT set_config('pg_trgm.similarity_threshold', CAST(:threshold AS text), true)"
)
# Text without trigrams matches nothing, but `%` would compare it with every entry.
_SIMILARITY_QUERY = text(f"""
    SELECT id, prominence + 100 * similarity(name_en, :text) AS score
    FROM geocode_entry
    WHERE cardinality(show_trgm(:text)) > 0
        AND prominence >= {MIN_FUZZY_PROMINENCE} AND name_en % :text
    ORDER BY score DESC, id LIMIT {MAX_CANDIDATE_COUNT}
""")


def match_single_edit(session: Session, key: str) -> Scores:
    """Match the start of any key after one letter is deleted, swapped, replaced or inserted."""
    if len(key) < MIN_EDITED_KEY_LENGTH or not key.isascii():
        return {}
    prefixes = {edit[:MAX_KEY_LENGTH] for edit in _list_single_edits(key[: MAX_KEY_LENGTH + 1])}
    return fetch_scores(session, _EDITS_QUERY, prefixes=" ".join(sorted(prefixes)))


def match_similar_name(session: Session, query_text: str) -> Scores:
    """Match the trigrams of prominent English names.

    A typo changes a fixed number of trigrams, so a longer query must be more similar. At
    MIN_SIMILARITY, it would match names that share only `Hong Kong` with it.
    """
    length = len(query_text)
    if length < MIN_FUZZY_QUERY_LENGTH:
        return {}
    threshold = max(MIN_SIMILARITY, length / (length + HALF_SIMILARITY_LENGTH))
    session.connection().execute(_SET_SIMILARITY_THRESHOLD, {"threshold": threshold})
    return fetch_scores(session, _SIMILARITY_QUERY, text=query_text)


def _list_single_edits(key: str) -> list[str]:
    """Digits are not edited, since another house number is another address."""
    edits = []
    for index, character in enumerate(key):
        if character.isalpha():
            head, tail = key[:index], key[index + 1 :]
            edits += [head + tail, head + tail[:1] + character + tail[1:]]
            edits += [head + letter + tail for letter in ascii_lowercase]
            edits += [head + letter + character + tail for letter in ascii_lowercase]
    return edits
