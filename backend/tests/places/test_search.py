import pytest

from tests.places.source_builder import CENTRE, PARIS


@pytest.fixture
def cafes(sources):
    for name, position in [("Far", (0, 6000)), ("Near", (100, 0)), ("Middle", (0, -400))]:
        sources.add_cafe(name, position)
    sources.add_node("Savings Bank", (50, 0), amenity="bank")
    sources.run_import()


@pytest.fixture
def shops(sources):
    sources.add_licence("McDonald's Restaurant", "麥當勞餐廳", (100, 0))
    sources.add_licence("MCDONALD'S", position=(400, 0))
    sources.add_node("麥當勞", (700, 0), amenity="fast_food")
    sources.add_node("Ronald McDonald House", (0, 50), tourism="hostel")
    sources.add_gazetteer_entry("7-Eleven-Central", "7-11便利店-中環", "CVS", (0, 200))
    sources.add_node("金鳳茶餐廳 Golden Phoenix Steak", (0, 300), amenity="restaurant")
    sources.add_node("Umi", (0, 400), amenity="restaurant", cuisine="sushi")
    sources.add_cafe("100% Tea", (0, 500))
    sources.run_import()


def test_lists_a_category_nearest_first(cafes, search):
    places = search(category="cafe", radiusM=500)["places"]
    assert [(p["name"], p["distanceM"]) for p in places] == [("Near", 100), ("Middle", 400)]


def test_a_wider_radius_extends_the_list(cafes, search_names):
    assert search_names(category="cafe", radiusM=7000) == ["Near", "Middle", "Far"]


def test_without_a_filter_every_category_matches(cafes, search_names):
    assert search_names(radiusM=500) == ["Savings Bank", "Near", "Middle"]


def test_the_total_counts_matches_beyond_the_page(cafes, search):
    result = search(category="cafe", radiusM=7000, limit=1, offset=1)
    assert (result["totalCount"], [p["name"] for p in result["places"]]) == (3, ["Middle"])


def test_excludes_a_place_in_the_bounding_box_but_outside_the_circle(sources, search_names):
    sources.add_cafe("Inside", (352, 352))
    sources.add_cafe("Outside", (-355, 355))
    sources.run_import()
    assert search_names(radiusM=500) == ["Inside"]


@pytest.mark.parametrize("first_distance_m", [10, 6000])
def test_pages_through_many_matches_in_order(sources, search_names, first_distance_m):
    for index in range(60):
        sources.add_node(f"Shop {index:02}", (first_distance_m + 15 * index, 0), shop="gift")
    sources.run_import()
    assert search_names(radiusM=7000, limit=1, offset=1) == ["Shop 01"]


@pytest.mark.parametrize("keyword", [{}, {"keyword": "marker"}])
def test_finds_a_place_across_the_antimeridian(sources, search_names, keyword):
    sources.add_landmark("Date Line Marker", (-16.8, -179.999))
    sources.run_import()
    assert search_names(lat=-16.8, lon=179.999, **keyword) == ["Date Line Marker"]


def test_a_search_at_the_pole_is_empty(cafes, search):
    assert search(lat=90, lon=0) == {"totalCount": 0, "places": []}


def test_lists_the_landmarks_around_a_foreign_centre(sources, search):
    sources.add_landmark("Eiffel Tower", (48.8582, 2.2945), names_zh="埃菲尔铁塔")
    sources.run_import()
    [place] = search(lat=PARIS[0], lon=PARIS[1], radiusM=7000, category="attraction")["places"]
    assert (place["nameZh"], place["timeZone"]) == ("埃菲爾鐵塔", "Europe/Paris")


@pytest.mark.parametrize("keyword", ["mcdonalds", "McDonald's", "麥當勞", "麦当劳"])
def test_every_spelling_of_a_chain_finds_its_branches_alone(shops, search_names, keyword):
    assert search_names(keyword=keyword) == ["McDonald's"] * 3


@pytest.mark.parametrize("keyword", ["7-11", "7 eleven", "７１１", "seven eleven"])
def test_finds_7_eleven(shops, search_names, keyword):
    assert search_names(keyword=keyword) == ["7-Eleven"]


@pytest.mark.parametrize("keyword", ["phoe", "steak golden", "goldenphoenix", "凤", "茶餐廳"])
def test_matches_the_start_of_any_word_in_either_language(shops, search_names, keyword):
    assert search_names(keyword=keyword) == ["Golden Phoenix Steak"]


def test_does_not_match_inside_an_english_word(shops, search_names):
    assert search_names(keyword="tea") == ["100% Tea"]


@pytest.mark.parametrize("keyword", ["sushi", "寿司"])
def test_matches_the_cuisine(shops, search_names, keyword):
    assert search_names(keyword=keyword) == ["Umi"]


@pytest.mark.parametrize("keyword", ["dim sum", "yum cha", "点心"])
def test_infers_the_speciality_from_a_chinese_name(sources, search_names, keyword):
    sources.add_licence("彩龍大酒樓")
    sources.run_import()
    assert search_names(keyword=keyword) == ["彩龍大酒樓"]


@pytest.mark.parametrize(("keyword", "expected_names"), [("sushi dinner", ["Umi"]), ("din", [])])
def test_a_meal_means_a_restaurant_only_as_a_whole_word(
    shops, search_names, keyword, expected_names
):
    assert search_names(keyword=keyword) == expected_names


def test_a_school_has_no_speciality(sources, search_names):
    sources.add_node("海鮮業商會學校", amenity="school")
    sources.run_import()
    assert search_names(keyword="seafood") == []


@pytest.mark.parametrize("keyword", ["banks", "atm", "提款機"])
def test_matches_the_plural_and_the_synonyms_of_a_category(cafes, search_names, keyword):
    assert search_names(keyword=keyword) == ["Savings Bank"]


@pytest.mark.parametrize("keyword", ["%", "_", "'; DROP TABLE place; --", "\\"])
def test_a_keyword_is_neither_a_pattern_nor_sql(shops, search_names, keyword):
    assert search_names(keyword=keyword) == []


def test_category_and_keyword_both_apply(shops, search_names):
    assert search_names(keyword="mcdon", category="hotel") == ["Ronald McDonald House"]


def test_clusters_cover_the_matches_beyond_the_first_page(cafes, search):
    clusters = search("/places/clusters", category="cafe", radiusM=7000)
    assert [(c["count"], c["place"] and c["place"]["nameEn"]) for c in clusters] == [
        (2, None),
        (1, "Far"),
    ]


def test_smaller_cells_separate_a_cluster(cafes, search):
    clusters = search("/places/clusters", category="cafe", radiusM=7000, cellSizeM=50)
    assert [cluster["count"] for cluster in clusters] == [1, 1, 1]


def test_clusters_are_limited_to_the_viewport(cafes, search):
    clusters = search("/places/clusters", category="cafe", radiusM=7000, south=CENTRE[0] + 0.01)
    assert [cluster["place"]["nameEn"] for cluster in clusters] == ["Far"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 91),
        ("lat", "nan"),
        ("lon", -181),
        ("radiusM", 499),
        ("radiusM", 7001),
        ("category", "casino"),
        ("keyword", " "),
        ("keyword", "a" * 101),
        ("keyword", "a\0"),
        ("limit", 101),
        ("offset", -1),
    ],
)
def test_rejects_a_parameter_by_name(client, field, value):
    response = client.get("/places/search", params={"lat": 22.3, "lon": 114.2, field: value})
    assert (response.status_code, response.json()["detail"][0]["loc"]) == (422, ["query", field])
