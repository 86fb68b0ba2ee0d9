"""Match column headers to import fields."""

import re
from collections.abc import Sequence

from hookline.models.imports import ImportField

ColumnFields = list[ImportField | None]


def join_address_aliases(*prefixes: str) -> str:
    parts = ["address", "street", "city", "state", "zip", "zip code"]
    return ", ".join(f"{prefix} {part}" for prefix in prefixes for part in parts)


# In priority order: if two columns match one field, the earlier alias is mapped.
HEADER_ALIASES: dict[ImportField, str] = {
    "case_number": "client's account, case, account, client account, loan, contract,"
    " order, assignment, reference, ref, file, customer account, lender account,"
    " client ref, id",
    "client_name": "client, lender, lienholder, lien holder, creditor,"
    " finance company, legal owner, bank, forwarder",
    "debtor_name": "debtor, borrower, customer, buyer, registered owner, full, name",
    "debtor_first_name": "first, given, fname",
    "debtor_middle_name": "middle, middle initial, mi",
    "debtor_last_name": "last, surname, family, lname",
    "address": "address, street address, street, address 1, address line 1, street 1,"
    " full address, last known address, garaging address, location",
    "address_line_2": "address 2, address line 2, street 2, apt, apartment, suite",
    "city": "city, town, city state zip, csz",
    "state": "state, st, province",
    "zip_code": "zip, zip code, postal code, postcode, postal, zip 4",
    "lat": "latitude, lat",
    "lng": "longitude, lng, lon, long",
    "address_type": "address type, location type",
    "work_address": join_address_aliases("work", "employer", "business", "poe"),
    "other_address": join_address_aliases("other", "alternate", "alt", "secondary"),
    "assignment_type": "assignment type, repo type, repossession type, recovery type,"
    " order type, vol invol, voluntary involuntary",
    "appointment_at": "appointment, appointment date time, appointment date",
    "appointment_time": "appointment time",
    "asset_type": "asset type, collateral type, vehicle type, body type, body style",
    "year_make_model": "ymm, year make model, make model, vehicle, collateral, asset,"
    " vehicle description, collateral description, asset description",
    "year": "year, model year",
    "make": "make, manufacturer",
    "model": "model",
    "vin": "vin, vehicle identification, identification, full vin, vin serial,"
    " vehicle identification number vin",
    "serial_number": "serial, hin, hull",
    "plate": "license plate, licence plate, plate, lic plate, tag, license tag",
    "colour": "color, colour, exterior color",
    "status": "status, order status, assignment status, account status, case status,"
    " repo status, loan status",
    "notes": "notes, note, comments, comment, instructions, special instructions,"
    " remarks, memo",
}
ABBREVIATIONS = {
    "acct": "account",
    "addr": "address",
    "appt": "appointment",
    "veh": "vehicle",
    "yr": "year",
}
# "Borrower City" names the same field as "City"; "Co-Borrower City" names none.
OWNER_PREFIX_PATTERN = re.compile(
    r"^(primary|debtors?|borrowers?|customers?|home|vehicle|collateral|asset)"
)
NUMBER_SUFFIXES = ["", "number", "num", "nbr", "no", "id"]
NAME_SUFFIXES = ["", "name", "sname", "fullname"]
# "Customer ID" is not the case number, so that field takes no owner prefix.
UNPREFIXED_FIELDS = {"case_number", "client_name", "status"}
NUMBERED_FIELDS = {"case_number", "vin", "serial_number", "plate", "address_line_2"}


def normalize_header(header: str) -> str:
    """Return the same text for "Acct #", "account_number" and "AccountNumber"."""
    words = re.findall(r"[^\W_]+", header.casefold().replace("#", " number "))
    return "".join(ABBREVIATIONS.get(word, word) for word in words)


def get_alias_suffixes(field: ImportField) -> list[str]:
    if field in NUMBERED_FIELDS:
        return NUMBER_SUFFIXES
    return NAME_SUFFIXES if field.endswith("_name") else [""]


RANKED_FIELDS_BY_HEADER: dict[str, tuple[int, ImportField]] = {
    normalize_header(alias) + suffix: (rank, field)
    for field, aliases in HEADER_ALIASES.items()
    for rank, alias in enumerate(aliases.split(","))
    for suffix in get_alias_suffixes(field)
}


def match_header(header: str) -> tuple[int, ImportField] | None:
    """Return the rank of the alias that `header` matches, and its field."""
    normalized_header = normalize_header(header)
    if match := RANKED_FIELDS_BY_HEADER.get(normalized_header):
        return match
    match = RANKED_FIELDS_BY_HEADER.get(OWNER_PREFIX_PATTERN.sub("", normalized_header))
    return match if match and match[1] not in UNPREFIXED_FIELDS else None


def count_known_fields(headers: Sequence[str]) -> int:
    return len({match[1] for header in headers if (match := match_header(header))})


def is_repeatable_field(field: ImportField | None) -> bool:
    return field in (None, "notes", "status", "work_address", "other_address")


def suggest_column_fields(
    headers: Sequence[str], fixed_fields: dict[int, ImportField | None]
) -> ColumnFields:
    """Match the columns whose index is not in `fixed_fields` by their headers."""
    column_fields = [fixed_fields.get(index) for index in range(len(headers))]
    matches = sorted(
        (match, index)
        for index, header in enumerate(headers)
        if index not in fixed_fields and (match := match_header(header))
    )
    for (_, field), index in matches:
        if is_repeatable_field(field) or field not in column_fields:
            column_fields[index] = field
    return column_fields
