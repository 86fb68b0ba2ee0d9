"""Build a preview from a sheet and the stored records. Runs in a child process."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from hookline.imports.marks import add_marks
from hookline.imports.matching import AssignmentIndex
from hookline.imports.planning import ImportPlanner, PlannedChange
from hookline.imports.rows import ClassifiedRow, classify_rows
from hookline.imports.schemas import (
    ImportPreviewRequest,
    ImportSheetLayout,
    ImportStatus,
)
from hookline.imports.sheets import decode_source_rows
from hookline.imports.statuses import SavedAnswers, is_active, resolve_statuses
from hookline.models.bulk_inserts import EncodedRows, encode_rows
from hookline.models.imports import (
    PRESELECTED_KINDS,
    ImportChange,
    ImportPreviewRow,
    JsonObject,
)


class PreviewInput(NamedTuple):
    request: ImportPreviewRequest
    uploaded_at: datetime
    layout: ImportSheetLayout
    source_chunks: Sequence[bytes]
    references_by_other_sheet: Mapping[str, set[str]]
    assignment_index: AssignmentIndex
    saved_answers: SavedAnswers
    time_zone: ZoneInfo


class Preview(NamedTuple):
    rows: EncodedRows
    changes: EncodedRows
    statuses: list[ImportStatus]
    stop_labels_by_id: dict[str, str]
    active_ids: list[str]
    stopped_ids: list[str]


def serialize_row(row: ClassifiedRow) -> JsonObject:
    address_types = [address.address_type for address in row.addresses]
    may_create = row.outcome == "new" or row.has_changes
    addresses = row.addresses if may_create and address_types != ["home"] else []
    return {
        "row_number": row.source.row_number,
        "outcome": row.outcome,
        "case_number": row.reference if row.outcome == "new" else None,
        "field_values": row.field_values,
        "addresses": [address._asdict() for address in addresses],
        "issues": [issue.model_dump() for issue in row.issues],
        "statuses": [status.model_dump() for status in row.statuses],
        "is_active": is_active(row.statuses),
        "has_changes": row.has_changes,
    }


def serialize_change(number: int, change: PlannedChange) -> JsonObject:
    kind, row, assignment, edits, blocker = change
    values = assignment._asdict() if assignment else row.field_values if row else {}
    return {
        "number": number,
        "kind": kind,
        "row_number": row.source.row_number if row else None,
        "assignment_id": assignment.id if assignment else None,
        "case_number": values["case_number"],
        "debtor_name": values["debtor_name"],
        "statuses": [status.model_dump() for status in row.statuses] if row else [],
        "edits": list(edits),
        "blocker": blocker,
        "is_selected": kind in PRESELECTED_KINDS,
    }


def build_preview(preview_input: PreviewInput) -> Preview:
    request, layout = preview_input.request, preview_input.layout
    index = preview_input.assignment_index
    source_rows = decode_source_rows(preview_input.source_chunks)
    rows = classify_rows(source_rows, layout, request, preview_input.time_zone)
    add_marks(
        rows, layout, request.column_fields, preview_input.references_by_other_sheet
    )

    data_rows = [row for row in rows if row.outcome != "skipped"]
    for row in data_rows:
        row.client_name = index.resolve_client_name(row.client_name, row.reference)
    answers_by_id = {item.id: item.answer for item in request.status_answers}
    statuses = resolve_statuses(data_rows, answers_by_id, preview_input.saved_answers)

    planner = ImportPlanner(index, preview_input.uploaded_at)
    other_references = preview_input.references_by_other_sheet.values()
    planner.plan_rows(data_rows, set().union(*other_references))
    changes = [
        serialize_change(number, change)
        for number, change in enumerate(planner.changes, start=1)
    ]
    return Preview(
        rows=encode_rows(ImportPreviewRow, list(map(serialize_row, rows))),
        changes=encode_rows(ImportChange, changes),
        statuses=statuses,
        stop_labels_by_id={
            change.assignment.id: change.row.statuses[0].label
            for change in planner.changes
            if change.kind == "stop" and change.assignment and change.row
        },
        active_ids=sorted(planner.active_ids - planner.stopped_ids),
        stopped_ids=sorted(planner.stopped_ids),
    )
