import pytest

from hookline import limits
from tests.support.operations import (
    build_assignment_update,
    build_attempt,
    build_close,
    build_hold,
    build_photo,
    build_recovery_operations,
    build_report,
)
from tests.support.sync import (
    list_results,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture
def pending_recovery(monkeypatch, manager_client, assignment_id):
    """The recovery operation of an assignment that has reached the child limit."""
    *evidence, recovery = build_recovery_operations(assignment_id)
    monkeypatch.setattr(limits, "MAX_CHILDREN_PER_ASSIGNMENT", len(evidence))
    push_accepted(manager_client, *evidence)
    return recovery


pytestmark = pytest.mark.usefixtures("pending_recovery")


@pytest.mark.parametrize(
    "build_evidence_operation", [build_attempt, build_photo, build_report]
)
def test_evidence_past_the_limit_is_rejected(
    manager_client, assignment_id, build_evidence_operation
):
    error = push_rejected(manager_client, build_evidence_operation(assignment_id))

    assert error["code"] == "limit_exceeded"


def test_edit_past_the_limit_is_rejected(manager_client, assignment_id):
    error = push_rejected(
        manager_client, build_assignment_update(assignment_id, notes="More")
    )

    assert error["code"] == "limit_exceeded"


def test_limit_blocks_no_status_transition(
    manager_client, assignment_id, pending_recovery
):
    body = push_operations(
        manager_client,
        pending_recovery,
        build_hold(assignment_id),
        build_close(assignment_id),
    )

    assert list_results(body) == ["ok", "ok", "ok"]
