from pydantic import Field

from dimgo.geocoding.kinds import LocationKind
from dimgo.places.parameters import OptionalCentre, SearchText
from dimgo.schemas import ApiSchema


class GeocodeQuery(OptionalCentre):
    """With lat and lon, the nearer of similar results ranks first."""

    q: SearchText
    limit: int = Field(default=10, ge=1, le=20)


class SearchCentre(ApiSchema):
    label: str = Field(description="nameEn, contextEn and the country: `Paris, France`.")
    lat: float
    lon: float
    name_en: str = Field(description="Falls back to the local name.")
    name_zh: str = Field(description="Falls back to nameEn.")
    context_en: str | None = Field(description="The area in Hong Kong; elsewhere, the country.")
    context_zh: str | None
    kind: LocationKind
    country_code: str | None = Field(description="ISO 3166-1 alpha-2; HK for Hong Kong.")
    place_id: str | None = Field(description="Set when /places/{placeId} has details.")
