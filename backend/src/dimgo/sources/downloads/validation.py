"""Checks that a downloaded file is whole before it replaces an older one."""

import json
from pathlib import Path
from zipfile import ZipFile

_SIGNATURES = {".pmtiles": b"PMTiles", ".pbf": b"OSMHeader"}
_HEADER_BYTE_COUNT = 64


def validate_download(path: Path) -> None:
    """Raise `ValueError` or `BadZipFile` if `path` is not a complete file of its type."""
    with path.open("rb") as file:
        header = file.read(_HEADER_BYTE_COUNT)
    if not header.strip():
        raise ValueError(f"{path.name} is empty")
    if header.lstrip().startswith(b"<") or _SIGNATURES.get(path.suffix, b"") not in header:
        raise ValueError(f"{path.name} is not a {path.suffix} file: it starts with {header[:20]!r}")
    if path.suffix == ".json":
        json.loads(path.read_bytes())
    if path.suffix == ".zip":
        with ZipFile(path) as archive:
            if member := archive.testzip():
                raise ValueError(f"{path.name} has a wrong checksum for {member}")
