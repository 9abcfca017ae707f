"""MTR and Light Rail, which the Transport Department's timetable lacks."""

from dimgo.sources.files import SourceFiles
from dimgo.timetable.network import Network, merge_networks
from dimgo.timetable.rail.facts import load_rail_facts
from dimgo.timetable.rail.gazetteer import RailGazetteer
from dimgo.timetable.rail.light_rail import build_light_rail_network
from dimgo.timetable.rail.mtr import build_mtr_network


def build_rail_network(files: SourceFiles) -> Network:
    """Join MTR's lists and fares with iGeoCom's positions and `service_facts.toml`."""
    facts = load_rail_facts()
    gazetteer = RailGazetteer(files.igeocom)
    mtr = build_mtr_network(files.mtr_directory, facts, gazetteer)
    mtr_names = {stop.name.en for stop in mtr.stops.values()}
    light_rail = build_light_rail_network(files.mtr_directory, facts, gazetteer, mtr_names)
    return merge_networks(mtr, light_rail)
