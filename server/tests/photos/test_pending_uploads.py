import os
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import delete

from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.media import upload
from hookline.media.pending_uploads import ABANDONED_UPLOAD_AGE, purge_abandoned_uploads
from hookline.models.evidence import Photo
from tests.support.images import create_jpeg, list_files, upload_photo

JPEG = create_jpeg()

# The purge compares the clock with modification times.
pytestmark = pytest.mark.usefixtures("media_directory", "system_clock")


def interrupt_upload(client, photo_id, module, function_name):
    """Simulate SIGKILL: abort the request at a call, bypassing its handlers."""
    with (
        patch.object(module, function_name, side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        upload_photo(client, photo_id, JPEG)


def run_purge(app, delay=ABANDONED_UPLOAD_AGE + timedelta(minutes=1)):
    with app.app_context(), time_machine.travel(get_current_time() + delay):
        purge_abandoned_uploads()


@pytest.mark.parametrize(
    ("module", "function_name"),
    [(os, "fsync"), (upload, "record_upload")],
    ids=["during_the_write", "before_the_commit"],
)
def test_only_the_retry_of_an_interrupted_upload_keeps_its_files(
    app, agent_client, photo_id, media_directory, module, function_name
):
    interrupt_upload(agent_client, photo_id, module, function_name)
    remote_id = upload_photo(agent_client, photo_id, JPEG).json["remote_id"]

    run_purge(app)

    file_names = {path.name for path in list_files(media_directory)}
    assert file_names == {f"{remote_id}.jpg", f"{remote_id}.thumbnail.jpg"}


def test_upload_interrupted_after_its_commit_keeps_its_files(
    app, agent_client, photo_id
):
    interrupt_upload(agent_client, photo_id, upload, "finish_upload")

    run_purge(app)

    assert agent_client.get(f"/photos/{photo_id}").data == JPEG


def test_upload_that_may_still_commit_keeps_its_files(
    app, agent_client, photo_id, media_directory
):
    interrupt_upload(agent_client, photo_id, upload, "record_upload")

    run_purge(app, delay=timedelta(hours=1))

    assert len(list(media_directory.rglob("*.jpg"))) == 2


def test_files_that_a_restored_database_does_not_name_are_kept(
    app, agent_client, photo_id, media_directory
):
    upload_photo(agent_client, photo_id, JPEG)
    with app.app_context(), begin_transaction():
        db.session.execute(delete(Photo))

    run_purge(app)

    assert len(list_files(media_directory)) == 2
