from dimgo.timetable.network import MONDAY_TO_FRIDAY
from tests.timetable.clock_times import parse_time


def get_route(network, route_id):
    return next(route for route in network.routes if route.id == route_id)


def list_departures(route, from_stop_id, to_stop_id, day_mask=MONDAY_TO_FRIDAY):
    """Return the times, in ascending seconds, at which a direct train leaves `from_stop_id`."""
    return sorted(
        window.first_seconds + count * window.headway_seconds + offset
        for pattern in route.patterns
        for index, offset in enumerate(pattern.offset_seconds)
        if pattern.stop_ids[index] == from_stop_id and to_stop_id in pattern.stop_ids[index + 1 :]
        for window in pattern.windows
        if window.day_mask & day_mask
        for count in range(window.departure_count)
    )


def select_between(departures, start, end):
    return [seconds for seconds in departures if parse_time(start) <= seconds < parse_time(end)]
