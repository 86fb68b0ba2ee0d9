"""Approximate an address's coordinates by the centroid of its ZIP code."""

import re
from array import array
from collections.abc import Sequence
from functools import cache

import zipcodes

from hookline.blocking import run_in_child_process

Centroid = tuple[float, float] | tuple[None, None]
# Latitudes and longitudes, indexed by ZIP code. An unused code has latitude 0.
CentroidTable = tuple[Sequence[float], Sequence[float]]

UNKNOWN_CENTROID: Centroid = (None, None)
ZIP_CODE_COUNT = 100_000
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
    latitudes, longitudes = load_centroid_table()
    index = int(match[1])
    # The data gives military ZIP codes, which have no location, latitude 0 too.
    if latitudes[index] == 0:
        return UNKNOWN_CENTROID
    return latitudes[index], longitudes[index]


@cache
def load_centroid_table() -> CentroidTable:
    """Once queried, `zipcodes` keeps 40 MB until its process ends."""
    return run_in_child_process(build_centroid_table)


def build_centroid_table() -> CentroidTable:
    latitudes = array("d", [0]) * ZIP_CODE_COUNT
    longitudes = array("d", [0]) * ZIP_CODE_COUNT
    # Listing every entry at once takes 100 MB.
    for prefix in range(100):
        for entry in zipcodes.similar_to(f"{prefix:02}"):
            index = int(entry["zip_code"])
            latitudes[index] = float(entry["lat"])
            longitudes[index] = float(entry["long"])
    return latitudes, longitudes
