"""The CSV reader of every importer."""

import re
from collections.abc import Collection, Mapping
from pathlib import Path

import polars as pl

from dimgo.sources.errors import SourceError
from dimgo.sources.source_bytes import describe_source, read_source_text

ColumnType = type[str] | type[int] | type[float]

_ROW_NUMBER = "__row_number"
_OTHER_SEPARATORS = {";": "a semicolon", "\t": "a tab", "|": "a vertical bar"}
_LEADING_BLANK_ROWS = re.compile(r"\A(?:[ \t,]*\n)+")
_PADDED_QUOTED_CELL = re.compile(r'(^|,)[ \t]*("(?:[^"]|"")*")[ \t]*(?=,|$)', re.MULTILINE)


def read_csv_table(
    path: Path,
    columns: Mapping[str, ColumnType],
    *,
    member: str | None = None,
    optional: Collection[str] = (),
) -> pl.DataFrame:
    """Return `columns` of the CSV file at `path`, or of `member` in the ZIP archive at `path`.

    A byte order mark, any line ending, blank rows, padded cells and the case of the header make
    no difference. `6.00` reads as `6` in every column, and `060` as 60 in an integer column.
    A column in `optional` may be absent or have empty cells, which are null; in any other column
    an empty cell is a `SourceError`.
    """
    source = describe_source(path, member)
    table = _parse_cells(source, read_source_text(path, member))
    table = _select_columns(source, table, columns, optional)
    return pl.DataFrame(
        _convert_column(source, table, name, column_type, is_optional=name in optional)
        for name, column_type in columns.items()
    )


def _parse_cells(source: str, text: str) -> pl.DataFrame:
    """Return every non-blank row as trimmed text, with its 1-based row number in the file."""
    text = text.replace("\r\n", "\n").replace("\r", "\n")
    content = _LEADING_BLANK_ROWS.sub("", text)
    skipped_row_count = text.count("\n", 0, len(text) - len(content))
    if '"' in content:
        content = _PADDED_QUOTED_CELL.sub(r"\1\2", content)
    if not content:
        raise SourceError(source, "file is empty")
    header = content.partition("\n")[0]
    _check_separator(source, header)
    try:
        table = pl.read_csv(content.encode(), infer_schema=False)
    except pl.exceptions.PolarsError as error:
        cause = f"malformed CSV under the header {header[:80]!r}: {str(error).splitlines()[0]}"
        raise SourceError(source, cause) from error
    cells = pl.exclude(_ROW_NUMBER)
    return (
        table.select(pl.all().str.strip_chars().replace("", None))
        .with_row_index(_ROW_NUMBER, offset=skipped_row_count + 2)
        .filter(pl.any_horizontal(cells.is_not_null()))
    )


def _check_separator(source: str, header: str) -> None:
    for separator, name in _OTHER_SEPARATORS.items():
        if separator in header and "," not in header:
            raise SourceError(source, f"the separator must be a comma, got {name}")


def _select_columns(
    source: str, table: pl.DataFrame, columns: Collection[str], optional: Collection[str]
) -> pl.DataFrame:
    header_names = {name.strip().casefold(): name for name in table.columns}
    missing_names = [
        name for name in columns if name.casefold() not in header_names and name not in optional
    ]
    if missing_names:
        header = table.drop(_ROW_NUMBER).columns
        cause = f"the header must have columns {missing_names}, got {header}"
        raise SourceError(source, cause)
    return table.select(
        _ROW_NUMBER,
        *(
            pl.col(header_names[name.casefold()]).alias(name)
            if name.casefold() in header_names
            else pl.lit(None, pl.String).alias(name)
            for name in columns
        ),
    )


def _convert_column(
    source: str, table: pl.DataFrame, name: str, column_type: ColumnType, *, is_optional: bool
) -> pl.Series:
    cells = table[name].str.replace(r"^(-?\d+)\.0+$", "$1")
    if column_type is int:
        values = cells.cast(pl.Int64, strict=False)
    elif column_type is float:
        values = cells.cast(pl.Float64, strict=False)
        values = values.set(~values.is_finite().fill_null(True), None)
    else:
        values = cells
    is_invalid = values.is_null() & cells.is_not_null() if is_optional else values.is_null()
    if is_invalid.any():
        row = table.filter(is_invalid).row(0, named=True)
        expected = {str: "non-empty text", int: "an integer", float: "a number"}[column_type]
        actual = "an empty cell" if row[name] is None else repr(row[name])
        raise SourceError(
            source, f"row {row[_ROW_NUMBER]}: {name} must be {expected}, got {actual}"
        )
    return values
