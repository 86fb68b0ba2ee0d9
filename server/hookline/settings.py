"""Settings, read from environment variables of the same name in upper case."""

import hmac
import json
from typing import Annotated, TypeVar

from flask import current_app
from pydantic import (
    AfterValidator,
    DirectoryPath,
    Field,
    RedisDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
DATABASE_DRIVER_NAME = "mysql+pymysql"
# The longest that a request waits for an unresponsive Redis.
REDIS_TIMEOUT_SECONDS = 1
REDIS_NAMESPACE_BYTES = 6


def require_mysql_url(database_url: SecretStr) -> SecretStr:
    message = f"must have the form {DATABASE_DRIVER_NAME}://USER:PASSWORD@HOST/NAME"
    try:
        url = make_url(database_url.get_secret_value())
    except (ArgumentError, ValueError) as error:
        raise ValueError(message) from error
    if url.drivername != DATABASE_DRIVER_NAME or not url.database:
        raise ValueError(message)
    return database_url


def require_strong_secret(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if (
        len(value) < MIN_SECRET_KEY_LENGTH
        or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
    ):
        raise ValueError(
            f"must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
            "generate it with `openssl rand -hex 32`"
        )
    return secret_key


DatabaseUrl = Annotated[SecretStr, AfterValidator(require_mysql_url)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: DatabaseUrl
    secret_key: Annotated[SecretStr, AfterValidator(require_strong_secret)]
    media_directory: DirectoryPath
    # None keeps jobs, rate limits and socket events inside one process. The
    # environment cannot express it, so a deployment always has Redis.
    redis_url: RedisDsn | None = Field(repr=False)
    # The number of reverse proxies whose X-Forwarded-For entries are trusted. None
    # trusts one proxy, and only if it connects from a loopback address.
    trusted_proxy_count: int | None = Field(default=None, ge=0)
    rate_limits_enabled: bool = True

    def get_redis_url(self) -> str | None:
        return str(self.redis_url) if self.redis_url else None

    def get_redis_namespace(self) -> str:
        """Return the prefix of this deployment's keys and channels in a shared Redis.

        It omits host names, which each host of one deployment may spell differently.
        """
        database_name = make_url(self.database_url.get_secret_value()).database
        # Channels ignore the Redis database number.
        redis_database = self.redis_url.path if self.redis_url else None
        digest = hmac.digest(
            self.secret_key.get_secret_value().encode(),
            json.dumps(["redis_namespace", database_name, redis_database]).encode(),
            "sha256",
        )
        return f"hookline-{digest[:REDIS_NAMESPACE_BYTES].hex()}"


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with the name of each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        error_lines = [
            f"  {str(detail['loc'][0]).upper()}: "
            + detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid settings:", *error_lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
