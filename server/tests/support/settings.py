"""Settings for an application under test."""

import secrets

from hookline.settings import Settings

TEST_SECRET_KEY = secrets.token_urlsafe()


def create_test_settings(**fields):
    defaults = {
        "secret_key": TEST_SECRET_KEY,
        "redis_url": None,
        "rate_limits_enabled": False,
    }
    return Settings(**defaults | fields)
