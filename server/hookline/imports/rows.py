"""Convert each row to assignment fields and an outcome: new, invalid or skipped."""

import re
from collections.abc import Sequence
from statistics import mode
from typing import NamedTuple, get_args

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from hookline import limits
from hookline.api.errors import InvalidFieldsError
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.validation import validate_coordinates
from hookline.imports.cell_values import (
    compose_address,
    compose_debtor_name,
    find_value_issue,
    normalize_value,
    split_year_make_model,
)
from hookline.imports.fields import normalize_header
from hookline.imports.layout import is_header_row
from hookline.imports.schemas import (
    ImportPreviewRequest,
    ImportRowIssue,
    ImportSheetLayout,
    IssueReason,
)
from hookline.imports.sheets import SourceRow
from hookline.models.imports import ImportField, RowOutcome

PAYLOAD_FIELD_NAMES = set(AssignmentPayload.model_fields)
FIELDS_BY_NAME: dict[str | int, ImportField] = {
    field: field for field in get_args(ImportField)
}
REASONS_BY_FIELD: dict[ImportField | None, IssueReason] = {
    "asset_type": "unknown_asset_type",
    "lat": "invalid_coordinate",
    "lng": "invalid_coordinate",
    "vin": "invalid_vin",
    "year": "invalid_year",
}

TOTAL_LABEL_PATTERN = re.compile(
    r"(grand |sub-?)?totals?( (accounts|orders|records|rows|units))?(:? [\d,]+|:)?",
    re.IGNORECASE,
)
SKIP_REASONS = {"above_header", "hidden_row", "repeated_header", "total_row"}


def create_issue(
    reason: IssueReason,
    field: ImportField | None,
    value: str,
    *,
    max_length: int | None = None,
    related_row_number: int | None = None,
    assignment_id: str | None = None,
) -> ImportRowIssue:
    if len(value) > limits.MAX_NAME_LENGTH:
        value = value[: limits.MAX_NAME_LENGTH] + "…"
    return ImportRowIssue(
        reason=reason,
        field=field,
        value=value,
        max_length=max_length,
        related_row_number=related_row_number,
        assignment_id=assignment_id,
    )


def create_row_issue(
    reason: IssueReason, cells: list[str], related_row_number: int | None = None
) -> ImportRowIssue:
    value = ", ".join(filter(None, cells))
    return create_issue(reason, None, value, related_row_number=related_row_number)


def read_cells(
    cells: list[str], headers: list[str], request: ImportPreviewRequest
) -> tuple[dict[str, str], list[ImportRowIssue]]:
    values: dict[str, str] = {}
    issues = []
    note_lines = []
    has_several_note_columns = request.column_fields.count("notes") > 1
    # A CSV row may omit its trailing empty cells.
    for field, header, cell in zip(request.column_fields, headers, cells, strict=False):
        if not (field and cell and (text := normalize_value(field, cell))):
            continue
        if reason := find_value_issue(field, text):
            issues.append(create_issue(reason, field, text))
        if field != "notes":
            values[field] = text
        elif has_several_note_columns and header:
            note_lines.append(f"{header}: {text}")
        else:
            note_lines.append(text)
    values["notes"] = "\n".join(note_lines)
    return values, issues


def compose_field_values(
    values: dict[str, str], request: ImportPreviewRequest
) -> dict[str, str]:
    field_values = {
        "client_name": request.client_name,
        "asset_type": request.default_asset_type,
        **split_year_make_model(values.get("year_make_model", "")),
        **values,
        "debtor_name": compose_debtor_name(values),
        "address": compose_address(values),
    }
    return {
        name: text
        for name, text in field_values.items()
        if text and name in PAYLOAD_FIELD_NAMES
    }


def convert_error_details(details: ErrorDetails) -> ImportRowIssue:
    field = FIELDS_BY_NAME[details["loc"][0]] if details["loc"] else None
    if details["type"] == "missing":
        return create_issue("missing_value", field, "")
    value = str(details["input"])
    if details["type"] == "string_too_long":
        max_length = details["ctx"]["max_length"]
        return create_issue("too_long", field, value, max_length=max_length)
    return create_issue(REASONS_BY_FIELD.get(field, "invalid_value"), field, value)


