"""Every source file, with the setting that holds its address and the way to fetch it."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from pathlib import Path

from dimgo.config import Settings
from dimgo.places.downloads.commons import download_photo_credits
from dimgo.places.downloads.panoramax import download_street_pictures
from dimgo.places.downloads.wikidata import download_landmarks
from dimgo.sources.downloads import operator_lists
from dimgo.sources.downloads.http import Fetcher
from dimgo.sources.files import SourceFiles

# Called with an address and the path to write to.
FetchFunction = Callable[[Fetcher, str, Path], None]


@dataclass(frozen=True)
class Download:
    """Files in one directory that are replaced together."""

    paths: list[Path]
    # The field of `Settings` that holds the address.
    setting_name: str
    # Writes files named like `paths` into the directory that it is given.
    fetch: FetchFunction
    is_required: bool = True


def list_timetable_downloads(files: SourceFiles, settings: Settings) -> list[Download]:
    def download_shapes(fetcher: Fetcher, url: str, output_path: Path) -> None:
        """`url` is a dataset's record in the CSDI portal, which names its current file."""
        files_url = require_url(settings, "csdi_files_url")
        file_id = fetcher.fetch_json(url)["_source"]["fileid"].replace("-", "")
        fetcher.save_file(f"{files_url}/{file_id}/fgdb", output_path)

    return [
        _describe_file(files.gtfs_en, "gtfs_en_url"),
        _describe_file(files.gtfs_zh, "gtfs_zh_url"),
        _describe_file(files.holidays, "holidays_url"),
        _describe_file(files.osm_extract, "osm_extract_url"),
        _describe_file(files.igeocom, "igeocom_url"),
        Download(
            [files.mtr_directory / name for name in operator_lists.MTR_FILE_NAMES],
            "mtr_tables_url",
            operator_lists.download_mtr_tables,
        ),
        Download(
            [files.kmb_directory / name for name in ("stops.json", "route_stops.json")],
            "kmb_lists_url",
            operator_lists.download_kmb_lists,
        ),
        Download(
            [files.citybus_directory / name for name in ("stops.json", "route_stops.json")],
            "citybus_lists_url",
            operator_lists.download_citybus_lists,
        ),
        Download(
            [files.nlb_directory / name for name in ("routes.json", "route_stops.json")],
            "nlb_lists_url",
            operator_lists.download_nlb_lists,
        ),
        Download(
            [files.minibus_directory / "routes.json"],
            "minibus_lists_url",
            operator_lists.download_minibus_routes,
            is_required=False,
        ),
        _describe_optional_file(files.bus_shapes, "bus_shapes_url", download_shapes),
        _describe_optional_file(files.minibus_shapes, "minibus_shapes_url", download_shapes),
    ]


def list_geography_downloads(files: SourceFiles, settings: Settings) -> list[Download]:
    """The photo credits come last, since they are for the places of the files before them."""

    def download_credits(fetcher: Fetcher, url: str, output_path: Path) -> None:
        wikidata_url = require_url(settings, "wikidata_url")
        download_photo_credits(fetcher, url, wikidata_url, files, output_path)

    return [
        _describe_file(files.osm_extract, "osm_extract_url"),
        _describe_file(files.igeocom, "igeocom_url"),
        _describe_file(files.cities, "cities_url"),
        _describe_optional_file(files.landmarks, "wikidata_url", download_landmarks),
        _describe_optional_file(files.restaurant_licences, "restaurant_licences_url"),
        _describe_optional_file(files.map_archive, "map_archive_url"),
        _describe_optional_file(files.street_pictures, "panoramax_url", download_street_pictures),
        _describe_optional_file(files.photo_credits, "commons_url", download_credits),
    ]


def require_url(settings: Settings, setting_name: str) -> str:
    url = getattr(settings, setting_name)
    if url is None:
        raise ValueError(f"{setting_name.upper()} is not set; .env.example lists the addresses")
    return str(url).rstrip("/")


def _describe_file(
    path: Path, setting_name: str, save: FetchFunction = Fetcher.save_file
) -> Download:
    def fetch_file(fetcher: Fetcher, url: str, directory: Path) -> None:
        save(fetcher, url, directory / path.name)

    return Download([path], setting_name, fetch_file)


def _describe_optional_file(
    path: Path, setting_name: str, save: FetchFunction = Fetcher.save_file
) -> Download:
    return replace(_describe_file(path, setting_name, save), is_required=False)
