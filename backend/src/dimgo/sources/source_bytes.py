"""Reads a source file, or one member of a ZIP archive, into memory."""

import zlib
from pathlib import Path, PurePosixPath
from zipfile import BadZipFile, ZipFile

from dimgo.sources.errors import SourceError


def describe_source(path: Path, member: str | None = None) -> str:
    """Return the name by which error messages refer to a file or an archive member."""
    return f"{path}:{member}" if member else str(path)


def read_source_text(path: Path, member: str | None = None) -> str:
    """Return the UTF-8 text of `path`, or of its archive's `member`, without a byte order mark."""
    try:
        content = _read_archive_member(path, member) if member else path.read_bytes()
        return content.decode("utf-8-sig")
    except OSError as error:
        raise SourceError(path, f"cannot be read: {error.strerror or error}") from error
    except (BadZipFile, EOFError, zlib.error) as error:
        raise SourceError(path, f"truncated or malformed ZIP archive: {error}") from error
    except UnicodeDecodeError as error:
        cause = f"encoding must be UTF-8, got an invalid byte at offset {error.start}"
        raise SourceError(describe_source(path, member), cause) from error


def _read_archive_member(path: Path, member: str) -> bytes:
    with ZipFile(path) as archive:
        for name in archive.namelist():
            if PurePosixPath(name).name.lower() == member.lower():
                return archive.read(name)
    raise SourceError(path, f"archive has no member named {member}")
