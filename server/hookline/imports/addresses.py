"""Read the addresses that a row gives, and find those that an assignment lacks."""

import re
from collections.abc import Iterable, Mapping

from pydantic import TypeAdapter

from hookline import limits
from hookline.assignments.addresses import NewAddress, is_same_location
from hookline.imports.cell_values import ZIP_CODE_PATTERN, normalize_value
from hookline.imports.schemas import ImportRowIssue
from hookline.imports.structure import create_issue
from hookline.models.addresses import AddressType
from hookline.models.imports import ImportField

ADDRESS_ADAPTER = TypeAdapter(NewAddress)

# Each is a whole address, in one column or several.
ADDRESS_TYPES_BY_FIELD: dict[ImportField, AddressType] = {
    "work_address": "work",
    "other_address": "other",
}
ADDRESS_PART_FIELDS = {"address", "address_line_2", "city", "state", "zip_code"}
# The first match wins, so "Mother's home" is a relative's.
TYPE_PATTERNS: dict[AddressType, str] = {
    "relative": "relat|family|parent|mother|father|mom|dad|sister|brother|sibling|aunt"
    "|uncle|cousin|grand|son|daughter",
    "work": "work|employ|business|job|office|poe",
    "other": "previous|prior|former|old",
    "home": "home|residen|primary|garag|current|physical|debtor|borrower",
}


def parse_address_type(text: str) -> AddressType:
    if not text:
        return "home"
    for address_type, pattern in TYPE_PATTERNS.items():
        if re.search(rf"\b({pattern})", text, re.IGNORECASE):
            return address_type
    return "other"


def append_address_part(text: str, part: str) -> str:
    zip_code = normalize_value("zip_code", part)
    is_zip_code = ZIP_CODE_PATTERN.fullmatch(zip_code)
    return f"{text} {zip_code}" if is_zip_code else f"{text}, {part}"


def list_length_issues(values: Mapping[str, str]) -> list[ImportRowIssue]:
    max_length = limits.MAX_ADDRESS_LENGTH
    return [
        create_issue("too_long", field, values[field], max_length=max_length)
        for field in ADDRESS_TYPES_BY_FIELD
        if len(values.get(field, "")) > max_length
    ]


def list_row_addresses(
    values: Mapping[str, str], address_text: str, issues: list[ImportRowIssue]
) -> list[NewAddress]:
    """Return the valid addresses: `address_text`, then those of further columns."""
    invalid_fields = {issue.field for issue in issues}
    addresses = []
    if address_text and invalid_fields.isdisjoint(ADDRESS_PART_FIELDS):
        address_type = parse_address_type(values.get("address_type", ""))
        lat = lng = None
        if all(
            values.get(name) and name not in invalid_fields for name in ("lat", "lng")
        ):
            lat, lng = float(values["lat"]), float(values["lng"])
        addresses.append(NewAddress(address_text, address_type, lat, lng))
    # A single word, such as a lone state or "Same", is no address.
    return addresses + [
        NewAddress(values[field], address_type)
        for field, address_type in ADDRESS_TYPES_BY_FIELD.items()
        if " " in values.get(field, "") and field not in invalid_fields
    ]


def is_known_address(text: str, known_texts: Iterable[str]) -> bool:
    return any(is_same_location(text, known_text) for known_text in known_texts)


def filter_new_addresses(
    addresses: Iterable[NewAddress], known_texts: Iterable[str] = ()
) -> list[NewAddress]:
    """Drop each address that is among `known_texts` or repeats an earlier one."""
    texts = list(known_texts)
    new_addresses = []
    for address in addresses:
        # The slice bounds the work for an account that has thousands of rows.
        compared_texts = texts[: limits.MAX_ADDRESSES_PER_ASSIGNMENT]
        if not is_known_address(address.address_text, compared_texts):
            texts.append(address.address_text)
            new_addresses.append(address)
    return new_addresses
