import pytest

from hookline.models.columns import generate_id
from tests.support.operations import build_assignment_update, build_attempt, build_hold
from tests.support.sync import (
    create_assignment,
    fetch_assignment,
    pull_changes,
    push_accepted,
    push_rejected,
)


def test_edit_is_noted_with_its_previous_value(manager_client, assignment_id):
    edit = build_assignment_update(assignment_id, make="Ford", year=2020)

    [note] = push_accepted(manager_client, edit)["assignments"][0]["timeline_notes"]

    assert note["kind"] == "field_edit"
    assert note["entries"] == [{"field": "year", "value": 2020, "previous_value": 2019}]


def test_edit_that_changes_nothing_keeps_the_version(manager_client, assignment_id):
    body = push_accepted(
        manager_client, build_assignment_update(assignment_id, make="Ford")
    )

    assert body["assignments"][0]["version"] == 1


@pytest.mark.parametrize(
    "changes", [{"make": "Kia"}, {"status": "OnHold"}, {"agent_id": None}]
)
def test_agent_may_edit_only_notes(agent_client, assignment_id, changes):
    edit = build_assignment_update(assignment_id, notes="Gate code", **changes)

    assert push_rejected(agent_client, edit)["code"] == "forbidden"


def test_case_number_may_change_its_letter_case(manager_client):
    assignment_id = create_assignment(manager_client, case_number="ab-1")

    body = push_accepted(
        manager_client, build_assignment_update(assignment_id, case_number="AB-1")
    )

    assert body["assignments"][0]["case_number"] == "AB-1"


@pytest.mark.parametrize(
    "invalid_change",
    [{"case_number": "TAKEN"}, {"agent_id": generate_id()}, {"lat": 1}],
    ids=["case_number", "agent_id", "lat"],
)
def test_rejected_update_changes_nothing(manager_client, assignment_id, invalid_change):
    create_assignment(manager_client, case_number="TAKEN")
    expected = fetch_assignment(manager_client, assignment_id)

    push_rejected(
        manager_client, build_hold(assignment_id, make="Kia", **invalid_change)
    )

    assert fetch_assignment(manager_client, assignment_id) == expected


def test_reassignment_is_noted(manager_client, agent, other_agent, assignment_id):
    reassignment = build_assignment_update(assignment_id, agent_id=other_agent.id)

    body = push_accepted(manager_client, reassignment)

    [note] = body["assignments"][0]["timeline_notes"]
    assert note["kind"] == "reassignment"
    assert note["entries"] == [
        {"field": "agent_id", "value": other_agent.id, "previous_value": agent.id}
    ]


def test_new_agent_receives_the_history(
    manager_client, agent_client, other_agent, other_agent_client, assignment_id
):
    push_accepted(agent_client, build_attempt(assignment_id))
    cursor = pull_changes(other_agent_client)["cursor"]

    push_accepted(
        manager_client, build_assignment_update(assignment_id, agent_id=other_agent.id)
    )

    [assignment] = pull_changes(other_agent_client, cursor)["assignments"]
    assert len(assignment["attempts"]) == 1
