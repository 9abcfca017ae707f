import pytest

from tests.places.source_builder import PARIS, SourceBuilder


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
