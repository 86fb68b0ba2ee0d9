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
from hookline.imports.new_rows import NewRow
from hookline.imports.structure import create_issue
from hookline.imports.zone_assignment import find_zone_agent_ids
from hookline.models.assignments import Assignment
from hookline.models.columns import generate_adjacent_ids
from hookline.models.imports import ImportPreviewRow, SpreadsheetImport


def create_batch(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    rows: Sequence[NewRow],
) -> None:
    validate_agent_id(context.user, spreadsheet_import.agent_id)
    duplicate_numbers = set()
    for row, assignment in find_late_matches(context.user.company_id, rows):
        duplicate_numbers.add(row.row_number)
        mark_duplicate(spreadsheet_import.id, row, assignment)
        withdrawals = parse_withdrawals(row.statuses)
        apply_stop(context, spreadsheet_import, assignment, withdrawals)

    new_rows = [row for row in rows if row.row_number not in duplicate_numbers]
    rows_by_id = dict(zip(generate_adjacent_ids(len(new_rows)), new_rows, strict=True))
    insert_assignments(context, spreadsheet_import, rows_by_id)
    row_numbers = [row.row_number for row in new_rows]
    db.session.connection().execute(
        update(ImportPreviewRow)
        .filter_by(import_id=spreadsheet_import.id)
        .where(ImportPreviewRow.row_number.in_(row_numbers))
        .values(outcome="imported")
    )


def find_late_matches(
    company_id: str, rows: Sequence[NewRow]
) -> list[tuple[NewRow, Assignment]]:
    """Return the assignments that were created for `rows` since the preview."""
    client_names = {row.field_values["client_name"] for row in rows}
    clients_by_name = {name: find_client(company_id, name) for name in client_names}
    rows_by_key = {
        (client.id, get_match_key(row.reference)): row
        for row in rows
        if (client := clients_by_name[row.field_values["client_name"]])
    }
    candidates = db.session.execute(
        select(Assignment.id, Assignment.client_id, Assignment.client_reference)
        .filter_by(company_id=company_id, deleted_at=None)
        .where(Assignment.client_id.in_({client_id for client_id, _ in rows_by_key}))
        .where(Assignment.client_reference.in_([row.reference for row in rows]))
    )
    return [
        (row, db.session.get_one(Assignment, assignment_id))
        for assignment_id, client_id, reference in candidates.all()
        if (row := rows_by_key.get((client_id, get_match_key(reference))))
    ]


def mark_duplicate(import_id: str, row: NewRow, assignment: Assignment) -> None:
    issue = create_issue(
        "already_exists",
        "case_number",
        assignment.case_number,
        assignment_id=assignment.id,
    )
    db.session.connection().execute(
        update(ImportPreviewRow)
        .filter_by(import_id=import_id, row_number=row.row_number)
        .values(outcome="duplicate", issues=[issue.model_dump()])
    )


def insert_assignments(
    context: ChangeContext,
    spreadsheet_import: SpreadsheetImport,
    rows_by_id: dict[str, NewRow],
) -> None:
    references = [row.reference for row in rows_by_id.values()]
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
                "client_reference": row.reference,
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
    generators = dict(enumerate(map(generate_case_numbers, references)))
    case_numbers = list(references)
    allocated_keys = set()
    while generators:
        candidates = {index: next(numbers) for index, numbers in generators.items()}
        reserved_numbers = filter_reserved(company_id, list(candidates.values()))
        for index, candidate in candidates.items():
            key = get_match_key(candidate)
            if candidate not in reserved_numbers and key not in allocated_keys:
                allocated_keys.add(key)
                case_numbers[index] = candidate
                del generators[index]
    return case_numbers


def filter_reserved(company_id: str, case_numbers: Sequence[str]) -> set[str]:
    stored_numbers = db.session.scalars(
        select(Assignment.case_number)
        .filter_by(company_id=company_id)
        .where(Assignment.reserved_case_number.in_(case_numbers))
    )
    keys = set(map(get_match_key, stored_numbers))
    if keys <= set(map(get_match_key, case_numbers)):
        return {number for number in case_numbers if get_match_key(number) in keys}
    # The collation equates more characters than a match key does.
    return {
        number for number in case_numbers if is_case_number_reserved(company_id, number)
    }
