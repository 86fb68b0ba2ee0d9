"""Decide each row's outcome, and the changes that a sheet makes to assignments."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple, get_args

from hookline import limits
from hookline.assignments.addresses import NewAddress
from hookline.assignments.initial_holds import Hold
from hookline.assignments.timeline import NoteEntry, create_entry
from hookline.assignments.withdrawal_requests import Close
from hookline.imports.addresses import filter_new_addresses
from hookline.imports.cell_values import get_match_key
from hookline.imports.field_edits import (
    append_notes,
    can_replace_address,
    has_address,
    list_edits,
    list_reopening_edits,
    split_vehicle_edits,
)
from hookline.imports.matching import AssignmentIndex, AssignmentSnapshot, Snapshots
from hookline.imports.rows import ClassifiedRow
from hookline.imports.schemas import IssueReason
from hookline.imports.statuses import is_active, list_withdrawals, sort_statuses
from hookline.imports.structure import create_issue
from hookline.models.imports import ChangeBlocker, ChangeKind
from hookline.models.restrictions import VIN_RESTRICTION_KINDS

NOTE_LABELS_BY_REASON: dict[IssueReason, str] = {
    "invalid_appointment": "Appointment",
    "unknown_assignment_type": "Order type",
}

# The rows with one client and reference. They share their statuses.
RowGroup = list[ClassifiedRow]


class PlannedChange(NamedTuple):
    kind: ChangeKind
    row: ClassifiedRow | None
    assignment: AssignmentSnapshot | None
    edits: Sequence[NoteEntry] = ()
    blocker: ChangeBlocker | None = None


def group_rows(rows: Sequence[ClassifiedRow]) -> list[RowGroup]:
    groups: dict[tuple[str, str | int], RowGroup] = defaultdict(list)
    for row in rows:
        is_identified = all(issue.field != "case_number" for issue in row.issues)
        reference_key = get_match_key(row.reference) if is_identified else ""
        key = (get_match_key(row.client_name), reference_key or row.source.row_number)
        groups[key].append(row)
    for group in groups.values():
        statuses = sort_statuses(status for row in group for status in row.statuses)
        for row in group:
            row.statuses = statuses
    return list(groups.values())


def skip_rows(rows: RowGroup) -> None:
    status = rows[0].statuses[0]
    reason: IssueReason = "inactive_status" if status.answer else "unanswered_status"
    for row in rows:
        row.outcome = "skipped"
        row.issues = [create_issue(reason, "status", status.label)]


def mark_existing(rows: RowGroup, assignment: AssignmentSnapshot) -> None:
    """An existing assignment needs no complete row, so only unusable values remain."""
    match_issue = create_issue(
        "already_exists",
        "case_number",
        assignment.case_number,
        assignment_id=assignment.id,
    )
    for row in rows:
        if row.is_aligned:
            row.outcome = "duplicate"
            row.issues = [match_issue] + [
                issue
                for issue in row.issues
                if issue.reason != "missing_value" and issue.field != "case_number"
            ]


def copy_unread_cells_to_notes(row: ClassifiedRow) -> None:
    for issue in row.issues:
        if label := NOTE_LABELS_BY_REASON.get(issue.reason):
            notes = row.field_values.get("notes", "")
            row.field_values["notes"] = append_notes(notes, f"{label}: {issue.value}")


def list_addresses(rows: RowGroup) -> list[NewAddress]:
    return [address for row in rows for address in row.addresses]


def select_closest_row(rows: RowGroup, assignment: AssignmentSnapshot) -> ClassifiedRow:
    return max(
        rows,
        key=lambda row: (
            row.is_aligned,
            row.field_values.get("vin", "") == assignment.vin,
            row.outcome != "invalid",
            has_address(row, assignment.address),
            can_replace_address(row, assignment),
        ),
    )


class ImportPlanner:
    """Sets the outcome of each row, and collects the changes and the listed ids."""

    def __init__(self, index: AssignmentIndex, uploaded_at: datetime) -> None:
        self.changes: list[PlannedChange] = []
        self.active_ids: set[str] = set()
        self.stopped_ids: set[str] = set()
        self._listed_ids: set[str] = set()
        self._index = index
        self._uploaded_at = uploaded_at

    def plan_rows(
        self, rows: Sequence[ClassifiedRow], other_sheet_references: set[str]
    ) -> None:
        groups = [(group, self._match_group(group)) for group in group_rows(rows)]
        self._listed_ids = {row.id for _, matches in groups for row in matches}
        for group, matches in groups:
            self._plan_group(group, matches)
        client_ids = {self._index.get_client_id(row.client_name) for row in rows}
        for assignment in self._index.list_unrecovered():
            if assignment.client_id in client_ids and not (
                assignment.id in self._listed_ids
                or assignment.id in self.stopped_ids
                or get_match_key(assignment.client_reference) in other_sheet_references
            ):
                blocker = self._find_staleness(assignment)
                self._add(PlannedChange("missing", None, assignment, blocker=blocker))
        self.changes.sort(key=lambda change: get_args(ChangeKind).index(change.kind))

    def _add(self, change: PlannedChange) -> None:
        self.changes.append(change)
        if change.row:
            change.row.has_changes = True

    def _match_group(self, rows: RowGroup) -> Snapshots:
        row = rows[0]
        return self._index.find_by_reference(
            row.client_name, row.source_reference, row.reference
        )

    def _plan_group(self, rows: RowGroup, matches: Snapshots) -> None:
        withdrawals = list_withdrawals(rows[0].statuses)
        unclosed_matches = [row for row in matches if row.status != "Closed"]
        if not withdrawals and not is_active(rows[0].statuses):
            skip_rows(rows)
        elif unclosed_matches:
            self._plan_existing(rows, unclosed_matches, withdrawals)
        elif matches:
            if not withdrawals and rows[0].is_aligned:
                self._plan_reopening(rows, matches)
            for assignment in matches:
                self._plan_closed_stop(rows[0], assignment, withdrawals)
            self._plan_vin_restriction(rows[0], withdrawals)
            mark_existing(rows, matches[0])
        elif withdrawals:
            self._plan_unmatched_stop(rows, withdrawals)
        else:
            self._plan_creation(rows)

    def _plan_existing(
        self, rows: RowGroup, matches: Snapshots, withdrawals: list[Hold | Close]
    ) -> None:
        is_closing = any(isinstance(request, Close) for request in withdrawals)
        used_rows = [select_closest_row(rows, assignment) for assignment in matches]
        used_numbers = {row.source.row_number for row in used_rows}
        unused_rows = [row for row in rows if row.source.row_number not in used_numbers]
        for row, assignment in zip(used_rows, matches, strict=True):
            if withdrawals:
                self._plan_stop(row, assignment, withdrawals)
            elif row.is_aligned:
                self._plan_activity(row, assignment)
            if not is_closing:
                self._plan_edits(row, unused_rows, assignment)
        mark_existing(rows, matches[0])

    def _plan_reopening(self, rows: RowGroup, matches: Snapshots) -> None:
        reopened_ids = {match.previous_assignment_id for match in matches}
        assignment = max(
            (match for match in matches if match.id not in reopened_ids),
            key=lambda match: (match.vin == rows[0].vin, match.updated_at),
        )
        row = select_closest_row(rows, assignment)
        edits = list_reopening_edits(row, assignment)
        is_stale = assignment.updated_at >= self._uploaded_at
        blocker: ChangeBlocker | None = "changed_since_upload" if is_stale else None
        self._add(PlannedChange("reopening", row, assignment, edits, blocker))
        addresses = filter_new_addresses(list_addresses(rows))
        row.addresses = addresses[: limits.MAX_ADDRESSES_PER_ASSIGNMENT]

    def _plan_unmatched_stop(
        self, rows: RowGroup, withdrawals: list[Hold | Close]
    ) -> None:
        """The VIN finds an assignment whose reference is different or unreadable."""
        row = rows[0]
        matches = [
            assignment
            for assignment in self._index.find_unclosed_by_vin(row.vin)
            if assignment.client_id == self._index.get_client_id(row.client_name)
            and assignment.id not in self._listed_ids
        ]
        for assignment in matches:
            self._plan_stop(row, assignment, withdrawals)
        if matches:
            mark_existing(rows, matches[0])
        elif isinstance(withdrawals[0], Close):
            skip_rows(rows)
        elif any(row.outcome == "new" for row in rows):
            self._plan_creation(rows)
        else:
            self._plan_vin_restriction(row, withdrawals)

    def _plan_vin_restriction(
        self, row: ClassifiedRow, withdrawals: list[Hold | Close]
    ) -> None:
        """Restrict the vehicle of a row that has no unclosed assignment of its own."""
        if withdrawals and row.statuses[0].answer in VIN_RESTRICTION_KINDS:
            for assignment in self._index.find_unclosed_by_vin(row.vin):
                self._plan_stop(row, assignment, withdrawals)

    def _plan_stop(
        self,
        row: ClassifiedRow,
        assignment: AssignmentSnapshot,
        withdrawals: list[Hold | Close],
    ) -> None:
        self.stopped_ids.add(assignment.id)
        kinds = {None, *self._index.restriction_kinds[assignment.id]}
        if assignment.status != "OnHold" or any(
            isinstance(request, Close) or request.restriction_kind not in kinds
            for request in withdrawals
        ):
            self._add(PlannedChange("stop", row, assignment))

    def _plan_closed_stop(
        self,
        row: ClassifiedRow,
        assignment: AssignmentSnapshot,
        withdrawals: list[Hold | Close],
    ) -> None:
        """A new hold or restriction stops the release of a vehicle in a lot."""
        is_held = self._index.is_held_by_stored_id.get(assignment.id)
        if is_held is None:
            return
        kinds = {
            hold.restriction_kind for hold in withdrawals if isinstance(hold, Hold)
        }
        if is_held:
            kinds.discard(None)
        if kinds - self._index.restriction_kinds[assignment.id]:
            self._add(PlannedChange("stop", row, assignment))

    def _plan_activity(
        self, row: ClassifiedRow, assignment: AssignmentSnapshot
    ) -> None:
        self.active_ids.add(assignment.id)
        if assignment.status == "OnHold":
            blocker = self._find_staleness(assignment)
            if self._index.restriction_kinds[assignment.id]:
                blocker = "restricted"
            self._add(PlannedChange("release", row, assignment, blocker=blocker))

    def _plan_edits(
        self, row: ClassifiedRow, unused_rows: RowGroup, assignment: AssignmentSnapshot
    ) -> None:
        additional_texts = self._index.additional_address_texts[assignment.id]
        edits = list_edits(row, assignment, additional_texts)
        vehicle_edits, other_edits = split_vehicle_edits(edits)
        if vehicle_edits:
            self._add(PlannedChange("vehicle", row, assignment, vehicle_edits))
        if other_edits:
            self._add(PlannedChange("details", row, assignment, other_edits))

        values = {edit["field"]: edit["value"] for edit in edits}
        known_texts = [
            str(values.get("address", assignment.address)),
            *additional_texts,
        ]
        addresses = filter_new_addresses(
            list_addresses([row, *unused_rows]), known_texts
        )
        for count, address in enumerate(addresses, start=len(known_texts) + 1):
            is_excess = count > limits.MAX_ADDRESSES_PER_ASSIGNMENT
            self._plan_address(
                row, assignment, address, "unsupported" if is_excess else None
            )

    def _plan_creation(self, rows: RowGroup) -> None:
        valid_rows = [row for row in rows if row.outcome == "new"]
        for row in valid_rows[1:]:
            row.outcome = "duplicate"
            row.issues = [
                create_issue(
                    "repeated_in_file",
                    "case_number",
                    row.reference,
                    related_row_number=valid_rows[0].source.row_number,
                )
            ]
        if valid_rows:
            copy_unread_cells_to_notes(valid_rows[0])
            self._merge_addresses(valid_rows)

    def _merge_addresses(self, rows: RowGroup) -> None:
        """Give the first of `rows` the addresses of all, a home address first."""
        addresses = filter_new_addresses(list_addresses(rows))
        addresses.sort(key=lambda address: address.address_type != "home")
        for row in rows[1:]:
            row.has_changes = row.addresses != rows[0].addresses
        max_count = limits.MAX_ADDRESSES_PER_ASSIGNMENT
        rows[0].addresses = addresses[:max_count]
        for address in addresses[max_count:]:
            self._plan_address(rows[0], None, address, "unsupported")

    def _plan_address(
        self,
        row: ClassifiedRow,
        assignment: AssignmentSnapshot | None,
        address: NewAddress,
        blocker: ChangeBlocker | None,
    ) -> None:
        edits = [create_entry(*item) for item in address._asdict().items()]
        self._add(PlannedChange("second_address", row, assignment, edits, blocker))

    def _find_staleness(self, assignment: AssignmentSnapshot) -> ChangeBlocker | None:
        times = filter(
            None, [assignment.updated_at, assignment.client_confirmed_hold_at]
        )
        return "changed_since_upload" if max(times) >= self._uploaded_at else None
