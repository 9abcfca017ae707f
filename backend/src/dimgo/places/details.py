"""Adds the reviews and the street view to a place."""

from sqlmodel import Session

from dimgo.config import Settings
from dimgo.places.parameters import OptionalCentre
from dimgo.places.presentation import build_place_fields, measure_distances_m
from dimgo.places.reviews import find_own_review, list_visible_reviews, summarise_ratings
from dimgo.places.schemas import Photo, PlaceDetail
from dimgo.places.stored_place import StoredPlace
from dimgo.places.street_view import find_street_view


def build_place_detail(
    session: Session,
    settings: Settings,
    place: StoredPlace,
    centre: OptionalCentre,
    installation_hash: str | None,
) -> PlaceDetail:
    ratings = summarise_ratings(session, [place.id], installation_hash)[place.id]
    has_reviews = any(ratings.star_counts)
    street_view = find_street_view(session, settings, place.lat, place.lon)
    return PlaceDetail(
        **build_place_fields(place, ratings),
        distance_m=measure_distances_m([place], *centre.position)[0] if centre.position else None,
        photos=[Photo.model_validate(photo) for photo in place.photos],
        street_view_url=street_view.url if street_view else None,
        street_view=street_view,
        star_counts=ratings.star_counts,
        reviews=list_visible_reviews(session, place.id, installation_hash) if has_reviews else [],
        own_review=find_own_review(session, place.id, installation_hash) if has_reviews else None,
    )
