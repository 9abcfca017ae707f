from enum import StrEnum


class PlaceCategory(StrEnum):
    """Each place has one. `food` is fast food, food courts, bakeries, snacks and desserts."""

    FOOD = "food"
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    RAIL_STATION = "rail_station"
    BIKE_POINT = "bike_point"
    ATTRACTION = "attraction"
    HOSPITAL = "hospital"
    SUPERMARKET = "supermarket"
    HOTEL = "hotel"
    SHOP = "shop"
    BANK = "bank"
    SCHOOL = "school"
    POST_OFFICE = "post_office"
