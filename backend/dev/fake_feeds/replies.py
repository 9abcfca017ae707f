"""Writes forecasts in each operator's wire format."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime

from dev.fake_feeds.simulation import Forecast, Vehicle
from dimgo.text import BilingualText

Json = dict[str, object]

NO_REMARK = BilingualText("", "")
SCHEDULED_BUS = BilingualText("Scheduled Bus", "原定班次")
FINAL_BUS = BilingualText("Final Bus", "最後班次")
FINAL_BUS_DEPARTED = BilingualText("The final bus has departed from this stop", "最後班次已過")
KMB_CYCLE = BilingualText("KMB Cycle", "九巴時段")
SUSPENDED = BilingualText(
    "Service is suspended while Storm Signal No. 8 is in force.", "八號風球生效期間，服務暫停。"
)


def write_bus_reply(forecasts: Sequence[Forecast], now: datetime) -> Json:
    """KMB and Citybus."""
    rows = _write_bus_rows(forecasts, now)
    return {"type": "ETA", "generated_timestamp": now.isoformat(), "data": rows}


def write_batch_reply(forecasts: Sequence[Forecast], now: datetime) -> Json:
    """Citybus's batch feed, in English."""
    rows = [
        {name.removesuffix("_en"): value for name, value in row.items() if not name.endswith("_tc")}
        for row in _write_bus_rows(forecasts, now)
    ]
    return {"type": "StopETA", "generated_timestamp": now.isoformat(), "data": rows}


def _write_bus_rows(forecasts: Sequence[Forecast], now: datetime) -> list[Json]:
    return [
        {
            "co": forecast.link.operator,
            "route": forecast.link.operator_route,
            "dir": forecast.link.operator_bound or "O",
            "seq": forecast.link.operator_seq,
            "dest_en": forecast.link.destination_en.upper(),
            "dest_tc": forecast.link.destination_zh,
            "eta_seq": eta_seq,
            "eta": eta_at.isoformat() if eta_at else None,
            "rmk_en": remark.en,
            "rmk_tc": remark.zh,
            "data_timestamp": now.isoformat(),
        }
        | (
            {"service_type": int(forecast.link.operator_variant)}
            if forecast.link.operator == "KMB"
            else {"stop": forecast.link.operator_stop_id}
        )
        for forecast in forecasts
        for eta_seq, (eta_at, remark) in enumerate(_list_bus_times(forecast), start=1)
    ]


def _list_bus_times(forecast: Forecast) -> Iterator[tuple[datetime | None, BilingualText]]:
    is_kmb = forecast.link.operator == "KMB"
    if forecast.is_disrupted:
        yield None, SUSPENDED
        return
    if is_kmb and not forecast.vehicles:
        yield None, FINAL_BUS_DEPARTED if forecast.has_service_ended else NO_REMARK
    for vehicle in forecast.vehicles[:3]:
        if not vehicle.is_run_by_other_operator:
            yield vehicle.eta_at, _get_kmb_remark(vehicle) if is_kmb else NO_REMARK
        elif not is_kmb:
            yield None, KMB_CYCLE


def _get_kmb_remark(vehicle: Vehicle) -> BilingualText:
    if vehicle.is_last:
        return FINAL_BUS
    return NO_REMARK if vehicle.has_started else SCHEDULED_BUS


def write_nlb_reply(forecasts: Sequence[Forecast], now: datetime, *, is_chinese: bool) -> Json:
    if any(forecast.is_disrupted for forecast in forecasts):
        return {"message": SUSPENDED.zh if is_chinese else SUSPENDED.en}
    arrivals = [
        {
            "estimatedArrivalTime": _format_local_time(vehicle.eta_at),
            "routeVariantName": "",
            "departed": int(vehicle.has_started),
            "noGPS": 0,
            "generateTime": _format_local_time(now),
        }
        for forecast in forecasts
        for vehicle in forecast.vehicles
    ]
    return {"estimatedArrivals": arrivals, "message": ""}


def write_minibus_reply(forecasts: Sequence[Forecast], now: datetime) -> Json:
    rows = [
        {
            "route_id": int(forecast.link.operator_route),
            "route_seq": int(forecast.link.operator_bound),
            "stop_seq": forecast.link.operator_seq,
        }
        | _write_minibus_etas(forecast, now)
        for forecast in forecasts
    ]
    return {"type": "ETA-Stop", "generated_timestamp": now.isoformat(), "data": rows}


