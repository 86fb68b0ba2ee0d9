"""Read an XLSX workbook with calamine.

calamine reports no formulas or number formats. openpyxl is about ten times slower, so
it runs only when a pattern finds one of them in the workbook's XML.
"""

import io
import re
import zlib
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from zipfile import BadZipFile, ZipFile

import openpyxl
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
    MergedRange,
    Sheet,
    SourceRow,
    enforce_limit,
    enforce_row_limit,
    fill_merged_cells,
)
from hookline.imports.xlsx_row_styles import RowStyles, read_row_styles

FORMULA_WITHOUT_RESULT_PATTERN = re.compile(rb"f>\s*(<v ?/>|<v></v>)?\s*</(\w+:)?c>")
ZERO_PADDING_STYLE_PATTERN = re.compile(rb'formatCode="0[0\\ -]*0"')
ZERO_PADDING_FORMAT_PATTERN = re.compile(r"0[0\\ -]*0")
# Excel keeps 15 significant digits, so a longer number has lost its last ones.
MAX_EXACT_NUMBER = 10**15 - 1
MAX_CELL_COUNT = (
    limits.MAX_IMPORT_ROWS + limits.MAX_IMPORT_HEADER_SEARCH_ROWS
) * limits.MAX_IMPORT_COLUMNS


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


def is_zero_padded(number: int, number_format: str) -> bool:
    has_padding = ZERO_PADDING_FORMAT_PATTERN.fullmatch(number_format) is not None
    return has_padding and 0 <= number <= MAX_EXACT_NUMBER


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
                elif type(cell.value) is int and is_zero_padded(
                    cell.value, cell.number_format
                ):
                    details.padded_numbers.setdefault(row_index, []).append(
                        (column_index, pad_number(cell.value, cell.number_format))
                    )
    return details_by_sheet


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
    sheet: CalamineSheet, details: CellDetails, styles: RowStyles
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
            yield SourceRow(
                row_number,
                cells,
                is_hidden=row_number in styles.hidden_row_numbers,
                struck_columns=styles.struck_columns.get(row_number, ()),
            )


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
                workbook.get_sheet_by_name(metadata.name, load_merged_cells=True),
            )
            for metadata in workbook.sheets_metadata
            if metadata.typ == SheetTypeEnum.WorkSheet
        ]
        for _, sheet in sheets:
            validate_sheet_size(sheet)
        details_by_sheet = read_cell_details(content)
        styles_by_sheet = read_row_styles(content)
        for metadata, sheet in sheets:
            name = metadata.name
            rows = read_sheet_rows(sheet, details_by_sheet[name], styles_by_sheet[name])
            merged_ranges = [
                MergedRange(start[0] + 1, end[0] + 1, start[1])
                for start, end in sheet.merged_cell_ranges
            ]
            yield Sheet(
                name,
                is_hidden=metadata.visible != SheetVisibleEnum.Visible,
                rows=fill_merged_cells(rows, merged_ranges),
            )
    except (BadZipFile, CalamineError, zlib.error) as error:
        if "Cell limit exceeded" in str(error):
            raise InvalidSpreadsheetError("sheet_too_large", str(error)) from error
        message = f"workbook cannot be read: {type(error).__name__}"
        raise InvalidSpreadsheetError("damaged_file", message) from error
