"""Find a sheet's header row and describe its columns."""

import re
from collections.abc import Sequence

from hookline import limits
from hookline.imports.fields import count_known_fields, suggest_column_fields
from hookline.imports.schemas import (
    CodePageAlternative,
    ImportColumn,
    ImportSheetLayout,
)
from hookline.imports.sheets import CodePageSamples, Sheet, SourceRow

# An assignment needs a case number, a debtor and an address.
MIN_COLUMN_COUNT = 3
SAMPLE_VALUE_COUNT = 3
# Every data row has a house number, a ZIP code or a case number; a header has none.
DATA_VALUE_PATTERN = re.compile(r"^\d+\b|\d{3}")


def count_values(row: SourceRow) -> int:
    return len(row.cells) - row.cells.count("")


def has_data_value(row: SourceRow) -> bool:
    return any(map(DATA_VALUE_PATTERN.search, row.cells))


def find_header_row(rows: Sequence[SourceRow]) -> SourceRow | None:
    """Return the row that names the most fields, or else the first wide row."""
    candidates = rows[: limits.MAX_IMPORT_HEADER_SEARCH_ROWS]
    best_row = max(candidates, key=lambda row: count_known_fields(row.cells))
    fields = set(suggest_column_fields(best_row.cells, {})) - {None}
    # A list of stops needs no other column.
    if len(fields) >= MIN_COLUMN_COUNT or fields == {"case_number", "status"}:
        return best_row

    min_value_count = max(MIN_COLUMN_COUNT, max(map(count_values, candidates)) // 2)
    for row in candidates:
        if count_values(row) >= min_value_count:
            return None if has_data_value(row) else row
    return None


def is_header_row(row: SourceRow) -> bool:
    return not has_data_value(row) and count_known_fields(row.cells) >= MIN_COLUMN_COUNT


def get_sample_values(rows: Sequence[SourceRow], column_index: int) -> list[str]:
    sample_values: list[str] = []
    for row in rows:
        if not row.is_hidden and (cell := row.get_cell(column_index)):
            sample_values.append(cell[: limits.MAX_NAME_LENGTH])
            if len(sample_values) == SAMPLE_VALUE_COUNT:
                break
    return sample_values


def describe_sheet(sheet: Sheet) -> ImportSheetLayout | None:
    """Return None for a sheet that has no header row."""
    rows = list(sheet.rows)
    header_row = find_header_row(rows)
    if header_row is None:
        return None
    data_rows = rows[rows.index(header_row) + 1 :]
    samples = sheet.code_page_samples or CodePageSamples([], {})
    return ImportSheetLayout(
        name=sheet.name[: limits.MAX_NAME_LENGTH],
        is_hidden=sheet.is_hidden,
        header_row_number=header_row.row_number,
        row_count=len(data_rows),
        hidden_row_count=sum(row.is_hidden for row in data_rows),
        non_ascii_words=samples.decoded_words,
        code_page_alternatives=[
            CodePageAlternative(code_page=code_page, non_ascii_words=words)
            for code_page, words in samples.alternative_words.items()
        ],
        columns=[
            ImportColumn(
                header=" ".join(header.split())[: limits.MAX_NAME_LENGTH],
                sample_values=get_sample_values(data_rows, column_index),
            )
            for column_index, header in enumerate(header_row.cells)
        ],
    )
