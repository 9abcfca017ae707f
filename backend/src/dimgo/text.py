"""Text that the app shows in both of its languages."""

from typing import NamedTuple


class BilingualText(NamedTuple):
    en: str
    zh: str
