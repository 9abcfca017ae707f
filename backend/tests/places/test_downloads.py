import json

import httpx
import pytest

from dimgo.places.downloads import panoramax
from dimgo.places.downloads.commons import download_photo_credits
from dimgo.places.downloads.wikidata import download_landmarks
from dimgo.places.sources.landmark_records import read_landmark_records
from dimgo.sources.downloads.http import Fetcher
from tests.places.source_builder import build_street_picture

WIKIDATA_URL = "https://wikidata.test/sparql"
COMMONS_URL = "https://commons.test/api.php"
PANORAMAX_URL = "https://panoramax.test/api"
TOWER = {
    "item": "http://www.wikidata.org/entity/Q243",
    "point": "Point(2.2945 48.8582)",
    "sitelinks": "177",
    "name_en": "Eiffel Tower",
}


@pytest.fixture
def fetcher(respx_mock):
    with httpx.Client() as client:
        yield Fetcher(client, lambda completed, total: None)


def build_sparql_reply(*rows):
    bindings = [{name: {"value": value} for name, value in row.items()} for row in rows]
    return {"results": {"bindings": bindings}}


def test_downloaded_landmarks_have_one_row_per_item(respx_mock, fetcher, tmp_path):
    rows = [TOWER | {"name_zh": "艾菲爾鐵塔"}, TOWER | {"name_zh": "埃菲尔铁塔"}]
    respx_mock.get(WIKIDATA_URL).respond(json=build_sparql_reply(*rows))
    download_landmarks(fetcher, WIKIDATA_URL, tmp_path / "landmarks.csv")
    [tower] = read_landmark_records(tmp_path / "landmarks.csv")
    assert (tower.wikidata_id, tower.lat, tower.aliases) == (
        "Q243",
        48.8582,
        ["艾菲爾鐵塔", "埃菲尔铁塔"],
    )


def test_fails_when_no_landmark_is_on_earth(respx_mock, fetcher, tmp_path):
    crater = TOWER | {"point": "<http://www.wikidata.org/entity/Q405> Point(2 48)"}
    respx_mock.get(WIKIDATA_URL).respond(json=build_sparql_reply(crater))
    with pytest.raises(ValueError, match="no landmarks"):
        download_landmarks(fetcher, WIKIDATA_URL, tmp_path / "landmarks.csv")


def test_downloaded_credits_reach_the_place_as_plain_text(respx_mock, fetcher, sources, client):
    place_id = sources.add_node("Clock Tower", tourism="attraction", wikidata="Q7")
    files = sources.write_files()
    image = {
        "item": "http://www.wikidata.org/entity/Q7",
        "image": "http://commons.wikimedia.org/wiki/Special:FilePath/Clock%20Tower.jpg",
    }
    respx_mock.get(WIKIDATA_URL).respond(json=build_sparql_reply(image))
    image_information = {
        "thumburl": "https://thumb.test/960px-Clock_Tower.jpg",
        "descriptionurl": "https://commons.test/File:Clock_Tower.jpg",
        "extmetadata": {
            "Artist": {"value": '<a href="//commons.test/User:A">A &amp; B</a>'},
            "LicenseShortName": {"value": "CC BY 4.0"},
        },
    }
    pages = {
        "1": {"title": "File:Clock Tower.jpg", "imageinfo": [image_information]},
        "-1": {"title": "File:Deleted.jpg", "missing": ""},
    }
    respx_mock.get(COMMONS_URL, params={"titles": "File:Clock Tower.jpg"}).respond(
        json={"query": {"pages": pages}}
    )

    download_photo_credits(fetcher, COMMONS_URL, WIKIDATA_URL, files, files.photo_credits)
    sources.run_import()

    [photo] = client.get(f"/places/{place_id}").json()["photos"]
    assert (photo["author"], photo["licence"]) == ("A & B", "CC BY 4.0")


def download_picture_ids(fetcher, directory):
    path = directory / "street_pictures.json"
    panoramax.download_street_pictures(fetcher, PANORAMAX_URL, path)
    return sorted(feature["id"] for feature in json.loads(path.read_text())["features"])


def test_splits_a_box_whose_reply_is_full(respx_mock, fetcher, tmp_path, monkeypatch):
    monkeypatch.setattr(panoramax, "PICTURES_PER_REQUEST", 2)
    pictures = [build_street_picture(f"p{index}", (5000 * index, 0)) for index in range(3)]

    def search_box(request):
        west, south, east, north = map(float, request.url.params["bbox"].split(","))
        features = [
            picture
            for picture in pictures
            for lon, lat in [picture["geometry"]["coordinates"]]
            if west <= lon <= east and south <= lat <= north
        ]
        return httpx.Response(200, json={"features": features[:2]})

    respx_mock.get(f"{PANORAMAX_URL}/search").mock(side_effect=search_box)
    assert download_picture_ids(fetcher, tmp_path) == ["p0", "p1", "p2"]


def test_omits_a_picture_without_an_image(respx_mock, fetcher, tmp_path):
    pictures = [build_street_picture(name, (0, 0)) for name in ("ready", "processing")]
    pictures[1]["assets"] = {}
    respx_mock.get(f"{PANORAMAX_URL}/search").respond(json={"features": pictures})
    assert download_picture_ids(fetcher, tmp_path) == ["ready"]
