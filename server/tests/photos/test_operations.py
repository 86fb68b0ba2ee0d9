import pytest

from tests.support.images import create_jpeg, upload_photo
from tests.support.operations import (
    build_attempt,
    build_damage_item,
    build_delete,
    build_photo,
    build_recovery_operations,
    build_report,
    build_retry,
    build_signature_operations,
)
from tests.support.sync import pull_changes, push_accepted, push_rejected


@pytest.fixture
def photo_creation(agent_client, assignment_id):
    operation = build_photo(assignment_id)
    push_accepted(agent_client, operation)
    return operation


def build_caption_update(photo_creation, caption):
    return build_retry(photo_creation, caption=caption) | {"op": "update"}


def test_payload_cannot_set_the_upload_state(agent_client, assignment_id):
    operation = build_photo(assignment_id, upload_state="done", remote_id="file")

    [photo] = push_accepted(agent_client, operation)["assignments"][0]["photos"]

    assert (photo["upload_state"], photo["remote_id"]) == ("queued", None)


def test_manager_pulls_the_edited_caption(manager_client, agent_client, photo_creation):
    cursor = pull_changes(manager_client)["cursor"]

    push_accepted(agent_client, build_caption_update(photo_creation, "Rear"))

    [assignment] = pull_changes(manager_client, cursor)["assignments"]
    assert assignment["photos"][0]["caption"] == "Rear"


def test_only_the_author_edits_a_caption(manager_client, photo_creation):
    error = push_rejected(manager_client, build_caption_update(photo_creation, "Rear"))

    assert error["code"] == "forbidden"


def test_deletion_unlinks_attempts_and_drafts(
    agent_client, assignment_id, photo_creation
):
    photo_id = photo_creation["record_id"]

    body = push_accepted(
        agent_client,
        build_attempt(assignment_id, photo_id=photo_id),
        build_report(
            assignment_id, damage_items=[build_damage_item(photo_id=photo_id)]
        ),
        build_delete(photo_creation),
    )

    [assignment] = body["assignments"]
    assert assignment["photos"] == []
    assert assignment["attempts"][0]["photo_id"] is None
    assert assignment["condition_reports"][0]["damage_items"][0]["photo_id"] is None


def test_uploaded_photo_cannot_be_deleted(agent_client, photo_creation):
    upload_photo(agent_client, photo_creation["record_id"], create_jpeg())

    error = push_rejected(agent_client, build_delete(photo_creation))

    assert error["code"] == "deletion_not_allowed"


def test_signature_image_cannot_be_deleted(agent_client, assignment_id):
    image, signature = build_signature_operations(assignment_id)
    push_accepted(agent_client, image, signature)

    error = push_rejected(agent_client, build_delete(image))

    assert error["code"] == "deletion_not_allowed"


def test_photo_of_a_submitted_report_cannot_be_deleted(
    agent_client, assignment_id, photo_creation
):
    damage_items = [build_damage_item(photo_id=photo_creation["record_id"])]
    push_accepted(
        agent_client,
        build_report(assignment_id, damage_items=damage_items),
        build_report(assignment_id, damage_items=damage_items, state="submitted"),
    )

    error = push_rejected(agent_client, build_delete(photo_creation))

    assert error["code"] == "deletion_not_allowed"


def test_photo_cannot_be_deleted_after_the_recovery(
    agent_client, assignment_id, photo_creation
):
    push_accepted(agent_client, *build_recovery_operations(assignment_id))

    error = push_rejected(agent_client, build_delete(photo_creation))

    assert error["code"] == "deletion_not_allowed"
