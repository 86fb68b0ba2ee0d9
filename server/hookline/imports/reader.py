"""Select the reader by a file's content, ignoring its name and declared type."""

import logging
from typing import NamedTuple

from hookline.blocking import LARGE_FILE_POOL, ResourceLimitError, run_in_child_process
from hookline.imports.csv_file import read_csv_sheet
from hookline.imports.layout import describe_sheet
from hookline.imports.schemas import ImportSheetLayout
from hookline.imports.sheets import InvalidSpreadsheetError, Sheet, collect_sheets
from hookline.imports.xls_file import read_xls_sheets
from hookline.imports.xlsx_file import read_xlsx_sheets
from hookline.models.bulk_inserts import encode_json_chunks

ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
# Both an .xls workbook and an encrypted .xlsx workbook are OLE compound files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")

logger = logging.getLogger(__name__)


class EncodedSheet(NamedTuple):
    name: str
    # None if the sheet has no header row.
    layout: ImportSheetLayout | None
    chunks: list[bytes]


def encode_sheet(sheet: Sheet) -> EncodedSheet:
    chunks = list(encode_json_chunks(sheet.rows))
    return EncodedSheet(sheet.name, describe_sheet(sheet), chunks)


def read_sheets(content: bytes, code_page: str | None) -> list[Sheet]:
    if content.startswith(ZIP_SIGNATURE):
        return collect_sheets(read_xlsx_sheets(content))
    if content.startswith(PDF_SIGNATURE):
        raise InvalidSpreadsheetError("pdf_file", "file is a PDF document")
    if content.startswith(OLE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in content:
            raise InvalidSpreadsheetError("password_protected", "file is encrypted")
        return collect_sheets(read_xls_sheets(content))
    return collect_sheets([read_csv_sheet(content, code_page)])


def read_sheets_or_reject(content: bytes, code_page: str | None) -> list[EncodedSheet]:
    try:
        return list(map(encode_sheet, read_sheets(content, code_page)))
    except (InvalidSpreadsheetError, MemoryError):
        raise
    # A Rust panic in calamine is not a subclass of Exception.
    except BaseException as error:
        logger.exception("spreadsheet reader failed")
        message = f"file cannot be read: {type(error).__name__}"
        raise InvalidSpreadsheetError("damaged_file", message) from error


def read_spreadsheet(content: bytes, code_page: str | None) -> list[EncodedSheet]:
    """Read `content` in a child process with limited memory and time.

    calamine allocates the whole rectangle between a sheet's first and last cell, so a
    5 KB workbook can request gigabytes, and a failed allocation aborts the process.
    """
    try:
        return run_in_child_process(
            read_sheets_or_reject, content, code_page, pool=LARGE_FILE_POOL
        )
    except ResourceLimitError as error:
        message = "reading exceeded the memory limit or the timeout"
        raise InvalidSpreadsheetError("sheet_too_large", message) from error
