import pytest

from tests.support.lots import recover_vehicle
from tests.support.notices import fetch_notices
from tests.support.operations import build_recovery_void, build_vehicle_release
from tests.support.sync import push_accepted


@pytest.mark.parametrize("is_released", [False, True])
@pytest.mark.parametrize("was_vehicle_taken", [False, True])
def test_notices_stay_due_only_if_the_vehicle_was_taken(
    manager_client, agent_client, assignment_id, tow_id, was_vehicle_taken, is_released
):
    recovery_id = recover_vehicle(agent_client, assignment_id)
    if is_released:
        push_accepted(agent_client, build_vehicle_release(assignment_id))
    void = build_recovery_void(
        assignment_id, recovery_id, was_vehicle_taken=was_vehicle_taken
    )

    push_accepted(manager_client, void)

    notices = fetch_notices(manager_client, assignment_id).values()
    assert {notice["canceled_at"] is None for notice in notices} == {was_vehicle_taken}
