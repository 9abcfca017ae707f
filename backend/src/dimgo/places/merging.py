"""Merges the records that several sources, or one source twice, hold for one location."""

import math
import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from itertools import combinations, product
from typing import NamedTuple

from scipy.cluster.hierarchy import DisjointSet
from scipy.spatial import KDTree

from dimgo.geocoding.context import project_records
from dimgo.geocoding.kinds import OUTLET_KINDS
from dimgo.geocoding.kinds import LocationKind as Kind
from dimgo.places.records import LocationRecord
from dimgo.search_key import make_search_key
from dimgo.text import BilingualText

# Only records of one group merge: a district stays apart from its station. Default: "site".
_GROUPS = {
    Kind.RESTAURANT: "outlet",
    Kind.SHOP: "outlet",
    Kind.DISTRICT: "area",
    Kind.VILLAGE: "area",
    Kind.STATION: "station",
}
# How far apart two records of the same name may be, in addition to the larger one's extent.
_SAME_NAME_DISTANCES_M = {"outlet": 180, "site": 250, "station": 500, "area": 1200}
# A name that only contains the other needs the same kind, and this distance at most.
SIMILAR_NAME_DISTANCE_M = 50
# A source lists an outlet once, so two of its records that are further apart are two branches.
SAME_SOURCE_DISTANCE_M = 60
SAME_SOURCE_CHAIN_DISTANCE_M = 12
MIN_CONTAINED_NAME_BYTES = 5

_GENERIC_WORDS = re.compile(
    "hongkong|香港|restaurant|estate|guesthouse|宾馆|茶?餐厅|cafe|coffee|咖啡|hotel|酒店|"
    "kindergarten|幼稚园|(shopping|commercial)(centre|arcade|complex|mall)|商场"
)


class _Candidate(NamedTuple):
    is_partial_match: bool
    distance_m: float
    first: int
    second: int


def merge_records(records: Sequence[LocationRecord]) -> list[LocationRecord]:
    """Return one record per location. On a conflict, the earlier record's values win."""
    if not records:
        return []
    positions = project_records(records).tolist()
    candidates = {*_pair_same_names(records, positions), *_pair_similar_names(records, positions)}

    groups = DisjointSet(range(len(records)))
    for is_partial_match, _, first, second in sorted(candidates):
        # Whole groups are compared, so that a record between two branches cannot join them.
        are_distinct = any(
            is_partial_match
            or _are_two_branches(records[left], math.dist(positions[left], positions[right]))
            for left, right in product(groups.subset(first), groups.subset(second))
            if _get_source(records[left]) == _get_source(records[right])
        )
        if not are_distinct:
            groups.merge(first, second)
    return [
        _combine_records([records[index] for index in indexes])
        for indexes in sorted(map(sorted, groups.subsets()))
    ]


def _are_two_branches(record: LocationRecord, distance_m: float) -> bool:
    """`distance_m` is from `record` to a namesake in the same source."""
    limit_m = SAME_SOURCE_CHAIN_DISTANCE_M if record.chain_id else SAME_SOURCE_DISTANCE_M
    return record.kind in OUTLET_KINDS and distance_m > limit_m


def _make_name_key(name: str) -> str:
    return make_search_key(name.replace("&", "and")).removeprefix("the")


def _pair_same_names(
    records: Sequence[LocationRecord], positions: list[list[float]]
) -> Iterator[_Candidate]:
    indexes_by_identity = defaultdict(list)
    for index, record in enumerate(records):
        identities = {_make_name_key(name) for name in record.name}
        for identity in (identities | {record.wikidata_id}) - {""}:
            indexes_by_identity[_GROUPS.get(record.kind, "site"), identity].append(index)

    for (group, _), indexes in indexes_by_identity.items():
        for first, second in combinations(indexes, 2):
            distance_m = math.dist(positions[first], positions[second])
            extent_m = max(records[first].extent_m, records[second].extent_m)
            if distance_m <= _SAME_NAME_DISTANCES_M[group] + 2 * extent_m:
                yield _Candidate(False, distance_m, first, second)


def _pair_similar_names(
    records: Sequence[LocationRecord], positions: list[list[float]]
) -> Iterator[_Candidate]:
    distinctive_keys = [_list_distinctive_keys(record) for record in records]
    for first, second in KDTree(positions).query_pairs(SIMILAR_NAME_DISTANCE_M):
        if (
            records[first].kind is records[second].kind
            and records[first].chain_id == records[second].chain_id
            and any(
                first_key in second_key or second_key in first_key
                for first_key in distinctive_keys[first]
                for second_key in distinctive_keys[second]
            )
        ):
            yield _Candidate(True, math.dist(positions[first], positions[second]), first, second)


def _list_distinctive_keys(record: LocationRecord) -> set[str]:
    """Five bytes are five letters or two Chinese characters."""
    if record.category is None:
        return set()
    keys = (_GENERIC_WORDS.sub("", _make_name_key(name)) for name in record.list_names())
    return {key for key in keys if len(key.encode()) >= MIN_CONTAINED_NAME_BYTES}


def _get_source(record: LocationRecord) -> str:
    return record.source_ids[0].partition("-")[0]


def _combine_records(records: list[LocationRecord]) -> LocationRecord:
    if len(records) == 1:
        return records[0]
    # A hotel and its building, say: the record that is a place leads.
    records = sorted(records, key=lambda record: record.category is None)
    first = records[0]
    classified = max(records, key=lambda record: (record.category is not None, record.prominence))
    name = _combine_text([record.name for record in records])
    aliases = dict.fromkeys(alias for record in records for alias in record.list_names())
    return replace(
        first,
        source_ids=[source_id for record in records for source_id in record.source_ids],
        name=name,
        kind=classified.kind,
        category=classified.category,
        prominence=max(record.prominence for record in records),
        aliases=[alias for alias in aliases if alias not in name],
        descriptors=[descriptor for record in records for descriptor in record.descriptors],
        # The government's addresses have the floor and shop number, so they are the longest.
        address=_combine_text(
            sorted((record.address for record in records), key=lambda text: -len(text.en))
        ),
        website=_find_first_text(record.website for record in records),
        phone=_find_first_text(record.phone for record in records),
        opening_hours=_find_first_text(record.opening_hours for record in records),
        wikidata_id=_find_first_text(record.wikidata_id for record in records),
        country_code=_find_first_text(record.country_code for record in records),
        photo_files=[file_name for record in records for file_name in record.photo_files],
    )


def _combine_text(texts: Sequence[BilingualText]) -> BilingualText:
    return BilingualText(*map(_find_first_text, zip(*texts, strict=True)))


def _find_first_text(texts: Iterable[str]) -> str:
    return next(filter(None, texts), "")
