"""The fictional database and media files that Hookline 1.0.0 wrote."""

import shutil
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory

import time_machine
from sqlalchemy import NullPool, create_engine

from tests.support.database import create_test_database

FIXTURE_DIRECTORY = Path(__file__).parent / "1.0.0"
CAPTURE_TIME = datetime(2027, 1, 9, 17, 47, 19, tzinfo=UTC)
PASSWORD = "fictional-fixture-1"
INVITATION_CODE = "F9C6PZX2RX"


def load_dump(database_url):
    dump = (FIXTURE_DIRECTORY / "database.sql").read_text(encoding="utf-8")
    engine = create_engine(
        database_url, poolclass=NullPool, execution_options={"no_parameters": True}
    )
    with engine.begin() as connection:
        # A line break inside a value is escaped, so only a statement ends this way.
        for statement in dump.strip().split(";\n"):
            connection.exec_driver_sql(statement)


@contextmanager
def restore_released_storage():
    """Yield a temporary database URL and media directory, at CAPTURE_TIME."""
    with (
        create_test_database() as database_url,
        TemporaryDirectory() as media_directory,
        time_machine.travel(CAPTURE_TIME),
    ):
        load_dump(database_url)
        shutil.copytree(
            FIXTURE_DIRECTORY / "media", media_directory, dirs_exist_ok=True
        )
        yield database_url, media_directory
