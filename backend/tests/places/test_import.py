import pytest

from dimgo.places.importer import import_places
from dimgo.sources.errors import SourceError
from tests.places.source_builder import PARIS, SourceBuilder, locate


def test_combines_what_each_source_knows_about_a_place(sources, search):
    sources.add_node("Golden Phoenix", amenity="restaurant", opening_hours="Mo-Su 11:00-22:00")
    sources.add_licence("GOLDEN PHOENIX", "金鳳", (40, 0), ADDRESS_EN="G/F, 8 NATHAN ROAD")
    sources.run_import()
    [place] = search()["places"]
    assert (place["nameZh"], place["address"], place["hours"]) == (
        "金鳳",
        "G/F, 8 Nathan Road",
        ["Mo-Su 11:00-22:00"],
    )


def test_merges_a_name_with_a_longer_form_next_door(sources, search_names):
    sources.add_node("Golden Phoenix", amenity="restaurant")
    sources.add_licence("Golden Phoenix Seafood Restaurant", position=(20, 0))
    sources.run_import()
    assert search_names() == ["Golden Phoenix"]


def test_keeps_namesakes_in_different_streets_apart(sources, search):
    sources.add_node("Golden Phoenix", amenity="restaurant")
    sources.add_licence("Golden Phoenix", position=(400, 0))
    sources.run_import()
    assert search()["totalCount"] == 2


def test_keeps_two_neighbouring_branches_of_one_source(sources, search):
    sources.add_gazetteer_entry("7-Eleven-Mong Kok", "", "CVS", (0, 0))
    sources.add_gazetteer_entry("7-Eleven-Mong Kok", "", "CVS", (50, 0))
    sources.add_node("7-Eleven", (45, 0), shop="convenience")
    sources.run_import()
    assert [place["distanceM"] for place in search()["places"]] == [0, 45]


def test_merges_a_station_under_the_name_that_riders_use(sources, search):
    sources.add_node("佐敦 Jordan", railway="station")
    sources.add_gazetteer_entry("Mass Transit Railway Jordan Station", "香港鐵路佐敦站", "RSN")
    sources.run_import()
    [place] = search(category="rail_station")["places"]
    assert (place["nameEn"], place["nameZh"]) == ("Jordan Station", "佐敦站")


def test_leaves_out_a_station_that_the_gazetteer_lacks(sources, search_names):
    sources.add_node("Fairground", railway="station")
    sources.run_import()
    assert search_names() == []


@pytest.mark.parametrize(
    ("name_en", "name_zh", "expected_category"),
    [
        ("STARBUCKS COFFEE", None, "cafe"),
        ("Cafe de Coral", "大家樂", "food"),
        ("Hillside Coffee", None, "cafe"),
        ("Lucky Cafe", "好運茶餐廳", "restaurant"),
        ("好運甜品", None, "food"),
        ("Golden Phoenix", None, "restaurant"),
    ],
)
def test_classifies_a_licence_by_name(sources, search, name_en, name_zh, expected_category):
    sources.add_licence(name_en, name_zh)
    sources.run_import()
    assert search()["places"][0]["category"] == expected_category


def test_leaves_out_licences_without_a_name(sources, search_names):
    sources.add_licence(None)
    sources.add_licence("(NO RECORD FOUND)", "(沒有記錄)")
    sources.run_import()
    assert search_names() == []


def test_a_branch_borrows_the_translation_of_the_other_branches(sources, search):
    sources.add_licence("湯加")
    for north_m in (300, 600, 900):
        sources.add_licence("Soup Plus", "湯加", (0, north_m))
    sources.run_import()
    assert search(keyword="soup plus")["totalCount"] == 4


def test_names_an_unnamed_bicycle_stand(sources, search_names):
    sources.add_node(None, amenity="bicycle_parking")
    sources.run_import()
    assert search_names(category="bike_point") == ["Bicycle Parking"]


def test_imports_without_the_licences(sources, session):
    sources.add_cafe()
    files = sources.write_files()
    files.restaurant_licences.unlink()
    assert import_places(session, files, min_place_count=0) == 1


def test_imports_without_landmarks(sources, session):
    sources.add_cafe()
    files = sources.write_files()
    files.landmarks.unlink()
    assert import_places(session, files, min_place_count=0) == 1


