"""Convert a row's cells into the fields of an assignment, and validate them."""

from typing import get_args

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from hookline.api.errors import InvalidFieldsError
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.validation import validate_coordinates
from hookline.imports.cell_values import find_value_issue, normalize_value
from hookline.imports.composite_values import (
    compose_address,
    compose_debtor_name,
    split_year_make_model,
)
from hookline.imports.issues import create_issue
from hookline.imports.schemas import ImportPreviewRequest, ImportRowIssue, IssueReason
from hookline.models.imports import ImportField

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
