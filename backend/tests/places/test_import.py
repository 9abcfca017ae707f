import pytest

from dimgo.places.importer import import_places
from dimgo.sources.errors import SourceError
from tests.places.source_builder import PARIS


def test_omits_a_station_that_the_gazetteer_lacks(sources, search_names):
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


@pytest.mark.parametrize("name", [None, "(NO RECORD FOUND)", "(沒有記錄)", "(没有記錄)"])
def test_omits_a_licence_without_a_name(sources, search_names, name):
    sources.add_licence(name)
    sources.run_import()
    assert search_names() == []


def test_a_branch_inherits_the_translation_of_the_other_branches(sources, search):
    sources.add_licence("湯加")
    for north_m in (300, 600, 900):
        sources.add_licence("Soup Plus", "湯加", (0, north_m))
    sources.run_import()
    assert search(keyword="soup plus")["totalCount"] == 4


def test_drops_the_company_suffix_of_a_shop(sources, search_names):
    sources.add_node("Ocean Watch Co. Ltd.", shop="watches")
    sources.run_import()
    assert search_names() == ["Ocean Watch"]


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


def test_names_the_column_of_a_malformed_number(sources):
    sources.add_city("Nowhere", ("46,02", 7.7), "CH", 600)
    with pytest.raises(SourceError, match="line 2: latitude must be a number, got '46,02'"):
        sources.run_import()


def test_reads_a_coordinate_with_an_exponent(sources, geocode):
    sources.add_city("Meridian", (51.48, "-8.0E-5"), "GB", 6600)
    sources.run_import()
    assert geocode("meridian")[0]["lon"] == -0.00008


def test_reads_cities_that_end_in_a_carriage_return(sources, geocode):
    sources.add_city("Zermatt", (46.02, 7.75), "CH", 6600)
    sources.cities = ["\r".join(sources.cities)]
    sources.run_import()
    assert geocode("zermatt")[0]["countryCode"] == "CH"


def test_drops_control_characters_from_a_landmarks_chinese_name(sources, geocode):
    sources.add_landmark("Pont Neuf", PARIS, names_zh="新橋\0")
    sources.run_import()
    assert geocode("pont neuf")[0]["nameZh"] == "新橋"


def test_rejects_a_landmark_off_the_globe(sources):
    sources.add_landmark("Swapped", (114.17, 22.29))
    with pytest.raises(SourceError, match="'Swapped' is out of range"):
        sources.run_import()
