"""Writes small geographic source files. Positions are (east, north) metres from `CENTRE`."""

import csv
import json
from dataclasses import dataclass, field, replace
from pathlib import Path
from zipfile import ZipFile

from sqlmodel import Session

from dev.sample.osm_xml import write_osm_xml
from dimgo.places.importer import import_places
from dimgo.places.sources import licence_records
from dimgo.places.sources.landmark_records import LANDMARK_COLUMNS
from dimgo.sources import igeocom
from dimgo.sources.files import locate_source_files
from tests.directions.osm_builder import to_lat_lon

CENTRE = (22.2975, 114.1722)
PARIS = (48.8534, 2.3488)


def locate(position, origin=CENTRE):
    return to_lat_lon(position, origin)


@dataclass
class SourceBuilder:
    session: Session
    directory: Path
    nodes: dict = field(default_factory=dict)
    streets: list = field(default_factory=list)
    gazetteer: list = field(default_factory=list)
    licences: list = field(default_factory=list)
    landmarks: list = field(default_factory=list)
    cities: list = field(default_factory=list)

    def __post_init__(self):
        files = locate_source_files(self.directory)
        self.files = replace(files, osm_extract=files.osm_extract.with_name("map.osm"))
        self.files.osm_extract.parent.mkdir(parents=True, exist_ok=True)
        self.add_city("Paris", PARIS, "FR", 2_100_000, "巴黎", time_zone="Europe/Paris")

    def add_node(self, name, position=(0, 0), *, origin=CENTRE, tags=None, **simple_tags):
        """Return the id that the node's place gets."""
        node_id = max(self.nodes, default=0) + 1
        name_tags = {"name": name} if name else {}
        self.nodes[node_id] = (locate(position, origin), name_tags | simple_tags | (tags or {}))
        return f"osm-n{node_id}"

    def add_cafe(self, name="Harbour Beans", position=(0, 0), **tags):
        return self.add_node(name, position, amenity="cafe", **tags)

    def add_street(self, name, *positions, origin=CENTRE):
        lat_lons = [locate(position, origin) for position in positions]
        self.streets.append((lat_lons, {"highway": "primary", "name": name}))

    def add_gazetteer_entry(self, name_en, name_zh, type_code, position=(0, 0), **properties):
        entry_id = len(self.gazetteer) + 1
        names = {"GEONAMEID": entry_id, "ENGLISHNAME": name_en, "CHINESENAME": name_zh}
        codes = {"CLASS": "", "TYPE": type_code}
        self.gazetteer.append(build_point_feature(locate(position), names | codes | properties))
        return f"lands-{entry_id}"

    def add_licence(self, name_en, name_zh=None, position=(0, 0), **properties):
        number = str(len(self.licences) + 1)
        names = {"SEARCH02_EN": number, "NSEARCH03_EN": name_en, "NSEARCH03_TC": name_zh or name_en}
        self.licences.append(build_point_feature(locate(position), names | properties))
        return f"fehd-{number}"

    def add_landmark(self, name, lat_lon, sitelinks=50, **columns):
        position = {"latitude": lat_lon[0], "longitude": lat_lon[1]}
        self.landmarks.append({"name_en": name, "sitelinks": sitelinks, **position, **columns})

    def add_city(self, name, lat_lon, country, population, aliases="", state="", time_zone="UTC"):
        cells = [len(self.cities) + 1, name, name, aliases, *lat_lon, "P", "PPL", country, ""]
        cells += [state, "", "", "", population, "", "", time_zone, ""]
        self.cities.append("\t".join(map(str, cells)))

    def write_files(self):
        write_osm_xml(self.files.osm_extract, self.nodes, self.streets)
        write_feature_archive(self.files.igeocom, igeocom.GEOJSON_MEMBER, self.gazetteer)
        write_feature_archive(
            self.files.restaurant_licences, licence_records.GEOJSON_MEMBER, self.licences
        )
        with ZipFile(self.files.cities, "w") as archive:
            archive.writestr("cities500.txt", "\n".join(self.cities))
        with self.files.landmarks.open("w", encoding="utf-8", newline="") as file:
            writer = csv.DictWriter(file, list(LANDMARK_COLUMNS))
            writer.writeheader()
            writer.writerows(self.landmarks)
        return self.files

    def run_import(self):
        import_places(self.session, self.write_files(), min_place_count=0)
        self.session.commit()


def build_point_feature(lat_lon, properties):
    geometry = {"type": "Point", "coordinates": [lat_lon[1], lat_lon[0]]}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def write_feature_archive(path, member, features):
    with ZipFile(path, "w") as archive:
        archive.writestr(member, json.dumps({"type": "FeatureCollection", "features": features}))


def build_street_picture(picture_id, position, field_of_view=360, azimuth=0):
    properties = {
        "datetime": "2026-05-01T04:00:00+00:00",
        "license": "CC-BY-SA-4.0",
        "view:azimuth": azimuth,
        "pers:interior_orientation": {"field_of_view": field_of_view},
    }
    return build_point_feature(locate(position), properties) | {
        "id": picture_id,
        "assets": {"sd": {"href": f"https://pictures.test/{picture_id}.jpg"}},
        "providers": [{"name": "mapper"}],
    }
