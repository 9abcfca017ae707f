"""One form for Hong Kong's station names, which also tells a station from its district."""

from dimgo.text import BilingualText


def name_station(name: BilingualText) -> BilingualText:
    return _append_suffix(name, BilingualText(" Station", "站"))


def name_light_rail_stop(name: BilingualText) -> BilingualText:
    return _append_suffix(name, BilingualText(" Light Rail Stop", "輕鐵站"))


def strip_station_suffix(name: BilingualText) -> BilingualText:
    return BilingualText(name.en.removesuffix(" Station"), name.zh.removesuffix("站"))


def _append_suffix(name: BilingualText, suffix: BilingualText) -> BilingualText:
    en, zh = strip_station_suffix(name)
    return BilingualText(en and en + suffix.en, zh and zh + suffix.zh)
