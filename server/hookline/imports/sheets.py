"""The result of reading any file format: sheets of text rows, or a rejection."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from typing import Literal, NamedTuple

from pydantic_core import from_json

from hookline import limits

CodePage = Literal[
    "cp1252", "mac_roman", "cp850", "cp1250", "cp1251", "cp1253", "cp1254"
]
RejectionCause = Literal[
    "damaged_file",
    "empty_file",
    "file_too_large",
    "malformed_csv",
    "no_data_rows",
    "no_header",
    "password_protected",
    "pdf_file",
    "sheet_too_large",
    "too_many_columns",
    "too_many_rows",
    "too_many_sheets",
    "unknown_delimiter",
    "unpacked_too_large",
    "unsupported_format",
    "wrong_code_page",
]

# Placeholder for a formula without a cached result, formatted as an Excel error value.
UNCALCULATED_FORMULA = "#FORMULA!"
# Control characters other than whitespace, soft hyphens, and zero-width marks.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)


class InvalidSpreadsheetError(Exception):
    def __init__(
        self,
        cause: RejectionCause,
        message: str,
        *,
        limit: int | None = None,
        row_number: int | None = None,
    ) -> None:
        # Unpickling calls the constructor with these arguments.
        super().__init__(cause, message)
        self.cause = cause
        self.message = message
        self.limit = limit
        self.row_number = row_number


def enforce_limit(cause: RejectionCause, name: str, value: int, limit: int) -> None:
    if value > limit:
        message = f"{name} must be at most {limit}, got {value}"
        raise InvalidSpreadsheetError(cause, message, limit=limit)


class SourceRow(NamedTuple):
    """`row_number` is one-based, as in a spreadsheet program."""

    row_number: int
    cells: list[str]
    is_hidden: bool = False
    struck_columns: Sequence[int] = ()

    def get_cell(self, column_index: int) -> str:
        """A CSV row may omit its trailing empty cells."""
        return self.cells[column_index] if column_index < len(self.cells) else ""


def decode_source_rows(chunks: Iterable[bytes]) -> list[SourceRow]:
    return [SourceRow._make(row) for chunk in chunks for row in from_json(chunk)]


class MergedRange(NamedTuple):
    first_row_number: int
    last_row_number: int
    first_column_index: int


class CodePageSamples(NamedTuple):
    decoded_words: list[str]
    alternative_words: dict[CodePage, list[str]]


class Sheet(NamedTuple):
    name: str
    is_hidden: bool
    rows: Iterable[SourceRow]
    code_page_samples: CodePageSamples | None = None


def normalize_cell(text: str) -> str:
    """Remove invisible characters, and truncate a value too long for any field."""
    if not (text.isascii() and text.isprintable()):
        text = INVISIBLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text))
        text = "\n".join(text.splitlines()).replace("\N{NO-BREAK SPACE}", " ")
    text = text.strip()
    if len(text) > limits.MAX_NOTE_LENGTH:
        # The ellipsis keeps the value over the limit, so validation still reports it.
        return text[: limits.MAX_NOTE_LENGTH] + "…"
    return text


def fill_merged_cells(
    rows: Iterable[SourceRow], merged_ranges: Iterable[MergedRange]
) -> Iterable[SourceRow]:
    """Copy a merged cell's value to each row that it covers and that has content."""
    rows_by_number = {row.row_number: row for row in rows if any(row.cells)}
    max_row_number = max(rows_by_number, default=0)
    for first_row_number, last_row_number, column_index in merged_ranges:
        first_row = rows_by_number.get(first_row_number)
        if first_row is None or not (value := first_row.get_cell(column_index)):
            continue
        for number in range(first_row_number, min(last_row_number, max_row_number) + 1):
            if number in rows_by_number:
                rows_by_number[number].cells[column_index] = value
    return rows_by_number.values()


def normalize_rows(rows: Iterable[SourceRow]) -> Iterator[SourceRow]:
    for row in rows:
        enforce_limit(
            "too_many_columns",
            "column count",
            len(row.cells),
            limits.MAX_IMPORT_COLUMNS,
        )
        cells = [normalize_cell(cell) for cell in row.cells]
        if any(cells):
            yield row._replace(cells=cells)


def collect_sheets(sheets: Iterable[Sheet]) -> list[Sheet]:
    """Read the sheets that have content, stopping once a limit is exceeded."""
    collected_sheets = []
    character_count = 0
    row_count = 0
    for sheet in sheets:
        rows: list[SourceRow] = []
        for row in normalize_rows(sheet.rows):
            rows.append(row)
            character_count += sum(map(len, row.cells))
            if character_count > limits.MAX_IMPORT_CHARACTERS:
                message = f"cells exceed {limits.MAX_IMPORT_CHARACTERS} characters"
                raise InvalidSpreadsheetError("sheet_too_large", message)
            # The exact count is checked later, when the header row is known.
            if len(rows) > limits.MAX_IMPORT_HEADER_SEARCH_ROWS:
                row_count += 1
                enforce_row_limit(row_count)
        if rows:
            collected_sheets.append(sheet._replace(rows=rows))
    if not collected_sheets:
        raise InvalidSpreadsheetError("empty_file", "file has no cell with a value")
    return collected_sheets


def enforce_row_limit(row_count: int) -> None:
    if row_count > limits.MAX_IMPORT_ROWS:
        raise InvalidSpreadsheetError(
            "too_many_rows",
            f"file has more than {limits.MAX_IMPORT_ROWS} data rows",
            limit=limits.MAX_IMPORT_ROWS,
        )
