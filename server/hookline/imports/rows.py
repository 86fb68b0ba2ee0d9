"""Convert each row to assignment fields and an outcome: new, invalid or skipped."""

from collections.abc import Sequence
from dataclasses import dataclass
from dataclasses import field as dataclass_field
from functools import lru_cache
from typing import NamedTuple, get_args
from zoneinfo import ZoneInfo

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from hookline.api.errors import InvalidFieldsError
from hookline.assignments.addresses import NewAddress
from hookline.assignments.schemas import AssignmentPayload
from hookline.assignments.validation import validate_coordinates
from hookline.imports.addresses import (
    ADDRESS_TYPES_BY_FIELD,
    append_address_part,
    list_length_issues,
    list_row_addresses,
)
from hookline.imports.appointments import (
    AppointmentFormat,
    detect_date_formats,
    join_date_and_time,
    parse_appointment,
)
from hookline.imports.cell_values import (
    compose_address,
    compose_debtor_name,
    find_value_issue,
    normalize_value,
    split_year_make_model,
)
from hookline.imports.fields import ColumnFields, suggest_column_fields
from hookline.imports.schemas import (
    ImportPreviewRequest,
    ImportRowIssue,
    ImportRowStatus,
    ImportSheetLayout,
    IssueReason,
    StatusSource,
)
from hookline.imports.sheets import SourceRow
from hookline.imports.structure import create_issue, find_structure_issues
from hookline.models.imports import ImportField, RowOutcome, StatusAnswer

PAYLOAD_FIELD_NAMES = set(AssignmentPayload.model_fields)
FIELDS_BY_NAME: dict[str | int, ImportField] = {
    field: field for field in get_args(ImportField)
}
REASONS_BY_FIELD: dict[ImportField | None, IssueReason] = {
    "asset_type": "unknown_asset_type",
    "assignment_type": "unknown_assignment_type",
    "lat": "invalid_coordinate",
    "lng": "invalid_coordinate",
    "vin": "invalid_vin",
    "year": "invalid_year",
}
# An unreadable cell of one of these is reported, and its row is imported without it.
SUPPLEMENTARY_FIELDS: set[ImportField] = {
    "address_type",
    "appointment_at",
    "appointment_time",
    "assignment_type",
    *ADDRESS_TYPES_BY_FIELD,
}

SKIP_REASONS = {"above_header", "heading", "repeated_header", "total_row"}
CELL_CACHE_SIZE = 10_000


# Columns such as city, make and status repeat a few values. The cache ends with the
# preview's child process.
@lru_cache(maxsize=CELL_CACHE_SIZE)
def read_cell(field: ImportField, cell: str) -> tuple[str, IssueReason | None]:
    text = normalize_value(field, cell)
    return text, find_value_issue(field, text)


def read_cells(
    cells: list[str], headers: list[str], request: ImportPreviewRequest
) -> tuple[dict[str, str], list[ImportRowIssue]]:
    values: dict[str, str] = {}
    issues = []
    note_lines = []
    has_several_note_columns = request.column_fields.count("notes") > 1
    # A CSV row may omit its trailing empty cells.
    for field, header, cell in zip(request.column_fields, headers, cells, strict=False):
        text, reason = read_cell(field, cell) if field and cell else ("", None)
        if not (field and text):
            continue
        if reason:
            issues.append(create_issue(reason, field, text))
        if field in ADDRESS_TYPES_BY_FIELD and field in values:
            values[field] = append_address_part(values[field], text)
        elif field != "notes":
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


def remove_invalid_supplements(field_values: dict[str, str]) -> list[ImportRowIssue]:
    """Return the issues of the removed values, and of the remaining ones."""
    issues = validate_field_values(field_values)
    for issue in issues:
        if issue.field in SUPPLEMENTARY_FIELDS:
            del field_values[issue.field]
            return [issue, *remove_invalid_supplements(field_values)]
    return issues


def convert_row(
    cells: list[str],
    headers: list[str],
    request: ImportPreviewRequest,
    appointment_format: AppointmentFormat,
) -> tuple[dict[str, str], list[NewAddress], list[ImportRowIssue]]:
    """Return the text of each field, the addresses, and at most one issue per cell."""
    values, issues = read_cells(cells, headers, request)
    # Exports write 0, 0 for an address that was never geocoded.
    if not (values.get("lat", "") + values.get("lng", "")).strip("0."):
        values |= {"lat": "", "lng": ""}
    field_values = compose_field_values(values, request)
    # The payload would read an unparsed number as a Unix time.
    field_values.pop("appointment_at", None)
    if appointment_text := join_date_and_time(values):
        if appointment := parse_appointment(appointment_text, appointment_format):
            field_values["appointment_at"] = appointment.isoformat()
        elif all(issue.field != "appointment_at" for issue in issues):
            issues.append(
                create_issue("invalid_appointment", "appointment_at", appointment_text)
            )
    reported_fields = {issue.field for issue in issues}
    field_issues = remove_invalid_supplements(field_values) + list_length_issues(values)
    issues += [issue for issue in field_issues if issue.field not in reported_fields]
    addresses = list_row_addresses(values, field_values.get("address", ""), issues)
    return field_values, addresses, issues


