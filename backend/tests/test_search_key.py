import pytest

from dimgo.search_key import CHARACTER_FOLDING, make_search_key


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Causeway  Bay", "causewaybay"),
        ("McDonald's", "mcdonalds"),
        ("Café de Coral", "cafedecoral"),
        ("１ａ", "1a"),
        ("%_'", ""),
    ],
)
def test_keeps_only_lower_case_letters_and_digits(text, expected):
    assert make_search_key(text) == expected


def test_traditional_and_simplified_spellings_share_a_key():
    assert make_search_key("銅鑼灣") == make_search_key("铜锣湾")


@pytest.mark.parametrize(
    "variants", ["茘荔", "峯峰", "臺台", "滙匯", "恆恒", "邨村", "綫線", "舖鋪"]
)
def test_hong_kong_variants_share_a_key(variants):
    assert make_search_key(variants[0]) == make_search_key(variants[1])


def test_keeps_the_voicing_marks_of_kana():
    assert make_search_key("パリ") == "パリ"


def test_folding_is_idempotent():
    assert CHARACTER_FOLDING.keys().isdisjoint(CHARACTER_FOLDING.values())
