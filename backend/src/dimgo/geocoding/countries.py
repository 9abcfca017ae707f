"""Country names, from the Unicode CLDR."""

from functools import cache

from babel import Locale

from dimgo.search_key import make_search_key
from dimgo.text import BilingualText

HONG_KONG_CODE = "HK"
COUNTRY_ALIASES = {"AE": ["UAE"], "GB": ["UK", "Britain"], "US": ["USA", "America"]}

_NAMES_EN: dict[str, str] = dict(Locale("en").territories)
_NAMES_ZH: dict[str, str] = dict(Locale.parse("zh_Hant_HK").territories)
_CODES_BY_NAME = {make_search_key(name): code for code, name in _NAMES_EN.items() if code.isalpha()}
# CLDR has the official long forms of these.
_SHORT_NAMES = {"HK": BilingualText("Hong Kong", "香港"), "MO": BilingualText("Macau", "澳門")}


@cache
def get_country_name(country_code: str) -> BilingualText:
    """Return empty text for an unknown code."""
    name = BilingualText(_NAMES_EN.get(country_code, ""), _NAMES_ZH.get(country_code, ""))
    return _SHORT_NAMES.get(country_code, name)


def find_country_code(name_en: str) -> str:
    """Return "" for anything but the English name of one country."""
    return _CODES_BY_NAME.get(make_search_key(name_en), "")
