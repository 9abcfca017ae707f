from sqlalchemy import ARRAY, Index, SmallInteger, String, text
from sqlmodel import Field, SQLModel

# Misspellings are matched only against entries at least this prominent.
MIN_FUZZY_PROMINENCE = 45


class GeocodeEntry(SQLModel, table=True):
    __tablename__ = "geocode_entry"
    __table_args__ = (
        Index(
            "ix_geocode_entry_name_en",
            "name_en",
            postgresql_using="gin",
            postgresql_ops={"name_en": "gin_trgm_ops"},
            postgresql_where=text(f"prominence >= {MIN_FUZZY_PROMINENCE}"),
        ),
        Index(
            "ix_geocode_entry_place_id", "place_id", postgresql_where=text("place_id IS NOT NULL")
        ),
    )

    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    region: str = Field(index=True)
    kind: str
    prominence: int
    lat: float
    lon: float
    name_en: str
    name_zh: str
    aliases: list[str] = Field(sa_type=ARRAY(String))
    context_en: str | None
    context_zh: str | None
    # Each key is preceded by a space. See `build_context_keys`.
    context_keys: str
    country_code: str | None
    place_id: str | None


class GeocodeKey(SQLModel, table=True):
    """A text by whose prefix an entry is found.

    The primary key starts with `weight`, so a search reads a bounded number of rows for each
    weight and takes the same time for `s` as for `stanley`.
    """

    __tablename__ = "geocode_key"
    __table_args__ = (
        Index("ix_geocode_key_key", "key", text("weight DESC"), postgresql_include=["entry_id"]),
    )

    weight: int = Field(primary_key=True, sa_type=SmallInteger)
    key: str = Field(primary_key=True, sa_type=String(collation="C"))
    entry_id: int = Field(primary_key=True)
