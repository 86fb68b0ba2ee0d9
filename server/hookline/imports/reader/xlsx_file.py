"""Read an XLSX workbook."""

import io
import zlib
from collections.abc import Iterator
from zipfile import BadZipFile, ZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from hookline import limits
from hookline.imports.reader.refusals import SpreadsheetRefusedError, enforce_limit
from hookline.imports.reader.sheets import (
    UNCALCULATED_FORMULA,
    Sheet,
    SourceRow,
    enforce_row_limit,
)
from hookline.imports.reader.xlsx_cell_details import (
    MAX_EXACT_NUMBER,
    CellDetails,
    read_cell_details,
)
from hookline.imports.reader.xlsx_hidden_rows import read_hidden_rows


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
        raise SpreadsheetRefusedError("unsupported_format", message)
    enforce_limit(
        "unpacked_too_large",
        "unpacked size in bytes",
        sum(member.file_size for member in archive.infolist()),
        limits.MAX_IMPORT_UNPACKED_BYTES,
    )


def validate_sheet_height(sheet: CalamineSheet) -> None:
    """Refuse a sheet that is clearly too long before any slower step reads it."""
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
            validate_sheet_height(sheet)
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
            raise SpreadsheetRefusedError("sheet_too_large", str(error)) from error
        message = f"workbook cannot be read: {type(error).__name__}"
        raise SpreadsheetRefusedError("damaged_file", message) from error
