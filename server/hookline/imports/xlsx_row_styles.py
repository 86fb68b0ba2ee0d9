"""Read which rows of an XLSX workbook are hidden or struck through."""

import io
import re
from collections import defaultdict
from dataclasses import dataclass, field
from typing import IO, NamedTuple
from xml.etree.ElementTree import Element, fromstring, iterparse
from zipfile import ZipFile

from openpyxl.reader.workbook import WorkbookParser
from openpyxl.utils.cell import coordinate_to_tuple

HIDDEN_ATTRIBUTE_PATTERN = re.compile(rb"""hidden=["'](1|true)""")
STRIKE_ELEMENT_PATTERN = re.compile(rb"""strike(\s*/?>|\s+val=["'](1|true))""")
TRUE_VALUES = ("1", "true")


@dataclass
class RowStyles:
    hidden_row_numbers: set[int] = field(default_factory=set)
    # Zero-based column indexes by row number.
    struck_columns: dict[int, list[int]] = field(default_factory=dict)


class StruckIndexes(NamedTuple):
    """The cell formats and shared strings that are struck, as cells refer to them."""

    formats: set[str]
    strings: set[str]


def has_strike(element: Element) -> bool:
    strikes = element.iterfind(".//{*}strike")
    return any(strike.get("val", "1") in TRUE_VALUES for strike in strikes)


def parse_if_struck(archive: ZipFile, path: str) -> Element:
    """Return an empty element unless the part at `path` has a strikethrough."""
    content = archive.read(path) if path in archive.namelist() else b""
    has_match = STRIKE_ELEMENT_PATTERN.search(content)
    return fromstring(content) if has_match else Element("empty")


def read_struck_indexes(archive: ZipFile) -> StruckIndexes:
    styles = parse_if_struck(archive, "xl/styles.xml")
    fonts = styles.iterfind("{*}fonts/{*}font")
    font_ids = {str(index) for index, font in enumerate(fonts) if has_strike(font)}
    formats = enumerate(styles.iterfind("{*}cellXfs/{*}xf"))
    strings = enumerate(parse_if_struck(archive, "xl/sharedStrings.xml"))
    return StruckIndexes(
        {str(index) for index, item in formats if item.get("fontId") in font_ids},
        {str(index) for index, item in strings if has_strike(item)},
    )


def list_struck_columns(row: Element, struck: StruckIndexes) -> list[int]:
    column_indexes = []
    for position, cell in enumerate(row):
        if (
            cell.get("s") in struck.formats
            or (cell.get("t") == "s" and "".join(cell.itertext()) in struck.strings)
            or (cell.get("t") == "inlineStr" and has_strike(cell))
        ):
            reference = cell.get("r")
            column_indexes.append(
                coordinate_to_tuple(reference)[1] - 1 if reference else position
            )
    return column_indexes


def read_sheet_styles(worksheet_xml: IO[bytes], struck: StruckIndexes) -> RowStyles:
    styles = RowStyles()
    row_number = 0
    for _, element in iterparse(worksheet_xml):
        if element.tag.endswith("}row"):
            # A row without the `r` attribute follows the previous one.
            row_number = int(element.get("r", row_number + 1))
            if element.get("hidden") in TRUE_VALUES:
                styles.hidden_row_numbers.add(row_number)
            if column_indexes := list_struck_columns(element, struck):
                styles.struck_columns[row_number] = column_indexes
            element.clear()
    return styles


def read_row_styles(content: bytes) -> defaultdict[str, RowStyles]:
    """Return the styles by sheet name. Only sheets that can have any are parsed."""
    styles_by_sheet: defaultdict[str, RowStyles] = defaultdict(RowStyles)
    with ZipFile(io.BytesIO(content)) as archive:
        struck = read_struck_indexes(archive)
        parser = WorkbookParser(archive, "xl/workbook.xml", keep_links=False)
        candidate_paths = [
            path
            for path in archive.namelist()
            if path.endswith(".xml") and (any(struck) or has_style(archive.read(path)))
        ]
        if not candidate_paths:
            return styles_by_sheet
        parser.parse()
        for sheet, relationship in parser.find_sheets():
            if relationship.Target in candidate_paths:
                with archive.open(relationship.Target) as worksheet_xml:
                    styles = read_sheet_styles(worksheet_xml, struck)
                styles_by_sheet[sheet.name] = styles
    return styles_by_sheet


def has_style(xml: bytes) -> bool:
    return bool(
        HIDDEN_ATTRIBUTE_PATTERN.search(xml) or STRIKE_ELEMENT_PATTERN.search(xml)
    )
