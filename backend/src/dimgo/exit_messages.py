"""Turns the failures that an operator can correct into a message and exit status 1."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import InsufficientPrivilege
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, NotSupportedError, OperationalError

from dimgo.config import Settings
from dimgo.errors import CommandError
from dimgo.timetable.feed.encoding import FeedLimitError


@contextmanager
def exit_on_command_error() -> Iterator[None]:
    """Any other exception is a bug, and keeps its traceback."""
    try:
        yield
    except Exception as error:
        message = _describe_error(error)
        if message is None:
            raise
        print(f"Error: {message}", file=sys.stderr)
        sys.exit(1)


def _describe_error(error: Exception) -> str | None:
    match error:
        case CommandError() | FeedLimitError():
            return str(error)
        case ValidationError() if error.title == Settings.__name__:
            return _describe_invalid_settings(error)
        case OperationalError():
            return f"PostgreSQL is not available at DATABASE_URL: {error.orig}"
        # A missing extension, or a role that may not create one.
        case NotSupportedError() | DBAPIError(orig=InsufficientPrivilege()):
            return f"PostgreSQL at DATABASE_URL refused a statement: {error.orig}"
    return None


def _describe_invalid_settings(error: ValidationError) -> str:
    """Omits the values, since one can hold a password."""
    causes = [
        f"{str(item['loc'][0]).upper()} is "
        + ("not set" if item["type"] == "missing" else f"invalid: {item['msg']}")
        for item in error.errors()
    ]
    return f"{'; '.join(causes)}. Copy .env.example to .env, and check the values."
