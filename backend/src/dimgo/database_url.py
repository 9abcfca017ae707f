"""The type of the `DATABASE_URL` setting."""

from typing import Annotated
from urllib.parse import unquote

from pydantic import AfterValidator
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

_EXPECTED_FORM = "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE"


def normalise_database_url(text: str) -> str:
    """Return the URL in the form that both SQLAlchemy and libpq accept."""
    try:
        url = make_url(text)
    except (ArgumentError, ValueError) as error:
        raise ValueError(_EXPECTED_FORM) from error
    if url.get_backend_name() not in ("postgresql", "postgres"):
        raise ValueError(f"{_EXPECTED_FORM}, got the scheme {url.drivername}")
    host = unquote(url.host or "")
    # SQLAlchemy takes a socket directory only as a query parameter.
    if host.startswith("/"):
        url = url.set(host="").update_query_dict({"host": host})
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


DatabaseUrl = Annotated[str, AfterValidator(normalise_database_url)]
