from datetime import datetime

from pydantic import BaseModel, Field

from hookline.api.errors import ErrorResponse
from hookline.api.schema_types import RequiredIdentifier, ResponseSchema
from hookline.users.schemas import UserRecord

MAX_PASSWORD_LENGTH = 128


class LoginRequest(BaseModel):
    username: RequiredIdentifier
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class LoginResponse(ResponseSchema):
    token: str
    user: UserRecord


class AccountLockedResponse(ErrorResponse):
    locked_until: datetime
