from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from hookline.api.errors import ErrorResponse
from hookline.api.schema_types import RequestSchema, RequiredIdentifier, ResponseSchema
from hookline.users.field_types import NewPassword, Password
from hookline.users.schemas import UserRecord


class LoginRequest(RequestSchema):
    username: Annotated[RequiredIdentifier, StringConstraints(to_lower=True)]
    password: Password


class LoginResponse(ResponseSchema):
    token: str
    user: UserRecord


class AccountLockedResponse(ErrorResponse):
    locked_until: datetime


class PasswordChangeRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword
