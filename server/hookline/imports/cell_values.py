"""Normalize, validate, join and split the values of cells."""

import re
import unicodedata
from collections.abc import Mapping

from hookline import limits
from hookline.imports.appointments import normalize_assignment_type
from hookline.imports.schemas import IssueReason
from hookline.imports.sheets import UNCALCULATED_FORMULA
from hookline.models.assignments import AssetType
from hookline.models.imports import ImportField

IDENTIFIER_FIELDS = {"case_number", "vin", "serial_number", "plate", "zip_code"}
# Excel converts the model "9-3" to a date.
DATE_CONVERTIBLE_FIELDS = IDENTIFIER_FIELDS | {"model"}
NAME_FIELDS = {"debtor_first_name", "debtor_last_name"}
EMPTY_SYMBOLS = {"n/a", "-", "--", "—", "?", "\\n"}
# Null and Na are valid personal names, so NAME_FIELDS keep these values.
EMPTY_WORDS = {"na", "nan", "none", "null", "tbd", "unk", "unknown"}

CELL_ERROR_PATTERN = re.compile(r"#(N/A|NAME\?|DIV/0!|[A-Z]+!|#{2,})")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
MONTH = "(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)"
DATE_PATTERN = re.compile(
    rf"\d{{4}}-(0[1-9]|1[0-2])-[0-3]\d( [\d:.]+)?|\d\d?-{MONTH}|{MONTH}-\d\d"
)
# Exports write ="00123" or '00123 to keep Excel from dropping the zeros.
TEXT_GUARD_PATTERN = re.compile(r"=\"(.*)\"|'(\d[\d-]*)")
FORMATTED_INTEGER_PATTERN = re.compile(r"(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?")
ACCOUNTING_NEGATIVE_PATTERN = re.compile(r"\(([\d.]+)\)|([\d.]+)-")
ZIP_CODE_PATTERN = re.compile(r"(\d{3,5})(?:[- ]?(\d{4}))?")
# Matches the state before a trailing ZIP code that has lost its leading zero.
TRUNCATED_ZIP_CODE_PATTERN = re.compile(
    r"\b((?:CT|MA|ME|NH|NJ|RI|VT),? )(?=\d{4}(-\d{4})?$)", re.IGNORECASE
)

ASSET_TYPE_ALIASES: dict[AssetType, str] = {
    "car": "car, auto, automobile, vehicle, passenger, sedan, coupe, hatchback, wagon,"
    " convertible, suv, sport utility, crossover, van, minivan",
    "truck": "truck, pickup, pickup truck, box truck, semi, semi truck, cab,"
    " supercab, supercrew, crewmax",
    "motorcycle": "motorcycle, motorbike, bike, scooter, moped",
    "boat": "boat, vessel, marine, watercraft, jet ski, pwc",
    "equipment": "equipment, heavy equipment, machinery, forklift, excavator",
    "other": "other, rv, motorhome, camper, trailer, atv, utv",
}
ASSET_TYPES_BY_ALIAS = {
    alias: asset_type
    for asset_type, aliases in ASSET_TYPE_ALIASES.items()
    for alias in aliases.split(", ")
}

YEAR_MAKE_MODEL_PATTERN = re.compile(
    r"""
    (?:'?(?P<year>\d{4}|\d{2})(?:[\s/,|-]+|$))?
    (?P<make>
        (?:alfa\ romeo|am\ general|arctic\ cat|aston\ martin|boston\ whaler|can\ am
        |forest\ river|harley\ davidson|john\ deere|land\ rover|mercedes\ benz
        |new\ holland|rolls\ royce|royal\ enfield|sea\ doo|sea\ ray|western\ star)\b
        |[^\s/,|]*
    )
    [\s/,|-]*(?P<model>.*)
    """,
    re.IGNORECASE | re.VERBOSE,
)
LEADING_COLOUR_PATTERN = re.compile(
    r"((?:(?:dark|light) )?(?:beige|black|blue(?! bird)|brown|burgundy|gold|gr[ae]y"
    r"|green|maroon|orange|purple|red|silver|tan|white|yellow))[\s/,|-]+(.+)",
    re.IGNORECASE,
)
# A make and a model precede the year, so that "Peugeot 2008" keeps its model.
TRAILING_YEAR_PATTERN = re.compile(
    r"([^\d\s']\S* .+?)[\s/,|(-]+(19[5-9]\d|20[0-4]\d)\)?"
)


def get_match_key(text: str) -> str:
    """Ignore letter case and accents, as the database's collation does."""
    if text.isascii():
        return text.lower()
    characters = unicodedata.normalize("NFKD", text.casefold())
    return "".join(item for item in characters if not unicodedata.combining(item))


