"""The text columns and typed arrays of the feed, and the limits that their element types set."""

from collections.abc import Iterable, Sized
from typing import Any

import numpy as np
from numpy.typing import ArrayLike, NDArray

UINT8, UINT16, UINT32, INT16, INT32 = "<u1", "<u2", "<u4", "<i2", "<i4"
COORDINATE_SCALE = 100_000

# The element type and the values of each array, by name.
FeedArrays = dict[str, tuple[str, ArrayLike]]
TextValue = str | int | float | None


class FeedLimitError(Exception):
    """The network does not fit the feed format."""


def encode_array(name: str, element_type: str, values: ArrayLike) -> bytes:
    integers = np.asarray(values, dtype=np.int64)
    limits = np.iinfo(np.dtype(element_type))
    outliers = integers[(integers < limits.min) | (integers > limits.max)]
    if outliers.size:
        raise FeedLimitError(
            f"values of the feed array {name} must be {limits.min} to {limits.max}, "
            f"got {outliers[0]}"
        )
    return integers.astype(element_type).tobytes()


def encode_text_column(values: Iterable[TextValue]) -> str:
    """Return one line for each of `values`. None is an empty line; a line feed becomes a space."""
    texts = ("" if value is None else str(value) for value in values)
    return "".join(text.replace("\n", " ") + "\n" for text in texts)


def compute_starts(groups: Iterable[Sized]) -> NDArray[np.int64]:
    """Return the position at which each of `groups` starts when concatenated, and the total."""
    return np.cumsum([0, *map(len, groups)], dtype=np.int64)


def compute_owner_starts(owner_indexes: NDArray[Any], owner_count: int) -> NDArray[np.intp]:
    """Return the starts of items whose ascending `owner_indexes` are given."""
    return np.searchsorted(owner_indexes, np.arange(owner_count + 1))


def scale_coordinates(degrees: ArrayLike) -> NDArray[np.int64]:
    return np.asarray(np.rint(np.multiply(degrees, COORDINATE_SCALE)), dtype=np.int64)
