from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, HTTPException, Path, Query

from dimgo.config import SettingsDependency
from dimgo.db import SessionDependency
from dimgo.operations.rate_limit import RateLimit
from dimgo.places import reviews, search
from dimgo.places.clusters import cluster_places
from dimgo.places.details import build_place_detail
from dimgo.places.parameters import (
    InstallationHash,
    OptionalCentre,
    OptionalInstallationHash,
    PlaceClusterQuery,
    PlaceId,
    PlaceSearchQuery,
)
from dimgo.places.schemas import (
    OwnReview,
    PlaceCluster,
    PlaceDetail,
    PlaceSearchResult,
    ReportInput,
    ReviewInput,
)
from dimgo.places.stored_place import StoredPlace, find_place
from dimgo.schemas import ErrorResponse

# Per client address, which many riders of one mobile carrier can share.
REVIEW_RATE_LIMIT = RateLimit(scope="review", max_request_count=60, window=timedelta(hours=1))
REPORT_RATE_LIMIT = RateLimit(scope="report", max_request_count=30, window=timedelta(hours=1))

NOT_FOUND: dict[int | str, dict[str, Any]] = {404: {"model": ErrorResponse}}
RATE_LIMITED: dict[int | str, dict[str, Any]] = {429: {"model": ErrorResponse}}

router = APIRouter(tags=["places"])


def require_place(session: SessionDependency, place_id: str) -> StoredPlace:
    place = find_place(session, place_id)
    if place is None:
        raise HTTPException(404, f"no place has id {place_id}")
    return place


@router.get("/places/search")
def search_places(
    query: Annotated[PlaceSearchQuery, Query()], session: SessionDependency
) -> PlaceSearchResult:
    """One page of the matching places, nearest first."""
    return search.search_places(session, query)


@router.get("/places/clusters")
def list_place_clusters(
    query: Annotated[PlaceClusterQuery, Query()], session: SessionDependency
) -> list[PlaceCluster]:
    """All the matching places in the viewport, grouped into at most 400 grid cells."""
    return cluster_places(session, query)


@router.get("/places/{placeId}", responses=NOT_FOUND)
def get_place(
    place_id: PlaceId,
    centre: Annotated[OptionalCentre, Query()],
    installation_hash: OptionalInstallationHash,
    session: SessionDependency,
    settings: SettingsDependency,
) -> PlaceDetail:
    place = require_place(session, place_id)
    return build_place_detail(session, settings, place, centre, installation_hash)


@router.put(
    "/places/{placeId}/review",
    responses=NOT_FOUND | RATE_LIMITED,
    dependencies=[Depends(REVIEW_RATE_LIMIT)],
)
def put_review(
    place_id: PlaceId,
    review: ReviewInput,
    installation_hash: InstallationHash,
    session: SessionDependency,
) -> OwnReview:
    """Create or replace the calling installation's review."""
    place = require_place(session, place_id)
    return reviews.save_review(session, place.id, installation_hash, review)


@router.delete(
    "/places/{placeId}/review",
    status_code=204,
    responses=RATE_LIMITED,
    dependencies=[Depends(REVIEW_RATE_LIMIT)],
)
def delete_review(
    place_id: PlaceId, installation_hash: InstallationHash, session: SessionDependency
) -> None:
    """Delete the calling installation's review, even while its place is absent from the index."""
    place = find_place(session, place_id)
    reviews.remove_review(session, place.id if place else place_id, installation_hash)


@router.post(
    "/reviews/{reviewId}/reports",
    status_code=204,
    responses=NOT_FOUND | RATE_LIMITED,
    dependencies=[Depends(REPORT_RATE_LIMIT)],
)
def report_review(
    review_id: Annotated[UUID, Path(alias="reviewId")],
    installation_hash: InstallationHash,
    session: SessionDependency,
    report: ReportInput | None = None,
) -> None:
    """Report a comment to the operator. The caller no longer sees it."""
    reason = (report or ReportInput()).reason
    if not reviews.save_report(session, review_id, installation_hash, reason):
        raise HTTPException(404, f"no review has id {review_id}")
