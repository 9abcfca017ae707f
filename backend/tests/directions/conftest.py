from functools import partial

import pytest

from tests.directions.osm_builder import import_osm_ways


@pytest.fixture
def import_ways(session, tmp_path):
    return partial(import_osm_ways, session, tmp_path)
