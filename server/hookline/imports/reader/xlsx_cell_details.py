"""What calamine does not report: formulas, and number formats that add zeros.

openpyxl does, but reads about ten times slower, so it runs only on a workbook whose
XML shows a formula without a result or a format such as 000000.
"""

import io
import re
from collections import defaultdict
from dataclasses import dataclass, field
from zipfile import ZipFile

import openpyxl

FORMULA_WITHOUT_RESULT_PATTERN = re.compile(rb"f>\s*(<v ?/>|<v></v>)?\s*</(\w+:)?c>")
ZERO_PADDING_STYLE_PATTERN = re.compile(rb'formatCode="0[0\\ -]*0"')
ZERO_PADDING_FORMAT_PATTERN = re.compile(r"0[0\\ -]*0")
# Excel keeps 15 significant digits, so a longer number has lost its last ones.
MAX_EXACT_NUMBER = 10**15 - 1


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
