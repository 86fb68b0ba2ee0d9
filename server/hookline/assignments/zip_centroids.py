"""Approximate an address's coordinates by the centroid of its ZIP code."""

import re
from functools import cache

import zipcodes

Centroid = tuple[float, float] | tuple[None, None]

UNKNOWN_CENTROID: Centroid = (None, None)
ZIP_PREFIX_LENGTH = 2
# Five digits also occur as a house, unit or box number. A ZIP code ends the address,
# or is followed only by the country or a remark in parentheses.
ZIP_CODE_PATTERN = re.compile(
    r"(?<!\bbox)(?<!\bapt)(?<!\bunit)(?<!\bsuite)(?<!\bste)(?<!#)[\s,]"
    r"([0-9]{5})(?:[- ]?[0-9]{4})?"
    r"[\s,.]*(?:usa?|united states)?\.? ?(?:\(.*\))?$",
    re.IGNORECASE,
)


def find_zip_centroid(address: str) -> Centroid:
    """Return the latitude and longitude, or two Nones without a known ZIP code."""
    match = ZIP_CODE_PATTERN.search(address)
    if match is None:
        return UNKNOWN_CENTROID
    zip_code = match[1]
    return load_centroids(zip_code[:ZIP_PREFIX_LENGTH]).get(zip_code, UNKNOWN_CENTROID)


@cache
def load_centroids(zip_prefix: str) -> dict[str, Centroid]:
    """Index one prefix: `zipcodes` scans on each lookup, and listing all takes 100 MB.

    Military ZIP codes have no location, which the data gives as latitude 0.
    """
    return {
        entry["zip_code"]: (float(entry["lat"]), float(entry["long"]))
        for entry in zipcodes.similar_to(zip_prefix)
        if float(entry["lat"]) != 0
    }


def preload_zip_centroids() -> None:
    """Load the data at start-up, so that no request does so under a company lock."""
    for prefix in range(10**ZIP_PREFIX_LENGTH):
        load_centroids(str(prefix).zfill(ZIP_PREFIX_LENGTH))
