"""Run the development server on the released database, for the app's tests."""

from gevent import monkey

monkey.patch_all()

import os  # noqa: E402

from dev.server.cli import run_dev_server  # noqa: E402
from tests.released_formats.released_database import (  # noqa: E402
    restore_released_storage,
)

# Each child process of the fork server imports this module again.
if __name__ == "__main__":
    with restore_released_storage() as (database_url, media_directory):
        os.environ.update(DATABASE_URL=database_url, MEDIA_DIRECTORY=media_directory)
        run_dev_server()
