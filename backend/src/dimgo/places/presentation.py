"""Converts a stored place to the fields of its API schemas."""

from typing import Any

from dimgo.geometry import compute_haversine_m
from dimgo.places.models import PlaceRow
from dimgo.places.opening_hours import parse_weekly_intervals, split_opening_rules
from dimgo.places.reviews import RatingSummary
from dimgo.places.schemas import OpeningInterval


def build_place_fields(row: PlaceRow, ratings: RatingSummary) -> dict[str, Any]:
    """Return the arguments of `PlaceFields`."""
    intervals = parse_weekly_intervals(row.opening_hours) if row.opening_hours else None
    return {
        "id": row.id,
        "name": row.name_en,
        "name_en": row.name_en,
        "name_zh": row.name_zh,
        "category": row.category,
        "lat": row.lat,
        "lon": row.lon,
        "rating": ratings.compute_mean(),
        "rating_count": sum(ratings.star_counts),
        "address": row.address_en,
        "address_en": row.address_en,
        "address_zh": row.address_zh,
        "website": row.website,
        "phone": row.phone,
        "hours": split_opening_rules(row.opening_hours) if row.opening_hours else None,
        "opening_intervals": intervals
        and [OpeningInterval(start_minute=start, end_minute=end) for start, end in intervals],
        "time_zone": row.time_zone,
        "photo_urls": [photo["url"] for photo in row.photos],
        "tips": ratings.newest_comments,
    }


def measure_distance_m(row: PlaceRow, lat: float, lon: float) -> int:
    return round(float(compute_haversine_m(lat, lon, row.lat, row.lon)))
