import pytest

from tests.support.operations import build_recovery_void
from tests.support.sync import fetch_assignment, push_accepted


@pytest.mark.parametrize("is_void_first", [False, True])
def test_handover_ends_the_tow_of_a_voided_recovery(
    manager_client, assignment_id, tow_id, build_release, is_void_first
):
    void = build_recovery_void(assignment_id, tow_id, was_vehicle_taken=True)
    handover = build_release()

    push_accepted(
        manager_client, *([void, *handover] if is_void_first else [*handover, void])
    )

    _, release = fetch_assignment(manager_client, assignment_id)["tow_events"]
    assert (release["event_type"], release["tow_id"]) == ("released", tow_id)
