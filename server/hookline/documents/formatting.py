"""Format values for the reader of a document."""

import phonenumbers
from phonenumbers import PhoneNumberFormat

NORTH_AMERICA_COUNTRY_CODE = 1


def join_details(*details: str | None) -> str:
    return " · ".join(detail for detail in details if detail)


def format_position(lat: float | None, lng: float | None) -> str:
    return "" if lat is None or lng is None else f"{lat:.5f}, {lng:.5f}"


def format_enum(value: str) -> str:
    """Convert `asset_not_present` to `Asset not present`."""
    return value.replace("_", " ").capitalize()


def format_phone(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    if number.country_code == NORTH_AMERICA_COUNTRY_CODE:
        return phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)
