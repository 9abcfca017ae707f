"""The text that keyword search matches, and the patterns that match it."""

import re

from dimgo.places.chains import find_chain
from dimgo.places.names import list_suffix_keys
from dimgo.places.records import LocationRecord
from dimgo.search_key import make_search_key

MAX_KEYWORD_WORD_COUNT = 6

# Other words for OpenStreetMap's types and cuisines, and for the categories.
_SYNONYMS = {
    "bakery": "bread 麵包",
    "bank": "銀行",
    "bar": "pub 酒吧",
    "bike_point": "bicycle 單車",
    "books": "bookshop bookstore 書店",
    "bubble_tea": "珍珠奶茶",
    "burger": "漢堡",
    "cafe": "coffee 咖啡",
    "chemist": "pharmacy 藥房",
    "clinic": "doctor 診所",
    "convenience": "store 便利店",
    "dessert": "甜品",
    "dim_sum": "點心",
    "hotel": "酒店",
    "indian": "印度菜",
    "italian": "意大利菜",
    "japanese": "日本菜",
    "korean": "韓國菜",
    "mall": "商場",
    "museum": "博物館",
    "noodle": "noodles 粉麵",
    "pharmacy": "chemist 藥房",
    "pizza": "薄餅",
    "pub": "bar 酒吧",
    "ramen": "拉麵",
    "restaurant": "餐廳",
    "supermarket": "超級市場 超市",
    "sushi": "壽司",
    "thai": "泰國菜",
    "vegetarian": "素食",
    "vietnamese": "越南菜",
}
_SYNONYMS_BY_KEY = {make_search_key(term): words.split() for term, words in _SYNONYMS.items()}


def build_search_text(record: LocationRecord) -> str:
    """Return every suffix key, each after a space: `% park%` matches Ocean Park but not Spark."""
    terms = [record.category or "", *record.descriptors]
    synonyms = [word for term in terms for word in _SYNONYMS_BY_KEY.get(make_search_key(term), [])]
    texts = [*record.list_names(), *terms, *synonyms]
    keys = [key for text in texts for key in list_suffix_keys(text)]
    if record.chain_id:
        keys.append(_make_chain_marker(record.chain_id))
    return "".join(f" {key}" for key in dict.fromkeys(keys))


def list_keyword_patterns(keyword: str) -> list[list[str]]:
    """Return alternatives, each a list of LIKE patterns that must all match.

    The keys hold only letters and digits, so a keyword cannot contribute a wildcard.
    """
    if chain := find_chain(keyword):
        return [[f"% {_make_chain_marker(chain.id)}%"]]
    word_keys = [key for word in re.split(r"[\s,，]", keyword) if (key := make_search_key(word))]
    if not word_keys:
        return []
    alternatives = [["".join(word_keys)]]
    if 1 < len(word_keys) <= MAX_KEYWORD_WORD_COUNT:
        alternatives.append(word_keys)
    return [[f"% {key}%" for key in keys] for keys in alternatives]


def _make_chain_marker(chain_id: str) -> str:
    return f"#{chain_id}#"
