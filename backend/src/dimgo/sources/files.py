"""The layout of `DATA_DIR`."""

from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class SourceFiles:
    gtfs_en: Path
    gtfs_zh: Path
    holidays: Path
    bus_shapes: Path
    minibus_shapes: Path
    kmb_directory: Path
    citybus_directory: Path
    nlb_directory: Path
    minibus_directory: Path
    mtr_directory: Path
    osm_extract: Path
    map_archive: Path
    igeocom: Path
    restaurant_licences: Path
    cities: Path
    landmarks: Path
    street_pictures: Path
    photo_credits: Path


def locate_source_files(data_directory: Path) -> SourceFiles:
    timetable, geo = data_directory / "timetable", data_directory / "geo"
    return SourceFiles(
        gtfs_en=timetable / "gtfs_en.zip",
        gtfs_zh=timetable / "gtfs_tc.zip",
        holidays=timetable / "holidays.json",
        bus_shapes=timetable / "bus_shapes.zip",
        minibus_shapes=timetable / "minibus_shapes.zip",
        kmb_directory=timetable / "kmb",
        citybus_directory=timetable / "citybus",
        nlb_directory=timetable / "nlb",
        minibus_directory=timetable / "gmb",
        mtr_directory=timetable / "mtr",
        osm_extract=geo / "hong-kong.osm.pbf",
        map_archive=geo / "hong-kong.pmtiles",
        igeocom=geo / "igeocom-geojson.zip",
        restaurant_licences=geo / "restaurant_licences.zip",
        cities=geo / "cities500.zip",
        landmarks=geo / "landmarks.csv",
        street_pictures=geo / "street_pictures.json",
        photo_credits=geo / "photo_credits.json",
    )
