"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    media_directory: Path


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
