"""An error's size does not depend on the size of the input."""

import json

import pytest

from hookline import limits
from hookline.database import begin_transaction, db
from hookline.models.change_log import AppliedOperation
from tests.support.operations import build_assignment_update
from tests.support.sync import push_rejected

MAX_EXPECTED_ERROR_BYTES = 16_000


@pytest.mark.parametrize("name_length", [100, 10_000])
def test_unknown_fields_get_a_small_stored_result(
    app, agent, agent_client, assignment_id, name_length
):
    names = [str(index).ljust(name_length, "a") for index in range(90)]
    operation = build_assignment_update(assignment_id, **dict.fromkeys(names))

    error = push_rejected(agent_client, operation)

    with app.app_context():
        stored_row = db.session.get_one(AppliedOperation, (agent.id, operation["id"]))
    assert stored_row.error == error
    assert len(json.dumps(error)) < MAX_EXPECTED_ERROR_BYTES


def test_large_result_of_an_earlier_release_is_repeated_truncated(
    app, agent, agent_client, assignment_id
):
    operation = build_assignment_update(assignment_id, unknown_field=1)
    error = push_rejected(agent_client, operation)
    with app.app_context(), begin_transaction():
        stored_row = db.session.get_one(AppliedOperation, (agent.id, operation["id"]))
        stored_row.error = error | {"message": "a" * 100_000}

    repeated_error = push_rejected(agent_client, operation)

    assert len(json.dumps(repeated_error)) < MAX_EXPECTED_ERROR_BYTES


def test_list_of_invalid_items_gets_a_small_response(manager_client):
    body = {"assignment_ids": [""] * limits.MAX_EXPORT_ROWS}

    response = manager_client.post("/exports/assignments", json=body)

    assert "assignment_ids.0" in response.json["fields"]
    assert response.content_length < MAX_EXPECTED_ERROR_BYTES
