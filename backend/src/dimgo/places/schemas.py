"""Response and request bodies of the places API."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from dimgo.places.categories import PlaceCategory
from dimgo.schemas import ApiSchema

MAX_COMMENT_LENGTH = 500

# PostgreSQL cannot store U+0000 in text.
TEXT_PATTERN = r"^[^\x00]*$"

ReportReason = Literal["spam", "offensive", "irrelevant", "other"]


class OpeningInterval(ApiSchema):
    """Minutes since Monday 00:00 in the place's time zone, with `start < end <= 10080`.

    Intervals are sorted and do not touch. One that spans Sunday midnight is split there.
    """

    start_minute: int
    end_minute: int


class Photo(ApiSchema):
    url: str
    page_url: str = Field(description="The Wikimedia Commons page, which holds the full credit.")
    author: str | None
    licence: str | None
    licence_url: str | None


class StreetView(ApiSchema):
    url: str
    kind: Literal["picture", "panorama", "page"] = Field(
        description="A flat image, an equirectangular 360° image, or a provider's web page."
    )
    credit: str | None
    captured_at: datetime | None
    initial_yaw: int = Field(
        description="Degrees clockwise from the centre of a panorama to the place, -180 to 180."
    )


class Review(ApiSchema):
    id: str
    rating: int
    comment: str | None
    updated_at: datetime


class OwnReview(Review):
    is_hidden: bool = Field(description="An operator has hidden the comment from other riders.")


class PlaceFields(ApiSchema):
    id: str
    name: str = Field(description="Same as nameEn.")
    name_en: str = Field(description="Falls back to the local name.")
    name_zh: str = Field(description="Falls back to nameEn.")
    category: PlaceCategory
    lat: float
    lon: float
    rating: float | None = Field(description="Mean of the riders' stars, to one decimal.")
    rating_count: int
    address: str | None = Field(description="Same as addressEn.")
    address_en: str | None
    address_zh: str | None
    website: str | None = Field(description="Always http or https.")
    phone: str | None
    hours: list[str] | None = Field(description="The source's rules, in OpenStreetMap's syntax.")
    opening_intervals: list[OpeningInterval] | None = Field(
        description="The regular week. Null when `hours` is unknown or not a weekly schedule."
    )
    time_zone: str | None = Field(description="IANA name, such as Asia/Hong_Kong.")
    photo_urls: list[str]
    tips: list[str] = Field(description="The newest comments.")


class Place(PlaceFields):
    distance_m: int


class PlaceDetail(PlaceFields):
    distance_m: int | None = Field(description="Null unless the request has lat and lon.")
    photos: list[Photo] = Field(description="`photoUrls` with their credits.")
    street_view_url: str | None
    street_view: StreetView | None
    star_counts: list[int] = Field(description="The number of ratings of 1 to 5 stars.")
    reviews: list[Review] = Field(description="Other riders' visible comments, newest first.")
    own_review: OwnReview | None


class PlaceSearchResult(ApiSchema):
    total_count: int
    places: list[Place]


class PlacePin(ApiSchema):
    id: str
    name_en: str
    name_zh: str
    category: PlaceCategory


class PlaceCluster(ApiSchema):
    lat: float
    lon: float
    count: int
    place: PlacePin | None = Field(description="Set when count is 1.")


class ReviewInput(ApiSchema):
    rating: int = Field(ge=1, le=5, strict=True)
    comment: (
        Annotated[
            str,
            StringConstraints(
                strip_whitespace=True, max_length=MAX_COMMENT_LENGTH, pattern=TEXT_PATTERN
            ),
        ]
        | None
    ) = None


class ReportInput(ApiSchema):
    reason: ReportReason = "other"
