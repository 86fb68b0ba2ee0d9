import pytest

from tests.support.operations import (
    build_damage_item,
    build_report,
    build_retry,
    build_signature_operations,
)
from tests.support.sync import push_accepted


@pytest.fixture
def signed_draft(agent_client, assignment_id):
    image, signature = build_signature_operations(assignment_id, signer_role="debtor")
    draft = build_report(
        assignment_id,
        damage_items=[build_damage_item()],
        signature_ids=[signature["record_id"]],
    )
    push_accepted(agent_client, image, signature, draft)
    return draft


def save_reports(client, *operations):
    """Return the `signature_ids` of the assignment's last report."""
    [assignment] = push_accepted(client, *operations)["assignments"]
    return assignment["condition_reports"][-1]["signature_ids"]


def test_unchanged_report_keeps_its_signature(agent_client, signed_draft):
    submission = build_retry(signed_draft, state="submitted")

    signature_ids = save_reports(agent_client, submission)

    assert signature_ids == signed_draft["payload"]["signature_ids"]


@pytest.mark.parametrize(
    "changes",
    [
        {"damage_items": [build_damage_item(severity="severe")]},
        {"odometer": 1},
        {"odometer_unit": "kilometers"},
        {"personal_property": True, "property_list": "Toolbox"},
        {"notes": "Engine seized"},
    ],
)
def test_change_detaches_the_signature(agent_client, signed_draft, changes):
    submission = build_retry(signed_draft, state="submitted", **changes)

    assert save_reports(agent_client, submission) == []


def test_detached_signature_is_never_attached_again(agent_client, signed_draft):
    changed_draft = build_retry(signed_draft, odometer=1)
    submission = build_retry(changed_draft, state="submitted")

    assert save_reports(agent_client, changed_draft, submission) == []


def test_changed_report_can_be_signed_again(agent_client, assignment_id, signed_draft):
    image, signature = build_signature_operations(assignment_id)
    requested_ids = [*signed_draft["payload"]["signature_ids"], signature["record_id"]]
    changed_draft = build_retry(signed_draft, odometer=1, signature_ids=requested_ids)

    signature_ids = save_reports(agent_client, image, signature, changed_draft)

    assert signature_ids == [signature["record_id"]]


def test_correction_cannot_reuse_a_signature(agent_client, assignment_id, signed_draft):
    submission = build_retry(signed_draft, state="submitted")
    correction = build_report(
        assignment_id, signature_ids=signed_draft["payload"]["signature_ids"]
    )

    assert save_reports(agent_client, submission, correction) == []
