"""Read an Excel 97-2003 workbook with xlrd, which also reports row and font styles."""

import io
from collections.abc import Iterator

import xlrd
from xlrd.compdoc import CompDocError

from hookline import limits
from hookline.imports.sheets import (
    InvalidSpreadsheetError,
    MergedRange,
    Sheet,
    SourceRow,
    enforce_limit,
    fill_merged_cells,
)
from hookline.imports.xlsx_file import format_cell, is_zero_padded, pad_number

# 9999-12-31
MAX_DATE_SERIAL = 2_958_465


def read_cell_text(workbook: xlrd.Book, cell: xlrd.sheet.Cell) -> str:
    match cell.ctype:
        case xlrd.XL_CELL_ERROR:
            return str(xlrd.error_text_from_code[cell.value])
        case xlrd.XL_CELL_BOOLEAN:
            return str(bool(cell.value))
        case xlrd.XL_CELL_DATE if 0 <= cell.value <= MAX_DATE_SERIAL:
            time = xlrd.xldate_as_datetime(cell.value, workbook.datemode)
            return str(time).removesuffix(" 00:00:00")
        case xlrd.XL_CELL_NUMBER if float(cell.value).is_integer():
            format_key = workbook.xf_list[cell.xf_index].format_key
            number_format = workbook.format_map[format_key].format_str or ""
            if is_zero_padded(int(cell.value), number_format):
                return pad_number(int(cell.value), number_format)
    return format_cell(cell.value)


def read_sheet_rows(sheet: xlrd.sheet.Sheet) -> Iterator[SourceRow]:
    workbook = sheet.book
    for row_index, cells in enumerate(sheet.get_rows()):
        row_info = sheet.rowinfo_map.get(row_index)
        fonts = (
            workbook.font_list[workbook.xf_list[cell.xf_index].font_index]
            for cell in cells
        )
        yield SourceRow(
            row_index + 1,
            [read_cell_text(workbook, cell) for cell in cells],
            is_hidden=bool(row_info and row_info.hidden),
            struck_columns=[
                index for index, font in enumerate(fonts) if font.struck_out
            ],
        )


def trim_empty_columns(rows: list[SourceRow]) -> list[SourceRow]:
    """xlrd also returns the cells that have only a style."""
    width = max(
        (index + 1 for row in rows for index, cell in enumerate(row.cells) if cell),
        default=0,
    )
    return [row._replace(cells=row.cells[:width]) for row in rows]


def read_xls_sheets(content: bytes) -> Iterator[Sheet]:
    try:
        # xlrd's warnings can quote cells, so they are discarded.
        workbook = xlrd.open_workbook(
            file_contents=content, formatting_info=True, logfile=io.StringIO()
        )
    except (xlrd.XLRDError, CompDocError) as error:
        if "encrypted" in str(error):
            raise InvalidSpreadsheetError("password_protected", str(error)) from error
        message = f"workbook cannot be read: {type(error).__name__}"
        raise InvalidSpreadsheetError("damaged_file", message) from error
    enforce_limit(
        "too_many_sheets", "sheet count", workbook.nsheets, limits.MAX_IMPORT_SHEETS
    )
    for sheet in workbook.sheets():
        merged_ranges = [
            MergedRange(start_row + 1, end_row, start_column)
            for start_row, end_row, start_column, _ in sheet.merged_cells
        ]
        rows = trim_empty_columns(list(read_sheet_rows(sheet)))
        yield Sheet(
            sheet.name,
            is_hidden=bool(sheet.visibility),
            rows=fill_merged_cells(rows, merged_ranges),
        )
