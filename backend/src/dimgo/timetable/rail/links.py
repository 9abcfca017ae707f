"""Pairs of MTR stations that are joined by an indoor passage and count as one interchange."""

# Walking distance between the two concourses, valid in both directions. With the platform time at
# each end, both interchanges take about seven minutes. The stations' nearest exits are closer
# together than this, so a walk measured along the streets is too short.
LINKED_STATION_METRES: dict[tuple[str, str], int] = {
    ("MTR-CEN", "MTR-HOK"): 160,
    ("MTR-TST", "MTR-ETS"): 240,
}
