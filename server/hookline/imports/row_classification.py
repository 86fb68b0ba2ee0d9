"""Give every row of a sheet an outcome: new, invalid or skipped."""

import re
from collections.abc import Sequence
from statistics import mode
from typing import NamedTuple

from hookline.imports.fields import normalize_header
from hookline.imports.issues import create_row_issue
from hookline.imports.layout import is_header_row
from hookline.imports.reader.sheets import SourceRow
from hookline.imports.row_conversion import convert_row
from hookline.imports.schemas import (
    ImportPreviewRequest,
    ImportRowIssue,
    ImportSheetLayout,
)
from hookline.models.imports import RowOutcome

TOTAL_LABEL_PATTERN = re.compile(
    r"(grand |sub-?)?totals?( (accounts|orders|records|rows|units))?(:? [\d,]+|:)?",
    re.IGNORECASE,
)
SKIP_REASONS = {"above_header", "hidden_row", "repeated_header", "total_row"}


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