def normalize_asset_type(text: str) -> str:
    """Find the type of a body style such as "4D Sedan", unless it names several."""
    if asset_type := ASSET_TYPES_BY_ALIAS.get(text.lower()):
        return asset_type
    words = " ".join(re.findall(r"\w+", text.lower()))
    asset_types = {
        asset_type
        for alias, asset_type in ASSET_TYPES_BY_ALIAS.items()
        if f" {alias} " in f" {words} " and alias != "vehicle"
    }
    return asset_types.pop() if len(asset_types) == 1 else text


def restore_zip_code(text: str) -> str:
    match = ZIP_CODE_PATTERN.fullmatch(text)
    if match is None:
        return text
    return match[1].zfill(5) + (f"-{match[2]}" if match[2] else "")


def normalize_coordinate(text: str) -> str:
    text = text.replace(",", ".").replace("\N{MINUS SIGN}", "-").removesuffix("°")
    match = ACCOUNTING_NEGATIVE_PATTERN.fullmatch(text)
    return f"-{match[1] or match[2]}" if match else text


def expand_year(text: str) -> str:
    """Expand a two-digit year into the range MIN_YEAR to MIN_YEAR + 99."""
    if len(text) != 2 or not text.isdecimal():
        return text
    return str(limits.MIN_YEAR + (int(text) - limits.MIN_YEAR) % 100)


def normalize_value(field: ImportField, cell: str) -> str:
    if field == "notes":
        return cell
    text = " ".join(cell.split())
    if match := TEXT_GUARD_PATTERN.fullmatch(text):
        text = (match[2] or match[1]).strip()
    lowercase_text = text.lower()
    if lowercase_text in EMPTY_SYMBOLS or (
        lowercase_text in EMPTY_WORDS and field not in NAME_FIELDS
    ):
        return ""
    if (field in IDENTIFIER_FIELDS or field == "year") and (
        match := FORMATTED_INTEGER_PATTERN.fullmatch(text)
    ):
        text = match[1].replace(",", "")

    match field:
        case "zip_code":
            return restore_zip_code(text)
        case "address" | "city":
            return TRUNCATED_ZIP_CODE_PATTERN.sub(r"\g<1>0", text)
        case "year":
            return expand_year(text)
        case "lat" | "lng":
            return normalize_coordinate(text)
        case "asset_type":
            return normalize_asset_type(text)
        case "assignment_type":
            return normalize_assignment_type(text)
        case "vin" | "plate":
            return text.upper()
        case "state" if len(text) == 2:
            return text.upper()
        case _:
            return text


def find_value_issue(field: ImportField, text: str) -> IssueReason | None:
    if text == UNCALCULATED_FORMULA:
        return "uncalculated_formula"
    if CELL_ERROR_PATTERN.fullmatch(text):
        return "cell_error"
    if field in IDENTIFIER_FIELDS and SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return "scientific_notation"
    if field in DATE_CONVERTIBLE_FIELDS and DATE_PATTERN.fullmatch(text):
        return "converted_to_date"
    return None


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))


def compose_debtor_name(values: Mapping[str, str]) -> str:
    full_name = values.get("debtor_name", "")
    last_name = values.get("debtor_last_name", "")
    if full_name and re.search(
        rf"\b{re.escape(last_name)}(?!\w)", full_name, re.IGNORECASE
    ):
        return full_name
    # With a "Surname" column, a "Name" column holds the first name.
    first_name = values.get("debtor_first_name", full_name)
    return join_parts(" ", first_name, values.get("debtor_middle_name"), last_name)


def compose_address(values: Mapping[str, str]) -> str:
    """Return "street, city, state ZIP", or "" when the street is missing."""
    street = values.get("address")
    if street is None:
        return ""
    region = join_parts(" ", values.get("state"), values.get("zip_code"))
    locality = join_parts(", ", values.get("city"), region)
    # Some lists repeat the end of a full address in columns of their own.
    if "zip_code" in values and street.endswith(f" {values['zip_code']}"):
        locality = ""
    return join_parts(", ", street, values.get("address_line_2"), locality)


def split_year_make_model(text: str) -> dict[str, str]:
    values = {}
    if match := LEADING_COLOUR_PATTERN.fullmatch(text):
        values["colour"], text = match.groups()
    if match := TRAILING_YEAR_PATTERN.fullmatch(text):
        text = f"{match[2]} {match[1]}"
    match = YEAR_MAKE_MODEL_PATTERN.fullmatch(text)
    if match is None:
        return values | {"model": text}
    return values | match.groupdict("") | {"year": expand_year(match["year"] or "")}
