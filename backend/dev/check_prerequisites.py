"""Says what `npm run dev` lacks: the Python packages, `DATABASE_URL`, PostgreSQL or PostGIS.

Only the standard library is imported at the top, since the packages may be what is missing.
"""

import os
import sys

CONNECT_TIMEOUT_SECONDS = 5


def find_missing_prerequisite() -> str | None:
    try:
        import PIL  # noqa: F401
        import psycopg

        import dimgo.main  # noqa: F401
    except ModuleNotFoundError as error:
        return (
            f"The server's Python package {error.name!r} is missing. Install the packages with:\n"
            f"  {sys.executable} -m pip install -r backend/requirements.txt"
        )

    database_url = os.environ.get("DATABASE_URL")
    if not database_url:
        return "DATABASE_URL is not set. Copy .env.example to .env, and enter PostgreSQL's address."
    try:
        with psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS) as connection:
            query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
            has_postgis = connection.execute(query).fetchone() is not None
    except psycopg.Error as error:
        return f"PostgreSQL is not available at DATABASE_URL: {str(error).splitlines()[0]}"
    return None if has_postgis else "PostgreSQL runs, but its PostGIS extension is not installed."


if __name__ == "__main__":
    sys.exit(find_missing_prerequisite())
