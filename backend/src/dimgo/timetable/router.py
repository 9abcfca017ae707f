from typing import Annotated, Any

from fastapi import APIRouter, Header, HTTPException, Response, status

from dimgo.db import SessionDependency
from dimgo.schemas import ErrorResponse
from dimgo.timetable.schemas import TimetableVersion
from dimgo.timetable.service import FeedCache, find_timetable_version

FEED_MEDIA_TYPE = "application/vnd.sqlite3"

_SHARED_RESPONSES: dict[int | str, dict[str, Any]] = {
    status.HTTP_304_NOT_MODIFIED: {"description": "`If-None-Match` holds the current ETag"},
    status.HTTP_503_SERVICE_UNAVAILABLE: {
        "model": ErrorResponse,
        "description": "No timetable has been imported",
    },
}

IfNoneMatch = Annotated[str, Header(include_in_schema=False)]

_feed_cache = FeedCache()

router = APIRouter(prefix="/timetable", tags=["timetable"], responses=_SHARED_RESPONSES)


@router.get("/version", response_model=TimetableVersion)
def get_timetable_version(session: SessionDependency, if_none_match: IfNoneMatch = "") -> Response:
    """Describe the feed that `/timetable/feed` serves."""
    version = find_timetable_version(session)
    if version is None:
        raise _create_not_imported_error()
    entity_tag = f"{version.sha256}-{version.imported_at.timestamp():.0f}"
    headers = _create_cache_headers(entity_tag)
    if _matches_entity_tag(if_none_match, entity_tag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    content = version.model_dump_json(by_alias=True)
    return Response(content, media_type="application/json", headers=headers)


@router.get(
    "/feed",
    response_class=Response,
    responses={status.HTTP_200_OK: {"content": {FEED_MEDIA_TYPE: {}}}},
)
def get_timetable_feed(session: SessionDependency, if_none_match: IfNoneMatch = "") -> Response:
    """Download the timetable as one SQLite file, with gzip content encoding."""
    version = find_timetable_version(session)
    if version and _matches_entity_tag(if_none_match, version.sha256):
        headers = _create_cache_headers(version.sha256)
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    feed = _feed_cache.find_feed(session, version.sha256) if version else None
    if feed is None:
        raise _create_not_imported_error()
    headers = _create_cache_headers(feed.sha256) | {"Content-Encoding": "gzip"}
    return Response(feed.gzip_content, media_type=FEED_MEDIA_TYPE, headers=headers)


def _create_cache_headers(entity_tag: str) -> dict[str, str]:
    # A cache revalidates on every use, so it never pairs a new checksum with an old file.
    return {"ETag": f'"{entity_tag}"', "Cache-Control": "public, no-cache"}


def _matches_entity_tag(if_none_match: str, entity_tag: str) -> bool:
    return if_none_match.strip() == "*" or f'"{entity_tag}"' in if_none_match


def _create_not_imported_error() -> HTTPException:
    return HTTPException(
        status.HTTP_503_SERVICE_UNAVAILABLE,
        detail="No timetable has been imported. Run `npm run import:data`.",
        headers={"Retry-After": "60"},
    )
