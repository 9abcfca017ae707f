"""The feed arrays of transfers, water barriers and bridges."""

import numpy as np

from dimgo.directions.transfers import Transfers
from dimgo.directions.water import WaterBarriers
from dimgo.timetable.feed.encoding import (
    INT32,
    UINT16,
    UINT32,
    FeedArrays,
    compute_owner_starts,
    compute_starts,
    scale_coordinates,
)


def build_transfer_arrays(transfers: Transfers, stop_count: int) -> FeedArrays:
    return {
        "stopTransferStarts": (UINT32, compute_owner_starts(transfers.from_indexes, stop_count)),
        "transferStops": (UINT16, transfers.to_indexes),
        "transferMetres": (UINT16, transfers.metres),
    }


def build_water_arrays(water: WaterBarriers) -> FeedArrays:
    barrier_points = scale_coordinates(np.concatenate([np.empty((0, 2)), *water.barriers]))
    bridge_ends = scale_coordinates(water.bridge_ends).reshape(-1, 2)
    return {
        "barrierStarts": (UINT32, compute_starts(water.barriers)),
        "barrierLats": (INT32, barrier_points[:, 0]),
        "barrierLons": (INT32, barrier_points[:, 1]),
        "bridgeLats": (INT32, bridge_ends[:, 0]),
        "bridgeLons": (INT32, bridge_ends[:, 1]),
        "bridgeMetres": (UINT16, water.bridge_metres),
    }
