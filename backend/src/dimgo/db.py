"""The database engine, request sessions and migrations."""

from collections.abc import Iterator
from pathlib import Path
from typing import Annotated

from alembic import command
from alembic.config import Config
from fastapi import Depends, Request
from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_engine(url, pool_pre_ping=True, pool_size=10, max_overflow=30)


def migrate_database(engine: Engine) -> None:
    config = Config(ALEMBIC_CONFIG_PATH)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def open_session(request: Request) -> Iterator[Session]:
    with Session(request.app.state.engine) as session:
        yield session


SessionDependency = Annotated[Session, Depends(open_session)]
