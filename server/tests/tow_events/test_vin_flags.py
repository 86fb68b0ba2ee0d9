import pytest

from tests.support.operations import (
    VALID_VIN,
    build_assignment_update,
    build_recovery_operations,
    build_tow_event,
    build_vin_verification,
)
from tests.support.sync import (
    create_assignment,
    get_note_values,
    list_alert_recipients,
    list_flag_kinds,
    list_flagged_notes,
    push_accepted,
)

OTHER_VIN = "1FTEW1EP5KFC41877"


@pytest.fixture
def assignment_id(manager_client, agent):
    return create_assignment(manager_client, agent, vin=VALID_VIN)


def push_steps(client, assignment_id, steps):
    operations_by_step = {
        "match": [build_vin_verification(assignment_id)],
        "mismatch": [build_vin_verification(assignment_id, observed_vin=OTHER_VIN)],
        "hook": [build_tow_event(assignment_id, expected_vin=VALID_VIN)],
        "recovery": build_recovery_operations(assignment_id),
    }
    for step in steps.split():
        push_accepted(client, *operations_by_step[step])


@pytest.mark.parametrize(
    "steps",
    ["mismatch hook", "hook mismatch", "mismatch recovery", "mismatch hook recovery"],
)
def test_tow_with_a_vin_mismatch_is_flagged_once(agent_client, assignment_id, steps):
    push_steps(agent_client, assignment_id, steps)

    [note] = list_flagged_notes(agent_client, assignment_id)
    assert note["kind"] == "vin_mismatch"
    assert get_note_values(note) == {
        "observed_vin": OTHER_VIN,
        "expected_vin": VALID_VIN,
    }


@pytest.mark.parametrize("steps", ["mismatch", "hook", "mismatch match hook"])
def test_other_verifications_are_not_flagged(agent_client, assignment_id, steps):
    push_steps(agent_client, assignment_id, steps)

    assert list_flag_kinds(agent_client, assignment_id) == []


def test_vin_change_during_a_tow_is_flagged_and_alerts(
    manager_client, agent_client, agent, assignment_id
):
    push_steps(agent_client, assignment_id, "hook")

    body = push_accepted(
        manager_client, build_assignment_update(assignment_id, vin=OTHER_VIN)
    )

    assert list_alert_recipients(body) == [(agent.id, "vin_changed")]
    assert list_flag_kinds(manager_client, assignment_id) == ["vin_change"]


def test_hook_for_an_outdated_vin_is_flagged_and_alerts(
    manager_client, agent_client, agent, assignment_id
):
    push_accepted(manager_client, build_assignment_update(assignment_id, vin=OTHER_VIN))

    body = push_accepted(
        agent_client, build_tow_event(assignment_id, expected_vin=VALID_VIN)
    )

    assert list_alert_recipients(body) == [(agent.id, "vin_changed")]
    assert list_flag_kinds(manager_client, assignment_id) == ["vin_change"]
