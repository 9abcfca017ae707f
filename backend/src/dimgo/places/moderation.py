"""What an operator does about reported comments."""

from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session, col, delete, text

from dimgo.places.models import ReviewReport, ReviewRow

_REPORTED_REVIEWS_QUERY = text("""
    SELECT
        review.id, coalesce(place.name_en, review.place_id), count(*),
        string_agg(DISTINCT reason, ', '), comment
    FROM review_report
    JOIN review ON review.id = review_id
    LEFT JOIN place ON place.id = review.place_id
    WHERE NOT is_hidden AND comment IS NOT NULL
    GROUP BY review.id, place.name_en
    ORDER BY count(*) DESC, min(reported_at)
""")


class ReportedReview(NamedTuple):
    review_id: UUID
    place_name: str
    report_count: int
    reasons: str
    comment: str


def list_reported_reviews(session: Session) -> list[ReportedReview]:
    """Return the visible comments that have reports, the most reported first."""
    return [ReportedReview(*row) for row in session.connection().execute(_REPORTED_REVIEWS_QUERY)]


def set_comment_hidden(session: Session, review_id: UUID, *, is_hidden: bool) -> bool:
    """Return False if there is no such review. Showing a comment dismisses its reports."""
    review = session.get(ReviewRow, review_id)
    if review is None:
        return False
    review.is_hidden = is_hidden
    if not is_hidden:
        session.exec(delete(ReviewReport).where(col(ReviewReport.review_id) == review_id))
    session.commit()
    return True
