"""Riders' ratings and comments: one per installation and place."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, exists, func, select, text

from dimgo.places.models import ReviewReport, ReviewRow
from dimgo.places.schemas import OwnReview, ReportReason, Review, ReviewInput

STAR_VALUES = range(1, 6)
MAX_TIP_COUNT = 3
MAX_REVIEW_COUNT = 50

_SUMMARY_QUERY = text(f"""
    SELECT
        place_id,
        ARRAY[{", ".join(f"count(*) FILTER (WHERE rating = {stars})" for stars in STAR_VALUES)}],
        (array_agg(comment ORDER BY updated_at DESC) FILTER (
            WHERE comment IS NOT NULL AND NOT is_hidden AND NOT EXISTS (
                SELECT FROM review_report AS report
                WHERE report.review_id = review.id AND report.installation_hash = :installation_hash
            )
        ))[1 : {MAX_TIP_COUNT}]
    FROM review WHERE place_id = ANY(:place_ids) GROUP BY place_id
""")


class RatingSummary(NamedTuple):
    star_counts: list[int]
    newest_comments: list[str]

    def compute_mean(self) -> float | None:
        star_total = sum(stars * count for stars, count in enumerate(self.star_counts, start=1))
        return round(star_total / sum(self.star_counts), 1) if star_total else None


def summarise_ratings(
    session: Session, place_ids: Sequence[str], installation_hash: str | None = None
) -> dict[str, RatingSummary]:
    """The comments omit those that the installation with `installation_hash` has reported."""
    summaries = dict.fromkeys(place_ids, RatingSummary([0] * len(STAR_VALUES), []))
    parameters = {"place_ids": list(place_ids), "installation_hash": installation_hash}
    rows = session.connection().execute(_SUMMARY_QUERY, parameters)
    for place_id, star_counts, comments in rows:
        summaries[place_id] = RatingSummary(star_counts, comments or [])
    return summaries


def list_visible_reviews(
    session: Session, place_id: str, installation_hash: str | None
) -> list[Review]:
    """Omits the caller's own review, and those that the caller has reported."""
    is_reported_by_caller = exists().where(
        col(ReviewReport.review_id) == ReviewRow.id,
        col(ReviewReport.installation_hash) == installation_hash,
    )
    rows = session.exec(
        select(ReviewRow)
        .where(
            ReviewRow.place_id == place_id,
            ReviewRow.installation_hash != installation_hash,
            col(ReviewRow.comment).is_not(None),
            ~col(ReviewRow.is_hidden),
            ~is_reported_by_caller,
        )
        .order_by(col(ReviewRow.updated_at).desc())
        .limit(MAX_REVIEW_COUNT)
    )
    return [Review.model_validate(row.model_dump(mode="json")) for row in rows]


def find_own_review(
    session: Session, place_id: str, installation_hash: str | None
) -> OwnReview | None:
    row = session.exec(
        select(ReviewRow).where(
            ReviewRow.place_id == place_id, ReviewRow.installation_hash == installation_hash
        )
    ).one_or_none()
    return OwnReview.model_validate(row.model_dump(mode="json")) if row else None


def save_review(
    session: Session, place_id: str, installation_hash: str, review: ReviewInput
) -> OwnReview:
    """Create or replace the installation's review. A hidden comment stays hidden after an edit."""
    content = {"rating": review.rating, "comment": review.comment or None, "updated_at": func.now()}
    row = session.scalars(
        insert(ReviewRow)
        .values(id=uuid4(), place_id=place_id, installation_hash=installation_hash, **content)
        .on_conflict_do_update(index_elements=["place_id", "installation_hash"], set_=content)
        .returning(ReviewRow)
    ).one()
    saved_review = OwnReview.model_validate(row.model_dump(mode="json"))
    session.commit()
    return saved_review


def remove_review(session: Session, place_id: str, installation_hash: str) -> None:
    session.exec(
        delete(ReviewRow).where(
            col(ReviewRow.place_id) == place_id,
            col(ReviewRow.installation_hash) == installation_hash,
        )
    )
    session.commit()


def save_report(
    session: Session, review_id: UUID, installation_hash: str, reason: ReportReason
) -> bool:
    """Return False if there is no such review. An installation's second report changes nothing."""
    if session.get(ReviewRow, review_id, with_for_update={"read": True}) is None:
        return False
    session.exec(
        insert(ReviewReport)
        .values(
            review_id=review_id,
            installation_hash=installation_hash,
            reason=reason,
            reported_at=func.now(),
        )
        .on_conflict_do_nothing()
    )
    session.commit()
    return True
