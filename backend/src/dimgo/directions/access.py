"""Derives from a way's OpenStreetMap tags who may use it."""

from enum import IntFlag, auto

from dimgo.sources.osm import Tags


class WayFlag(IntFlag):
    WALK = auto()
    CYCLE_FORWARD = auto()
    CYCLE_BACKWARD = auto()
    # The cyclist has to dismount.
    PUSH_BICYCLE = auto()
    # Usable to reach a point on the way, but not as a shortcut.
    WALK_RESTRICTED = auto()
    CYCLE_RESTRICTED = auto()
    MAJOR_ROAD = auto()
    BRIDGE = auto()
    TUNNEL = auto()


NO_FLAGS = WayFlag(0)

MOTORWAYS = {"motorway", "motorway_link", "busway"}
TRUNK_ROADS = {"trunk", "trunk_link"}
MAJOR_ROADS = TRUNK_ROADS | {"primary", "primary_link", "secondary", "secondary_link"}
MINOR_ROADS = {
    *("tertiary", "tertiary_link", "unclassified", "residential", "living_street"),
    *("service", "road", "track", "cycleway"),
}
FOOTWAYS = {"footway", "pedestrian", "path", "bridleway", "corridor", "platform", "elevator"}
HIGHWAYS = MOTORWAYS | MAJOR_ROADS | MINOR_ROADS | FOOTWAYS | {"steps"}

PERMITTED_VALUES = {"yes", "designated", "permissive", "official"}
RESTRICTED_VALUES = {
    *("private", "permit", "customers", "destination", "delivery", "residents"),
    *("discouraged", "use_sidepath"),
}
PROHIBITED_VALUES = {"no", "emergency", "military"}
CLIMBING_GRADES = {"alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking"}


def classify_way(tags: Tags) -> WayFlag:
    """Return NO_FLAGS for a way that is closed to both pedestrians and cyclists."""
    highway = tags.get("highway", "footway" if tags.get("man_made") == "pier" else "")
    if highway not in HIGHWAYS or tags.get("sac_scale") in CLIMBING_GRADES:
        return NO_FLAGS
    flags = classify_walking(highway, tags) | classify_cycling(highway, tags)
    if not flags:
        return NO_FLAGS
    if highway in MAJOR_ROADS:
        flags |= WayFlag.MAJOR_ROAD
    if is_bridge(tags):
        flags |= WayFlag.BRIDGE
    if is_tunnel(tags):
        flags |= WayFlag.TUNNEL
    return flags


def classify_walking(highway: str, tags: Tags) -> WayFlag:
    has_sidewalk = tags.get("sidewalk") in {"both", "left", "right", "yes"}
    if is_for_motor_vehicles(highway, tags) and "foot" not in tags and not has_sidewalk:
        return NO_FLAGS
    access = tags.get("foot") or tags.get("access")
    if access in PROHIBITED_VALUES:
        return NO_FLAGS
    return WayFlag.WALK | (WayFlag.WALK_RESTRICTED if access in RESTRICTED_VALUES else NO_FLAGS)


def classify_cycling(highway: str, tags: Tags) -> WayFlag:
    is_signed_for_cycling = tags.get("bicycle") in PERMITTED_VALUES
    if is_for_motor_vehicles(highway, tags) and not is_signed_for_cycling:
        return NO_FLAGS
    access = tags.get("bicycle") or tags.get("vehicle") or tags.get("access")
    if access in PROHIBITED_VALUES or highway == "steps" or tags.get("conveying", "no") != "no":
        return NO_FLAGS
    flags = get_cycling_directions(tags)
    if access == "dismount" or (highway in FOOTWAYS and not is_signed_for_cycling):
        flags |= WayFlag.PUSH_BICYCLE
    return flags | (WayFlag.CYCLE_RESTRICTED if access in RESTRICTED_VALUES else NO_FLAGS)


def get_cycling_directions(tags: Tags) -> WayFlag:
    implied_oneway = "yes" if tags.get("junction") in {"roundabout", "circular"} else "no"
    oneway = tags.get("oneway:bicycle") or tags.get("oneway") or implied_oneway
    if oneway in {"yes", "true", "1"}:
        return WayFlag.CYCLE_FORWARD
    if oneway == "-1":
        return WayFlag.CYCLE_BACKWARD
    return WayFlag.CYCLE_FORWARD | WayFlag.CYCLE_BACKWARD


def is_for_motor_vehicles(highway: str, tags: Tags) -> bool:
    is_trunk_structure = highway in TRUNK_ROADS and (is_bridge(tags) or is_tunnel(tags))
    return highway in MOTORWAYS or tags.get("motorroad") == "yes" or is_trunk_structure


def is_bridge(tags: Tags) -> bool:
    return tags.get("bridge", "no") != "no"


def is_tunnel(tags: Tags) -> bool:
    return tags.get("tunnel", "no") not in {"no", "building_passage", "covered"}
