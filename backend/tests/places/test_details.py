import json

import pytest

from tests.places.source_builder import build_street_picture, locate

TEMPLATE = "https://views.test/?point={lat},{lon}"


@pytest.fixture
def get_cafe(sources, client):
    """Imports a cafe with the given tags, and returns its details."""

    def import_and_get_cafe(**tags):
        place_id = sources.add_cafe(**tags)
        sources.run_import()
        return client.get(f"/places/{place_id}").raise_for_status().json()

    return import_and_get_cafe


def write_pictures(sources, *pictures):
    sources.files.street_pictures.write_text(json.dumps({"features": pictures}))


def test_an_unknown_id_is_not_found(client):
    assert client.get("/places/osm-n404").status_code == 404


def test_a_place_without_reviews_has_no_rating(get_cafe):
    place = get_cafe()
    assert (place["rating"], place["ratingCount"], place["tips"]) == (None, 0, [])


def test_measures_the_distance_from_the_given_centre(get_cafe, client):
    lat, lon = locate((0, 250))
    response = client.get(f"/places/{get_cafe()['id']}", params={"lat": lat, "lon": lon})
    assert response.json()["distanceM"] == 250


def test_rejects_lat_without_lon(client):
    assert client.get("/places/osm-n1", params={"lat": 22.3}).status_code == 422


def test_writes_the_address_in_both_languages(get_cafe):
    place = get_cafe(tags={"addr:housenumber": "8", "addr:street": "彌敦道 Nathan Road"})
    assert (place["addressEn"], place["addressZh"]) == ("8 Nathan Road", "彌敦道8號")


def test_gives_the_opening_intervals_with_their_time_zone(get_cafe):
    place = get_cafe(opening_hours="Tu 09:00-17:00")
    assert (place["openingIntervals"], place["timeZone"]) == (
        [{"startMinute": 1980, "endMinute": 2460}],
        "Asia/Hong_Kong",
    )


def test_returns_markup_in_a_name_unchanged(get_cafe):
    name = '</script> "Tom\'s" Cafe'
    assert get_cafe(name=name)["name"] == name


@pytest.mark.parametrize(
    ("website", "expected"),
    [
        ("https://cafe.test/menu", "https://cafe.test/menu"),
        ("www.cafe.test", "http://www.cafe.test"),
        ("javascript:alert(1)", None),
        ("intent://cafe.test", None),
    ],
)
def test_keeps_only_http_and_https_websites(get_cafe, website, expected):
    assert get_cafe(website=website)["website"] == expected


@pytest.mark.parametrize(
    ("phone", "expected"), [("+852 2000 0001, +852 2000 0002", "+852 2000 0001"), ("+852", None)]
)
def test_keeps_one_phone_number_that_can_be_dialled(get_cafe, phone, expected):
    assert get_cafe(phone=phone)["phone"] == expected


def test_credits_a_tagged_photo_by_its_commons_page(get_cafe):
    [photo] = get_cafe(wikimedia_commons="File:Harbour Beans.jpg")["photos"]
    assert photo["pageUrl"] == "https://commons.wikimedia.org/wiki/File:Harbour_Beans.jpg"


@pytest.mark.parametrize(
    "tags",
    [
        {"wikimedia_commons": "Category:Harbour Beans"},
        {"image": "https://shop.test/front.jpg"},
        {"image": "https://commons.wikimedia.org.shop.test/wiki/File:Front.jpg"},
    ],
)
def test_accepts_only_wikimedia_files_as_photos(get_cafe, tags):
    assert get_cafe(**tags)["photoUrls"] == []


def test_shows_the_author_and_licence_of_the_wikidata_image(sources, get_cafe):
    photo = {
        "url": "https://pictures.test/front.jpg",
        "pageUrl": "https://pictures.test/front",
        "author": "mapper",
        "licence": "CC0",
        "licenceUrl": None,
    }
    credit = photo | {"fileName": "Front.jpg", "wikidataIds": ["Q7"]}
    sources.files.photo_credits.write_text(json.dumps([credit]))
    assert get_cafe(wikidata="Q7")["photos"] == [photo]


def test_street_view_is_a_nearby_picture(sources, get_cafe):
    write_pictures(sources, build_street_picture("flat", (0, -20), field_of_view=70))
    place = get_cafe()
    assert (place["streetViewUrl"], place["streetView"]["kind"], place["streetView"]["credit"]) == (
        "https://pictures.test/flat.jpg",
        "picture",
        "mapper, CC-BY-SA-4.0",
    )


def test_a_panorama_opens_towards_the_place(sources, get_cafe):
    write_pictures(sources, build_street_picture("round", (-20, 0), azimuth=30))
    street_view = get_cafe()["streetView"]
    assert (street_view["kind"], street_view["initialYaw"]) == ("panorama", 60)


def test_prefers_a_picture_that_faces_the_place(sources, get_cafe):
    write_pictures(
        sources,
        build_street_picture("averted", (0, -5), field_of_view=70, azimuth=180),
        build_street_picture("facing", (0, -30), field_of_view=70, azimuth=0),
    )
    assert get_cafe()["streetViewUrl"] == "https://pictures.test/facing.jpg"


def test_has_no_street_view_when_the_pictures_are_far_away(sources, get_cafe):
    write_pictures(sources, build_street_picture("far", (100, 0)))
    assert get_cafe()["streetViewUrl"] is None


def test_falls_back_to_the_url_template(settings, get_cafe):
    settings.street_view_url_template = TEMPLATE
    street_view = get_cafe()["streetView"]
    assert (street_view["url"], street_view["kind"]) == (
        "https://views.test/?point=22.297500,114.172200",
        "page",
    )


def test_prefers_an_open_picture_to_the_template(settings, sources, get_cafe):
    settings.street_view_url_template = TEMPLATE
    write_pictures(sources, build_street_picture("round", (10, 0)))
    assert get_cafe()["streetViewUrl"] == "https://pictures.test/round.jpg"
