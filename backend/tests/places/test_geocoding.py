import pytest
from sqlmodel import text

from dimgo.geocoding.misspellings import match_similar_name
from dimgo.geocoding.offline_landmarks import select_offline_landmarks
from tests.places.source_builder import locate

SOUTHERN = {
    "E_AREA": "Aberdeen",
    "C_AREA": "香港仔",
    "E_DISTRICT": "Southern District",
    "C_DISTRICT": "南區",
}


@pytest.fixture(autouse=True)
def import_locations(sources):
    sources.add_city("Paris", (33.66, -95.56), "US", 25_000, "巴黎", state="TX")
    sources.add_city("Tokyo", (35.69, 139.69), "JP", 8_300_000, "Edo,东京,東京")
    sources.add_city("Aberdeen", (57.14, -2.1), "GB", 200_000)
    sources.add_landmark("Eiffel Tower", (48.8582, 2.2945), sitelinks=177)
    sources.add_node("香港仔 Aberdeen", place="suburb")
    sources.add_node("Paris", (300, 0), tourism="guest_house")
    sources.add_node("Block 7", (400, 0), building="apartments")
    sources.add_street("東京街 Tonkin Street", (0, 100), (200, 100))
    sources.add_street("東京街 Tonkin Street", (200, 100), (400, 100))
    sources.add_gazetteer_entry(
        "THE HARBOURSIDE HONG KONG",
        "香港海濱酒店",
        "HTL",
        E_ADDRESS="22 Praya Road, Aberdeen",
        C_ADDRESS="香港香港仔海旁道22號",
        **SOUTHERN,
    )
    sources.run_import()


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Paris", "Paris, France"),
        ("巴黎", "Paris, France"),
        ("eiffel tower", "Eiffel Tower, Paris, France"),
        ("東京", "Tokyo, Japan"),
        ("东京", "Tokyo, Japan"),
    ],
)
def test_the_well_known_location_is_first_with_its_country(geocode, query, expected_label):
    assert geocode(query)[0]["label"] == expected_label


def test_hong_kong_ranks_above_a_foreign_namesake(geocode):
    assert [result["label"] for result in geocode("aberdeen")] == [
        "Aberdeen, Southern District, Hong Kong",
        "Aberdeen, United Kingdom",
    ]


def test_names_the_country_in_chinese(geocode):
    result = geocode("tokyo")[0]
    assert (result["nameZh"], result["contextZh"]) == ("東京", "日本")


def test_answers_from_the_first_character(geocode):
    assert geocode("t")[0]["nameEn"] == "Tokyo"


@pytest.mark.parametrize(
    "query", ["harbourside", "海滨", "harbourside hotel", "22 Praya Road", "海旁道22號"]
)
def test_finds_a_hotel_as_people_call_it(geocode, query):
    assert geocode(query)[0]["placeId"] == "lands-1"


@pytest.mark.parametrize(
    "query", ["paris tx", "paris texas", "paris usa", "Paris, United States", "美國巴黎"]
)
def test_a_qualifier_selects_among_namesakes(geocode, query):
    assert [result["countryCode"] for result in geocode(query)] == ["US"]


@pytest.mark.parametrize("query", ["tonkn street", "tonkiin", "tomkin", "tnokin str"])
def test_one_typo_finds_any_name(geocode, query):
    assert geocode(query)[0]["nameEn"] == "Tonkin Street"


def test_two_typos_find_a_prominent_name(geocode):
    assert geocode("eifel towre")[0]["nameEn"] == "Eiffel Tower"


def test_a_long_query_that_shares_only_part_of_a_name_finds_nothing(geocode):
    assert geocode("the waterfront side hong kong") == []


def test_a_query_without_trigrams_does_not_scan_the_entries(session):
    count_query = text(
        "SELECT seq_scan + idx_scan FROM pg_stat_xact_user_tables WHERE relname = 'geocode_entry'"
    )
    expected_scan_count = session.scalar(count_query)
    match_similar_name(session, "㍿㍿㍿㍿")
    assert session.scalar(count_query) == expected_scan_count


def test_a_house_number_is_not_corrected(geocode):
    assert geocode("23 Praya Road") == []


def test_a_street_of_several_ways_is_one_result_at_its_middle(geocode):
    [street] = geocode("tonkin")
    assert (street["lat"], street["lon"]) == pytest.approx(locate((200, 100)), abs=1e-5)


@pytest.mark.parametrize("query", ["%", "block 7", "zzzzzz"])
def test_finds_nothing_for_text_that_names_no_location(geocode, query):
    assert geocode(query) == []


def test_a_centre_selects_the_nearest_branch_of_a_chain(sources, geocode):
    place_ids = [sources.add_cafe("Starbucks", (200 * index, -500)) for index in range(30)]
    sources.run_import()
    lat, lon = locate((200 * 29, -500))
    assert geocode("星巴克", lat=lat, lon=lon)[0]["placeId"] == place_ids[29]


@pytest.mark.parametrize(("field", "value"), [("q", ""), ("q", "a" * 101), ("limit", 21)])
def test_rejects_a_parameter_by_name(client, field, value):
    response = client.get("/geocode", params={"q": "paris", field: value})
    assert (response.status_code, response.json()["detail"][0]["loc"]) == (422, ["query", field])


def test_offline_landmarks_are_hong_kongs_by_prominence(session):
    assert [landmark.name.en for landmark in select_offline_landmarks(session)] == [
        "Aberdeen",
        "The Harbourside Hong Kong",
        "Tonkin Street",
        "Paris",
    ]
