import os
import secrets
import subprocess

import pytest

from hookline.messaging.settings import MessagingSettings
from hookline.settings import Settings, load_settings
from tests.support.deployment import CELERY_COMMAND, FLASK_COMMAND, GUNICORN_COMMAND
from tests.support.processes import WAIT_TIMEOUT_SECONDS, reserve_closed_port

REQUIRED_VARIABLES = {
    Settings: ["DATABASE_URL", "SECRET_KEY", "MEDIA_DIRECTORY", "REDIS_URL"],
    MessagingSettings: [
        "SMTP_HOST",
        "MAIL_FROM",
        "SMS_GATEWAY_URL",
        "SMS_GATEWAY_TOKEN",
    ],
}


def get_startup_error(settings_class):
    with pytest.raises(SystemExit) as raised:
        load_settings(settings_class)
    return str(raised.value)


@pytest.mark.parametrize(("settings_class", "names"), REQUIRED_VARIABLES.items())
def test_every_missing_setting_is_named(monkeypatch, settings_class, names):
    for name in names:
        monkeypatch.setenv(name, "")

    lines = get_startup_error(settings_class).splitlines()

    assert lines[1:] == [f"  {name}: Field required" for name in names]


@pytest.mark.parametrize(
    ("settings_class", "name", "value", "expected_reason"),
    [
        (Settings, "SECRET_KEY", "0123456789abcdefghijklmnopqrstu", "must have at"),
        (Settings, "SECRET_KEY", "changeme" * 8, "must have at"),
        (Settings, "DATABASE_URL", "user:hunter2", "must have the form"),
        (Settings, "DATABASE_URL", "sqlite:///hookline.db", "must have the form"),
        (Settings, "MEDIA_DIRECTORY", "/unmounted/media", "Path does not point to a"),
        (Settings, "REDIS_URL", "memory://", "URL scheme"),
        (Settings, "REDIS_URL", "null", "Input should be a valid URL"),
        (MessagingSettings, "SMS_GATEWAY_URL", "http://example.com", "must use https"),
        (MessagingSettings, "SMS_GATEWAY_FORMAT", "xml", "Input should be 'json'"),
        (MessagingSettings, "SMS_GATEWAY_USERNAME", "AC42", "must be set if"),
    ],
)
def test_invalid_setting_is_named_without_its_value(
    monkeypatch, settings_class, name, value, expected_reason
):
    monkeypatch.setenv(name, value)

    error = get_startup_error(settings_class)

    assert f"{name}: {expected_reason}" in error
    assert value not in error


@pytest.mark.parametrize(
    "command",
    [
        [*GUNICORN_COMMAND, "--bind=127.0.0.1:0"],
        [*CELERY_COMMAND, "worker"],
        [*FLASK_COMMAND, "db", "upgrade"],
    ],
    ids=["gunicorn", "celery", "flask"],
)
def test_weak_secret_stops_the_process_without_a_traceback(command):
    secret_key = secrets.token_hex(8)

    result = subprocess.run(
        command,
        env=os.environ | {"SECRET_KEY": secret_key},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    assert "SECRET_KEY: must have" in result.stderr
    assert "Traceback" not in result.stderr
    assert secret_key not in result.stderr


def test_missing_pango_stops_the_api(tmp_path):
    (tmp_path / "weasyprint.py").write_text("raise OSError('cannot load libpango')")

    with reserve_closed_port() as port:
        result = subprocess.run(
            [*GUNICORN_COMMAND, "--bind=127.0.0.1:0"],
            env=os.environ
            | {
                "PYTHONPATH": str(tmp_path),
                "DATABASE_URL": f"mysql+pymysql://hookline@127.0.0.1:{port}/hookline",
                "SECRET_KEY": secrets.token_urlsafe(),
                "MEDIA_DIRECTORY": str(tmp_path),
                "REDIS_URL": f"redis://127.0.0.1:{port}",
            },
            capture_output=True,
            text=True,
            timeout=WAIT_TIMEOUT_SECONDS,
        )

    assert result.returncode == 1
    assert "check that Pango is installed" in result.stderr
