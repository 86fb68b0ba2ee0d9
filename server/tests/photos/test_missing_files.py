import shutil

import pytest

from tests.support.images import create_jpeg, list_files, upload_photo

JPEG = create_jpeg()


@pytest.fixture
def remote_id(agent_client, company, photo_id, media_directory):
    """That of an uploaded photo whose files the media directory has lost."""
    response = upload_photo(agent_client, photo_id, JPEG)
    shutil.rmtree(media_directory / company.id)
    return response.json["remote_id"]


def test_repeated_upload_replaces_missing_files(agent_client, photo_id, remote_id):
    response = upload_photo(agent_client, photo_id, JPEG)

    assert response.json["remote_id"] == remote_id
    assert agent_client.get(f"/photos/{photo_id}").data == JPEG


@pytest.mark.usefixtures("remote_id")
def test_another_image_replaces_no_missing_file(
    agent_client, photo_id, media_directory
):
    response = upload_photo(agent_client, photo_id, create_jpeg(colour="red"))

    assert response.json["code"] == "invalid_image"
    assert list_files(media_directory) == []
