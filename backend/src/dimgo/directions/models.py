from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

HONG_KONG_REGION = "hong-kong"


class StreetRegion(SQLModel, table=True):
    """The streets and the water of one OpenStreetMap extract."""

    __tablename__ = "street_region"

    name: str = Field(primary_key=True)
    # New with each import, so that it can key a cache.
    revision: UUID = Field(default_factory=uuid4)
    west: float
    south: float
    east: float
    north: float
    # The arrays of `StreetEdges`, as an .npz archive.
    edges_npz: bytes
    # The sea, rivers and large lakes, in the metres of the `Projection` of the bounds.
    water_wkb: bytes
    # The piers and buildings that stand in the water.
    structures_wkb: bytes
