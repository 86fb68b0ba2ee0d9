from pydantic import Field, ValidationInfo, field_validator, validate_email

from hookline import limits
from hookline.api.schema_types import RequestSchema, ResponseSchema
from hookline.messaging.delivery import MessageChannel
from hookline.users.field_types import NewPassword, normalize_phone_number

RESET_CODE_LENGTH = 6


class ResetCodeRequest(RequestSchema):
    channel: MessageChannel
    address: str = Field(max_length=limits.MAX_EMAIL_LENGTH)

    @field_validator("address")
    @classmethod
    def normalize_address(cls, address: str, info: ValidationInfo) -> str:
        if info.data.get("channel") == "mobile":
            return normalize_phone_number(address)
        _, email = validate_email(address)
        return email.lower()


class ResetCodeResponse(ResponseSchema):
    message: str


class PasswordResetRequest(ResetCodeRequest):
    code: str = Field(pattern=rf"^[0-9]{{{RESET_CODE_LENGTH}}}$")
    new_password: NewPassword


class PasswordResetResponse(ResponseSchema):
    username: str
