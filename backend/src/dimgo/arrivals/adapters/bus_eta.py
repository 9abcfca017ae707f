"""The ETA rows that KMB and Citybus both publish."""

from collections.abc import Iterable
from datetime import datetime

from pydantic import OnErrorOmit

from dimgo.arrivals.adapters.wire import (
    OptionalTime,
    Text,
    Time,
    WireModel,
    is_linked_visit,
    pair_texts,
    split_remark,
)
from dimgo.arrivals.models import StopLink
from dimgo.arrivals.readings import Departure, Reading, classify_notice
from dimgo.search_key import make_search_key
from dimgo.text import BilingualText
from dimgo.timetable.names.cleaning import clean_name


class EtaRow(WireModel):
    route: str
    dir: str
    service_type: str = ""
    seq: int
    dest_en: Text = ""
    dest_tc: Text = ""
    eta: OptionalTime = None
    rmk_en: Text = ""
    rmk_tc: Text = ""
    data_timestamp: Time

    def belongs_to(self, link: StopLink) -> bool:
        return (
            self.route == link.operator_route
            and self.service_type == link.operator_variant
            and link.operator_bound in ("", self.dir)
            and is_linked_visit(link, self.seq)
        )

    def find_other_destination(self, link: StopLink) -> BilingualText | None:
        """Return the row's destination, unless it names the pattern's own in either language."""
        name = pair_texts(self.dest_en, self.dest_tc)
        if name is None:
            return None
        if make_search_key(link.destination_en) in make_search_key(name.en):
            return None
        if make_search_key(link.destination_zh) in make_search_key(name.zh):
            return None
        return clean_name(name)


class EtaReply(WireModel):
    data: list[OnErrorOmit[EtaRow]]


def read_eta_rows(rows: Iterable[EtaRow], link: StopLink, sent_at: datetime) -> Reading:
    """A row with a time is a bus. The remark of a row without one says why there is none."""
    departures, notice = [], None
    for row in rows:
        if not row.belongs_to(link):
            continue
        is_scheduled, remark = split_remark(row.rmk_en, row.rmk_tc)
        if row.eta is None:
            notice = notice or classify_notice(remark, row.data_timestamp)
        else:
            destination = row.find_other_destination(link)
            departures.append(
                Departure(row.eta, row.data_timestamp, is_scheduled, destination, remark=remark)
            )
    return Reading(sent_at, departures, notice)
