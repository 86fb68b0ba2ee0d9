"""Choose the reader from a file's content; its name and declared type are not used."""

from collections.abc import Iterable

from hookline.imports.reader.refusals import SpreadsheetRefusedError
from hookline.imports.reader.sheets import Sheet
from hookline.imports.reader.xlsx_file import read_xlsx_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
# Both an .xls workbook and an encrypted .xlsx workbook are OLE compound files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def read_sheets(content: bytes, code_page: str | None) -> Iterable[Sheet]:
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    if content.startswith(PDF_SIGNATURE):
        raise SpreadsheetRefusedError("pdf_file", "file is a PDF document")
    if content.startswith(OLE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in content:
            raise SpreadsheetRefusedError("password_protected", "file is encrypted")
        raise SpreadsheetRefusedError("legacy_xls", "file is in Office 97-2003 format")

    # Importing CleverCSV takes longer than reading a usual workbook.
    from hookline.imports.reader.csv_file import read_csv_sheet

    return [read_csv_sheet(content, code_page)]
