"""Drops and counts the rows of a GTFS table that fail validation."""

from collections.abc import Mapping
from pathlib import Path

import polars as pl

from dimgo.sources.errors import SourceError
from dimgo.sources.source_bytes import describe_source
from dimgo.timetable.report import ImportReport

# More invalid rows than both of these mean that the file is damaged, not that a row is mistyped.
MAX_INVALID_ROW_SHARE = 0.05
MAX_INVALID_ROW_COUNT = 10


def reject_rows(
    table: pl.DataFrame,
    requirements: Mapping[str, pl.Expr],
    path: Path,
    member: str,
    id_column: str,
    report: ImportReport,
) -> pl.DataFrame:
    """Return the rows that meet `requirements`, whose keys describe the failure of each."""
    row_count = table.height
    for reason, requirement in requirements.items():
        is_valid = requirement.fill_null(False)
        row_ids = table.filter(~is_valid)[id_column].to_list()
        check_invalid_row_count(row_ids, row_count, describe_source(path, member), reason)
        report.reject_rows(member, reason, row_ids)
        table = table.filter(is_valid)
    return table


def check_invalid_row_count(row_ids: list[str], row_count: int, source: str, reason: str) -> None:
    max_count = max(MAX_INVALID_ROW_COUNT, MAX_INVALID_ROW_SHARE * row_count)
    if len(row_ids) > max_count or 0 < len(row_ids) == row_count:
        cause = f"{reason} in {len(row_ids)} of {row_count} rows, starting with {row_ids[0]}"
        raise SourceError(source, cause)
