from shutil import rmtree

import pytest

from tests.support.images import create_jpeg, upload_photo
from tests.support.operations import build_assignment_update
from tests.support.sync import create_assignment, push_accepted


@pytest.fixture
def photo_url(agent_client, photo_id, media_directory):
    upload_photo(agent_client, photo_id, create_jpeg())
    return f"/photos/{photo_id}"


def test_only_the_users_own_cache_may_keep_the_file(manager_client, photo_url):
    response = manager_client.get(photo_url)

    assert response.mimetype == "image/jpeg"
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"
    assert "Authorization" in response.vary


def test_matching_etag_gets_304(manager_client, photo_url):
    etag = manager_client.get(photo_url).headers["ETag"]

    response = manager_client.get(photo_url, headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_download_needs_a_session(anonymous_client, photo_url):
    assert anonymous_client.get(photo_url).status_code == 401


def test_other_agent_does_not_find_the_photo(
    manager_client, other_agent, other_agent_client, photo_url
):
    create_assignment(manager_client, other_agent)

    assert other_agent_client.get(photo_url).status_code == 404


def test_other_company_does_not_find_the_photo(foreign_manager_client, photo_url):
    create_assignment(foreign_manager_client)

    assert foreign_manager_client.get(photo_url).status_code == 404


def test_access_follows_a_reassignment(
    manager_client,
    agent_client,
    other_agent,
    other_agent_client,
    assignment_id,
    photo_url,
):
    reassignment = build_assignment_update(assignment_id, agent_id=other_agent.id)

    push_accepted(manager_client, reassignment)

    assert agent_client.get(photo_url).status_code == 404
    assert other_agent_client.get(photo_url).status_code == 200


def test_file_that_is_not_yet_uploaded_is_not_found(agent_client, photo_id):
    assert agent_client.get(f"/photos/{photo_id}").status_code == 404


def test_malformed_id_is_not_found(agent_client):
    assert agent_client.get("/photos/é🚗").status_code == 404


def test_unknown_size_is_named(agent_client, photo_url):
    response = agent_client.get(photo_url, query_string={"size": "huge"})

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["size"]


def test_unmounted_media_directory_gets_503(agent_client, photo_url, media_directory):
    rmtree(media_directory)

    assert agent_client.get(photo_url).status_code == 503


def test_missing_file_is_not_found(agent_client, photo_url, media_directory):
    for path in media_directory.rglob("*.jpg"):
        path.unlink()

    assert agent_client.get(photo_url).status_code == 404
