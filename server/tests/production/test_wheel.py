"""The contents of the built wheel."""

import json
import re
import subprocess
from zipfile import ZipFile

import pytest
from dotenv import dotenv_values

from dev.server.settings import DEV_SECRET_KEY, PROJECT_DIRECTORY
from hookline.messaging.settings import MessagingSettings
from hookline.settings import Settings
from tests.support.factories import USER_PASSWORD
from tests.support.openapi import SERVER_DIRECTORY

DEV_ACCOUNTS = json.loads((PROJECT_DIRECTORY / "dev" / "accounts.json").read_text())
DEV_CREDENTIALS = [
    DEV_SECRET_KEY.get_secret_value(),
    USER_PASSWORD,
    *(account[field] for account in DEV_ACCOUNTS for field in ("username", "password")),
]
FORBIDDEN_PATTERNS = {
    "test_login": "|".join(map(re.escape, DEV_CREDENTIALS)),
    "stand_in": r"class (Fake|InMemory)",
    "dev_route": r"""["']/dev["'/]""",
    "dev_import": r"(from|import) (dev|tests|benchmarks|flask_cors|time_machine)\b",
}
EXAMPLE_SETTINGS = dotenv_values(SERVER_DIRECTORY / "deploy" / "hookline.env.example")


@pytest.fixture(scope="module")
def wheel_files(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--format=wheel", f"--output={directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    with ZipFile(next(directory.glob("*.whl"))) as wheel:
        return {name: wheel.read(name).decode("latin-1") for name in wheel.namelist()}


def test_wheel_contains_only_the_package(wheel_files):
    top_level_names = {re.split("[/-]", name)[0] for name in wheel_files}

    assert top_level_names == {"hookline"}


def test_wheel_contains_the_migrations_and_data_files(wheel_files):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for pattern in ("migrations/**/*.py", "**/*.mako", "**/*.svg")
        for path in (SERVER_DIRECTORY / "hookline").glob(pattern)
    }

    assert "hookline/migrations/versions/0001_initial_schema.py" in expected_names
    assert expected_names <= wheel_files.keys()


@pytest.mark.parametrize("kind", FORBIDDEN_PATTERNS)
def test_wheel_contains_nothing_for_development(wheel_files, kind):
    pattern = re.compile(FORBIDDEN_PATTERNS[kind])
    dev_paths = (PROJECT_DIRECTORY / "dev" / "server").rglob("*.py")

    assert any(pattern.search(path.read_text()) for path in dev_paths)
    assert [name for name, text in wheel_files.items() if pattern.search(text)] == []


def test_example_environment_lists_every_setting():
    names = Settings.model_fields | MessagingSettings.model_fields

    assert EXAMPLE_SETTINGS.keys() == set(map(str.upper, names))


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SMS_GATEWAY_TOKEN"])
def test_example_environment_has_no_usable_secret(name):
    assert EXAMPLE_SETTINGS[name] == ""
