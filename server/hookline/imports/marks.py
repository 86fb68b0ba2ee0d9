"""Find whatever in a sheet can give a row a status."""

import hashlib
import re
from collections.abc import Mapping, Sequence

from hookline import limits
from hookline.imports.cell_values import get_match_key
from hookline.imports.fields import ColumnFields, match_header, normalize_header
from hookline.imports.rows import ClassifiedRow, Mark
from hookline.imports.schemas import ImportSheetLayout, StatusSource
from hookline.imports.status_words import (
    NO_VALUES,
    YES_VALUES,
    has_status_word,
    has_stop_word,
    normalize_words,
    suggest_answer,
    suggest_cell_answer,
)
from hookline.models.imports import ImportField, StatusAnswer

# An unmapped column with more distinct values is free text.
MAX_STATUS_COLUMN_VALUES = 50
FREE_TEXT_WORD_COUNT = 3
FLAG_VALUES = YES_VALUES | NO_VALUES
# The header "State" can name either a part of the address or a status, and an
# "Order type" can be "Close".
MARK_FIELDS = {None, "status", "notes", "state", "assignment_type"}

STATUS_HEADER_PATTERN = re.compile(r"status|\b(stat|sts|stage|disposition|action)\b")
# "Amount paid" and "Last paid" have a stop word, but are filled for active orders.
PAYMENT_HEADER_PATTERN = re.compile(
    r"\b(amount|amt|total|last) paid|paid (amount|amt|to|thru|through)\b"
)
DATE_PATTERN = re.compile(r"\d{1,4}[-/.]\d\d?[-/.]\d{1,4}( [\d:.]+)?")
DEFAULT_SHEET_NAME_PATTERN = re.compile(r"sheet ?\d*", re.IGNORECASE)


def create_mark(
    source: StatusSource,
    label: str,
    *,
    header: str = "",
    value: str = "",
    suggestion: StatusAnswer | None = None,
) -> Mark:
    value_key = DATE_PATTERN.sub("<date>", " ".join(value.casefold().split()))
    key = f"{source}\n{normalize_header(header)}\n{value_key}"
    digest = hashlib.sha256(key.encode()).hexdigest()
    return Mark(
        digest, source, header, value[: limits.MAX_NAME_LENGTH], label, suggestion
    )


def quote_text(text: str) -> str:
    return f"“{' '.join(text.split())[: limits.MAX_NAME_LENGTH]}”"


def create_cell_mark(header: str, value: str) -> Mark:
    label = quote_text(value) if value else "empty"
    is_self_explanatory = value.casefold() not in FLAG_VALUES and value[0].isalpha()
    if not is_self_explanatory or has_stop_word(header):
        label = f"{header or 'Unnamed column'}: {label}"
    suggestion = suggest_cell_answer(header, value)
    return create_mark(
        "column", label, header=header, value=value, suggestion=suggestion
    )


def create_heading_mark(text: str) -> Mark:
    label = f"Under {quote_text(text)}"
    return create_mark("heading", label, value=text, suggestion=suggest_answer(text))


def create_sheet_mark(name: str) -> Mark:
    label = f"Sheet {quote_text(name)}"
    return create_mark("sheet_name", label, value=name, suggestion=suggest_answer(name))


HIDDEN_ROW_MARK = create_mark("hidden_row", "Hidden row")
STRUCK_ROW_MARK = create_mark("strikethrough", "Struck-through row")


def has_leading_stop_word(text: str) -> bool:
    return has_stop_word(" ".join(text.split()[:FREE_TEXT_WORD_COUNT]))


def is_flag_column(values: set[str]) -> bool:
    lowercase_values = {value.casefold() for value in values}
    return lowercase_values <= FLAG_VALUES and not (
        # A constant number or a placeholder distinguishes no rows.
        lowercase_values <= {"0", "none", "n/a", "-", ""} or lowercase_values == {"1"}
    )


def find_column_marks(
    header: str, field: ImportField | None, values: set[str]
) -> dict[str, Mark]:
    """Return the mark of each of a column's `values` that is one."""
    if not any(values):
        return {}
    if has_stop_word(header) and not PAYMENT_HEADER_PATTERN.search(
        normalize_words(header)
    ):
        return find_stop_column_marks(header, values - {""})
    if field == "status" or (
        len(values) <= MAX_STATUS_COLUMN_VALUES
        and (
            STATUS_HEADER_PATTERN.search(normalize_words(header))
            or is_flag_column(values)
            or (field != "notes" and any(map(has_status_word, values)))
        )
    ):
        return {value: create_cell_mark(header, value) for value in values}
    # Free text gets no suggestion, because "Gate is closed" is no close.
    return {
        value: create_cell_mark(header, value)._replace(suggestion=None)
        for value in filter(has_leading_stop_word, values)
    }


