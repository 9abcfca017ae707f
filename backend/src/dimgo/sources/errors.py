from pathlib import Path

from dimgo.errors import CommandError


class SourceError(CommandError):
    """A source file is missing, truncated, malformed or implausible. The import stops."""

    def __init__(self, path: Path | str, cause: str) -> None:
        super().__init__(f"{path}: {cause}")
