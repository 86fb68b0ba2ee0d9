"""State what is missing from an assignment's record, or contradicts its tow."""

from collections.abc import Iterator
from dataclasses import dataclass

from hookline.case_files.source import CaseFileSource
from hookline.case_files.tow_findings import (
    find_tow_contradictions,
    find_tow_gaps,
    list_overlapping_withdrawals,
)
from hookline.case_files.tows import Tow, list_tows
from hookline.case_files.withdrawals import list_withdrawals
from hookline.models.assignments import ACTIVE_STATUSES, TimelineNoteKind

# Resolving a flag changes no fact, so a resolved one is stated too.
CONTRADICTIONS_BY_FLAG: dict[TimelineNoteKind, str] = {
    "rejected_recovery": "An agent reported a recovery that our server did not accept.",
    "restored_assignment": "Field work arrived after our office had deleted the order.",
    "unseen_recovery": "Our office stopped the order without knowing of the recovery.",
    "released_recovery": "The vehicle was recorded as recovered, and also as released.",
    "disputed_release": "The records disagree on whether the vehicle was released.",
    "vin_change": "The order's VIN was changed, and the tow began under the old one.",
    "unauthorized_handover": "The vehicle was handed over with no valid authorization.",
    "rejected_handover": "A handover was reported, and its record was rejected.",
    "duplicate_handover": "Two handovers of the vehicle are recorded.",
}
GAPS_BY_FLAG: dict[TimelineNoteKind, str] = {
    "unconfirmed_handover": "Our server did not confirm the handover beforehand.",
    "former_agent_operation": "Work by a former agent arrived and was not accepted.",
}


@dataclass(frozen=True)
class Findings:
    has_tow: bool
    has_forbidden_tow: bool
    contradictions: list[str]
    gaps: list[str]

    @property
    def summary(self) -> str:
        if not self.has_tow:
            return "No tow is recorded"
        if self.has_forbidden_tow:
            return "No: the order was stopped before the hook"
        if self.contradictions:
            return "In doubt: the record has contradictions"
        if self.gaps:
            return "Not fully proven: the record has gaps"
        return "Yes: the order was confirmed active and the VIN matched"


def collect_findings(source: CaseFileSource) -> Findings:
    tows = list_tows(source.assignment)
    contradictions, gaps = [], []
    for number, tow in enumerate(tows, start=1):
        prefix = f"Tow {number}: " if len(tows) > 1 else ""
        contradictions += [
            prefix + text for text in find_tow_contradictions(source, tow)
        ]
        gaps += [prefix + text for text in find_tow_gaps(source, tow)]
    contradictions += find_assignment_contradictions(source, tows)
    gaps += describe_flags(source, GAPS_BY_FLAG)
    gaps += find_unacknowledged_alerts(source)
    gaps += find_missing_photos(source)
    has_forbidden_tow = any(
        tow.is_within(withdrawal.started_at, withdrawal.ended_at)
        for tow in tows
        for withdrawal in list_overlapping_withdrawals(source, tow)
    )
    return Findings(bool(tows), has_forbidden_tow, contradictions, gaps)


def describe_flags(
    source: CaseFileSource, texts_by_kind: dict[TimelineNoteKind, str]
) -> list[str]:
    kinds = {note.kind for note in source.assignment.timeline_notes}
    return [text for kind, text in texts_by_kind.items() if kind in kinds]


def find_assignment_contradictions(
    source: CaseFileSource, tows: list[Tow]
) -> Iterator[str]:
    assignment = source.assignment
    yield from describe_flags(source, CONTRADICTIONS_BY_FLAG)
    if any(
        (note.kind, note.source_table) == ("vin_mismatch", "handovers")
        for note in assignment.timeline_notes
    ):
        yield "The VIN read at the handover does not match the VIN on the order."
    for recovery in assignment.voided_recoveries:
        time = source.format_time(recovery.voided_at)
        outcome = "was" if recovery.was_vehicle_taken else "was not"
        yield (
            f"A recovery was recorded, and voided on {time}. "
            f"Our office states that the vehicle {outcome} taken."
        )
    if sum(tow.release is None for tow in tows) > 1:
        yield "More than one tow is recorded, with no release between them."
    stopped_at, active_at = source.listed_stopped_at, source.listed_active_at
    is_workable = not tows and assignment.status in ACTIVE_STATUSES
    if is_workable and stopped_at and (active_at is None or active_at < stopped_at):
        yield (
            f"The client's file of {source.format_time(stopped_at)} listed the order "
            "as stopped, but it is open in our records."
        )


def find_unacknowledged_alerts(source: CaseFileSource) -> Iterator[str]:
    for withdrawal in list_withdrawals(source):
        for alert in withdrawal.alerts:
            if alert.acknowledged_at is None:
                name = source.user_names_by_id[alert.agent_id]
                time = source.format_time(alert.created_at)
                yield f"{name} did not acknowledge the stop alert of {time}."


def find_missing_photos(source: CaseFileSource) -> Iterator[str]:
    photos = source.get_asset_photos()
    missing_count = sum(photo.id not in source.photo_files_by_id for photo in photos)
    if missing_count:
        yield (
            "Photos still to arrive from the agent's phone: "
            f"{missing_count} of {len(photos)}."
        )
