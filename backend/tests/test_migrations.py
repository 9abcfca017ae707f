import sys

from alembic import command
from alembic.config import Config

from dimgo.db import ALEMBIC_CONFIG_PATH


def test_the_migrations_create_the_tables_of_the_models(engine, capsys):
    config = Config(ALEMBIC_CONFIG_PATH, stdout=sys.stdout)
    with engine.connect() as connection:
        config.attributes["connection"] = connection
        command.check(config)
    assert "No new upgrade operations detected" in capsys.readouterr().out