def test_rejects_an_extract_that_ends_before_its_relations(sources, session):
    sources.add_cafe()
    files = sources.write_files()
    files.landmarks.unlink()
    with pytest.raises(SourceError, match=r"map\.osm: truncated"):
        import_places(session, files, min_place_count=1)


def test_rejects_an_empty_landmark_list(sources, session):
    with pytest.raises(SourceError, match="has no landmarks"):
        import_places(session, sources.write_files())


def test_rejects_implausibly_few_places(sources, session):
    sources.add_cafe()
    sources.add_landmark("Pont Neuf", PARIS)
    with pytest.raises(SourceError, match="at least 19000 places in Hong Kong, got 1"):
        import_places(session, sources.write_files())


def test_names_the_line_of_a_malformed_city(sources):
    sources.cities.append("2\tNowhere")
    with pytest.raises(SourceError, match="line 2: expected 19 tab-separated columns, got 2"):
        sources.run_import()


def test_rejects_a_landmark_off_the_globe(sources):
    sources.add_landmark("Swapped", (114.17, 22.29))
    with pytest.raises(SourceError, match="'Swapped' is out of range"):
        sources.run_import()


def test_a_hong_kong_landmark_is_one_place(sources, search_names):
    sources.add_node("Clock Tower", tourism="attraction")
    sources.add_landmark("Clock Tower, Hong Kong", locate((150, 0)))
    sources.run_import()
    assert search_names() == ["Clock Tower"]


def test_a_landmark_merges_by_the_title_of_its_article(sources, search_names):
    sources.add_node("Clock Tower", tourism="attraction", wikipedia="en:Railway Campanile (1915)")
    sources.add_landmark("Railway Campanile (1915)", locate((20, 0)))
    sources.run_import()
    assert search_names() == ["Clock Tower"]


@pytest.fixture
def paris_extract(sources, session, tmp_path):
    sources.add_landmark("Pont Neuf", PARIS, wikidata_id="Q1")
    sources.run_import()
    extract = SourceBuilder(session, tmp_path / "paris")
    extract.add_cafe("Le Zinc", (100, 0), origin=PARIS)
    extract.add_node("Pont-Neuf", origin=PARIS, tourism="attraction", wikidata="Q1")
    extract.add_street("Quai du Nord", (0, 0), (400, 0), (800, 0), origin=PARIS)
    return extract.write_files().osm_extract


def test_import_region_adds_places_and_merges_the_landmarks(paris_extract, run_command, search):
    run_command("import-region", "paris", paris_extract)
    places = search(lat=PARIS[0], lon=PARIS[1])["places"]
    assert [(p["id"], p["name"]) for p in places] == [("wd-Q1", "Pont-Neuf"), ("osm-n1", "Le Zinc")]


def test_import_region_works_without_landmarks(paris_extract, sources, run_command):
    sources.files.landmarks.unlink()
    assert "Imported 2 places" in run_command("import-region", "paris", paris_extract).stdout


def test_import_region_adds_street_names(paris_extract, run_command, client):
    run_command("import-region", "paris", paris_extract)
    [result] = client.get("/geocode", params={"q": "quai du"}).json()
    assert result["label"] == "Quai du Nord, Paris, France"


def test_a_region_survives_the_next_hong_kong_import(paris_extract, run_command, sources, search):
    run_command("import-region", "paris", paris_extract)
    sources.run_import()
    assert search(lat=PARIS[0], lon=PARIS[1])["totalCount"] == 2


def test_overlapping_regions_do_not_repeat_a_place(paris_extract, run_command, search):
    run_command("import-region", "paris", paris_extract)
    result = run_command("import-region", "france", paris_extract)
    assert (result.exit_code, search(lat=PARIS[0], lon=PARIS[1])["totalCount"]) == (0, 2)


def test_import_region_refuses_to_replace_hong_kong(paris_extract, run_command):
    assert run_command("import-region", "hong-kong", paris_extract).exit_code == 2


def test_import_region_names_a_file_that_is_no_extract(sources, run_command):
    result = run_command("import-region", "paris", sources.write_files().cities)
    assert "cities500.zip" in result.output and result.exit_code == 1
