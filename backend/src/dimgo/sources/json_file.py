"""The JSON reader of every importer."""

from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from dimgo.sources.errors import SourceError
from dimgo.sources.source_bytes import describe_source, read_source_text

Content = TypeVar("Content")


def read_json_file(path: Path, schema: type[Content], *, member: str | None = None) -> Content:
    """Return the JSON at `path`, or in the archive's `member`, validated against `schema`.

    `schema` is any type that pydantic accepts, such as `list[KmbStop]`.
    """
    try:
        return TypeAdapter(schema).validate_json(read_source_text(path, member))
    except ValidationError as error:
        raise SourceError(describe_source(path, member), _describe_first_error(error)) from error


def _describe_first_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])
    return f"at {location}: {first_error['msg']}" if location else first_error["msg"]
