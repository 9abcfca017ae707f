from collections.abc import Iterable, Mapping
from operator import itemgetter

from psycopg import sql
from sqlmodel import Session, SQLModel


def copy_rows(
    session: Session, model: type[SQLModel], rows: Iterable[Mapping[str, object]]
) -> None:
    """Insert `rows`, which have every field of `model`, with COPY in the session's transaction."""
    columns = list(model.model_fields)
    get_values = itemgetter(*columns)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(str(model.__tablename__)), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(get_values(row))
