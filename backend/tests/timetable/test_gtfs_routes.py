import pytest

from tests.timetable.gtfs_builder import SourceRoute, Trip, import_gtfs

# Stop n + 100 is across the road from stop n.
MAIN = SourceRoute("1371", [1, 2, 3, 4, 5], [105, 104, 103, 102, 101], number="87D")
CIRCULAR_NAME = ("SOUTH END - NORTH END (CIRCULAR)", "南端 - 北端(循環線)")


def build_variant(route_id, stops, name=MAIN.name, start="07:30", **fields):
    return SourceRoute(route_id, stops, number="87D", name=name, trips=[Trip(start)], **fields)


def find_pattern(network, pattern_id):
    return next(p for route in network.routes for p in route.patterns if p.id == pattern_id)


def test_groups_special_departures_under_the_id_of_the_most_frequent_variant(tmp_path):
    [route] = import_gtfs(tmp_path, build_variant("1000", [2, 3, 4, 5]), MAIN).routes
    assert (route.id, route.variant_ids) == ("1371", ["1000"])


def test_lists_the_main_pattern_of_each_direction_first(tmp_path):
    [route] = import_gtfs(tmp_path, build_variant("1000", [2, 3, 4, 5]), MAIN).routes
    assert [(p.direction, p.kind) for p in route.patterns] == [
        (1, "main"),
        (1, "variant"),
        (2, "main"),
    ]


def test_takes_the_direction_of_a_variant_from_its_stops_not_its_bound(tmp_path):
    network = import_gtfs(tmp_path, MAIN, build_variant("8240", [104, 103, 102]))
    assert find_pattern(network, "8240-1").direction == 2


def test_makes_an_opposite_one_way_variant_the_second_direction(tmp_path):
    morning = SourceRoute("1", [1, 2, 3], number="87D")
    network = import_gtfs(tmp_path, morning, build_variant("2", [103, 102, 101]))
    evening = find_pattern(network, "2-1")
    assert (evening.direction, evening.kind) == (2, "main")


def test_reverses_an_opposite_variant_that_shares_a_one_way_loop(tmp_path):
    morning = SourceRoute("1", [1, 2, 3, 4, 5, 6], number="87D")
    network = import_gtfs(tmp_path, morning, build_variant("2", [106, 105, 3, 4, 102, 101]))
    assert find_pattern(network, "2-1").direction == 2


def test_keeps_the_direction_of_a_short_variant_on_a_section_that_turns_back(tmp_path):
    hairpin = SourceRoute("1", [1, 5, 9, 108, 107, 106], number="87D")
    network = import_gtfs(tmp_path, hairpin, build_variant("2", [108, 107, 106]))
    assert find_pattern(network, "2-1").direction == 1


@pytest.mark.parametrize(
    ("stops", "name", "expected"),
    [
        (
            [1, 2, 4, 5],
            ("SOUTH END - NORTH END (OMIT MA ON SHAN)", "南端 - 北端(不經馬鞍山)"),
            ("Omits Ma On Shan", "不經馬鞍山"),
        ),
        ([3, 4, 5], ("MARKET - NORTH END", "街市 - 北端"), ("From Market", "街市開出")),
        ([1, 2, 3], ("SOUTH END - MARKET", "南端 - 街市"), ("To Market", "往街市")),
        ([3, 4, 5], ("MARKET - NORTH PIER", "街市 - 北碼頭"), ("From Market", "街市開出")),
        (
            [1, 2, 3],
            ("SOUTH END - MARKET (SPECIAL SERVICE TO MARKET)", "南端 - 街市(街市特別班次)"),
            ("To Market", "往街市"),
        ),
        ([1, 2, 4, 5], MAIN.name, ("Omits Street 3", "不經第3街")),
        (
            [1, 2, 9, 4, 5],
            ("SOUTH END - NORTH END (SPECIAL DEPARTURE)", "南端 - 北端(特別班次)"),
            ("Via Street 9", "經第9街"),
        ),
        ([1, 2, 3, 4, 5], MAIN.name, ("Special departure", "特別班次")),
    ],
)
def test_labels_a_variant_by_what_differs(tmp_path, stops, name, expected):
    network = import_gtfs(tmp_path, MAIN, build_variant("8240", stops, name))
    assert find_pattern(network, "8240-1").label == expected


def test_gives_similar_variants_different_labels(tmp_path):
    variants = [build_variant("1", MAIN.stops), build_variant("2", MAIN.stops, start="08:15")]
    network = import_gtfs(tmp_path, MAIN, *variants)
    assert find_pattern(network, "2-1").label.en == "Special departure · First at 08:15"


