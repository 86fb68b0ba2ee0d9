"""Find the rows hidden by a filter or the Hide command; calamine reads them all."""

import io
import re
from collections import defaultdict
from typing import IO
from xml.etree.ElementTree import iterparse
from zipfile import ZipFile

from openpyxl.reader.workbook import WorkbookParser

HIDDEN_ATTRIBUTE_PATTERN = re.compile(rb"""hidden=["'](1|true)""")


def read_hidden_row_numbers(worksheet_xml: IO[bytes]) -> set[int]:
    hidden_row_numbers = set()
    row_number = 0
    for _, element in iterparse(worksheet_xml):
        if element.tag.endswith("}row"):
            # A row without the `r` attribute follows the previous one.
            row_number = int(element.get("r", row_number + 1))
            if element.get("hidden") in ("1", "true"):
                hidden_row_numbers.add(row_number)
            element.clear()
    return hidden_row_numbers


def read_hidden_rows(content: bytes) -> defaultdict[str, set[int]]:
    """Return the hidden row numbers by sheet name."""
    row_numbers_by_sheet: defaultdict[str, set[int]] = defaultdict(set)
    with ZipFile(io.BytesIO(content)) as archive:
        candidate_paths = [
            path
            for path in archive.namelist()
            if path.endswith(".xml")
            and HIDDEN_ATTRIBUTE_PATTERN.search(archive.read(path))
        ]
        if not candidate_paths:
            return row_numbers_by_sheet
        parser = WorkbookParser(archive, "xl/workbook.xml", keep_links=False)
        parser.parse()
        for sheet, relationship in parser.find_sheets():
            if relationship.Target in candidate_paths:
                with archive.open(relationship.Target) as worksheet_xml:
                    row_numbers = read_hidden_row_numbers(worksheet_xml)
                row_numbers_by_sheet[sheet.name] = row_numbers
    return row_numbers_by_sheet
