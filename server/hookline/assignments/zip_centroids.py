"""Approximate an address's coordinates by the centroid of its ZIP code."""

import re
from functools import cache

import zipcodes

# Five digits also occur as a house, unit or box number. A ZIP code ends the address,
# or is followed only by the country or a remark in parentheses.
ZIP_CODE_PATTERN = re.compile(
    r"(?<!\bbox)(?<!\bapt)(?<!\bunit)(?<!\bsuite)(?<!\bste)(?<!#)[\s,]"
    r"([0-9]{5})(?:[- ]?[0-9]{4})?"
    r"[\s,.]*(?:usa?|united states)?\.? ?(?:\(.*\))?$",
    re.IGNORECASE,
)

Centroid = tuple[float, float] | tuple[None, None]

UNKNOWN_CENTROID: Centroid = (None, None)


def find_zip_centroid(address: str) -> Centroid:
    """Return the latitude and longitude, or two Nones without a known ZIP code."""
    match = ZIP_CODE_PATTERN.search(address)
    return load_centroid(match[1]) if match else UNKNOWN_CENTROID


@cache
def load_centroid(zip_code: str) -> Centroid:
    entries = zipcodes.matching(zip_code)
    # The data gives military ZIP codes, which have no location, latitude 0.
    if not entries or float(entries[0]["lat"]) == 0:
        return UNKNOWN_CENTROID
    return float(entries[0]["lat"]), float(entries[0]["long"])