def test_keeps_the_same_number_of_unrelated_operators_apart(tmp_path):
    network = import_gtfs(tmp_path, SourceRoute("1"), SourceRoute("2", agency_id="CTB"))
    assert [route.agency_ids for route in network.routes] == [["KMB"], ["CTB"]]


def test_keeps_the_same_minibus_number_of_two_regions_apart(tmp_path):
    island = SourceRoute("1", agency_id="GMB", region="HKI")
    territories = SourceRoute("2", [7, 8], agency_id="GMB", region="NT")
    assert [r.region for r in import_gtfs(tmp_path, island, territories).routes] == ["HKI", "NT"]


def test_groups_an_unlisted_minibus_variant_with_the_route_whose_stops_it_shares(tmp_path):
    listed = SourceRoute("1", agency_id="GMB", region="HKI")
    unlisted = [
        SourceRoute("2", [2, 3], agency_id="GMB"),
        SourceRoute("3", [7, 8], agency_id="GMB"),
    ]
    network = import_gtfs(tmp_path, listed, *unlisted)
    assert [route.variant_ids for route in network.routes] == [["2"], []]


def test_lists_a_joint_route_once_with_both_operators(tmp_path):
    joint = SourceRoute("1", number="101", agency_id="KMB+CTB")
    citybus_departure = SourceRoute("2", [2, 3], number="101", agency_id="CTB", trips=[Trip()])
    [route] = import_gtfs(tmp_path, joint, citybus_departure).routes
    assert route.agency_ids == ["KMB", "CTB"]


def test_gives_a_circular_route_one_direction_that_ends_at_its_first_stop(tmp_path):
    [route] = import_gtfs(tmp_path, SourceRoute("1002", [1, 2, 3, 1], name=CIRCULAR_NAME)).routes
    [pattern] = route.patterns
    assert route.is_circular
    assert (pattern.stop_ids[-1], pattern.can_board[-1]) == ("1", False)


def test_treats_a_route_named_circular_as_circular_when_its_last_stop_differs(tmp_path):
    [route] = import_gtfs(tmp_path, SourceRoute("1", [1, 2, 101], name=CIRCULAR_NAME)).routes
    assert route.is_circular


def test_translates_a_terminal_by_its_stop_where_the_source_does_not(tmp_path):
    [route] = import_gtfs(tmp_path, SourceRoute("1", name=("PIER - 第3街", "碼頭 - 第3街"))).routes
    assert route.long_name.en == "Pier – Street 3"


def test_swaps_the_terminals_of_the_return_direction(tmp_path):
    [route] = import_gtfs(tmp_path, MAIN).routes
    assert [pattern.destination.en for pattern in route.patterns] == ["North End", "South End"]


@pytest.mark.parametrize(
    ("route_id", "agency_id", "route_type", "expected"),
    [
        ("4001", "TRAM", 0, ("tram", ("Tram", "電車"))),
        ("5001", "PTRAM", 7, ("tram", ("Peak Tram", "山頂纜車"))),
        ("7030", "FERRY", 4, ("ferry", ("Star Ferry", "天星小輪"))),
        ("7005", "FERRY", 4, ("ferry", ("Ferry", "渡輪"))),
    ],
)
def test_names_the_line_of_a_route_without_a_number(
    tmp_path, route_id, agency_id, route_type, expected
):
    source = SourceRoute(route_id, number="", agency_id=agency_id, route_type=route_type)
    [route] = import_gtfs(tmp_path, source).routes
    assert (route.mode, route.line_name) == expected


def test_gives_a_coach_no_number_instead_of_a_phrase(tmp_path):
    coach = SourceRoute("1970", number="Kwun Tong - Huanggang", agency_id="XB")
    assert import_gtfs(tmp_path, coach).routes[0].short_name == ""


def test_gives_a_stop_the_mode_of_its_route(tmp_path):
    ferry = SourceRoute("7005", number="", agency_id="FERRY", route_type=4)
    assert import_gtfs(tmp_path, ferry).stops["1"].mode == "ferry"


def test_renames_the_mtr_bus_agency(tmp_path):
    [agency] = import_gtfs(tmp_path, SourceRoute("1", agency_id="LRTFeeder")).agencies
    assert (agency.id, agency.name.en) == ("MTRB", "MTR Bus")


def test_takes_the_name_of_a_new_agency_from_the_source(tmp_path):
    network = import_gtfs(
        tmp_path,
        SourceRoute("1", agency_id="SB"),
        edit_tables=lambda tables: tables["agency"].append(["SB", "Sun Bus"]),
    )
    assert network.agencies[0].name.en == "Sun Bus"
