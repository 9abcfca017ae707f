"""The abbreviations, everyday terms and addresses that riders type in place of a name."""

import pytest

from tests.places.source_builder import CENTRE


@pytest.mark.parametrize(
    ("query", "name_en", "name_zh", "type_code"),
    [
        ("cultural center", "Cultural Centre", "", "CHL"),
        ("mt davis", "Mount Davis Park", "", "PAR"),
        ("jordan mtr", "Jordan Station", "佐敦站", "RSN"),
        ("佐敦地铁站", "Jordan Station", "佐敦站", "RSN"),
        ("lo wu border", "Lo Wu Control Point", "羅湖管制站", "ICP"),
        ("深圳湾口岸", "Shenzhen Bay Control Point", "深圳灣出入境管制站", "ICP"),
        ("qmh", "Queen Mary Hospital", "", "HOS"),
        ("cuhk", "The Chinese University of Hong Kong", "香港中文大學", "UGCFIT"),
        ("中大", "The Chinese University of Hong Kong", "香港中文大學", "UGCFIT"),
        ("嶺大", "Lingnan University", "嶺南大學", "UGCFIT"),
        ("高鐵站", "West Kowloon Station", "西九龍站", "HSN"),
    ],
)
def test_finds_a_location_by_its_everyday_name(
    sources, geocode, query, name_en, name_zh, type_code
):
    sources.add_gazetteer_entry(name_en, name_zh, type_code)
    sources.run_import()
    assert [result["nameEn"] for result in geocode(query)] == [name_en]


def test_initials_that_extend_an_alias_outrank_the_same_initials_nearby(sources, geocode):
    expected_name = "Chinese University of Hong Kong"
    sources.add_gazetteer_entry("City University of Hong Kong", "", "UGCFIT")
    sources.add_gazetteer_entry(expected_name, "", "UGCFIT", (0, 8000))
    sources.add_node(expected_name, (0, 8000), amenity="university", short_name="CU")
    sources.run_import()
    assert geocode("cuhk", lat=CENTRE[0], lon=CENTRE[1])[0]["nameEn"] == expected_name


@pytest.mark.parametrize("query", ["st petersburg", "saint petersburg"])
def test_st_and_saint_both_rank_the_larger_city_first(sources, geocode, query):
    sources.add_city("St. Petersburg", (27.77, -82.68), "US", 260_000)
    sources.add_city("Saint Petersburg", (59.94, 30.31), "RU", 5_400_000)
    sources.run_import()
    assert [result["countryCode"] for result in geocode(query)] == ["RU", "US"]


def test_st_does_not_rank_a_small_city_above_a_local_name(sources, geocode):
    sources.add_city("Saint Paul", (44.94, -93.09), "US", 310_000)
    sources.add_gazetteer_entry("St. Paul's Hospital", "", "HOS")
    sources.run_import()
    assert geocode("st paul")[0]["nameEn"] == "St. Paul's Hospital"


def test_a_name_is_still_found_by_a_word_that_is_rewritten(sources, geocode):
    sources.add_landmark("Rockefeller Center", (40.76, -73.98), sitelinks=10)
    sources.run_import()
    assert geocode("rockefeller center")[0]["nameEn"] == "Rockefeller Center"


def test_a_hotel_with_a_one_letter_name_precedes_its_neighbours(sources, geocode):
    sources.add_gazetteer_entry("Hotel Windsor", "", "HTL")
    sources.add_gazetteer_entry("W Hong Kong", "", "HTL", (500, 0))
    sources.run_import()
    assert geocode("w hotel")[0]["nameEn"] == "W Hong Kong"


def test_the_peak_tram_is_its_terminus(sources, geocode):
    sources.add_gazetteer_entry("Peak Tram Station-May Road", "", "PTA")
    terminus_id = sources.add_gazetteer_entry("Central Peak Tram Terminus", "", "PTA", (900, 0))
    sources.run_import()
    assert geocode("peak tram")[0]["placeId"] == terminus_id


@pytest.mark.parametrize("query", ["wah fu estate", "華富邨"])
def test_an_estate_is_found_without_its_number(sources, geocode, query):
    sources.add_node("華富(一)邨 Wah Fu (I) Estate", landuse="residential", building="yes")
    sources.add_node("華富邨圖書館 Wah Fu Estate Library", (900, 0), amenity="library")
    sources.run_import()
    assert geocode(query)[0]["nameEn"] == "Wah Fu (I) Estate"


def test_only_the_word_the_is_omitted_from_a_name(sources, geocode):
    sources.add_city("Thebes", (38.32, 23.32), "GR", 20_000)
    sources.run_import()
    assert geocode("bes") == []


@pytest.fixture
def canton_road(sources):
    addresses = {"E_ADDRESS": "3-27 Canton Road, Kowloon", "C_ADDRESS": "尖沙咀廣東道3-27號"}
    sources.add_gazetteer_entry("Gateway Library", "", "LIB", **addresses)
    sources.add_gazetteer_entry("Harbour City", "", "MAL", **addresses)
    sources.add_street("廣東道 Canton Road", (0, 100), (0, 900))
    sources.run_import()


@pytest.mark.parametrize(
    "query",
    [
        "3 canton road",
        "27 Canton Rd",
        "Shop 12, 2/F, 3 Canton Road, Tsim Sha Tsui",
        "Tower 2, The Gateway, 27 Canton Road",
        "Flat 9, Canton Road Mansion, 3 Canton Road",
        "廣東道3號",
        "九龙尖沙咀广东道27号",
    ],
)
def test_an_address_finds_its_most_prominent_building(canton_road, geocode, query):
    assert geocode(query)[0]["nameEn"] == "Harbour City"


@pytest.mark.parametrize("query", ["999 Canton Road", "廣東道 999 號"])
def test_an_unknown_house_number_finds_the_street(canton_road, geocode, query):
    assert [result["nameEn"] for result in geocode(query)] == ["Canton Road"]


def test_an_address_includes_the_direction_of_its_street(sources, geocode):
    sources.add_gazetteer_entry("Plaza One", "", "MAL", E_ADDRESS="9 Queen's Road East")
    sources.add_gazetteer_entry("Plaza Two", "", "MAL", (900, 0), E_ADDRESS="9 Queen's Road West")
    sources.run_import()
    assert [result["nameEn"] for result in geocode("9 queens road west")] == ["Plaza Two"]


def test_a_building_on_two_streets_is_found_by_its_second_address(sources, geocode):
    sources.add_gazetteer_entry("Corner Plaza", "", "MAL", E_ADDRESS="9 Hill Road & 4 Pitt Street")
    sources.run_import()
    assert [result["nameEn"] for result in geocode("4 pitt street")] == ["Corner Plaza"]
