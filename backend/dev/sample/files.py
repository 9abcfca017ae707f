"""Reads the sample's tables, and writes the file formats that the publishers use."""

import csv
import io
import json
import tomllib
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import TypeVar
from zipfile import ZipFile

from pydantic import TypeAdapter

TABLE_DIRECTORY = Path(__file__).parent / "tables"

Content = TypeVar("Content")
Row = Mapping[str, object]


def read_csv_rows(name: str, row_type: type[Content]) -> list[Content]:
    with (TABLE_DIRECTORY / name).open(encoding="utf-8", newline="") as file:
        return list(map(TypeAdapter(row_type).validate_python, csv.DictReader(file)))


def read_toml(name: str, schema: type[Content]) -> Content:
    text = (TABLE_DIRECTORY / name).read_text(encoding="utf-8")
    return TypeAdapter(schema).validate_python(tomllib.loads(text))


def format_csv(rows: Sequence[Row]) -> str:
    buffer = io.StringIO()
    writer = csv.DictWriter(buffer, list(rows[0]))
    writer.writeheader()
    writer.writerows(rows)
    return buffer.getvalue()


def write_text(path: Path, text: str) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(text, encoding="utf-8", newline="")


def write_json(path: Path, content: object) -> None:
    write_text(path, json.dumps(content, ensure_ascii=False))


def write_zip(path: Path, members: Mapping[str, str]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with ZipFile(path, "w") as archive:
        for name, text in members.items():
            archive.writestr(name, text)
