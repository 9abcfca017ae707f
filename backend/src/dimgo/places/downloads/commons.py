"""Downloads the author and licence of each place's Wikimedia Commons photos."""

import html
import re
from collections.abc import Sequence
from pathlib import Path
from typing import Any
from urllib.parse import urlencode

from pydantic import TypeAdapter

from dimgo.places.downloads.wikidata import fetch_item_ids_by_image
from dimgo.places.photos import PHOTO_WIDTH, WIKIDATA_ID, PhotoCredit, list_tagged_photo_files
from dimgo.places.sources.landmark_records import read_landmark_records
from dimgo.places.sources.osm_classes import classify_tags
from dimgo.places.sources.osm_records import read_named_features
from dimgo.sources.downloads.http import Fetcher
from dimgo.sources.files import SourceFiles

# The API accepts 50 titles, but that many long ones would exceed its limit on the URL's length.
TITLES_PER_REQUEST = 20
MAX_AUTHOR_LENGTH = 120


def download_photo_credits(
    fetcher: Fetcher, commons_url: str, wikidata_url: str, files: SourceFiles, output_path: Path
) -> None:
    """Write `photo_credits.json` for the OpenStreetMap extract and the landmarks of `files`."""
    tagged_files, wikidata_ids = _list_photo_subjects(files)
    item_ids_by_file = fetch_item_ids_by_image(fetcher, wikidata_url, wikidata_ids)
    file_names = sorted({*tagged_files, *item_ids_by_file})
    credits = []
    for start in range(0, len(file_names), TITLES_PER_REQUEST):
        for page in _fetch_pages(
            fetcher, commons_url, file_names[start : start + TITLES_PER_REQUEST]
        ):
            file_name = page["title"].removeprefix("File:")
            credits.append(_convert_page(page, file_name, item_ids_by_file.get(file_name, [])))
        fetcher.on_progress(min(start + TITLES_PER_REQUEST, len(file_names)), len(file_names))
    output_path.write_bytes(TypeAdapter(list[PhotoCredit]).dump_json(credits, by_alias=True))


def _list_photo_subjects(files: SourceFiles) -> tuple[set[str], list[str]]:
    """Return the files that places are tagged with, and the places' Wikidata ids."""
    file_names: set[str] = set()
    wikidata_ids = {landmark.wikidata_id for landmark in read_landmark_records(files.landmarks)}
    for feature in read_named_features(files.osm_extract):
        location_class = classify_tags(feature.tags)
        if location_class and location_class.category:
            file_names.update(list_tagged_photo_files(feature.tags))
            wikidata_ids.add(feature.tags.get("wikidata", ""))
    return file_names, sorted(filter(WIKIDATA_ID.fullmatch, wikidata_ids))


def _fetch_pages(fetcher: Fetcher, url: str, file_names: Sequence[str]) -> list[dict[str, Any]]:
    """Leaves out the files that no longer exist."""
    query = {
        "action": "query",
        "format": "json",
        "prop": "imageinfo",
        "iiprop": "url|extmetadata",
        "iiextmetadatafilter": "Artist|LicenseShortName|LicenseUrl",
        "iiurlwidth": PHOTO_WIDTH,
        "titles": "|".join(f"File:{file_name}" for file_name in file_names),
    }
    pages = fetcher.fetch_json(f"{url}?{urlencode(query)}")["query"]["pages"]
    return [page for page in pages.values() if "imageinfo" in page]


def _convert_page(page: dict[str, Any], file_name: str, wikidata_ids: list[str]) -> PhotoCredit:
    image = page["imageinfo"][0]
    # PHP writes an empty object as [].
    metadata = {name: field["value"] for name, field in (image.get("extmetadata") or {}).items()}
    licence_url = metadata.get("LicenseUrl", "")
    return PhotoCredit(
        file_name=file_name,
        wikidata_ids=wikidata_ids,
        url=image.get("thumburl") or image["url"],
        page_url=image["descriptionurl"],
        author=_strip_markup(metadata.get("Artist", ""))[:MAX_AUTHOR_LENGTH] or None,
        licence=metadata.get("LicenseShortName"),
        licence_url=licence_url if licence_url.startswith(("http://", "https://")) else None,
    )


def _strip_markup(markup: str) -> str:
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", markup)).split())