def _write_minibus_etas(forecast: Forecast, now: datetime) -> Json:
    if forecast.is_disrupted:
        return {"enabled": False, "description_en": SUSPENDED.en, "description_tc": SUSPENDED.zh}
    etas = [
        {
            "eta_seq": eta_seq,
            "diff": _count_minutes(vehicle, now),
            "timestamp": vehicle.eta_at.isoformat(timespec="milliseconds"),
            "remarks_en": None if vehicle.has_started else "Scheduled",
            "remarks_tc": None if vehicle.has_started else "未開出",
        }
        for eta_seq, vehicle in enumerate(forecast.vehicles[:3], start=1)
    ]
    return {"enabled": True, "eta": etas}


def write_mtr_reply(forecasts: Sequence[Forecast], now: datetime, *, key: str) -> Json:
    vehicles_by_bound = defaultdict(set)
    for forecast in forecasts:
        vehicles_by_bound[forecast.link.operator_bound].update(forecast.vehicles)
    station: Json = {"curr_time": _format_local_time(now), "sys_time": _format_local_time(now)}
    for bound, vehicles in vehicles_by_bound.items():
        station[bound] = [
            {
                "seq": str(seq),
                "dest": vehicle.terminus_stop_id.removeprefix("MTR-"),
                "plat": "1" if bound == "UP" else "2",
                "time": _format_local_time(vehicle.eta_at),
                "ttnt": str(_count_minutes(vehicle, now)),
                "valid": "Y",
            }
            for seq, vehicle in enumerate(sorted(vehicles)[:4], start=1)
        ]
    is_delayed = "Y" if any(forecast.is_disrupted for forecast in forecasts) else "N"
    return {"status": 1, "message": "successful", "isdelay": is_delayed, "data": {key: station}}


def write_light_rail_reply(forecasts: Sequence[Forecast], now: datetime) -> Json:
    trains_by_platform = defaultdict(list)
    for link, vehicles, *_ in forecasts:
        for vehicle in vehicles[:2]:
            minutes = _count_minutes(vehicle, now)
            trains_by_platform[link.direction].append(
                {
                    "route_no": link.operator_route,
                    "dest_en": link.destination_en,
                    "dest_ch": link.destination_zh,
                    "time_en": {0: "Arriving", 1: "1 min"}.get(minutes, f"{minutes} mins"),
                    "stop": 0,
                }
            )
    platforms = [
        {"platform_id": platform_id, "route_list": trains}
        for platform_id, trains in trains_by_platform.items()
    ]
    return {"status": 1, "system_time": _format_local_time(now), "platform_list": platforms}


def write_mtr_bus_reply(forecasts: Sequence[Forecast], now: datetime, *, is_chinese: bool) -> Json:
    remark = SUSPENDED.zh if is_chinese else SUSPENDED.en
    stops = [
        {
            "busStopId": forecast.link.operator_stop_id,
            "isSuspended": str(int(forecast.is_disrupted)),
            "busStopRemark": remark if forecast.is_disrupted else None,
            "bus": [_write_mtr_bus(forecast, vehicle, now) for vehicle in forecast.vehicles[:3]],
        }
        for forecast in forecasts
    ]
    return {"status": "0", "routeStatusTime": f"{now:%Y/%m/%d %H:%M}", "busStop": stops}


def _write_mtr_bus(forecast: Forecast, vehicle: Vehicle, now: datetime) -> Json:
    seconds = str(int((vehicle.eta_at - now).total_seconds()))
    return {
        "arrivalTimeInSecond": "108000" if forecast.link.pattern_seq == 1 else seconds,
        "departureTimeInSecond": seconds,
        "isScheduled": str(int(not vehicle.has_started)),
        "isDelayed": "0",
    }


def _count_minutes(vehicle: Vehicle, now: datetime) -> int:
    return round((vehicle.eta_at - now).total_seconds() / 60)


def _format_local_time(time: datetime) -> str:
    return f"{time:%Y-%m-%d %H:%M:%S}"
