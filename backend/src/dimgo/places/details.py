from sqlmodel import Session

from dimgo.config import Settings
from dimgo.places.models import PlaceRow, PlaceSource
from dimgo.places.parameters import OptionalCentre
from dimgo.places.presentation import build_place_fields, measure_distance_m
from dimgo.places.reviews import find_own_review, list_visible_reviews, summarise_ratings
from dimgo.places.schemas import Photo, PlaceDetail
from dimgo.places.street_view import find_street_view


def find_place(session: Session, place_id: str) -> PlaceRow | None:
    """The id of a place that an import merged into another resolves to that other place."""
    if row := session.get(PlaceRow, place_id):
        return row
    source = session.get(PlaceSource, place_id)
    return session.get(PlaceRow, source.place_id) if source else None


def build_place_detail(
    session: Session,
    settings: Settings,
    row: PlaceRow,
    centre: OptionalCentre,
    installation_hash: str | None,
) -> PlaceDetail:
    ratings = summarise_ratings(session, [row.id])[row.id]
    street_view = find_street_view(session, settings, row.lat, row.lon)
    return PlaceDetail(
        **build_place_fields(row, ratings),
        distance_m=measure_distance_m(row, *centre.position) if centre.position else None,
        photos=[Photo.model_validate(photo) for photo in row.photos],
        street_view_url=street_view.url if street_view else None,
        street_view=street_view,
        star_counts=ratings.star_counts,
        reviews=list_visible_reviews(session, row.id, installation_hash),
        own_review=find_own_review(session, row.id, installation_hash),
    )
