"""Find the rows that are not assignments, or whose cells do not fit the header."""

import re
from collections.abc import Sequence
from statistics import mode

from hookline import limits
from hookline.imports.fields import ColumnFields, normalize_header
from hookline.imports.layout import count_values, is_header_row
from hookline.imports.schemas import ImportRowIssue, IssueReason
from hookline.imports.sheets import SourceRow
from hookline.imports.status_words import has_status_word
from hookline.models.imports import ImportField

TOTAL_LABEL_PATTERN = re.compile(
    r"(grand |sub-?)?totals?( (accounts|orders|records|rows|units))?(:? [\d,]+|:)?",
    re.IGNORECASE,
)
DIGITS_PATTERN = re.compile(r"\d+")
# A heading may be followed by a count or a date.
MAX_HEADING_VALUE_COUNT = 2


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


def get_number_format(case_number: str) -> str:
    return DIGITS_PATTERN.sub("0", case_number.casefold())


def is_heading(
    row: SourceRow,
    column_fields: ColumnFields,
    first_column_index: int,
    number_formats: set[str],
) -> bool:
    """Tell a heading from a lone case number, or a note continued in its column."""
    value_count = count_values(row)
    if value_count > MAX_HEADING_VALUE_COUNT:
        return False
    text = next(filter(None, row.cells))
    fields = {field for index, field in enumerate(column_fields) if row.get_cell(index)}
    if fields == {"case_number", "status"} or get_number_format(text) in number_formats:
        return False
    return has_status_word(text) or (
        value_count == 1 and any(row.cells[: first_column_index + 1])
    )


def get_header_positions(row: SourceRow) -> dict[int, str]:
    return {
        index: normalize_header(cell) for index, cell in enumerate(row.cells) if cell
    }


def find_structure_issues(
    rows: Sequence[SourceRow], header_row: SourceRow, column_fields: ColumnFields
) -> dict[int, ImportRowIssue]:
    """Return, by row number, the rows whose cells do not align with the header."""
    issues = {}
    column_count = len(header_row.cells)
    # Some exports end every data row with a delimiter.
    expected_cell_count = max(column_count, mode(len(row.cells) for row in rows[::-1]))
    other_header_row_number = None
    case_number_index = column_fields.index("case_number")
    first_column_index = min(get_header_positions(header_row))
    number_formats = {
        get_number_format(row.get_cell(case_number_index))
        for row in rows
        if count_values(row)
        >= min(count_values(header_row), MAX_HEADING_VALUE_COUNT + 1)
    }
    for row in rows:
        row_number, cells = row.row_number, row.cells
        if row_number < header_row.row_number:
            issues[row_number] = create_row_issue("above_header", cells)
            continue
        if cells == header_row.cells or is_header_row(row):
            if get_header_positions(row) == get_header_positions(header_row):
                other_header_row_number = None
                issues[row_number] = create_row_issue("repeated_header", cells)
                continue
            other_header_row_number = row_number

        if other_header_row_number == row_number:
            issues[row_number] = create_row_issue("different_header", cells, row_number)
        elif TOTAL_LABEL_PATTERN.fullmatch(next(filter(None, cells))):
            issues[row_number] = create_row_issue("total_row", cells)
        elif is_heading(row, column_fields, first_column_index, number_formats):
            issues[row_number] = create_row_issue("heading", cells)
        elif other_header_row_number:
            issues[row_number] = create_row_issue(
                "different_header", cells, other_header_row_number
            )
        elif len(cells) > expected_cell_count or any(cells[column_count:]):
            # An unquoted delimiter has moved the later values to the wrong columns.
            issues[row_number] = create_row_issue("extra_cells", cells)
    return issues
