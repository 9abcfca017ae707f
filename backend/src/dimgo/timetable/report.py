"""Counts the source rows that an import rejects or repairs."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Literal, NamedTuple


class Finding(NamedTuple):
    action: Literal["rejected", "repaired"]
    source: str
    reason: str


@dataclass
class ImportReport:
    row_ids: dict[Finding, list[str]] = field(default_factory=lambda: defaultdict(list))

    def reject_rows(self, source: str, reason: str, row_ids: Iterable[str]) -> None:
        for row_id in row_ids:
            self.row_ids[Finding("rejected", source, reason)].append(row_id)

    def repair_rows(self, source: str, reason: str, row_ids: Iterable[str]) -> None:
        for row_id in row_ids:
            self.row_ids[Finding("repaired", source, reason)].append(row_id)

    def count_rejected_rows(self, source: str | None = None) -> int:
        return sum(
            len(row_ids)
            for finding, row_ids in self.row_ids.items()
            if finding.action == "rejected" and source in (None, finding.source)
        )
