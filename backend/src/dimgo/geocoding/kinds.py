from enum import StrEnum


class LocationKind(StrEnum):
    """What a geocoding result or an offline landmark is. The app chooses an icon by it."""

    CITY = "city"
    DISTRICT = "district"
    VILLAGE = "village"
    ESTATE = "estate"
    BUILDING = "building"
    STREET = "street"
    STATION = "station"
    PIER = "pier"
    AIRPORT = "airport"
    LANDMARK = "landmark"
    PARK = "park"
    NATURE = "nature"
    VENUE = "venue"
    MALL = "mall"
    HOSPITAL = "hospital"
    UNIVERSITY = "university"
    SCHOOL = "school"
    HOTEL = "hotel"
    RESTAURANT = "restaurant"
    SHOP = "shop"


# A business that has branches, and that shares its building with others.
OUTLET_KINDS = (LocationKind.RESTAURANT, LocationKind.SHOP)