class Mark(NamedTuple):
    """Something in the file that gives a row a status."""

    # Equal for marks that differ only in letter case, spacing or a date.
    digest: str
    source: StatusSource
    header: str
    value: str
    label: str
    suggestion: StatusAnswer | None


@dataclass(slots=True)
class ClassifiedRow:
    """A row of the preview. Its marks, statuses and final outcome are set later."""

    source: SourceRow
    outcome: RowOutcome
    field_values: dict[str, str]
    issues: list[ImportRowIssue]
    # False if the cells are not under their headers.
    is_aligned: bool = False
    # False if `field_values` has the request's default.
    has_asset_type: bool = False
    # The case number cell before normalization: "100234.0" for "100234".
    source_reference: str = ""
    # Empty if the row has no valid client name.
    client_name: str = ""
    # For a new row, the planner adds those of the rows that repeat it.
    addresses: list[NewAddress] = dataclass_field(default_factory=list)
    marks: list[Mark] = dataclass_field(default_factory=list)
    statuses: list[ImportRowStatus] = dataclass_field(default_factory=list)
    has_changes: bool = False

    @property
    def reference(self) -> str:
        return self.field_values.get("case_number", "")

    @property
    def vin(self) -> str | None:
        return self.field_values.get("vin")

    def has_issue(self, reason: IssueReason) -> bool:
        return any(issue.reason == reason for issue in self.issues)


def read_field(row: SourceRow, column_fields: ColumnFields, field: ImportField) -> str:
    if field not in column_fields:
        return ""
    return normalize_value(field, row.get_cell(column_fields.index(field)))


def classify_aligned_row(
    row: SourceRow,
    headers: list[str],
    request: ImportPreviewRequest,
    appointment_format: AppointmentFormat,
) -> ClassifiedRow:
    field_values, addresses, issues = convert_row(
        row.cells, headers, request, appointment_format
    )
    has_client = all(issue.field != "client_name" for issue in issues)
    is_valid = all(issue.field in SUPPLEMENTARY_FIELDS for issue in issues)
    return ClassifiedRow(
        row,
        "new" if is_valid else "invalid",
        field_values,
        issues,
        is_aligned=True,
        has_asset_type=bool(read_field(row, request.column_fields, "asset_type")),
        source_reference=row.get_cell(request.column_fields.index("case_number")),
        client_name=field_values["client_name"] if has_client else "",
        addresses=addresses,
    )


def classify_misaligned_row(
    row: SourceRow,
    issue: ImportRowIssue,
    column_fields: ColumnFields,
    request: ImportPreviewRequest,
) -> ClassifiedRow:
    """Read only the case number, by which a stop can still find its assignment."""
    field_values = {"case_number": read_field(row, column_fields, "case_number")}
    client_name = None if "client_name" in column_fields else request.client_name
    return ClassifiedRow(
        row, "invalid", field_values, [issue], client_name=client_name or ""
    )


def classify_rows(
    rows: Sequence[SourceRow],
    layout: ImportSheetLayout,
    request: ImportPreviewRequest,
    time_zone: ZoneInfo,
) -> list[ClassifiedRow]:
    """Return one result for each of `rows` except the header."""
    headers = layout.get_headers()
    header_row = next(row for row in rows if row.row_number == layout.header_row_number)
    structure_issues = find_structure_issues(rows, header_row, request.column_fields)
    date_cells = (
        read_field(row, request.column_fields, "appointment_at") for row in rows
    )
    appointment_format = AppointmentFormat(detect_date_formats(date_cells), time_zone)
    fields_by_header_row: dict[int | None, ColumnFields] = {None: request.column_fields}
    classified_rows = []
    for row in rows:
        if row is header_row:
            continue
        issue = structure_issues.get(row.row_number)
        if issue is None:
            classified_rows.append(
                classify_aligned_row(row, headers, request, appointment_format)
            )
        elif issue.reason in SKIP_REASONS:
            classified_rows.append(ClassifiedRow(row, "skipped", {}, [issue]))
        else:
            if issue.related_row_number == row.row_number:
                fields_by_header_row[row.row_number] = suggest_column_fields(
                    row.cells, {}
                )
            fields = fields_by_header_row[issue.related_row_number]
            classified_rows.append(classify_misaligned_row(row, issue, fields, request))
    return classified_rows
