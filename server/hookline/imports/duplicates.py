"""Find duplicate case numbers.

MySQL makes every comparison, so the result agrees with the unique index on assignments,
whose collation ignores letter case and accents.
"""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Mapped

from hookline.access.visibility import select_visible_assignments
from hookline.database import db
from hookline.imports.rows import create_issue
from hookline.imports.schemas import ImportRowIssue
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.imports import ImportPreviewRow, JsonObject, RowOutcome


def update_outcomes(
    import_id: str, outcome: RowOutcome, issues_by_row: dict[int, ImportRowIssue]
) -> None:
    if not issues_by_row:
        return
    # The driver sends an upsert of many rows as one statement, but an UPDATE per row.
    statement = insert(ImportPreviewRow)
    db.session.connection().execute(
        statement.on_duplicate_key_update(
            outcome=statement.inserted.outcome, issues=statement.inserted.issues
        ),
        [
            {
                "import_id": import_id,
                "row_number": row_number,
                "outcome": outcome,
                "field_values": {},
                "issues": [issue.model_dump()],
            }
            for row_number, issue in issues_by_row.items()
        ],
    )


def create_match_issue(
    row_issues: list[JsonObject], case_number: str, assignment_id: str
) -> ImportRowIssue:
    """Keep only `inactive_status`, which may withdraw the existing assignment."""
    for issue in map(ImportRowIssue.model_validate, row_issues):
        if issue.reason == "inactive_status":
            return issue.model_copy(update={"assignment_id": assignment_id})
    return create_issue(
        "already_exists", "case_number", case_number, assignment_id=assignment_id
    )


def mark_existing_case_numbers(
    manager: User,
    import_id: str,
    row_condition: ColumnElement[bool],
    case_number_column: Mapped[str | None] = ImportPreviewRow.case_number,
) -> dict[int, ImportRowIssue]:
    """Mark the rows whose case number an assignment has, and return their issues."""
    matches = db.session.execute(
        select_visible_assignments(manager)
        .join(ImportPreviewRow, case_number_column == Assignment.reserved_case_number)
        .where(ImportPreviewRow.import_id == import_id, row_condition)
        .with_only_columns(
            ImportPreviewRow.row_number,
            ImportPreviewRow.issues,
            Assignment.case_number,
            Assignment.id,
        )
    )
    issues_by_row = {
        row_number: create_match_issue(row_issues, case_number, assignment_id)
        for row_number, row_issues, case_number, assignment_id in matches
    }
    update_outcomes(import_id, "duplicate", issues_by_row)
    return issues_by_row


def mark_repeated_case_numbers(
    import_id: str, inactive_statuses_by_row: dict[int, str]
) -> None:
    """Of the new rows that share a case number, mark all but the first.

    If a row with an inactive status also has that case number, mark all as invalid.
    """
    is_new = ImportPreviewRow.outcome == "new"
    rows = (
        select(
            ImportPreviewRow.row_number.label("own_row_number"),
            ImportPreviewRow.case_number,
            func.first_value(ImportPreviewRow.row_number)
            .over(
                partition_by=ImportPreviewRow.case_number,
                # Inactive rows sort before new rows.
                order_by=(is_new, ImportPreviewRow.row_number),
            )
            .label("first_row_number"),
        )
        .filter_by(import_id=import_id)
        .where(is_new | ImportPreviewRow.row_number.in_(list(inactive_statuses_by_row)))
        .subquery()
    )
    repeats = db.session.execute(
        select(rows).where(rows.c.own_row_number != rows.c.first_row_number)
    )
    duplicate_issues: dict[int, ImportRowIssue] = {}
    invalid_issues: dict[int, ImportRowIssue] = {}
    for row_number, case_number, first_row_number in repeats:
        if row_number in inactive_statuses_by_row:
            continue
        if status := inactive_statuses_by_row.get(first_row_number):
            invalid_issues[row_number] = create_issue(
                "inactive_status", "status", status, related_row_number=first_row_number
            )
        else:
            duplicate_issues[row_number] = create_issue(
                "repeated_in_file",
                "case_number",
                case_number,
                related_row_number=first_row_number,
            )
    update_outcomes(import_id, "duplicate", duplicate_issues)
    update_outcomes(import_id, "invalid", invalid_issues)
