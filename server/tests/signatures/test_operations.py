from tests.support.operations import build_retry, build_signature_operations
from tests.support.sync import create_assignment, push_accepted, push_rejected


def test_signature_is_stored_with_its_image(agent_client, assignment_id):
    image, signature = build_signature_operations(assignment_id, signer_role="debtor")

    body = push_accepted(agent_client, image, signature)

    [stored_signature] = body["assignments"][0]["signatures"]
    assert stored_signature["signer_role"] == "debtor"
    assert stored_signature["image_photo_id"] == image["record_id"]


def test_asset_photo_is_not_a_signature_image(agent_client, assignment_id):
    image, signature = build_signature_operations(assignment_id)
    push_accepted(agent_client, build_retry(image, photo_type="asset"))

    assert list(push_rejected(agent_client, signature)["fields"]) == ["image_photo_id"]


def test_image_must_belong_to_the_assignment(manager_client, assignment_id):
    image, signature = build_signature_operations(create_assignment(manager_client))
    push_accepted(manager_client, image)

    error = push_rejected(
        manager_client, build_retry(signature, assignment_id=assignment_id)
    )

    assert list(error["fields"]) == ["image_photo_id"]


def test_image_must_have_the_same_author(manager_client, agent_client, assignment_id):
    image, signature = build_signature_operations(assignment_id)
    push_accepted(manager_client, image)

    error = push_rejected(agent_client, signature)

    assert list(error["fields"]) == ["image_photo_id"]
