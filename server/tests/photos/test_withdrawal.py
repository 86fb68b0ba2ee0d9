from tests.support.images import create_jpeg, upload_photo
from tests.support.operations import (
    build_close,
    build_photo,
    build_photo_withdrawal,
    build_recovery_operations,
    build_signature_operations,
)
from tests.support.sync import push_accepted, push_rejected


def withdraw_photo(client, assignment_id, photo_id, reason="Wrong vehicle"):
    withdrawal = build_photo_withdrawal(assignment_id, photo_id, reason)
    [photo] = push_accepted(client, withdrawal)["assignments"][0]["photos"]
    return photo


def test_author_withdraws_with_a_reason(agent, agent_client, assignment_id, photo_id):
    photo = withdraw_photo(agent_client, assignment_id, photo_id)

    assert photo["withdrawn_at"] is not None
    assert photo["withdrawn_by"] == agent.id
    assert photo["withdrawal_reason"] == "Wrong vehicle"


def test_manager_withdraws_after_the_close(manager_client, assignment_id, photo_id):
    push_accepted(manager_client, build_close(assignment_id))

    assert withdraw_photo(manager_client, assignment_id, photo_id)["withdrawn_at"]


def test_second_withdrawal_keeps_the_first(
    manager_client, agent_client, assignment_id, photo_id
):
    expected = withdraw_photo(agent_client, assignment_id, photo_id)

    assert withdraw_photo(manager_client, assignment_id, photo_id, "Blurry") == expected


def test_agent_cannot_withdraw_another_authors_photo(
    manager_client, agent_client, assignment_id
):
    photo = build_photo(assignment_id)
    push_accepted(manager_client, photo)

    withdrawal = build_photo_withdrawal(assignment_id, photo["record_id"])

    assert push_rejected(agent_client, withdrawal)["code"] == "forbidden"


def test_reason_is_required(agent_client, assignment_id, photo_id):
    withdrawal = build_photo_withdrawal(assignment_id, photo_id, " ")

    assert list(push_rejected(agent_client, withdrawal)["fields"]) == ["reason"]


def test_signature_image_cannot_be_withdrawn(agent_client, assignment_id):
    image, signature = build_signature_operations(assignment_id)
    push_accepted(agent_client, image, signature)

    withdrawal = build_photo_withdrawal(assignment_id, image["record_id"])

    assert push_rejected(agent_client, withdrawal)["code"] == "validation_failed"


def test_only_a_manager_downloads_a_withdrawn_photo(
    manager_client, agent_client, assignment_id, photo_id
):
    upload_photo(agent_client, photo_id, create_jpeg())

    withdraw_photo(agent_client, assignment_id, photo_id)

    assert agent_client.get(f"/photos/{photo_id}").status_code == 404
    assert manager_client.get(f"/photos/{photo_id}").status_code == 200


def test_file_of_a_withdrawn_photo_still_uploads(
    manager_client, agent_client, assignment_id, photo_id
):
    withdraw_photo(manager_client, assignment_id, photo_id)

    assert upload_photo(agent_client, photo_id, create_jpeg()).status_code == 200


def test_withdrawn_photo_does_not_count_for_a_recovery(agent_client, assignment_id):
    *evidence, recovery = build_recovery_operations(assignment_id)
    withdrawal = build_photo_withdrawal(assignment_id, evidence[0]["record_id"])
    push_accepted(agent_client, *evidence, withdrawal)

    assert list(push_rejected(agent_client, recovery)["fields"]) == ["photos"]
