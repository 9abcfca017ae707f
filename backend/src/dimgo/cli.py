"""The operator's command line: `npm run dimgo -- COMMAND`."""

import json

import typer
import uvicorn

from dimgo.config import Settings
from dimgo.db import create_database_engine, migrate_database, open_migrated_database
from dimgo.exit_messages import exit_on_command_error
from dimgo.import_commands import commands as import_commands
from dimgo.main import create_app
from dimgo.operations.logs import configure_logging
from dimgo.places.commands import commands as place_commands

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(import_commands)
cli.add_typer(place_commands)


@cli.callback()
def prepare_command(context: typer.Context) -> None:
    """DimGo's server. The settings are environment variables, which .env.example describes."""
    context.with_resource(exit_on_command_error())


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Start the API."""
    open_migrated_database(Settings()).dispose()
    configure_logging()
    uvicorn.run(
        "dimgo.main:create_server_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        log_level="info",
        # The app reads the forwarding headers itself, according to TRUSTED_PROXIES.
        proxy_headers=False,
        server_header=False,
    )


@cli.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(create_database_engine(Settings().database_url))


@cli.command("print-openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Does not connect to the database."""
    settings = Settings(database_url="postgresql://localhost/unused")
    print(json.dumps(create_app(settings).openapi(), indent=2))
