"""Every source file, with the setting that holds its address and the way to fetch it."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from dimgo.config import Settings
from dimgo.sources.downloads import operator_lists
from dimgo.sources.downloads.http import Fetcher
from dimgo.sources.files import SourceFiles

# Writes files with the names of a download's `paths` into a directory, given the address.
FetchFunction = Callable[[Fetcher, str, Path], None]


@dataclass(frozen=True)
class Download:
    """Files in one directory that are replaced together."""

    paths: list[Path]
    # The field of `Settings` that holds the address.
    setting_name: str
    fetch: FetchFunction
    is_required: bool = True


def list_timetable_downloads(files: SourceFiles, settings: Settings) -> list[Download]:
    stop_lists, route_lists = (
        ("stops.json", "route_stops.json"),
        ("routes.json", "route_stops.json"),
    )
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
            [files.kmb_directory / name for name in stop_lists],
            "kmb_lists_url",
            operator_lists.download_kmb_lists,
        ),
        Download(
            [files.citybus_directory / name for name in stop_lists],
            "citybus_lists_url",
            operator_lists.download_citybus_lists,
        ),
        Download(
            [files.nlb_directory / name for name in route_lists],
            "nlb_lists_url",
            operator_lists.download_nlb_lists,
        ),
        Download(
            [files.minibus_directory / "routes.json"],
            "minibus_lists_url",
            operator_lists.download_minibus_routes,
            is_required=False,
        ),
        _describe_shapes(files.bus_shapes, "bus_shapes_url", settings),
        _describe_shapes(files.minibus_shapes, "minibus_shapes_url", settings),
    ]


def list_geography_downloads(files: SourceFiles) -> list[Download]:
    return [
        _describe_file(files.osm_extract, "osm_extract_url"),
        _describe_file(files.igeocom, "igeocom_url"),
        _describe_file(files.cities, "cities_url"),
        _describe_file(files.restaurant_licences, "restaurant_licences_url", is_required=False),
        _describe_file(files.map_archive, "map_archive_url", is_required=False),
    ]


def _describe_file(path: Path, setting_name: str, *, is_required: bool = True) -> Download:
    def fetch_file(fetcher: Fetcher, url: str, directory: Path) -> None:
        fetcher.save_file(url, directory / path.name)

    return Download([path], setting_name, fetch_file, is_required)


def _describe_shapes(path: Path, setting_name: str, settings: Settings) -> Download:
    """The address is a dataset's record in the CSDI portal, which names the current file."""

    def fetch_shapes(fetcher: Fetcher, url: str, directory: Path) -> None:
        if settings.csdi_files_url is None:
            raise ValueError("CSDI_FILES_URL is not set")
        file_id = fetcher.fetch_json(url)["_source"]["fileid"].replace("-", "")
        files_url = str(settings.csdi_files_url).rstrip("/")
        fetcher.save_file(f"{files_url}/{file_id}/fgdb", directory / path.name)

    return Download([path], setting_name, fetch_shapes, is_required=False)
