"""Read delimited text."""

import csv
import io
import re
from collections.abc import Iterator
from typing import get_args

import chardet
import clevercsv

from hookline import limits
from hookline.imports.sheets import (
    CodePage,
    CodePageSamples,
    InvalidSpreadsheetError,
    Sheet,
    SourceRow,
)

ASCII_BYTES = bytes(range(128))
WORD_PATTERN = re.compile(rb"[A-Za-z\x80-\xff]{1,30}")

# Windows-1252 is the only Latin code page here. Detection cannot distinguish it from
# the others by a few accented names, and would decode "Peña" as "Peńa".
ENCODINGS = [
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"),
    *("cp1252", "cp1251", "cp1253", "cp932", "cp949", "gb18030"),
]
DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 16_000


def find_non_ascii_words(content: bytes) -> list[bytes]:
    """Return words that together contain every non-ASCII byte value of `content`."""
    remaining_bytes = set(content.translate(None, ASCII_BYTES))
    words = []
    for match in WORD_PATTERN.finditer(content):
        if not remaining_bytes:
            break
        if not remaining_bytes.isdisjoint(match[0]):
            words.append(match[0])
            remaining_bytes.difference_update(match[0])
    return words


def sample_code_pages(content: bytes, encoding: str) -> CodePageSamples | None:
    """Decode sample words in each code page, or return None for Unicode and ASCII.

    A few accented names are too little input for detection, so the manager selects.
    """
    if encoding.lower().startswith("utf") or content.isascii():
        return None
    words = find_non_ascii_words(content)
    samples = CodePageSamples([word.decode(encoding, "replace") for word in words], {})
    for code_page in get_args(CodePage):
        decoded_words = [word.decode(code_page, "replace") for word in words]
        is_decodable = "\N{REPLACEMENT CHARACTER}" not in "".join(decoded_words)
        listed_words = [samples.decoded_words, *samples.alternative_words.values()]
        if is_decodable and decoded_words not in listed_words:
            samples.alternative_words[code_page] = decoded_words
    return samples


def detect_encoding(content: bytes) -> str:
    detection = chardet.detect(
        content,
        max_bytes=len(content) + 1,
        include_encodings=ENCODINGS,
        no_match_encoding=None,
    )
    if detection["encoding"] is None:
        message = f"file must be CSV, XLSX or XLS, got {detection['mime_type']}"
        raise InvalidSpreadsheetError("unsupported_format", message)
    return detection["encoding"]


def read_csv_sheet(content: bytes, code_page: str | None) -> Sheet:
    encoding = code_page or detect_encoding(content)
    try:
        text = content.decode(encoding)
    except UnicodeDecodeError as error:
        message = f"byte at offset {error.start} is not valid in {encoding}"
        raise InvalidSpreadsheetError("wrong_code_page", message) from error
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
        message = "file must be CSV, XLSX or XLS, got HTML or XML"
        raise InvalidSpreadsheetError("unsupported_format", message)
    dialect = clevercsv.Sniffer().sniff(sample, DELIMITERS)
    if dialect is None or not dialect.delimiter:
        message = f"columns must be separated by one of {DELIMITERS}"
        raise InvalidSpreadsheetError("unknown_delimiter", message)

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
        raise InvalidSpreadsheetError(
            "malformed_csv", f"row {row_number + 1}: {error}", row_number=row_number + 1
        ) from error
