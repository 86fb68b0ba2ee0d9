"""Column types that the models share."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import uuid4

from sqlalchemy import Dialect, Double, String, Text, TypeDecorator
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import mapped_column

from hookline import limits
from hookline.clock import get_current_time


class UtcDateTime(TypeDecorator[datetime]):
    """A DATETIME column that stores UTC and returns aware datetimes."""

    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(
        self, value: datetime | None, dialect: Dialect
    ) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(
        self, value: datetime | None, dialect: Dialect
    ) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


def generate_id() -> str:
    return str(uuid4())


UUID_TYPE = mysql.CHAR(36, charset="ascii", collation="ascii_bin")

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
