"""The dev entry on a disposable database, for the end-to-end tests. Stop it with SIGINT."""

import os

import typer

from dev.serve import serve_dev_api
from dev.temporary_database import create_temporary_database
from dimgo.exit_messages import exit_on_command_error

if __name__ == "__main__":
    with exit_on_command_error(), create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        typer.run(serve_dev_api)
