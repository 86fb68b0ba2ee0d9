"""Field types for a US state and a time zone."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from hookline.assignments.address_parsing import STATES_BY_NAME
from hookline.limits import MAX_IDENTIFIER_LENGTH

TIME_ZONE_PATTERN = f"^[A-Za-z0-9/_+-]{{1,{MAX_IDENTIFIER_LENGTH}}}$"


@cache
def list_time_zone_names() -> set[str]:
    # The operating system's database has these two entries, which phones do not know.
    return available_timezones() - {"Factory", "localtime"}


def require_known_time_zone(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError(f"time_zone must be an IANA time zone name, got {name!r}")
    return name


def require_known_state(code: str) -> str:
    if code not in STATES_BY_NAME:
        raise ValueError(f"state_code must be a US postal abbreviation, got {code!r}")
    return code


StateCode = Annotated[
    str, Field(pattern="^[A-Z]{2}$"), AfterValidator(require_known_state)
]
TimeZoneName = Annotated[
    str, Field(pattern=TIME_ZONE_PATTERN), AfterValidator(require_known_time_zone)
]
