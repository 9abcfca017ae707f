"""Says what `npm run dev` lacks: the Python packages, `DATABASE_URL`, PostgreSQL or PostGIS.

Only the standard library is imported at the top, since the packages may be what is missing.
"""

import sys
from importlib import import_module


def check_packages() -> None:
    try:
        import_module("dev.serve")
    except ModuleNotFoundError as error:
        sys.exit(
            f"The server's Python package {error.name!r} is missing. Install the packages with:\n"
            f"  {sys.executable} -m pip install -r backend/requirements.txt"
        )


def check_database() -> None:
    from dimgo.config import Settings
    from dimgo.db import create_database_engine
    from dimgo.errors import CommandError
    from dimgo.exit_messages import exit_on_command_error

    with exit_on_command_error():
        engine = create_database_engine(Settings().database_url)
        with engine.connect() as connection:
            query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
            has_postgis = connection.exec_driver_sql(query).first() is not None
        engine.dispose()
        if not has_postgis:
            raise CommandError("PostgreSQL runs, but its PostGIS extension is not installed.")


if __name__ == "__main__":
    check_packages()
    check_database()
