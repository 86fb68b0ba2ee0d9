"""Read an XLSX workbook with calamine.

calamine reports no formulas, number formats or hidden rows. openpyxl is about ten times
slower, so it runs only when a pattern finds one of them in the workbook's XML.
"""

import io
import re
import zlib
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import IO
from xml.etree.ElementTree import iterparse
from zipfile import BadZipFile, ZipFile

import openpyxl
from openpyxl.reader.workbook import WorkbookParser
from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from hookline import limits
from hookline.imports.sheets import (
    UNCALCULATED_FORMULA,
    InvalidSpreadsheetError,
    Sheet,
    SourceRow,
    enforce_limit,
    enforce_row_limit,
)

FORMULA_WITHOUT_RESULT_PATTERN = re.compile(rb"f>\s*(<v ?/>|<v></v>)?\s*</(\w+:)?c>")
ZERO_PADDING_STYLE_PATTERN = re.compile(rb'formatCode="0[0\\ -]*0"')
ZERO_PADDING_FORMAT_PATTERN = re.compile(r"0[0\\ -]*0")
# Excel keeps 15 significant digits, so a longer number has lost its last ones.
MAX_EXACT_NUMBER = 10**15 - 1
MAX_CELL_COUNT = (
    limits.MAX_IMPORT_ROWS + limits.MAX_IMPORT_HEADER_SEARCH_ROWS
) * limits.MAX_IMPORT_COLUMNS

HIDDEN_ATTRIBUTE_PATTERN = re.compile(rb"""hidden=["'](1|true)""")


@dataclass
class CellDetails:
    """Keyed by zero-based row index; the values hold zero-based column indexes."""

    formula_columns: dict[int, list[int]] = field(default_factory=dict)
    padded_numbers: dict[int, list[tuple[int, str]]] = field(default_factory=dict)


def has_cell_details(content: bytes) -> bool:
    with ZipFile(io.BytesIO(content)) as archive:
        names = archive.namelist()
        if "xl/styles.xml" in names and ZERO_PADDING_STYLE_PATTERN.search(
            archive.read("xl/styles.xml")
        ):
            return True
        return any(
            FORMULA_WITHOUT_RESULT_PATTERN.search(archive.read(name))
            for name in names
            if name.startswith("xl/worksheets/")
        )


def pad_number(number: int, number_format: str) -> str:
    r"""Return `number` as Excel shows it: 1234 in the format 000\-000 is 001-234."""
    digits = list(str(number).zfill(number_format.count("0")))
    reversed_suffix = [
        digits.pop() if character == "0" else character
        for character in reversed(number_format.replace("\\", ""))
    ]
    return "".join([*digits, *reversed(reversed_suffix)])


def read_cell_details(content: bytes) -> defaultdict[str, CellDetails]:
    details_by_sheet: defaultdict[str, CellDetails] = defaultdict(CellDetails)
    if not has_cell_details(content):
        return details_by_sheet
    for worksheet in openpyxl.load_workbook(io.BytesIO(content), read_only=True):
        details = details_by_sheet[worksheet.title]
        # The dimensions that a file declares can be wrong.
        worksheet.reset_dimensions()
        for row_index, row in enumerate(worksheet.iter_rows()):
            for column_index, cell in enumerate(row):
                if cell.data_type == "f":
                    columns = details.formula_columns.setdefault(row_index, [])
                    columns.append(column_index)
                elif (
                    type(cell.value) is int
                    and 0 <= cell.value <= MAX_EXACT_NUMBER
                    and ZERO_PADDING_FORMAT_PATTERN.fullmatch(cell.number_format)
                ):
                    details.padded_numbers.setdefault(row_index, []).append(
                        (column_index, pad_number(cell.value, cell.number_format))
                    )
    return details_by_sheet


def read_hidden_row_numbers(worksheet_xml: IO[bytes]) -> set[int]:
    hidden_row_numbers = set()
    row_number = 0
    for _, element in iterparse(worksheet_xml):
        if element.tag.endswith("}row"):
            # A row without the `r` attribute follows the previous one.
            row_number = int(element.get("r", row_number + 1))
            if element.get("hidden") in ("1", "true"):
                hidden_row_numbers.add(row_number)
            element.clear()
    return hidden_row_numbers


