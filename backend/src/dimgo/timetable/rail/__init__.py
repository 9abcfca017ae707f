from dimgo.timetable.rail.builder import build_rail_network

__all__ = ["build_rail_network"]
