"""Read delimited text."""

import csv
import io
from collections.abc import Iterator

import chardet
import clevercsv

from hookline import limits
from hookline.imports.reader.code_pages import sample_code_pages
from hookline.imports.reader.refusals import SpreadsheetRefusedError
from hookline.imports.reader.sheets import Sheet, SourceRow

# Windows-1252 is the only Latin code page here. A few accented names cannot tell it
# from the others, and with them as candidates "Peña" is read as "Peńa".
ENCODINGS = [
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"),
    *("cp1252", "cp1251", "cp1253", "cp932", "cp949", "gb18030"),
]
DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 16_000


def detect_encoding(content: bytes) -> str:
    detection = chardet.detect(
        content,
        max_bytes=len(content) + 1,
        include_encodings=ENCODINGS,
        no_match_encoding=None,
    )
    if detection["encoding"] is None:
        message = f"file must be CSV or XLSX, got {detection['mime_type']}"
        raise SpreadsheetRefusedError("unsupported_format", message)
    return detection["encoding"]


def read_csv_sheet(content: bytes, code_page: str | None) -> Sheet:
    encoding = code_page or detect_encoding(content)
    try:
        text = content.decode(encoding)
    except UnicodeDecodeError as error:
        message = f"byte at offset {error.start} is not valid in {encoding}"
        raise SpreadsheetRefusedError("wrong_code_page", message) from error
    return Sheet(
        "",
        is_hidden=False,
        # Mainframe exports pad values with NUL, which CleverCSV does not accept.
        rows=read_csv_rows(text.replace("\0", "")),
        code_page_samples=sample_code_pages(content, encoding),
    )


def read_csv_rows(text: str) -> Iterator[SourceRow]:
    sample = text.strip()[:DIALECT_SAMPLE_LENGTH]
    if not sample:
        return
    if sample.startswith("<"):
        message = "file must be CSV or XLSX, got HTML or XML"
        raise SpreadsheetRefusedError("unsupported_format", message)
    dialect = clevercsv.Sniffer().sniff(sample, DELIMITERS)
    if dialect is None or not dialect.delimiter:
        message = f"columns must be separated by one of {DELIMITERS}"
        raise SpreadsheetRefusedError("unknown_delimiter", message)

    csv.field_size_limit(limits.MAX_IMPORT_FILE_BYTES)
    # Without `strict`, an unclosed quote would merge every later row into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=dialect.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(cells):
                yield SourceRow(row_number, cells)
    except csv.Error as error:
        raise SpreadsheetRefusedError(
            "malformed_csv", f"row {row_number + 1}: {error}", row_number=row_number + 1
        ) from error
