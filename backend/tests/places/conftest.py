import pytest
from typer.testing import CliRunner

from dimgo.cli import cli
from tests.places.source_builder import CENTRE, SourceBuilder


@pytest.fixture
def sources(session, tmp_path):
    return SourceBuilder(session, tmp_path)


@pytest.fixture
def search(client):
    """Returns the body of a search around `CENTRE`."""

    def request_search(path="/places/search", **parameters):
        response = client.get(path, params={"lat": CENTRE[0], "lon": CENTRE[1], **parameters})
        return response.raise_for_status().json()

    return request_search


@pytest.fixture
def search_names(search):
    return lambda **parameters: [place["name"] for place in search(**parameters)["places"]]


@pytest.fixture
def geocode(client):
    def request_geocode(query, **parameters):
        return client.get("/geocode", params={"q": query, **parameters}).raise_for_status().json()

    return request_geocode


@pytest.fixture
def run_command(database_url, tmp_path):
    environment = {"DATABASE_URL": database_url, "DATA_DIR": str(tmp_path)}
    return lambda *arguments: CliRunner().invoke(cli, list(map(str, arguments)), env=environment)
