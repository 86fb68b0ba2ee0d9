import pytest

from hookline import limits
from hookline.models.columns import generate_id
from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_close,
    build_hold,
    build_phone_confirmation,
    build_photo,
    build_police_notification,
    build_recovery_operations,
    build_report,
    build_tow_event,
    build_vehicle_release,
    build_vin_verification,
)
from tests.support.sync import (
    list_flag_kinds,
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)

RESERVED_COUNT = limits.MIN_RECOVERY_PHOTO_COUNT


@pytest.fixture(autouse=True)
def reach_child_limit(monkeypatch):
    monkeypatch.setattr(limits, "MAX_CHILDREN_PER_ASSIGNMENT", 0)


@pytest.fixture
def reduce_reserve(monkeypatch):
    monkeypatch.setattr(limits, "RESERVED_EVIDENCE_PER_KIND", RESERVED_COUNT)


def test_attempt_past_the_limit_is_rejected(agent_client, assignment_id):
    error = push_rejected(agent_client, build_attempt(assignment_id))

    assert error["code"] == "limit_exceeded"


def test_edit_past_the_limit_is_rejected(manager_client, assignment_id):
    error = push_rejected(
        manager_client, build_assignment_update(assignment_id, notes="More")
    )

    assert error["code"] == "limit_exceeded"


@pytest.mark.usefixtures("reduce_reserve")
@pytest.mark.parametrize("build_record", [build_photo, build_report])
def test_evidence_past_its_reserve_is_rejected(
    agent_client, assignment_id, build_record
):
    operations = [build_record(assignment_id) for _ in range(RESERVED_COUNT)]
    push_accepted(agent_client, *operations)

    error = push_rejected(agent_client, build_record(assignment_id))

    assert error["code"] == "limit_exceeded"


def test_limit_blocks_no_recovery_hold_or_close(manager_client, assignment_id):
    body = push_operations(
        manager_client,
        *build_recovery_operations(assignment_id),
        build_hold(assignment_id),
        build_close(assignment_id),
    )

    assert set(list_results(body)) == {"ok"}


def test_limit_blocks_no_tow_record(agent_client, assignment_id):
    body = push_operations(
        agent_client,
        build_phone_confirmation(assignment_id),
        build_vin_verification(assignment_id),
        build_tow_event(assignment_id),
        build_police_notification(assignment_id),
        build_vehicle_release(assignment_id),
    )

    assert set(list_results(body)) == {"ok"}


def test_limit_blocks_no_server_confirmation(agent_client, assignment_id):
    response = agent_client.post(
        f"/assignments/{assignment_id}/confirmations", json={"id": generate_id()}
    )

    assert response.status_code == 200


def test_limit_blocks_no_flag(manager_client, agent_client, assignment_id):
    push_accepted(manager_client, build_hold(assignment_id))

    push_operations(
        agent_client,
        build_tow_event(assignment_id),
        *build_recovery_operations(assignment_id),
    )

    assert list_flag_kinds(manager_client, assignment_id) == [
        "late_tow_event",
        "rejected_recovery",
    ]
