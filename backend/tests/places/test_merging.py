from tests.places.source_builder import locate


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


def test_a_record_between_two_branches_does_not_join_them(sources, search):
    sources.add_node("Golden Phoenix", (0, 0), amenity="restaurant")
    sources.add_licence("Golden Phoenix", position=(45, 0))
    sources.add_node("Golden Phoenix", (100, 0), amenity="restaurant")
    sources.run_import()
    assert [place["distanceM"] for place in search()["places"]] == [0, 100]
