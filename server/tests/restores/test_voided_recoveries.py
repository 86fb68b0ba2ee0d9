import pytest

from tests.support.lots import recover_vehicle
from tests.support.operations import build_recovery_operations, build_recovery_void
from tests.support.restores import build_resend, start_company_epoch
from tests.support.sync import fetch_assignment, push_accepted, push_rejected


@pytest.fixture
def first_recovery_id(app, company, agent_client, assignment_id):
    """A restore has lost the void of this recovery."""
    recovery_id = recover_vehicle(agent_client, assignment_id)
    start_company_epoch(app, company)
    return recovery_id


@pytest.fixture
def second_recovery(agent_client, assignment_id, first_recovery_id):
    *evidence, recovery = map(build_resend, build_recovery_operations(assignment_id))
    push_accepted(agent_client, *evidence)
    return recovery


def test_second_recovery_awaits_the_void_of_the_first(agent_client, second_recovery):
    error = push_rejected(agent_client, second_recovery)

    assert error["code"] == "missing_after_restore"


def test_second_recovery_applies_under_its_own_id_after_the_void(
    manager_client, agent_client, assignment_id, first_recovery_id, second_recovery
):
    push_rejected(agent_client, second_recovery)
    void = build_recovery_void(assignment_id, first_recovery_id, was_vehicle_taken=True)
    push_accepted(manager_client, build_resend(void))

    push_accepted(agent_client, second_recovery)

    recovery = fetch_assignment(manager_client, assignment_id)["recovery"]
    assert recovery["id"] == second_recovery["record_id"]
