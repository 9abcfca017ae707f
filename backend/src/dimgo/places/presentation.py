"""Converts a stored place to the fields of its API schemas."""

from collections.abc import Sequence
from typing import Any

from dimgo.geometry import compute_haversine_m
from dimgo.places.opening_hours import parse_weekly_intervals, split_opening_rules
from dimgo.places.reviews import RatingSummary
from dimgo.places.schemas import OpeningInterval
from dimgo.places.stored_place import StoredPlace


def build_place_fields(place: StoredPlace, ratings: RatingSummary) -> dict[str, Any]:
    """Return the arguments of `PlaceFields`."""
    intervals = parse_weekly_intervals(place.opening_hours) if place.opening_hours else None
    return {
        "id": place.id,
        "name": place.name_en,
        "name_en": place.name_en,
        "name_zh": place.name_zh,
        "category": place.category,
        "lat": place.lat,
        "lon": place.lon,
        "rating": ratings.compute_mean(),
        "rating_count": sum(ratings.star_counts),
        "address": place.address_en,
        "address_en": place.address_en,
        "address_zh": place.address_zh,
        "website": place.website,
        "phone": place.phone,
        "hours": split_opening_rules(place.opening_hours) if place.opening_hours else None,
        "opening_intervals": intervals
        and [OpeningInterval(start_minute=start, end_minute=end) for start, end in intervals],
        "time_zone": place.time_zone,
        "photo_urls": [photo["url"] for photo in place.photos],
        "tips": ratings.newest_comments,
    }


def measure_distances_m(places: Sequence[StoredPlace], lat: float, lon: float) -> list[int]:
    lats, lons = [place.lat for place in places], [place.lon for place in places]
    return [round(distance_m) for distance_m in compute_haversine_m(lat, lon, lats, lons).tolist()]
