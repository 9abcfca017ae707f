import pytest

from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_chinese, clean_english
from dimgo.timetable.names.route_names import parse_route_name, shorten_terminals
from dimgo.timetable.names.stop_names import parse_stop_names


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("STAR FERRY,HARBOUR CITY", "Star Ferry, Harbour City"),
        ("TUEN MUN ROAD BBI (MTR) HK PHASE II", "Tuen Mun Road BBI (MTR) HK Phase II"),
        ("QUEEN’S ROAD, NEAR D'AGUILAR STREET\t", "Queen's Road, near D'Aguilar Street"),
        ("BANK OF THE RIVER, THE PEAK", "Bank of the River, The Peak"),
        ("TO KWA WAN OPPOSITE TO ON TAT ESTATE", "To Kwa Wan opposite to On Tat Estate"),
        ("NO.12A 1ST STREET(EAST BOUND)", "No. 12A 1st Street (Eastbound)"),
        ("BUS LAY-BY ON YUEN WO RAOD", "Bus Lay-by on Yuen Wo Road"),
        ("ROAD NEAR NEXT DIGITAL", "Road near Next Digital"),
        ("<b>A&amp;E</b>\0 ENTRANCE", "A&E Entrance"),
        ("KAT O/AP CHAU, G/F, BLOCK 1 - 7", "Kat O / Ap Chau, G/F, Block 1-7"),
        ("SAN TAM ROAD, NEAR 宏園", "San Tam Road"),
        ("MARKET (NORTH", "Market (North)"),
        ("WestK Quay (i.e. outside M+)", "WestK Quay (i.e. outside M+)"),
    ],
)
def test_writes_english_as_people_do(source, expected):
    assert clean_english(source) == expected


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("龍門路,　近　新屯門中心", "龍門路，近新屯門中心"),
        ("中環 (港澳碼頭)", "中環（港澳碼頭）"),
        ("中港城第６座", "中港城第6座"),
        ("承豐道, 近Miami Quay I", "承豐道，近Miami Quay I"),
        ("柏𣾷", "柏𣾷"),
    ],
)
def test_writes_chinese_with_its_own_punctuation(source, expected):
    assert clean_chinese(source) == expected


JOINT_STOP = BilingualText(
    "[CTB] HIGH COURT, QUEENSWAY|[KMB+CTB] HIGH COURT/<BR>ADMIRALTY|[KMB] HIGH COURT",
    "[CTB] 高等法院, 金鐘道|[KMB+CTB] 高等法院/</BR>金鐘|[KMB] 高等法院",
)


def test_shows_one_operator_name_for_a_stop():
    assert parse_stop_names(JOINT_STOP).name == ("High Court", "高等法院")


def test_keeps_the_other_names_of_a_stop_as_aliases():
    assert {"HIGH COURT, QUEENSWAY", "ADMIRALTY", "金鐘"} < set(
        parse_stop_names(JOINT_STOP).aliases
    )


def test_shows_the_most_frequent_name_of_a_minibus_stop():
    source = BilingualText("MARKET|PIER\t|PIER", "街市|碼頭\t|碼頭")
    assert parse_stop_names(source).name == ("Pier", "碼頭")


def test_drops_a_street_that_the_address_already_names():
    source = BilingualText("[CTB] 90 BAY ROAD, BAY ROAD", "[CTB] 海灣道90號, 海灣道")
    assert parse_stop_names(source).name == ("90 Bay Road", "海灣道90號")


@pytest.mark.parametrize(
    ("english", "chinese", "expected"),
    [
        (
            "CHOI HUNG BBI - PIK HOI HOUSE - CLEAR WATER BAY",
            "彩虹轉車站 - 碧海樓 - 清水灣",
            ("Clear Water Bay", "清水灣"),
        ),
        ("TUEN MUN ROAD BBI - AIRPORT", "屯門公路轉車站 - 機場", ("Airport", "機場")),
        (
            "CHOI WAN - SIU SAI WAN (ISLAND RESORT) (VIA CHOI HA ROAD)",
            "彩雲 - 小西灣(藍灣半島)(經彩霞道)",
            ("Siu Sai Wan (Island Resort)", "小西灣（藍灣半島）"),
        ),
        (
            "SHAU KEI WAN - HAPPY VALLEY ($2 FOR JOYYOU CARD HOLDER)",
            "筲箕灣 - 跑馬地(持有樂悠卡的乘客車費兩元)",
            ("Happy Valley", "跑馬地"),
        ),
    ],
)
def test_finds_the_destination_in_a_route_name(english, chinese, expected):
    assert parse_route_name(BilingualText(english, chinese)).destination == expected


def test_rewrites_a_remark_without_its_generic_parts():
    source = BilingualText(
        "A - B (CIRCULAR) (SPECIAL DEPARTURE (MORNING PEAK HOURS) (OMIT CITY HALL)",
        "甲 - 乙(循環線)(特別班次 (早上繁忙時段)(不經大會堂)",
    )
    assert parse_route_name(source).remark == (
        "Morning peak hours, omits City Hall",
        "早上繁忙時段，不經大會堂",
    )


def test_shortens_terminals_to_their_destination_signs():
    origin = BilingualText("Sau Mau Ping (Central)", "中秀茂坪")
    destination = BilingualText("Tung Chung Station Bus Terminus", "東涌站巴士總站")
    assert shorten_terminals(origin, destination) == (
        ("Sau Mau Ping", "中秀茂坪"),
        ("Tung Chung Station", "東涌站"),
    )


def test_keeps_the_qualifier_of_a_terminal_in_the_district_of_the_other():
    origin = BilingualText("Tsuen Wan (Allway Gardens)", "荃灣（荃威花園）")
    destination = BilingualText("Tsuen Wan Station", "荃灣站")
    assert shorten_terminals(origin, destination) == (origin, destination)
