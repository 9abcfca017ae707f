"""Conventions that the feeds' wire formats share."""

import html
import re
from collections.abc import Awaitable
from datetime import datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict

from dimgo.arrivals.feed_client import FeedUnavailableError, Reply
from dimgo.arrivals.models import StopLink
from dimgo.text import BilingualText
from dimgo.time_zone import HONG_KONG_TIME

Body = TypeVar("Body", bound=BaseModel)


class WireModel(BaseModel):
    """Ids, numbers and flags may be strings or numbers. Unknown fields are ignored."""

    model_config = ConfigDict(coerce_numbers_to_str=True, frozen=True)


def _assume_hong_kong_time(time: datetime) -> datetime:
    return time if time.tzinfo else time.replace(tzinfo=HONG_KONG_TIME)


def _remove_markup(text: str | None) -> str:
    return " ".join(html.unescape(re.sub(r"</?[a-zA-Z][^>]*>", " ", text or "")).split())


def _convert_null_to_text(value: object) -> object:
    return "" if value is None else value


def _convert_placeholder_to_null(value: object) -> object:
    return None if value in ("", "-") else value


Time = Annotated[datetime, AfterValidator(_assume_hong_kong_time)]
OptionalTime = Annotated[Time | None, BeforeValidator(_convert_placeholder_to_null)]
# Plain text, empty for null.
Text = Annotated[str, BeforeValidator(_convert_null_to_text), AfterValidator(_remove_markup)]


def pair_texts(en: str, zh: str) -> BilingualText | None:
    """Return None when both are empty. One language stands in for a missing other."""
    return BilingualText(en or zh, zh or en) if en or zh else None


def split_remark(en: str, zh: str) -> tuple[bool, BilingualText | None]:
    """Return whether the remark marks a scheduled time, and the remark if it says more."""
    is_scheduled = "scheduled" in en.lower() or zh in ("原定班次", "未開出")
    is_only_marker = is_scheduled and en.lower() in ("scheduled", "scheduled bus", "")
    return is_scheduled, None if is_only_marker else pair_texts(en, zh)


def is_linked_visit(link: StopLink, reported_seq: int) -> bool:
    """Whether `reported_seq` is nearer to the link than to the route's other calls at the stop.

    Equality would be too strict: a feed's `seq` can differ from that of the operator's own list.
    """
    distance = abs(reported_seq - link.operator_seq)
    return all(distance <= abs(reported_seq - seq) for seq in link.other_operator_seqs)


async def await_translation(request: Awaitable[Reply[Body]], original: Body) -> Body:
    """Return the Chinese reply of a one-language feed, or `original` when the request fails."""
    try:
        return (await request).body
    except FeedUnavailableError:
        return original
