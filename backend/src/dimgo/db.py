"""The database engine, request sessions and migrations."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path
from typing import Annotated

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from fastapi import Depends, FastAPI, Request
from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine

from dimgo.config import Settings
from dimgo.errors import CommandError

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"

POOL_SIZE = 10
# For short queries outside a request's session.
POOL_OVERFLOW = 5
WAIT_TIMEOUT_SECONDS = 10


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=WAIT_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": WAIT_TIMEOUT_SECONDS},
    )


def migrate_database(engine: Engine) -> None:
    config = Config(ALEMBIC_CONFIG_PATH)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def open_migrated_database(settings: Settings) -> Engine:
    """Raise `CommandError` if a migration is pending. A schema of a later release is accepted."""
    engine = create_database_engine(settings.database_url)
    scripts = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH))
    outdated_revisions = {script.down_revision for script in scripts.walk_revisions()}
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision in outdated_revisions:
        engine.dispose()
        raise CommandError(
            f"the database at DATABASE_URL must be at migration {scripts.get_current_head()}, "
            f"got {revision or 'none'}. Run `npm run dimgo -- migrate`."
        )
    return engine


@asynccontextmanager
async def manage_database(app: FastAPI) -> AsyncIterator[None]:
    engine = app.state.engine = create_database_engine(app.state.settings.database_url)
    app.state.snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
    app.state.session_slots = asyncio.Semaphore(POOL_SIZE)
    yield
    engine.dispose()


async def open_session(request: Request) -> AsyncIterator[Session]:
    """A GET reads one snapshot, so an import that commits between two queries stays invisible.

    A request waits for its slot here. If it waited for a connection in a worker thread, the
    waiting requests could occupy every thread, and those with a connection could never finish.
    """
    state = request.app.state
    session = Session(state.snapshot_engine if request.method == "GET" else state.engine)
    await asyncio.wait_for(state.session_slots.acquire(), WAIT_TIMEOUT_SECONDS)
    async with AsyncExitStack() as cleanup:
        cleanup.callback(state.session_slots.release)
        cleanup.push_async_callback(asyncio.to_thread, session.close)
        yield session


SessionDependency = Annotated[Session, Depends(open_session, scope="function")]
