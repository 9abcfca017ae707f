"""Imports the dev sample with one changed place. Tests also run it as a process."""

from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4
from xml.etree import ElementTree

from dev.sample.loading import write_sample_files
from dimgo.config import Settings
from dimgo.db import create_database_engine
from tests.sample_import import import_directory


def import_changed_sample(engine):
    """Give place osm-n1 a new website, and return that website."""
    website = f"https://example.org/{uuid4()}"
    with TemporaryDirectory() as directory:
        files = write_sample_files(Path(directory))
        extract = ElementTree.parse(files.osm_extract)
        extract.find("node[@id='1']/tag[@k='website']").set("v", website)
        extract.write(files.osm_extract, encoding="utf-8", xml_declaration=True)
        import_directory(engine, Path(directory))
    return website


if __name__ == "__main__":
    import_changed_sample(create_database_engine(Settings().database_url))
