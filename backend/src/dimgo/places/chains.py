"""Recognises chains, whose branches the sources spell and classify in many ways."""

import re
from typing import NamedTuple

from dimgo.geocoding.kinds import LocationKind
from dimgo.places.categories import PlaceCategory
from dimgo.places.chain_table import CHAIN_NAMES
from dimgo.places.records import LocationRecord
from dimgo.search_key import make_search_key
from dimgo.text import BilingualText

_EATING = (PlaceCategory.FOOD, PlaceCategory.CAFE, PlaceCategory.RESTAURANT)
_BRANCH_SEPARATOR = re.compile(r"[-–(（@|/,]|$")
_EATING_TRADE = re.compile("restaurants?|fastfood|coffee|餐厅|快餐店?|咖啡店?")
_TRADE_SUFFIX = re.compile(
    f"({_EATING_TRADE.pattern}|company|supermarket|superstore|stores?|express|hongkong|"
    "limited|ltd|超级市场|超级广场|超市|便利店|香港|有限公司)+$"
)


class Chain(NamedTuple):
    id: str
    name: BilingualText
    category: PlaceCategory
    spellings: tuple[str, ...]


_CHAINS = [
    Chain(make_search_key(names[0]), BilingualText(names[0], names[1]), category, names)
    for category, chains in CHAIN_NAMES.items()
    for names in chains
]
_CHAINS_BY_KEY = {
    make_search_key(spelling): chain for chain in _CHAINS for spelling in chain.spellings
}


def find_chain(name: str) -> Chain | None:
    """Return the chain that `name` spells, with or without a trade such as `Restaurant`.

    The trade must be the chain's: the café `百佳咖啡` is no branch of the supermarket `百佳`.
    """
    key = make_search_key(name)
    brand_key = key if key in _CHAINS_BY_KEY else _TRADE_SUFFIX.sub("", key)
    chain = _CHAINS_BY_KEY.get(brand_key)
    if chain and chain.category not in _EATING and _EATING_TRADE.search(key, len(brand_key)):
        return None
    return chain


def find_chain_of_branch(name: str) -> Chain | None:
    """Like `find_chain`, but `name` may end with a branch: `Circle K-Po Hon Building`."""
    chains = (find_chain(name[: match.start()]) for match in _BRANCH_SEPARATOR.finditer(name))
    return next(filter(None, chains), None)


def apply_chain(record: LocationRecord) -> None:
    """Give a branch of a chain the chain's names and category."""
    chain = next(filter(None, map(find_chain_of_branch, record.list_names())), None)
    if chain:
        record.chain_id, record.name, record.category = chain.id, chain.name, chain.category
        record.kind = LocationKind.RESTAURANT if chain.category in _EATING else LocationKind.SHOP
        record.aliases = list(chain.spellings[2:])
