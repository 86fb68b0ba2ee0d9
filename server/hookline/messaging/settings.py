"""Settings of the SMTP server and the SMS gateway. The API does not read them."""

from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    NameEmail,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings

from hookline.settings import Settings

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}


def require_https_or_loopback(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must use https, unless the host is a loopback address")
    return url


class MessagingSettings(BaseSettings):
    model_config = Settings.model_config

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: NameEmail
    sms_gateway_url: Annotated[HttpUrl, AfterValidator(require_https_or_loopback)]
    sms_gateway_token: SecretStr
    sms_gateway_format: Literal["json", "form"] = "json"
    sms_gateway_auth: Literal["bearer", "basic"] = "bearer"
    sms_gateway_username: str = ""
    sms_from: str = ""
    sms_to_field: str = "to"
    sms_from_field: str = "from"
    sms_body_field: str = "body"

    @field_validator("sms_gateway_username")
    @classmethod
    def require_username_for_basic(cls, username: str, info: ValidationInfo) -> str:
        if bool(username) != (info.data.get("sms_gateway_auth") == "basic"):
            raise ValueError("must be set if, and only if, SMS_GATEWAY_AUTH is basic")
        return username

    @field_validator("sms_from_field", "sms_body_field")
    @classmethod
    def require_distinct_field_name(cls, name: str, info: ValidationInfo) -> str:
        if name in (info.data.get("sms_to_field"), info.data.get("sms_from_field")):
            raise ValueError("must differ from the other field names")
        return name
