"""Values that lists spread over several columns, or pack into one."""

import re
from collections.abc import Mapping

from hookline.imports.cell_values import expand_year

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


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))


def compose_debtor_name(values: Mapping[str, str]) -> str:
    full_name = values.get("debtor_name", "")
    last_name = values.get("debtor_last_name", "")
    if re.search(rf"\b{re.escape(last_name)}(?!\w)", full_name, re.IGNORECASE):
        return full_name
    # Beside a "Surname" column, a "Name" column holds the first name.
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
    match = YEAR_MAKE_MODEL_PATTERN.fullmatch(text)
    if match is None:
        return {"model": text}
    return match.groupdict("") | {"year": expand_year(match["year"] or "")}