def validate_field_values(field_values: dict[str, str]) -> list[ImportRowIssue]:
    try:
        payload = AssignmentPayload.model_validate(field_values)
        validate_coordinates(payload.lat, payload.lng)
    except ValidationError as error:
        return [convert_error_details(details) for details in error.errors()]
    except InvalidFieldsError as error:
        return [
            create_issue("missing_value", FIELDS_BY_NAME[name], "")
            for name in error.body.fields
        ]
    return []


def convert_row(
    cells: list[str], headers: list[str], request: ImportPreviewRequest
) -> tuple[dict[str, str], list[ImportRowIssue]]:
    """Return the text of each assignment field, and at most one issue per cell."""
    values, issues = read_cells(cells, headers, request)
    # Exports write 0, 0 for an address that was never geocoded.
    if not (values.get("lat", "") + values.get("lng", "")).strip("0."):
        values |= {"lat": "", "lng": ""}
    field_values = compose_field_values(values, request)
    reported_fields = {issue.field for issue in issues}
    issues += [
        issue
        for issue in validate_field_values(field_values)
        if issue.field not in reported_fields
    ]
    return field_values, issues


class ClassifiedRow(NamedTuple):
    source: SourceRow
    outcome: RowOutcome
    field_values: dict[str, str]
    issues: list[ImportRowIssue]


def get_header_positions(row: SourceRow) -> dict[int, str]:
    return {
        index: normalize_header(cell) for index, cell in enumerate(row.cells) if cell
    }


def find_structure_issues(
    rows: Sequence[SourceRow], header_row: SourceRow
) -> dict[int, ImportRowIssue]:
    """Return, by row number, the rows whose cells do not align with the header."""
    issues = {}
    column_count = len(header_row.cells)
    # Some exports end every data row with a delimiter.
    expected_cell_count = max(column_count, mode(len(row.cells) for row in rows[::-1]))
    other_header_row_number = None
    for row in rows:
        row_number, cells, is_hidden = row
        if row_number < header_row.row_number:
            issues[row_number] = create_row_issue("above_header", cells)
            continue
        if cells == header_row.cells or is_header_row(row):
            if get_header_positions(row) == get_header_positions(header_row):
                other_header_row_number = None
                issues[row_number] = create_row_issue("repeated_header", cells)
                continue
            other_header_row_number = row_number

        if is_hidden:
            # A client may hide its cancelled assignments instead of deleting them.
            issues[row_number] = create_row_issue("hidden_row", cells)
        elif TOTAL_LABEL_PATTERN.fullmatch(next(filter(None, cells))):
            issues[row_number] = create_row_issue("total_row", cells)
        elif other_header_row_number:
            issues[row_number] = create_row_issue(
                "different_header", cells, other_header_row_number
            )
        elif len(cells) > expected_cell_count or any(cells[column_count:]):
            # An unquoted delimiter has moved the later values to the wrong columns.
            issues[row_number] = create_row_issue("extra_cells", cells)
    return issues


def classify_rows(
    rows: Sequence[SourceRow], layout: ImportSheetLayout, request: ImportPreviewRequest
) -> list[ClassifiedRow]:
    """Return one result for each of `rows` except the header."""
    headers = layout.get_headers()
    header_row = next(row for row in rows if row.row_number == layout.header_row_number)
    structure_issues = find_structure_issues(rows, header_row)
    classified_rows = []
    outcome: RowOutcome
    for row in rows:
        if row is header_row:
            continue
        if issue := structure_issues.get(row.row_number):
            outcome = "skipped" if issue.reason in SKIP_REASONS else "invalid"
            classified_rows.append(ClassifiedRow(row, outcome, {}, [issue]))
            continue
        field_values, issues = convert_row(row.cells, headers, request)
        outcome = "invalid" if issues else "new"
        classified_rows.append(ClassifiedRow(row, outcome, field_values, issues))
    return classified_rows
