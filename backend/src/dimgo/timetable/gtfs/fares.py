"""Reads adult fares. A fare's id names its route, bound and the two stop sequence numbers."""

from pathlib import Path

import polars as pl

from dimgo.sources.csv_table import read_csv_table
from dimgo.timetable.gtfs.rows import reject_rows
from dimgo.timetable.report import ImportReport

FARES = "fare_attributes.txt"

_FARE_ID = r"^(?<route_id>[^-]+)-(?<bound>[12])-(?<from_seq>[0-9]{1,4})-(?<to_seq>[0-9]{1,4})$"
_MAX_PRICE_HKD = 1000


def read_fares(
    path: Path, report: ImportReport
) -> dict[tuple[str, int], dict[tuple[int, int], int]]:
    """Return cents by (boarding seq, alighting seq), for each (route id, bound)."""
    table = read_csv_table(path, {"fare_id": str, "price": float}, member=FARES)
    table = table.with_columns(pl.col("fare_id").str.extract_groups(_FARE_ID).struct.unnest())
    table = table.with_columns(pl.col("bound", "from_seq", "to_seq").cast(pl.Int64))
    requirements = {
        "fare_id is not <route>-<bound>-<from>-<to>": pl.col("from_seq") < pl.col("to_seq"),
        f"price is not 0 to {_MAX_PRICE_HKD}": pl.col("price").is_between(0, _MAX_PRICE_HKD),
    }
    table = reject_rows(table, requirements, path, FARES, "fare_id", report)
    groups = table.group_by("route_id", "bound").agg(
        "from_seq", "to_seq", cents=(pl.col("price") * 100).round().cast(pl.Int64)
    )
    return {
        (route_id, bound): dict(zip(zip(from_seqs, to_seqs, strict=True), cents, strict=True))
        for route_id, bound, from_seqs, to_seqs, cents in groups.iter_rows()
    }
