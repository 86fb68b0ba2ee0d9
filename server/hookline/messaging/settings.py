"""Settings of the SMTP server and the SMS gateway. Only the worker reads them."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field, HttpUrl, NameEmail, SecretStr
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