def find_stop_column_marks(header: str, values: set[str]) -> dict[str, Mark]:
    """Many distinct values, as under "BK case number", count as one mark."""
    shared_mark = create_mark(
        "column", f"{header}: filled in", header=header, value="<any>"
    )
    has_few_values = len(values) <= MAX_STATUS_COLUMN_VALUES
    return {
        value: create_cell_mark(header, value)
        if has_few_values or value.casefold() in FLAG_VALUES
        else shared_mark
        for value in values
    }


def list_column_cells(
    rows: Sequence[ClassifiedRow], index: int, header: str
) -> list[str]:
    """A second number column, as in an export, repeats a reference such as BK-100."""
    cells = [row.source.get_cell(index) for row in rows]
    match = match_header(header)
    if match is None or match[1] != "case_number":
        return cells
    return [
        cell.removeprefix(row.source_reference)
        for row, cell in zip(rows, cells, strict=True)
    ]


def add_column_marks(
    rows: Sequence[ClassifiedRow], headers: list[str], column_fields: ColumnFields
) -> None:
    aligned_rows = [row for row in rows if row.is_aligned]
    for index, (header, field) in enumerate(zip(headers, column_fields, strict=True)):
        if field not in MARK_FIELDS:
            continue
        cells = list_column_cells(aligned_rows, index, header)
        marks_by_value = find_column_marks(header, field, set(cells))
        for row, cell in zip(aligned_rows, cells, strict=True):
            if cell in marks_by_value:
                row.marks.append(marks_by_value[cell])

    # The status of a misaligned row can be in any of its cells.
    status_header = dict(zip(column_fields, headers, strict=True)).get("status", "")
    for row in rows:
        if not row.is_aligned:
            stop_cells = filter(has_leading_stop_word, row.source.cells)
            row.marks += [create_cell_mark(status_header, cell) for cell in stop_cells]


def add_heading_marks(rows: Sequence[ClassifiedRow]) -> None:
    """Consecutive headings mark the rows up to the next heading.

    A line above the header is a heading if it has a stop word, or if it is the last
    such line of a sheet that has other headings.
    """
    titles = [row.issues[0].value for row in rows if row.has_issue("above_header")]
    headings = list(filter(has_stop_word, titles))
    if not headings and any(row.has_issue("heading") for row in rows[:-1]):
        headings = titles[-1:]
    marks = list(map(create_heading_mark, headings))
    is_after_data = False
    for row in rows:
        if row.has_issue("heading"):
            mark = create_heading_mark(next(filter(None, row.source.cells)))
            marks = [mark] if is_after_data else [*marks, mark]
            is_after_data = False
        elif row.outcome != "skipped":
            row.marks += marks
            is_after_data = True
        elif row.has_issue("above_header"):
            # A heading directly below the header replaces the title.
            is_after_data = True


def list_style_marks(
    row: ClassifiedRow, headers: list[str], case_number_index: int
) -> list[Mark]:
    marks = [HIDDEN_ROW_MARK] if row.source.is_hidden else []
    if case_number_index in row.source.struck_columns:
        return [*marks, STRUCK_ROW_MARK]
    # A struck address can mean something other than a struck case number.
    return marks + [
        create_mark("strikethrough", f"Struck-through {header}", header=header)
        for index, header in enumerate(headers)
        if index in row.source.struck_columns and row.source.get_cell(index)
    ]


def is_sheet_name_a_mark(layout: ImportSheetLayout, sheet_count: int) -> bool:
    is_named = not DEFAULT_SHEET_NAME_PATTERN.fullmatch(layout.name)
    return (
        layout.is_hidden or has_stop_word(layout.name) or (sheet_count > 1 and is_named)
    )


def add_marks(
    rows: Sequence[ClassifiedRow],
    layout: ImportSheetLayout,
    column_fields: ColumnFields,
    references_by_other_sheet: Mapping[str, set[str]],
) -> None:
    headers = layout.get_headers()
    data_rows = [row for row in rows if row.outcome != "skipped"]
    add_column_marks(data_rows, headers, column_fields)
    add_heading_marks(rows)
    for row in data_rows:
        row.marks += list_style_marks(row, headers, column_fields.index("case_number"))
    if is_sheet_name_a_mark(layout, len(references_by_other_sheet) + 1):
        mark = create_sheet_mark(layout.name)
        for row in data_rows:
            row.marks.append(mark)
    # A row that a sheet of stops also lists must not open before that is imported.
    for name in filter(has_stop_word, references_by_other_sheet):
        mark = create_sheet_mark(name)
        for row in data_rows:
            if get_match_key(row.reference) in references_by_other_sheet[name]:
                row.marks.append(mark)