def read_hidden_rows(content: bytes) -> defaultdict[str, set[int]]:
    """Return the hidden row numbers by sheet name."""
    row_numbers_by_sheet: defaultdict[str, set[int]] = defaultdict(set)
    with ZipFile(io.BytesIO(content)) as archive:
        candidate_paths = [
            path
            for path in archive.namelist()
            if path.endswith(".xml")
            and HIDDEN_ATTRIBUTE_PATTERN.search(archive.read(path))
        ]
        if not candidate_paths:
            return row_numbers_by_sheet
        parser = WorkbookParser(archive, "xl/workbook.xml", keep_links=False)
        parser.parse()
        for sheet, relationship in parser.find_sheets():
            if relationship.Target in candidate_paths:
                with archive.open(relationship.Target) as worksheet_xml:
                    row_numbers = read_hidden_row_numbers(worksheet_xml)
                row_numbers_by_sheet[sheet.name] = row_numbers
    return row_numbers_by_sheet


def format_cell(value: object) -> str:
    if isinstance(value, str):
        return value
    if value is None:
        return ""
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, int | float) and abs(value) > MAX_EXACT_NUMBER:
        return f"{value:.2E}"
    return f"{value:.15g}" if isinstance(value, float) else str(value)


def read_sheet_rows(
    sheet: CalamineSheet, details: CellDetails, hidden_row_numbers: set[int]
) -> Iterator[SourceRow]:
    rows = sheet.to_python(
        skip_empty_area=False, preserve_errors=True, empty_as_none=True
    )
    # A row or column of uncalculated formulas can lie outside the range of values.
    height = max([len(rows), *(row_index + 1 for row_index in details.formula_columns)])
    width = max(
        [len(rows[0]) if rows else 0]
        + [columns[-1] + 1 for columns in details.formula_columns.values()]
    )
    for row_index in range(height):
        values: list[object] = [*rows[row_index]] if row_index < len(rows) else []
        values += [None] * (width - len(values))
        for column_index in details.formula_columns.get(row_index, []):
            if values[column_index] is None:
                values[column_index] = UNCALCULATED_FORMULA
        for column_index, text in details.padded_numbers.get(row_index, []):
            values[column_index] = text
        if values.count(None) < width:
            row_number = row_index + 1
            cells = [format_cell(value) for value in values]
            yield SourceRow(row_number, cells, row_number in hidden_row_numbers)


def validate_archive(archive: ZipFile) -> None:
    if "xl/workbook.xml" not in archive.namelist():
        message = "file is a ZIP archive but not an XLSX workbook"
        raise InvalidSpreadsheetError("unsupported_format", message)
    enforce_limit(
        "unpacked_too_large",
        "unpacked size in bytes",
        sum(member.file_size for member in archive.infolist()),
        limits.MAX_IMPORT_UNPACKED_BYTES,
    )


def validate_sheet_size(sheet: CalamineSheet) -> None:
    """Reject a sheet over a size limit before the slower steps read it."""
    enforce_limit(
        "sheet_too_large", "cell count", sheet.height * sheet.width, MAX_CELL_COUNT
    )
    if sheet.height > limits.MAX_IMPORT_ROWS:
        row_count = sum(map(any, sheet.iter_rows()))
        enforce_row_limit(row_count - limits.MAX_IMPORT_HEADER_SEARCH_ROWS)


def read_xlsx_sheets(content: bytes) -> Iterator[Sheet]:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            validate_archive(archive)
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        enforce_limit(
            "too_many_sheets",
            "sheet count",
            len(workbook.sheet_names),
            limits.MAX_IMPORT_SHEETS,
        )
        sheets = [
            (
                metadata,
                workbook.get_sheet_by_name(metadata.name, load_merged_cells=False),
            )
            for metadata in workbook.sheets_metadata
            if metadata.typ == SheetTypeEnum.WorkSheet
        ]
        for _, sheet in sheets:
            validate_sheet_size(sheet)
        details_by_sheet = read_cell_details(content)
        hidden_rows_by_sheet = read_hidden_rows(content)
        for metadata, sheet in sheets:
            yield Sheet(
                metadata.name,
                is_hidden=metadata.visible != SheetVisibleEnum.Visible,
                rows=read_sheet_rows(
                    sheet,
                    details_by_sheet[metadata.name],
                    hidden_rows_by_sheet[metadata.name],
                ),
            )
    except (BadZipFile, CalamineError, zlib.error) as error:
        if "Cell limit exceeded" in str(error):
            raise InvalidSpreadsheetError("sheet_too_large", str(error)) from error
        message = f"workbook cannot be read: {type(error).__name__}"
        raise InvalidSpreadsheetError("damaged_file", message) from error
