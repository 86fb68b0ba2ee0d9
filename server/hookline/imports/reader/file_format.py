"""Choose the reader from a file's content; its name and declared type are not used."""

from collections.abc import Iterable

import chardet

from hookline.imports.reader.csv_file import read_csv_rows
from hookline.imports.reader.refusals import SpreadsheetRefusedError
from hookline.imports.reader.sheets import Sheet
from hookline.imports.reader.xlsx_file import read_xlsx_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
# Both an .xls workbook and an encrypted .xlsx workbook are OLE compound files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
MARKUP_MIME_TYPES = {"text/html", "text/xml"}
# Windows-1252 is the only Latin code page here. A few accented names cannot tell it
# from the others, and with them as candidates "Peña" is read as "Peńa".
ENCODINGS = [
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"),
    *("cp1252", "cp1251", "cp1253", "cp932", "cp949", "gb18030"),
]


def read_sheets(content: bytes) -> Iterable[Sheet]:
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    if content.startswith(PDF_SIGNATURE):
        raise SpreadsheetRefusedError("pdf_file", "file is a PDF document")
    if content.startswith(OLE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in content:
            raise SpreadsheetRefusedError("password_protected", "file is encrypted")
        raise SpreadsheetRefusedError("legacy_xls", "file is in Office 97-2003 format")

    detection = chardet.detect(
        content,
        max_bytes=len(content) + 1,
        include_encodings=ENCODINGS,
        no_match_encoding=None,
    )
    encoding = detection["encoding"]
    if encoding is None or detection["mime_type"] in MARKUP_MIME_TYPES:
        message = f"file must be CSV or XLSX, got {detection['mime_type']}"
        raise SpreadsheetRefusedError("unsupported_format", message)
    return [Sheet("", is_hidden=False, rows=read_csv_rows(content.decode(encoding)))]
