"""Print the OpenAPI document: `python -m hookline.openapi`."""

import json
import secrets
from pathlib import Path

from pydantic import SecretStr

from hookline.app import create_app
from hookline.settings import Settings


def generate_openapi_json() -> str:
    # Building the document opens no connection and no file.
    settings = Settings(
        database_url=SecretStr("mysql+pymysql:///hookline"),
        secret_key=SecretStr(secrets.token_urlsafe()),
        media_directory=Path(),
        redis_url=None,
    )
    return json.dumps(create_app(settings).api_doc, indent=2, sort_keys=True)


if __name__ == "__main__":
    print(generate_openapi_json())
