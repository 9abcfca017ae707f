"""Adult Octopus fares from MTR's three fare tables."""

from collections.abc import Mapping, Sequence
from itertools import combinations, permutations
from pathlib import Path

from dimgo.sources.csv_table import read_csv_table
from dimgo.sources.errors import SourceError
from dimgo.timetable.rail.station_lists import Station

# Cents by (entry station number, exit station number).
FareTable = dict[tuple[int, int], int]

# The entry, exit and fare columns of each file.
FARE_COLUMNS = {
    "mtr_lines_fares.csv": ("SRC_STATION_ID", "DEST_STATION_ID", "OCT_ADT_FARE"),
    "airport_express_fares.csv": ("ST_FROM_ID", "ST_TO_ID", "OCT_ADT_FARE"),
    "light_rail_fares.csv": ("from_station_id", "to_station_id", "fare_octo_adult"),
}
MAX_FARE_HKD = 1000


def read_fare_table(path: Path) -> FareTable:
    """Return the fares at `path`. The tables write 0 where no such journey exists."""
    entry_column, exit_column, fare_column = FARE_COLUMNS[path.name]
    table = read_csv_table(path, {entry_column: int, exit_column: int, fare_column: float})
    fares = {}
    for entry_number, exit_number, fare_hkd in table.iter_rows():
        if not 0 <= fare_hkd <= MAX_FARE_HKD:
            raise SourceError(
                path,
                f"{fare_column} from station {entry_number} to {exit_number} must be between "
                f"0 and {MAX_FARE_HKD}, got {fare_hkd}",
            )
        if fare_hkd > 0:
            fares[entry_number, exit_number] = round(fare_hkd * 100)
    return fares


def select_pattern_fares(fares: FareTable, stations: Sequence[Station]) -> FareTable:
    """Return the known fares along `stations`, by (boarding seq, alighting seq)."""
    numbers = enumerate((station.number for station in stations), start=1)
    return {
        (from_seq, to_seq): fares[from_number, to_number]
        for (from_seq, from_number), (to_seq, to_number) in combinations(numbers, 2)
        if (from_number, to_number) in fares
    }


def select_through_fares(
    fares: FareTable, stop_ids: Mapping[int, str]
) -> dict[tuple[str, str], int]:
    """Return the known fares between the stops of `stop_ids`, which is keyed by station number."""
    return {
        (stop_ids[entry_number], stop_ids[exit_number]): fares[entry_number, exit_number]
        for entry_number, exit_number in permutations(stop_ids, 2)
        if (entry_number, exit_number) in fares
    }
