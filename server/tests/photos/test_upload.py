import os
from concurrent.futures import ThreadPoolExecutor
from errno import ENOSPC
from functools import partial
from threading import Barrier
from unittest.mock import Mock

import pytest

from hookline.media import upload
from hookline.media.storage import write_photo_files
from hookline.models.columns import generate_id
from tests.support.factories import create_signed_in_client
from tests.support.images import create_jpeg, list_files, upload_photo
from tests.support.operations import (
    build_assignment_update,
    build_close,
    build_hold,
    build_operation,
)
from tests.support.sync import pull_changes, push_accepted

JPEG = create_jpeg()
OTHER_JPEG = create_jpeg(colour="red")


def run_after_file_write(monkeypatch, callback):
    def write_then_call(paths, image):
        write_photo_files(paths, image)
        callback()

    monkeypatch.setattr(upload, "write_photo_files", write_then_call)


def test_manager_pulls_the_finished_upload(agent_client, manager_client, photo_id):
    cursor = pull_changes(manager_client)["cursor"]

    response = upload_photo(agent_client, photo_id, JPEG)

    [assignment] = pull_changes(manager_client, cursor)["assignments"]
    [photo] = assignment["photos"]
    assert photo["upload_state"] == "done"
    assert photo["remote_id"] == response.json["remote_id"]


def test_repeat_returns_the_same_remote_id(agent_client, photo_id):
    first_response = upload_photo(agent_client, photo_id, JPEG)

    second_response = upload_photo(agent_client, photo_id, JPEG)

    assert second_response.json["remote_id"] == first_response.json["remote_id"]


def test_stored_file_is_not_replaced(agent_client, photo_id):
    upload_photo(agent_client, photo_id, JPEG)

    upload_photo(agent_client, photo_id, OTHER_JPEG)

    assert agent_client.get(f"/photos/{photo_id}").data == JPEG


def test_overlapping_uploads_store_one_file(
    app, agent, photo_id, media_directory, monkeypatch
):
    run_after_file_write(monkeypatch, Barrier(2, timeout=30).wait)
    clients = [create_signed_in_client(app, agent) for _ in range(2)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            upload_photo, clients, [photo_id] * 2, [JPEG, OTHER_JPEG]
        )

    [remote_id] = {response.json["remote_id"] for response in responses}
    file_names = {path.name for path in list_files(media_directory)}
    assert file_names == {f"{remote_id}.jpg", f"{remote_id}.thumbnail.jpg"}


def test_record_deleted_during_the_upload_leaves_no_file(
    agent_client, assignment_id, photo_id, media_directory, monkeypatch
):
    deletion = build_operation(
        "photos", "delete", photo_id, {"assignment_id": assignment_id}
    )

    def delete_record():
        # The push needs the company lock, so it also shows that the upload has none.
        with ThreadPoolExecutor() as executor:
            executor.submit(push_accepted, agent_client, deletion).result()

    run_after_file_write(monkeypatch, delete_record)

    response = upload_photo(agent_client, photo_id, JPEG)

    assert response.status_code == 404
    assert list_files(media_directory) == []


@pytest.mark.parametrize(
    "build_change",
    [build_hold, build_close, partial(build_assignment_update, agent_id=None)],
    ids=["hold", "close", "reassignment"],
)
def test_author_finishes_after_the_assignment_is_withdrawn(
    agent_client, manager_client, assignment_id, photo_id, build_change
):
    push_accepted(manager_client, build_change(assignment_id))

    upload_photo(agent_client, photo_id, JPEG)

    assert manager_client.get(f"/photos/{photo_id}").data == JPEG


def test_manager_cannot_upload_an_agents_photo(manager_client, photo_id):
    assert upload_photo(manager_client, photo_id, JPEG).status_code == 403


def test_other_agent_does_not_find_the_photo(other_agent_client, photo_id):
    assert upload_photo(other_agent_client, photo_id, JPEG).status_code == 404


def test_upload_needs_a_record(agent_client):
    assert upload_photo(agent_client, generate_id(), JPEG).status_code == 404


def test_upload_needs_a_session(anonymous_client, photo_id):
    assert upload_photo(anonymous_client, photo_id, JPEG).status_code == 401


@pytest.mark.parametrize("invalid_id", ["", "../photo", "é", "12", "[" * 5000], ids=len)
def test_invalid_photo_id_is_named(agent_client, invalid_id):
    response = upload_photo(agent_client, invalid_id, JPEG)

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["photo_id"]


@pytest.mark.parametrize("file_fields", [{}, {"file": "[object Object]"}])
def test_missing_file_part_is_named(agent_client, photo_id, file_fields):
    response = agent_client.post("/photos", data={"photo_id": photo_id} | file_fields)

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["file"]


def test_unmounted_media_directory_gets_503(agent_client, photo_id, media_directory):
    media_directory.rmdir()

    response = upload_photo(agent_client, photo_id, JPEG)

    assert response.status_code == 503
    assert response.json["code"] == "service_unavailable"


def test_retry_succeeds_once_the_media_directory_is_remounted(
    agent_client, photo_id, media_directory
):
    media_directory.rmdir()
    upload_photo(agent_client, photo_id, JPEG)
    media_directory.mkdir()

    upload_photo(agent_client, photo_id, JPEG)

    assert agent_client.get(f"/photos/{photo_id}").data == JPEG


def test_full_disk_leaves_no_partial_file(
    agent_client, photo_id, media_directory, monkeypatch
):
    monkeypatch.setattr("hookline.media.storage.sync_directory", Mock())
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[None, OSError(ENOSPC, "full")]))

    response = upload_photo(agent_client, photo_id, JPEG)

    assert response.status_code == 503
    assert list_files(media_directory) == []
    assert agent_client.get(f"/photos/{photo_id}").status_code == 404
