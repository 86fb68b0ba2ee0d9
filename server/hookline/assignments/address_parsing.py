"""Find a US address's city, state and ZIP code, and the centroid of that area."""

import re
from collections import defaultdict
from functools import cache
from statistics import median
from typing import NamedTuple

import zipcodes

REMARK_PATTERN = re.compile(r"\(.*?\)|[.'\u2019]|\b(USA?|UNITED STATES)\W*$")
TOKEN_PATTERN = re.compile(r"[0-9]{5}(?:[- ]?[0-9]{4})?\b|\w+|[,#]")
ZIP_CODE_PATTERN = re.compile(r"([0-9]{5})(?:[- ]?[0-9]{4})?")
# Five digits after one of these are a unit, box or road number.
NUMBER_LABEL_PATTERN = re.compile(
    r"(#|\b(BOX|APT|UNIT|SUITE|STE|LOT|ROUTE|HIGHWAY|HWY|CR|FM|COUNTY (ROAD|RD)))$"
)
PO_BOX_PATTERN = re.compile(
    r"\s*(p\.?\s*o\.?\s*(box|drawer|b\b)|post office box|(box|psc)\s*#?\d"
    r"|general delivery)",
    re.IGNORECASE,
)
STREET_PATTERN = re.compile(r"\s*\d\S*\s+\S*[a-z]", re.IGNORECASE)
CITY_ABBREVIATIONS = {"FT": "FORT", "MT": "MOUNT", "ST": "SAINT"}
MAX_CITY_WORD_COUNT = 4
MIN_STREET_WORD_COUNT = 3
STATE_NAMES = (
    "AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, "
    "CT Connecticut, DE Delaware, DC DC, FL Florida, GA Georgia, HI Hawaii, ID Idaho, "
    "IL Illinois, IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, "
    "MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, "
    "MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, "
    "NM New Mexico, NY New York, NC North Carolina, ND North Dakota, OH Ohio, "
    "OK Oklahoma, OR Oregon, PA Pennsylvania, PR Puerto Rico, RI Rhode Island, "
    "SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont, "
    "VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming"
)
STATES_BY_NAME = {
    name: entry[:2]
    for entry in STATE_NAMES.upper().split(", ")
    for name in entry.split(" ", 1)
}


class Locality(NamedTuple):
    city: str = ""
    state: str = ""
    zip_code: str = ""
    centroid_lat: float | None = None
    centroid_lng: float | None = None


def parse_locality(address_text: str, default_state: str = "") -> Locality:
    """`default_state` is searched for the city of an address that names no state."""
    tokens = split_tokens(address_text)
    if locality := find_zip_code_beside_state(tokens):
        return locality
    city, final_zip_code = find_city(tokens), find_final_zip_code(tokens)
    if final_zip_code and (city is None or city.state == final_zip_code.state):
        return final_zip_code
    return city or find_city([*tokens, default_state]) or Locality()


def is_po_box(address_text: str) -> bool:
    """Return False for an address that also has a street."""
    lines = re.split(r"[,\n]", address_text)
    has_street = any(map(STREET_PATTERN.match, lines))
    return not has_street and any(map(PO_BOX_PATTERN.match, lines))


def split_tokens(text: str) -> list[str]:
    return TOKEN_PATTERN.findall(REMARK_PATTERN.sub("", text.upper()).rstrip(", "))


def find_zip_code_beside_state(tokens: list[str]) -> Locality | None:
    # The first token is the house number.
    for index in reversed(range(1, len(tokens))):
        locality = parse_zip_code(tokens[index])
        if locality and locality.state in tokens[max(index - 2, 0) : index + 2]:
            return locality
    return None


def find_final_zip_code(tokens: list[str]) -> Locality | None:
    if len(tokens) < 2 or NUMBER_LABEL_PATTERN.search(" ".join(tokens[:-1])):
        return None
    return parse_zip_code(tokens[-1])


def parse_zip_code(token: str) -> Locality | None:
    match = ZIP_CODE_PATTERN.fullmatch(token)
    return load_zip_codes().get(match[1]) if match else None


def find_city(tokens: list[str]) -> Locality | None:
    """Find the last state name that follows the name of one of its cities."""
    for index in reversed(range(1, len(tokens))):
        for name in (" ".join(tokens[index : index + 2]), tokens[index]):
            state = STATES_BY_NAME.get(name)
            if state and (city := find_final_city(tokens[:index], state)):
                return city
    return None


def find_final_city(tokens: list[str], state: str) -> Locality | None:
    has_comma = "," in tokens
    words = tokens[:-1] if tokens[-1] == "," else tokens
    for start in range(max(len(words) - MAX_CITY_WORD_COUNT, 0), len(words)):
        # "12 Madison Ct" is a street, not a city in Connecticut.
        is_street_name = not has_comma and 0 < start < MIN_STREET_WORD_COUNT
        city = load_cities(state).get(get_city_key(words[start:]))
        if city and not is_street_name:
            return city
    return None


def get_city_key(words: list[str]) -> str:
    return "".join(CITY_ABBREVIATIONS.get(word, word) for word in words)


def find_nearby_localities(
    lat: float, lng: float, radius_miles: float
) -> list[Locality]:
    """Avoids `load_zip_codes`, which each document's process would have to repeat."""
    entries = zipcodes.filter_by_coordinates(lat, lng, radius_miles)
    return [convert_entry(entry) for entry in entries]


@cache
def load_zip_codes() -> dict[str, Locality]:
    """The library's own lookup is a linear scan, and `list_all` retains every field."""
    return {
        entry["zip_code"]: convert_entry(entry)
        for prefix in range(100)
        for entry in zipcodes.similar_to(f"{prefix:02}")
    }


@cache
def load_cities(state: str) -> dict[str, Locality]:
    """Return each city by its key, at the median of its ZIP codes' centroids."""
    centroids_by_city = defaultdict(list)
    for city, city_state, _, lat, lng in load_zip_codes().values():
        if city_state == state and lat is not None and lng is not None:
            centroids_by_city[city].append((lat, lng))
    return {
        get_city_key(split_tokens(city)): Locality(
            city,
            state,
            centroid_lat=round(median(lat for lat, _ in centroids), 4),
            centroid_lng=round(median(lng for _, lng in centroids), 4),
        )
        for city, centroids in centroids_by_city.items()
    }


def convert_entry(entry: dict[str, str]) -> Locality:
    locality = Locality(entry["city"], entry["state"], entry["zip_code"])
    lat, lng = float(entry["lat"]), float(entry["long"])
    # The data gives military ZIP codes, which have no location, latitude 0.
    return locality._replace(centroid_lat=lat, centroid_lng=lng) if lat else locality
