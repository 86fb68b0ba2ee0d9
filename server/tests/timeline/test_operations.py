import pytest

from tests.support.operations import build_close, build_flag_resolution, build_tow_event
from tests.support.sync import (
    create_assignment,
    list_flagged_notes,
    push_accepted,
    push_rejected,
)


@pytest.fixture
def flagged_note(manager_client, agent_client, assignment_id):
    push_accepted(manager_client, build_close(assignment_id))
    push_accepted(agent_client, build_tow_event(assignment_id))
    return list_flagged_notes(manager_client, assignment_id)[0]


def test_manager_resolves_a_flag(manager_client, manager, flagged_note):
    body = push_accepted(manager_client, build_flag_resolution(flagged_note))

    [note] = body["assignments"][0]["timeline_notes"]
    assert note["resolved_by"] == manager.id
    assert note["resolved_at"] is not None


def test_second_resolution_changes_nothing(manager_client, flagged_note):
    first_body = push_accepted(manager_client, build_flag_resolution(flagged_note))

    second_body = push_accepted(manager_client, build_flag_resolution(flagged_note))

    assert second_body["assignments"] == first_body["assignments"]


def test_agent_cannot_resolve_a_flag(agent_client, flagged_note):
    error = push_rejected(agent_client, build_flag_resolution(flagged_note))

    assert error["code"] == "forbidden"


def test_note_must_belong_to_the_named_assignment(foreign_manager_client, flagged_note):
    own_id = create_assignment(foreign_manager_client)
    resolution = build_flag_resolution(flagged_note | {"assignment_id": own_id})

    assert push_rejected(foreign_manager_client, resolution)["code"] == "not_found"
