from dimgo.schemas import ApiSchema


class StreetRoute(ApiSchema):
    distance_m: int
    duration_min: int
    # (lat, lon) pairs from the requested origin to the requested destination.
    polyline: list[tuple[float, float]]
