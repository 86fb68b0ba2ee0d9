"""Read delimited text."""

import csv
import io
from collections.abc import Iterator

import clevercsv

from hookline import limits
from hookline.imports.reader.refusals import SpreadsheetRefusedError
from hookline.imports.reader.sheets import SourceRow

DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 16_000


def read_csv_rows(text: str) -> Iterator[SourceRow]:
    sample = text.strip()[:DIALECT_SAMPLE_LENGTH]
    if not sample:
        return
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
