import pytest

from dimgo.places.chains import find_chain_of_branch
from dimgo.places.chinese_names import choose_chinese_name
from dimgo.places.names import normalise_bilingual_text


@pytest.mark.parametrize(
    ("source_text", "expected"),
    [
        ("TREASURE LAKE SEAFOOD RESTAURANT", "Treasure Lake Seafood Restaurant"),
        ("SHOP 2A, LG/F, NG FONG BLDG", "Shop 2A, LG/F, Ng Fong Bldg"),
        ("HKFYG KK CHENG KINDERGARTEN", "HKFYG KK Cheng Kindergarten"),
        ("TSZ WAN SHAN", "Tsz Wan Shan"),
        ("CAFÉ CRÈME", "Café Crème"),
        ("PMQ", "PMQ"),
        ("agnès b. CAFÉ", "agnès b. CAFÉ"),
    ],
)
def test_rewrites_only_text_in_capitals(source_text, expected):
    assert normalise_bilingual_text(source_text, "").en == expected


@pytest.mark.parametrize(
    ("en", "zh", "expected"),
    [
        ("明記", "明記", ("", "明記")),
        ("Pho Bay", "Pho Bay", ("Pho Bay", "")),
        ("明記 Ming Kee", "明記 Ming Kee", ("Ming Kee", "明記")),
        ("Asia Bicycle 成輪單車", "", ("Asia Bicycle", "Asia Bicycle 成輪單車")),
    ],
)
def test_puts_each_name_on_the_side_of_its_script(en, zh, expected):
    assert normalise_bilingual_text(en, zh) == expected


def test_chooses_the_traditional_spelling_of_the_commonest_name():
    assert choose_chinese_name(["紐育", "纽约", "紐約"]) == "紐約"


def test_leaves_a_name_with_an_ambiguous_simplified_character():
    assert choose_chinese_name(["开发区"]) == "开发区"


@pytest.mark.parametrize("name", ["Circle K-Po Hon Building", "Circle K (Airport)", "OK便利店"])
def test_recognises_a_branch_of_a_chain(name):
    assert find_chain_of_branch(name).name.en == "Circle K"


@pytest.mark.parametrize("name", ["惠康藥房", "Subway Tailor"])
def test_a_name_that_merely_starts_like_a_chain_is_no_branch(name):
    assert find_chain_of_branch(name) is None


@pytest.mark.parametrize("name", ["百佳咖啡", "Uniqlo Coffee"])
def test_a_cafe_is_no_branch_of_a_retail_chain(name):
    assert find_chain_of_branch(name) is None
