"""Decodes a feed file from the description in `docs/feed-format.md`."""

import sqlite3

import numpy as np

ELEMENT_TYPES = {
    "<u1": ["patternStopFlags", "windowDayMasks"],
    "<i2": ["shapeLatDeltas", "shapeLonDeltas"],
    "<i4": ["stopLats", "stopLons", "barrierLats", "barrierLons", "bridgeLats", "bridgeLons"],
    "<u4": ["patternStopShapes", "windowFirstSeconds", "throughFareKeys"],
}
INTEGER_COLUMNS = {"name_rank", "is_circular", "route_index", "direction", "stop_index"}
OPTIONAL_COLUMN_PREFIXES = ("line_name_", "color", "region", "fare_network", "label_")
UNKNOWN_FARE = 65535


def get_element_type(name):
    default = "<u4" if name.endswith("Starts") else "<u2"
    return next((key for key, names in ELEMENT_TYPES.items() if name in names), default)


def parse_value(column_name, line):
    if column_name in INTEGER_COLUMNS:
        return int(line)
    if column_name in ("lat", "lon"):
        return float(line)
    return None if not line and column_name.startswith(OPTIONAL_COLUMN_PREFIXES) else line


class FeedReader:
    def __init__(self, content):
        self.database = sqlite3.connect(":memory:")
        self.database.deserialize(content)
        self.arrays = {
            name: np.frombuffer(data, get_element_type(name)).tolist()
            for name, data in self.database.execute('SELECT name, data FROM "array"')
        }
        self.stops, self.routes, self.patterns = (
            [{f"{table}_index": index, **row} for index, row in enumerate(self.select_rows(table))]
            for table in ("stop", "route", "pattern")
        )

    def select_rows(self, table):
        columns = {}
        for name, lines in self.database.execute("SELECT name, lines FROM text_column"):
            table_name, column_name = name.split(".")
            if table_name == table:
                columns[column_name] = [
                    parse_value(column_name, line) for line in lines.split("\n")[:-1]
                ]
        return [dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True)]

    def get_items(self, starts_name, name, index):
        starts = self.arrays[starts_name]
        return self.arrays[name][starts[index] : starts[index + 1]]

    def find_stop(self, stop_id):
        return next(stop for stop in self.stops if stop["id"] == stop_id)

    def find_route(self, route_id):
        return next(route for route in self.routes if route["id"] == route_id)

    def list_patterns(self, route):
        return [p for p in self.patterns if p["route_index"] == route["route_index"]]

    def list_stop_ids(self, pattern_index):
        stop_indexes = self.get_items("patternStopStarts", "patternStops", pattern_index)
        return [self.stops[index]["id"] for index in stop_indexes]

    def list_departure_seconds(self, pattern_index, day_bit):
        names = ["windowDayMasks", "windowFirstSeconds", "windowHeadways", "windowDepartureCounts"]
        columns = [self.get_items("patternWindowStarts", name, pattern_index) for name in names]
        return sorted(
            first + index * headway
            for day_mask, first, headway, count in zip(*columns, strict=True)
            if day_mask & day_bit
            for index in range(count)
        )

    def get_fare_hkd(self, pattern_index, from_seq, to_seq):
        fares = self.get_items("patternFareStarts", "fares", pattern_index)
        stop_count = len(self.get_items("patternStopStarts", "patternStops", pattern_index))
        position = (from_seq - 1) * (2 * stop_count - from_seq) // 2 + (to_seq - from_seq - 1)
        return fares[position] / 10 if fares and fares[position] != UNKNOWN_FARE else None

    def list_shape_points(self, pattern_index, seq):
        """Return the (lat, lon) degrees between the stop at `seq` and the next."""
        stop_index = self.get_items("patternStopStarts", "patternStops", pattern_index)[seq - 1]
        shape = self.get_items("patternStopStarts", "patternStopShapes", pattern_index)[seq - 1]
        lats, lons = (
            self.arrays[f"stop{axis}s"][stop_index]
            + np.cumsum(self.get_items("shapeStarts", f"shape{axis}Deltas", shape))
            for axis in ("Lat", "Lon")
        )
        return [(lat / 1e5, lon / 1e5) for lat, lon in zip(lats, lons, strict=True)]
