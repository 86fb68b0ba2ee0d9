"""Base classes and field types that the request and response schemas share."""

import re
from collections.abc import Hashable
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    InstanceOf,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.json_schema import JsonSchemaValue
from werkzeug.datastructures import FileStorage

from hookline import limits


class RequestSchema(BaseModel):
    """Input. Fields that the server derives, such as `agent_id`, are ignored."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)


class QuerySchema(RequestSchema):
    """Query parameters, whose JSON schema flask-openapi3 reads on every request."""

    @classmethod
    @cache
    def model_json_schema(cls, **options: Hashable) -> JsonSchemaValue:  # type: ignore[override]
        return super().model_json_schema(**options)  # type: ignore[arg-type]


class ResponseSchema(BaseModel):
    model_config = ConfigDict(from_attributes=True)


RECORD_ID_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"

RecordId = Annotated[str, StringConstraints(pattern=RECORD_ID_PATTERN)]
# Any time that a wrong phone clock can produce is accepted; the bounds are MySQL's.
DeviceTime = Annotated[
    AwareDatetime,
    Field(gt=datetime(1001, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
]
RangeDate = Annotated[
    date,
    Field(
        ge=date(1970, 1, 1),
        lt=date(9999, 1, 1),
        description="Inclusive, in the company's time zone",
    ),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Identifier = Annotated[str, Field(max_length=limits.MAX_IDENTIFIER_LENGTH)]
RequiredIdentifier = Annotated[Identifier, Field(min_length=1)]
Name = Annotated[str, Field(max_length=limits.MAX_NAME_LENGTH)]
RequiredName = Annotated[Name, Field(min_length=1)]
Address = Annotated[str, Field(max_length=limits.MAX_ADDRESS_LENGTH)]
RequiredAddress = Annotated[Address, Field(min_length=1)]
Note = Annotated[str, Field(max_length=limits.MAX_NOTE_LENGTH)]
# flask-openapi3's own file type also accepts a text field.
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


def is_record_id(value: str) -> bool:
    """Check an unvalidated id: MySQL cannot compare an id with non-ASCII text."""
    return re.fullmatch(RECORD_ID_PATTERN, value) is not None
