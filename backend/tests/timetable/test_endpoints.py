import hashlib
from datetime import date

import pytest

from dimgo.timetable.network import Network
from dimgo.timetable.publishing import publish_feed

CONTENT = b"SQLite format 3\0" * 100
PATHS = ["/timetable/version", "/timetable/feed"]


def publish_content(session, content=CONTENT):
    feed = publish_feed(session, Network([], {}, []), content, date(2026, 9, 11))
    session.commit()
    return feed


@pytest.mark.parametrize("path", PATHS)
def test_answers_503_before_the_first_import(client, path):
    response = client.get(path)
    assert response.status_code == 503
    assert "No timetable has been imported" in response.json()["detail"]


def test_describes_the_uncompressed_file(client, session):
    publish_content(session)
    version = client.get("/timetable/version").json()
    assert version.pop("importedAt")
    assert version == {
        "feedDate": "2026-09-11",
        "formatVersion": 1,
        "sha256": hashlib.sha256(CONTENT).hexdigest(),
        "byteSize": len(CONTENT),
    }


def test_serves_the_file_with_gzip_encoding_and_its_length(client, session):
    feed = publish_content(session)
    response = client.get("/timetable/feed")
    assert response.content == CONTENT
    assert response.headers["Content-Encoding"] == "gzip"
    assert response.headers["Content-Length"] == str(len(feed.gzip_content))


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("header_format", ["{}", "W/{}", '"other", {}'])
def test_answers_304_to_the_current_entity_tag(client, session, path, header_format):
    publish_content(session)
    entity_tag = client.get(path).headers["ETag"]
    response = client.get(path, headers={"If-None-Match": header_format.format(entity_tag)})
    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("path", PATHS)
def test_makes_caches_revalidate(client, session, path):
    publish_content(session)
    assert client.get(path).headers["Cache-Control"] == "public, no-cache"


def test_serves_a_new_import_without_a_restart(client, session):
    publish_content(session)
    entity_tag = client.get("/timetable/feed").headers["ETag"]
    publish_content(session, b"newer")
    assert client.get("/timetable/feed", headers={"If-None-Match": entity_tag}).content == b"newer"


def test_serves_the_old_feed_until_an_import_commits(client, session):
    publish_content(session)
    publish_feed(session, Network([], {}, []), b"uncommitted", date(2026, 9, 25))
    assert client.get("/timetable/feed").content == CONTENT
