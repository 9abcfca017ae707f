"""Joins the Chinese archive to the English one. They share their ids."""

import polars as pl

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.files import SourceFiles
from dimgo.sources.source_bytes import describe_source
from dimgo.timetable.gtfs.rows import check_invalid_row_count
from dimgo.timetable.report import ImportReport


def join_chinese_column(
    table: pl.DataFrame,
    files: SourceFiles,
    member: str,
    id_column: str,
    name_column: str,
    report: ImportReport,
) -> pl.DataFrame:
    """Append the column `name_zh`, which repeats the English name where there is no Chinese one."""
    chinese_names = read_csv_table(
        files.gtfs_zh, {id_column: str, name_column: str}, member=member, optional=[name_column]
    )
    chinese_names = chinese_names.rename({name_column: "name_zh"}).unique(id_column, keep="first")
    table = table.join(chinese_names, on=id_column, how="left", maintain_order="left")
    untranslated_ids = table.filter(pl.col("name_zh").is_null())[id_column].to_list()
    reason = f"{name_column} has no Chinese translation"
    source = describe_source(files.gtfs_zh, member)
    check_invalid_row_count(untranslated_ids, table.height, source, reason)
    report.repair_rows(member, reason, untranslated_ids)
    return table.with_columns(pl.col("name_zh").fill_null(pl.col(name_column)))
