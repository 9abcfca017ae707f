import pytest

from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_chinese, clean_english, clean_name
from dimgo.timetable.names.route_names import parse_route_name, remove_facility, shorten_terminals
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
        ("BUS LAY-BY ON YUEN WO ROAD", "Bus Lay-by on Yuen Wo Road"),
        ("AT THE BUS STOP OPPOSITE TO KWAI FONG", "At the Bus Stop opposite to Kwai Fong"),
        ("OSCAR BY THE SEA", "Oscar by the Sea"),
        ("ROAD NEAR NEXT DIGITAL", "Road near Next Digital"),
        ("<b>A&amp;E</b>\0 ENTRANCE", "A&E Entrance"),
        ("KAT O/AP CHAU, G/F, BLOCK 1 - 7", "Kat O / Ap Chau, G/F, Block 1-7"),
        ("SAN TAM ROAD, NEAR 宏園", "San Tam Road"),
        ("MARKET (NORTH", "Market (North)"),
        ("WestK Quay (i.e. outside M+)", "WestK Quay (i.e. outside M+)"),
    ],
)
def test_converts_english_to_title_case_with_regular_spacing(source, expected):
    assert clean_english(source) == expected


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("YUEN WO RAOD, OPPSITE MEI FOO STAION", "Yuen Wo Road, opposite Mei Foo Station"),
        ("SHUI CHUEN O B/T", "Shui Chuen O Bus Terminus"),
        ("LUNG CHEUNG GOVT. SEC.SCHOOL", "Lung Cheung Government Secondary School"),
        ("ST. PAUL'S (LEE LOK ST.)", "St. Paul's (Lee Lok Street)"),
        ("H.K.U.S.T.(NORTH), H.A.N.D.S", "HKUST (North), H.A.N.D.S"),
        ("CHONG SAN RD NEAR L/P BE 2989", "Chong San Road near Lamp Post BE2989"),
    ],
)
def test_corrects_and_expands_the_words_of_a_timetable_name(source, expected):
    assert clean_name(BilingualText(source, "")).en == expected


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("龍門路,　近　新屯門中心", "龍門路，近新屯門中心"),
        ("中環 (港澳碼頭)", "中環（港澳碼頭）"),
        ("中港城第６座", "中港城第6座"),
        ("承豐道, 近Miami Quay I", "承豐道，近Miami Quay I"),
        ("柏𣾷", "柏𣾷"),
        ("譽.港灣 - A2出口", "譽‧港灣－A2出口"),
        ("龍門路, 近近輕鐵龍門站", "龍門路，近輕鐵龍門站"),
        ("彩褔, 近港鐡站", "彩福，近港鐵站"),
    ],
)
def test_gives_chinese_standard_characters_and_punctuation(source, expected):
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


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        (("ONLY OMIT MA ON SHAN", "不經馬鞍山班次"), ("Omits Ma On Shan", "不經馬鞍山")),
        (("NOT VIA WAH MING", "不經華明"), ("Omits Wah Ming", "不經華明")),
        (("SPECIAL SERVICE VIA TIN WAN", "特別班次途經田灣"), ("Via Tin Wan", "經田灣")),
        (("EVENING SPECIAL TRIPS ROUTE", "黃昏特別服務"), ("Evening departures", "黃昏班次")),
        (("SCHOOL DAYS DEPARTURE", "上課日班次"), ("School day departures", "上課日班次")),
        (
            ("PEAK HOURS 0700 - 0900", "繁忙時段0700 - 0900"),
            ("Peak hours 07:00–09:00", "繁忙時段07:00–09:00"),
        ),
        (
            ("VIA TAI PO IN FANLING BOUND", "往粉嶺方向經大埔"),
            ("Via Tai Po towards Fanling", "往粉嶺方向經大埔"),
        ),
    ],
)
def test_gives_the_remarks_of_all_operators_one_wording(source, expected):
    long_name = BilingualText(f"A - B ({source[0]})", f"甲 - 乙({source[1]})")
    assert parse_route_name(long_name).remark == expected


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        (
            ("Lam Tin (Ping Tin Public Transport Interchange)", "藍田（平田公共運輸交匯處）"),
            ("Lam Tin (Ping Tin)", "藍田（平田）"),
        ),
        (
            ("Fanling Public Light Bus (Scheduled) Service Terminus", "粉嶺小巴（專線）服務總站"),
            ("Fanling", "粉嶺"),
        ),
        (("Sheung Tak Public Terminus", "尚德公共交通總站"), ("Sheung Tak", "尚德")),
    ],
)
def test_removes_the_facility_from_a_terminal(source, expected):
    assert remove_facility(BilingualText(*source)) == expected


def test_keeps_a_facility_that_is_the_whole_qualifier():
    name = BilingualText("The Peak (Public Transport Terminus)", "山頂（公共交通總站）")
    assert remove_facility(name) == name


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
