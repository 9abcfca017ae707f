"""Finds a place's Wikimedia Commons photos and their credits."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Annotated
from urllib.parse import quote, unquote, urlsplit

from pydantic import Field

from dimgo.places.records import LocationRecord
from dimgo.places.schemas import Photo
from dimgo.schemas import ApiSchema
from dimgo.sources.json_file import read_json_file

MAX_PHOTO_COUNT = 8
# One of the thumbnail widths that Wikimedia serves.
PHOTO_WIDTH = 960
COMMONS_WIKI_URL = "https://commons.wikimedia.org/wiki"

WIKIDATA_ID = re.compile(r"Q\d+")

WebUrl = Annotated[str, Field(pattern=r"^https?://")]

_PICTURE_FILE = re.compile(r"[^/|]+\.(jpe?g|png|webp)", re.IGNORECASE)
_COMMONS_PATHS = {
    "commons.wikimedia.org": re.compile(r"/wiki/(?:File:|Special:FilePath/)(.+)"),
    "upload.wikimedia.org": re.compile(r"/wikipedia/commons/(?:thumb/)?\w/\w\w/([^/]+).*"),
    "thumb.wikimedia.org": re.compile(r"/wikipedia/commons/thumb/\w/\w\w/([^/]+).*"),
}


class PhotoCredit(ApiSchema):
    """One element of `photo_credits.json`."""

    file_name: str
    # The Wikidata items whose image this is.
    wikidata_ids: list[str] = Field(default_factory=list)
    url: WebUrl
    page_url: WebUrl
    author: str | None = None
    licence: str | None = None
    licence_url: WebUrl | None = None


def parse_commons_file_name(value: str) -> str | None:
    """Return the picture that a `File:` title or a Commons URL names; None for any other host."""
    if value.startswith("File:"):
        file_name = value.removeprefix("File:")
    elif re.match(r"https?://[\w.]+/", value):
        url = urlsplit(value)
        pattern = _COMMONS_PATHS.get(url.netloc)
        match = pattern.fullmatch(unquote(url.path)) if pattern else None
        file_name = match[1] if match else ""
    else:
        return None
    file_name = file_name.replace("_", " ").strip()
    return file_name[0].upper() + file_name[1:] if _PICTURE_FILE.fullmatch(file_name) else None


def list_tagged_photo_files(tags: Mapping[str, str]) -> list[str]:
    values = f"{tags.get('wikimedia_commons', '')};{tags.get('image', '')}".split(";")
    return [name for value in values if (name := parse_commons_file_name(value.strip()))]


class PhotoCatalogue:
    def __init__(self, credits: Iterable[PhotoCredit] = ()) -> None:
        self._photos_by_file: dict[str, Photo] = {}
        self._files_by_item: dict[str, list[str]] = defaultdict(list)
        for credit in credits:
            self._photos_by_file[credit.file_name] = Photo.model_validate(credit.model_dump())
            for wikidata_id in credit.wikidata_ids:
                self._files_by_item[wikidata_id].append(credit.file_name)

    def list_photos(self, record: LocationRecord) -> list[Photo]:
        file_names = [*self._files_by_item.get(record.wikidata_id, []), *record.photo_files]
        return [
            self._photos_by_file.get(file_name) or _build_linked_photo(file_name)
            for file_name in list(dict.fromkeys(file_names))[:MAX_PHOTO_COUNT]
        ]


def read_photo_catalogue(path: Path) -> PhotoCatalogue:
    """The file is optional."""
    return PhotoCatalogue(read_json_file(path, list[PhotoCredit]) if path.exists() else [])


def _build_linked_photo(file_name: str) -> Photo:
    """A photo without a downloaded credit is credited by the link to its Commons page."""
    title = quote(file_name.replace(" ", "_"))
    return Photo(
        url=f"{COMMONS_WIKI_URL}/Special:FilePath/{title}?width={PHOTO_WIDTH}",
        page_url=f"{COMMONS_WIKI_URL}/File:{title}",
        author=None,
        licence=None,
        licence_url=None,
    )
