from datetime import datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from hookline.api.schema_types import (
    Address,
    Identifier,
    RequestSchema,
    RequiredAddress,
    RequiredName,
    ResponseSchema,
)
from hookline.users.field_types import PhoneNumber

MAX_STORAGE_LOT_COUNT = 50
MAX_POLICE_DEADLINE_MINUTES = 72 * 60
MAX_REPORT_FOOTER_LENGTH = 500


@cache
def list_time_zone_names() -> set[str]:
    # The operating system's database has these two entries, which phones do not know.
    return available_timezones() - {"Factory", "localtime"}


def require_known_time_zone(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError(f"time_zone must be an IANA time zone name, got {name!r}")
    return name


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


TimeZoneName = Annotated[Identifier, AfterValidator(require_known_time_zone)]


class CompanyUpdateRequest(RequestSchema):
    name: RequiredName
    office_phone: PhoneNumber | None
    address: Address
    licence_number: Identifier
    time_zone: TimeZoneName
    storage_lots: Annotated[
        list[RequiredAddress],
        Field(max_length=MAX_STORAGE_LOT_COUNT),
        AfterValidator(remove_duplicates),
    ]
    police_deadline_minutes: int = Field(ge=1, le=MAX_POLICE_DEADLINE_MINUTES)
    report_footer_text: str = Field(max_length=MAX_REPORT_FOOTER_LENGTH)


class CompanyRecord(ResponseSchema):
    id: str
    name: str
    created_at: datetime
    office_phone: str | None
    address: str
    licence_number: str
    time_zone: str
    storage_lots: list[str]
    police_deadline_minutes: int
    report_footer_text: str
