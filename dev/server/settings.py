"""Settings of the development server, from the environment or the root `.env`."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from hookline.settings import DatabaseUrl

PROJECT_DIRECTORY = Path(__file__).parents[2]
# Fixed, so that sessions survive a restart.
DEV_SECRET_KEY = SecretStr("hookline-development-only-secret-key")


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=PROJECT_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: DatabaseUrl = SecretStr(
        "mysql+pymysql://root@127.0.0.1:3306/hookline_dev"
    )
    media_directory: Path = PROJECT_DIRECTORY / "dev" / "media"
    # Every interface, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"
    # 0 selects a free port.
    api_port: int = Field(default=8000, ge=0, le=65535)
