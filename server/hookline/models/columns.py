"""Column types and constraints that the models share."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import uuid4

from sqlalchemy import (
    Dialect,
    Double,
    ForeignKeyConstraint,
    String,
    Text,
    TypeDecorator,
)
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import mapped_column

from hookline import limits
from hookline.clock import get_current_time

# Stated on every table, because MySQL and MariaDB builds differ in their defaults.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_ci"}


UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
# A UUID's first group. The other groups have 90 random bits.
ID_PREFIX_LENGTH = 8


def convert_to_naive_utc(value: datetime | None) -> datetime | None:
    return value.astimezone(UTC).replace(tzinfo=None) if value else None


class UtcDateTime(TypeDecorator[datetime]):
    """A DATETIME column that stores UTC and returns aware datetimes."""

    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(
        self, value: datetime | None, dialect: Dialect
    ) -> datetime | None:
        return convert_to_naive_utc(value)

    def process_result_value(
        self, value: datetime | None, dialect: Dialect
    ) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


def generate_id() -> str:
    return str(uuid4())


def generate_adjacent_ids(count: int) -> list[str]:
    """Return ascending ids with one prefix, so that inserts share their index pages."""
    prefix = generate_id()[:ID_PREFIX_LENGTH]
    return sorted(prefix + generate_id()[ID_PREFIX_LENGTH:] for _ in range(count))


PrimaryKeyColumn = Annotated[
    str, mapped_column(UUID_TYPE, primary_key=True, default=generate_id, sort_order=-2)
]
IdColumn = Annotated[str, mapped_column(UUID_TYPE)]
TimestampColumn = Annotated[datetime, mapped_column(UtcDateTime)]
ServerTimeColumn = Annotated[
    datetime, mapped_column(UtcDateTime, default=get_current_time)
]
SequenceColumn = Annotated[int, mapped_column(mysql.BIGINT, default=0)]
CoordinateColumn = Annotated[float | None, mapped_column(Double)]
IdentifierColumn = Annotated[str, mapped_column(String(limits.MAX_IDENTIFIER_LENGTH))]
NameColumn = Annotated[str, mapped_column(String(limits.MAX_NAME_LENGTH))]
AddressColumn = Annotated[str, mapped_column(String(limits.MAX_ADDRESS_LENGTH))]
EmailColumn = Annotated[str, mapped_column(String(limits.MAX_EMAIL_LENGTH))]
PhoneColumn = Annotated[str, mapped_column(String(limits.MAX_PHONE_LENGTH))]
PlateColumn = Annotated[str | None, mapped_column(String(limits.MAX_PLATE_LENGTH))]
NoteColumn = Annotated[str, mapped_column(Text, default="")]

KeyedHashColumn = Annotated[str, mapped_column(String(64))]


def create_company_foreign_key(column: str, table: str) -> ForeignKeyConstraint:
    """Reference `table` so that MySQL rejects a row of another company."""
    return ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"]
    )
