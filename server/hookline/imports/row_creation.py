"""Create the assignments of a batch of new rows."""

from collections.abc import Sequence

from sqlalchemy import select, update

from hookline.assignments.case_numbers import generate_case_numbers
from hookline.assignments.client_lookup import find_client
from hookline.assignments.creation import create_assignments
from hookline.assignments.initial_holds import Hold
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.validation import is_case_number_reserved, validate_agent_id
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.imports.addresses import ADDRESS_ADAPTER
from hookline.imports.cell_values import get_match_key
from hookline.imports.change_application import apply_stop, parse_withdrawals
from hookline.imports.structure import create_issue
from hookline.imports.zone_assignment import find_zone_agent_ids
from hookline.models.assignments import Assignment
from hookline.models.columns import generate_id
from hookline.models.imports import ImportPreviewRow, SpreadsheetImport


def create_batch(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    rows: Sequence[ImportPreviewRow],
) -> None:
    validate_agent_id(context.user, spreadsheet_import.agent_id)
    for row, assignment in find_late_matches(context.user.company_id, rows):
        mark_duplicate(row, assignment)
        withdrawals = parse_withdrawals(row.statuses)
        apply_stop(context, spreadsheet_import, assignment, withdrawals)

    rows_by_id = {generate_id(): row for row in rows if row.outcome == "new"}
    insert_assignments(context, spreadsheet_import, rows_by_id)
    row_numbers = [row.row_number for row in rows_by_id.values()]
    db.session.connection().execute(
        update(ImportPreviewRow)
        .filter_by(import_id=spreadsheet_import.id)
        .where(ImportPreviewRow.row_number.in_(row_numbers))
        .values(outcome="imported")
    )


def find_late_matches(
    company_id: str, rows: Sequence[ImportPreviewRow]
) -> list[tuple[ImportPreviewRow, Assignment]]:
    """Return the assignments that were created for `rows` since the preview."""
    client_names = {row.field_values["client_name"] for row in rows}
    clients_by_name = {name: find_client(company_id, name) for name in client_names}
    rows_by_key = {
        (client.id, get_match_key(row.field_values["case_number"])): row
        for row in rows
        if (client := clients_by_name[row.field_values["client_name"]])
    }
    assignments = db.session.scalars(
        select(Assignment)
        .filter_by(company_id=company_id, deleted_at=None)
        .where(Assignment.client_id.in_({client_id for client_id, _ in rows_by_key}))
        .where(Assignment.client_reference.in_([row.case_number for row in rows]))
    )
    matches = []
    for assignment in assignments:
        key = (assignment.client_id, get_match_key(assignment.client_reference))
        if key in rows_by_key:
            matches.append((rows_by_key[key], assignment))
    return matches


def mark_duplicate(row: ImportPreviewRow, assignment: Assignment) -> None:
    issue = create_issue(
        "already_exists",
        "case_number",
        assignment.case_number,
        assignment_id=assignment.id,
    )
    row.outcome = "duplicate"
    row.issues = [issue.model_dump()]


def insert_assignments(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    rows_by_id: dict[str, ImportPreviewRow],
) -> None:
    references = [row.field_values["case_number"] for row in rows_by_id.values()]
    case_numbers = allocate_case_numbers(context.user.company_id, references)
    agent_ids = (
        find_zone_agent_ids(context.user, rows_by_id)
        if spreadsheet_import.assign_by_zone
        else {}
    )
    payloads_by_id = {}
    holds_by_id: dict[str, list[Hold]] = {}
    for (key, row), case_number in zip(rows_by_id.items(), case_numbers, strict=True):
        payloads_by_id[key] = AssignmentPayload.model_validate(
            {
                **row.field_values,
                "case_number": case_number,
                "client_reference": row.case_number,
                "agent_id": agent_ids.get(key, spreadsheet_import.agent_id),
            }
        )
        withdrawals = parse_withdrawals(row.statuses)
        if holds := [request for request in withdrawals if isinstance(request, Hold)]:
            holds_by_id[key] = holds
    first_holds_by_id = {key: holds[0] for key, holds in holds_by_id.items()}
    addresses_by_id = {
        key: list(map(ADDRESS_ADAPTER.validate_python, row.addresses))
        for key, row in rows_by_id.items()
    }
    confirmed_active_at_by_id = {
        key: spreadsheet_import.uploaded_at
        for key, row in rows_by_id.items()
        if row.is_active
    }
    create_assignments(
        context,
        payloads_by_id,
        first_holds_by_id,
        addresses_by_id,
        confirmed_active_at_by_id,
    )
    for key, (_, *other_holds) in holds_by_id.items():
        if other_holds:
            assignment = db.session.get_one(Assignment, key)
            apply_stop(context, spreadsheet_import, assignment, other_holds)


def allocate_case_numbers(company_id: str, references: Sequence[str]) -> list[str]:
    """Return each reference, with the suffix -C2, -C3... if it is taken."""
    has_collision = db.session.scalar(
        select(Assignment.id)
        .filter_by(company_id=company_id)
        .where(Assignment.reserved_case_number.in_(references))
        .limit(1)
    )
    free_references = set() if has_collision else set(references)
    case_numbers_by_key: dict[str, str] = {}
    for reference in references:
        for candidate in generate_case_numbers(reference):
            if get_match_key(candidate) not in case_numbers_by_key and (
                candidate in free_references
                or not is_case_number_reserved(company_id, candidate)
            ):
                case_numbers_by_key[get_match_key(candidate)] = candidate
                break
    return list(case_numbers_by_key.values())
